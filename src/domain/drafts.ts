import { z } from 'zod';

import { SEVERITIES } from './records/defect';
import { optionalCoordinates } from './records/fields';
import { takenPhotoSchema } from './records/photo';
import { templateSchema } from './records/template';

// A draft holds text as it was typed; rules read it when the draft is sent.
const typed = z.string();
const link = z.string().optional();

/** A draft's own copy, so that a newer version changes nothing under it. */
const pinnedTemplate = templateSchema.pick({
  id: true,
  version: true,
  items: true,
});

const draftPhotoSchema = takenPhotoSchema.extend({ itemId: link });

const draft = z.object({
  /** The id that the record will have. */
  id: z.string(),
  startedAt: z.number(),
  photos: z.array(draftPhotoSchema),
  /** Set while the draft edits an unsent record, which stays in the queue. */
  revising: z.boolean().optional(),
});

const prestartAnswerSchema = z.object({
  result: z.enum(['pass', 'fail', 'na']).optional(),
  reading: typed.optional(),
  comment: typed.optional(),
  repeatOf: link,
});

export const prestartDraftSchema = draft.extend({
  assetId: z.string(),
  template: pinnedTemplate,
  /** One for each of the template's items, in its order. */
  answers: z.array(prestartAnswerSchema),
  smu: typed,
  lowSmuReason: typed,
  /** Set if it replaced a draft too old to count as today's: what that failed. */
  failedBefore: z.array(z.string()).optional(),
});

const sheetAnswerSchema = z.object({
  checked: z.boolean().optional(),
  reading: typed.optional(),
  note: typed.optional(),
});

export const sheetDraftSchema = draft.extend({
  assetId: z.string(),
  jobId: z.string(),
  taskId: z.string(),
  taskTitle: z.string(),
  template: pinnedTemplate.optional(),
  /** One for each of the template's items, in its order. */
  answers: z.array(sheetAnswerSchema),
  /** The item last answered, where work resumes. */
  lastIndex: z.number().optional(),
  smu: typed,
  smuTakenAt: z.number().optional(),
  notes: typed,
});

const defectOriginSchema = z.object({
  assetId: z.string(),
  jobId: link,
  sheetId: link,
  sourceItemId: link,
});

export const defectDraftSchema = draft.extend({
  ...defectOriginSchema.shape,
  description: typed,
  /** The description that the app filled in from a sheet's item. */
  offered: typed.optional(),
  severity: z.enum(SEVERITIES).optional(),
  componentId: link,
  ...optionalCoordinates,
});

export const issueDraftSchema = draft.extend({ text: typed });

export type Draft = z.infer<typeof draft>;
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;
export type PrestartDraft = z.infer<typeof prestartDraftSchema>;
export type PrestartDraftAnswer = z.infer<typeof prestartAnswerSchema>;
export type SheetDraft = z.infer<typeof sheetDraftSchema>;
export type SheetDraftAnswer = z.infer<typeof sheetAnswerSchema>;
export type DefectOrigin = z.infer<typeof defectOriginSchema>;
export type DefectDraft = z.infer<typeof defectDraftSchema>;
export type IssueDraft = z.infer<typeof issueDraftSchema>;

export const withAnswer = <Answer>(
  answers: readonly Answer[],
  index: number,
  patch: Partial<Answer>,
): Answer[] =>
  answers.map((answer, at) =>
    at === index ? { ...answer, ...patch } : answer,
  );
