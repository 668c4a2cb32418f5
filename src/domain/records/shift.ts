import { z } from 'zod';

import {
  authorName,
  id,
  lastEdit,
  moment,
  note,
  provenance,
  smu,
} from './fields';

export const shiftSchema = z.object({
  id,
  prestartId: id,
  assetId: id,
  userId: id,
  status: z.enum(['open', 'closed']),
  startAt: moment,
  startSmu: smu,
  lowSmuReason: note.optional(),
  /** The start as first entered, once it has been corrected. */
  originalStartSmu: smu.optional(),
  correctionReason: note.optional(),
  endAt: moment.optional(),
  finishSmu: smu.optional(),
  lastEdit: lastEdit.optional(),
  ...provenance,
});

export const newShiftSchema = shiftSchema
  .omit({
    originalStartSmu: true,
    correctionReason: true,
    endAt: true,
    finishSmu: true,
    lastEdit: true,
  })
  .extend({ status: z.literal('open'), authorName });

const editOfShift = z.object({ id, shiftId: id, assetId: id });

export const shiftEditSchema = z.discriminatedUnion('type', [
  editOfShift.extend({
    type: z.literal('correct'),
    startSmu: smu,
    reason: note,
  }),
  editOfShift.extend({
    type: z.literal('close'),
    finishSmu: smu,
    endAt: moment,
  }),
]);

export type Shift = z.infer<typeof shiftSchema>;
export type ShiftEdit = z.infer<typeof shiftEditSchema>;
