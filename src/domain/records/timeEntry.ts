import { z } from 'zod';

import { LIMITS } from '../limits';
import { authorName, id, moment, provenance } from './fields';

export const timeEntrySchema = z.object({
  id,
  jobId: id,
  userId: id,
  startAt: moment,
  endAt: moment.optional(),
  minutes: z.int().min(0),
  source: z.enum(['timer', 'manual']),
  ...provenance,
});

export const newTimeEntrySchema = timeEntrySchema
  .extend({
    endAt: moment,
    minutes: z.int().min(0).max(LIMITS.entryMinutes),
    authorName,
  })
  .refine(entry => entry.endAt >= entry.startAt)
  .refine(entry => entry.source === 'timer' || entry.minutes >= 1);

export type TimeEntry = z.infer<typeof timeEntrySchema>;
