import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  authorName,
  id,
  measurement,
  moment,
  note,
  optionalCoordinates,
  photoIds,
  provenance,
  smu,
  templateVersion,
  text,
} from './fields';
import { askedItemSchema } from './template';

const answerSchema = askedItemSchema.extend({
  result: z.enum(['pass', 'fail', 'na']),
  value: measurement.optional(),
  comment: text(LIMITS.note).optional(),
  photoIds: photoIds.default([]),
});

export const prestartSchema = z.object({
  id,
  assetId: id,
  userId: id,
  templateId: id,
  templateVersion,
  answers: z.array(answerSchema).min(1).max(LIMITS.items),
  startSmu: smu,
  lowSmuReason: note.optional(),
  submittedAt: moment,
  ...optionalCoordinates,
  ...provenance,
});

export const newPrestartSchema = prestartSchema.extend({ authorName });

export type PrestartAnswer = z.infer<typeof answerSchema>;
export type Prestart = z.infer<typeof prestartSchema>;
