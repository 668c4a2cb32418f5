import { z } from 'zod';

import { LIMITS } from '../limits';
import { moment, text } from './fields';

export const CRASH_LIMITS = { message: 1000, stack: 16_000 } as const;

export const crashReportSchema = z.object({
  id: z.uuid(),
  message: text(CRASH_LIMITS.message),
  stack: text(CRASH_LIMITS.stack),
  fatal: z.boolean(),
  appVersion: text(LIMITS.name),
  device: text(LIMITS.name),
  occurredAt: moment,
});

export type CrashReport = z.infer<typeof crashReportSchema>;
