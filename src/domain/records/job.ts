import { z } from 'zod';

import { LIMITS } from '../limits';
import { id, lastEdit, moment, note, text } from './fields';

export const JOB_STATUSES = [
  'assigned',
  'in_progress',
  'on_hold',
  'completed',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

const percent = z.int().min(0).max(100);

const taskSchema = z.object({
  id,
  title: text(LIMITS.itemText),
  templateId: id.optional(),
  status: z.enum(['todo', 'done']),
});

export const jobSchema = z.object({
  id,
  assetId: id,
  assignedTo: id,
  type: text(LIMITS.itemText),
  priority: z.int().min(1).max(5),
  scheduledStart: moment,
  status: z.enum(JOB_STATUSES),
  percentComplete: percent,
  holdNote: text(LIMITS.note).optional(),
  tasks: z.array(taskSchema).default([]),
  updatedAt: moment,
  completedAt: moment.optional(),
  lastEdit: lastEdit.optional(),
});

const editOfJob = z.object({
  id,
  jobId: id,
  madeAt: moment,
  /** The job's `updatedAt` as the phone had it when the edit was made. */
  base: moment,
});

export const jobEditSchema = z.discriminatedUnion('type', [
  editOfJob.extend({ type: z.literal('taskDone'), taskId: id }),
  editOfJob
    .extend({
      type: z.literal('progress'),
      status: z.enum(JOB_STATUSES),
      percentComplete: percent,
      holdNote: note.optional(),
    })
    .refine(edit => edit.status !== 'on_hold' || edit.holdNote)
    .refine(
      edit => edit.status !== 'completed' || edit.percentComplete === 100,
    ),
]);

export type Task = z.infer<typeof taskSchema>;
export type Job = z.infer<typeof jobSchema>;
export type JobEdit = z.infer<typeof jobEditSchema>;
