import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  authorName,
  id,
  measurement,
  moment,
  photoIds,
  provenance,
  smu,
  templateVersion,
  text,
} from './fields';
import { askedItemSchema } from './template';

const answerSchema = askedItemSchema.extend({
  checked: z.boolean().optional(),
  value: measurement.optional(),
  note: text(LIMITS.note).optional(),
});

export const serviceSheetSchema = z.object({
  id,
  taskId: id,
  jobId: id,
  state: z.enum(['draft', 'complete']),
  answers: z.array(answerSchema).max(LIMITS.items),
  completedAt: moment.optional(),
  assetId: id.optional(),
  userId: id.optional(),
  taskTitle: text(LIMITS.itemText).optional(),
  templateId: id.optional(),
  templateVersion: templateVersion.optional(),
  notes: text(LIMITS.longText).optional(),
  smu: smu.optional(),
  /** A sheet can be finished days after its meter was read. */
  smuTakenAt: moment.optional(),
  photoIds: photoIds.default([]),
  ...provenance,
});

export const newServiceSheetSchema = serviceSheetSchema.extend({
  state: z.literal('complete'),
  completedAt: moment,
  assetId: id,
  userId: id,
  taskTitle: text(LIMITS.itemText),
  authorName,
});

export type SheetAnswer = z.infer<typeof answerSchema>;
export type ServiceSheet = z.infer<typeof serviceSheetSchema>;
export type NewServiceSheet = z.infer<typeof newServiceSheetSchema>;
