import { z } from 'zod';

/** In a Unicode pattern, only half of a surrogate pair falls in this range. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

const text = (max: number): z.ZodString =>
  z
    .string()
    .refine(value => value.length <= max && !LONE_SURROGATE.test(value));

/**
 * The app's schema of the same name, repeated because this folder is deployed
 * on its own. A test holds the two together.
 */
export const crashReportSchema = z.object({
  id: z.uuid(),
  message: text(1000),
  stack: text(16_000),
  fatal: z.boolean(),
  appVersion: text(200),
  device: text(200),
  occurredAt: z
    .number()
    .min(0)
    .max(Date.UTC(9999, 11, 31)),
});

export type CrashReport = z.infer<typeof crashReportSchema>;
