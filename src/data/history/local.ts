import { createSelector } from '@reduxjs/toolkit';

import {
  entryOf,
  type Entry,
  type HistoryKind,
  type HistoryRecord,
} from '../../domain/history/entry';
import { selectUnsentIds } from '../queue/outbox';
import { selectJob, selectJobs } from '../selectors/jobs';
import { records } from '../selectors/records';
import { selectShifts } from '../selectors/shifts';
import type { State } from '../store/state';

/** What the phone holds of an asset apart from its stored history. */
export const selectLocalEntries: (state: State, assetId: string) => Entry[] =
  createSelector(
    [
      (state: State) => selectJobs(state),
      (state: State) => records.sheet.all(state),
      (state: State) => records.defect.all(state),
      (state: State) => selectShifts(state),
      (state: State) => records.prestart.all(state),
      (state: State) => selectUnsentIds(state),
      (_: State, assetId: string) => assetId,
    ],
    (jobs, sheets, defects, shifts, prestarts, unsent, assetId) => {
      const of = (
        kind: HistoryKind,
        all: readonly HistoryRecord['record'][],
      ): Entry[] =>
        all
          .filter(record => record.assetId === assetId)
          .map(record => ({
            ...entryOf({ kind, record } as HistoryRecord),
            unsent: unsent.has(record.id),
          }));
      // Until the office has a completion, the phone's time of it places the job.
      const completed = jobs
        .filter(job => job.status === 'completed')
        .map(job => ({
          ...job,
          updatedAt: Math.max(job.updatedAt, job.completedAt ?? 0),
        }));
      return [
        ...of('job', completed),
        ...of('sheet', sheets),
        ...of('defect', defects),
        ...of('shift', [...shifts.values()]),
        ...of('prestart', prestarts),
      ];
    },
  );

export function selectLocalRecord(
  state: State,
  kind: HistoryKind,
  id: string,
): HistoryRecord['record'] | undefined {
  if (kind === 'job') return selectJob(state, id);
  return kind === 'shift'
    ? selectShifts(state).get(id)
    : records[kind].one(state, id);
}
