import { z } from 'zod';

import { moment } from '../records/fields';

/**
 * "Do not operate", held by one critical defect and sharing its id. Only the
 * asset has to be readable, so that a malformed defect still locks.
 */
export const lockSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  description: z
    .string()
    .catch('A critical defect whose details cannot be read.'),
  authorName: z.string().optional().catch(undefined),
  createdAt: moment.optional().catch(undefined),
  prestartId: z.string().optional().catch(undefined),
  /** Whether the office is known to have had the defect. */
  synced: z.boolean(),
});

export type Lock = z.infer<typeof lockSchema>;
