import { z } from 'zod';

import { authorName, id } from './fields';

export const ROLES = ['operator', 'fitter'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id,
  name: authorName,
  // Office roles, such as supervisor, mean nothing on the phone.
  roles: z
    .array(z.string())
    .default([])
    .transform(held => ROLES.filter(role => held.includes(role))),
  active: z.boolean().default(false),
});
