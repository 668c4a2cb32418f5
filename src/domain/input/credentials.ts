import { z } from 'zod';

export type Credentials = { company: string; email: string; password: string };

const name = z.string().trim().toLowerCase();

export const credentialsSchema = z.object({
  company: name.min(1, 'Enter your company code.'),
  email: name.regex(/^\S+@\S+$/, 'Enter your e-mail, like sam@example.com.'),
  password: z.string().min(1, 'Enter your password.'),
});
