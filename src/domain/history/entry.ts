import { z } from 'zod';

import { outOfRange } from '../checklist';
import { isSkipped } from '../jobs/sheet';
import { defectSchema, SEVERITIES } from '../records/defect';
import { jobSchema } from '../records/job';
import { prestartSchema } from '../records/prestart';
import { serviceSheetSchema } from '../records/serviceSheet';
import { shiftSchema } from '../records/shift';
import { sayAll, sayCount, sayNumber, saySmu } from '../wording';
import { measuredIn, measuredSchema } from './measurements';

export const historyRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('job'), record: jobSchema }),
  z.object({ kind: z.literal('sheet'), record: serviceSheetSchema }),
  z.object({ kind: z.literal('defect'), record: defectSchema }),
  z.object({ kind: z.literal('shift'), record: shiftSchema }),
  z.object({ kind: z.literal('prestart'), record: prestartSchema }),
]);

export const HISTORY_KINDS = [
  'job',
  'sheet',
  'defect',
  'shift',
  'prestart',
] as const;

const words = z.string().optional();

/** As much of a record as listing, searching and charting it takes. */
export const entrySchema = z.object({
  kind: z.enum(HISTORY_KINDS),
  id: z.string(),
  at: z.number(),
  title: z.string(),
  detail: words,
  /** Searched, but not shown. */
  text: words,
  by: words,
  /** Worth a second look: a reading out of range, a fail, a meter reason. */
  flagged: z.boolean().optional(),
  status: z.enum(['open', 'acknowledged', 'closed']).optional(),
  severity: z.enum(SEVERITIES).optional(),
  componentId: words,
  repeatOf: words,
  jobId: words,
  taskId: words,
  sheetId: words,
  prestartId: words,
  smu: z.number().optional(),
  /** On every sheet that follows a checklist, and on no notes-only one. */
  measured: z.array(measuredSchema).optional(),
});

export type HistoryRecord = z.infer<typeof historyRecordSchema>;
export type HistoryKind = HistoryRecord['kind'];
export type Entry = z.infer<typeof entrySchema> & { unsent?: boolean };

export const entryKey = (entry: { kind: HistoryKind; id: string }): string =>
  `${entry.kind}/${entry.id}`;

export function entryOf({ kind, record }: HistoryRecord): Entry {
  const { id } = record;
  switch (kind) {
    case 'job':
      return {
        kind,
        id,
        at: record.updatedAt,
        title: record.type,
        detail: sayAll(
          ...record.tasks.map(task => task.title !== record.type && task.title),
        ),
      };
    case 'sheet': {
      const { answers } = record;
      const outside = answers.filter(each => outOfRange(each.value, each));
      const skipped = answers.filter(isSkipped);
      const noted = answers.filter(each => each.note);
      return {
        kind,
        id,
        at: record.completedAt ?? record.syncedAt ?? 0,
        title: record.taskTitle || 'Service sheet',
        detail: sayAll(
          answers.length ? sayCount(answers.length, 'item') : record.notes,
          outside.length > 0 && `${outside.length} out of range`,
          skipped.length > 0 && `${skipped.length} skipped`,
        ),
        text: sayAll(
          record.notes,
          ...noted.flatMap(each => [each.text, each.note]),
        ),
        by: record.authorName,
        flagged: outside.length > 0,
        jobId: record.jobId,
        taskId: record.taskId,
        smu: record.smu,
        measured: answers.length ? measuredIn(answers) : undefined,
      };
    }
    case 'defect':
      return {
        kind,
        id,
        at: record.createdAt,
        title: record.description,
        by: record.authorName,
        status: record.status,
        severity: record.severity,
        componentId: record.componentId,
        repeatOf: record.repeatOf,
        jobId: record.jobId,
        sheetId: record.sheetId,
      };
    case 'shift': {
      const reasons = sayAll(record.lowSmuReason, record.correctionReason);
      return {
        kind,
        id,
        at: record.startAt,
        title:
          record.finishSmu === undefined
            ? `${saySmu(record.startSmu)}, shift open`
            : `${sayNumber(record.startSmu)} to ${saySmu(record.finishSmu)}`,
        detail: reasons,
        by: record.authorName,
        flagged: reasons !== '',
        status: record.status,
        prestartId: record.prestartId,
        smu: record.finishSmu ?? record.startSmu,
      };
    }
    case 'prestart':
      return {
        kind,
        id,
        at: record.submittedAt,
        title: `${saySmu(record.startSmu)} at prestart`,
        detail: record.lowSmuReason,
        by: record.authorName,
        flagged: record.lowSmuReason !== undefined,
        smu: record.startSmu,
      };
  }
}
