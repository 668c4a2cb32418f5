import { createSelector } from '@reduxjs/toolkit';

import { newestTemplate } from '../../domain/checklist';
import { withJobEdit } from '../../domain/jobs/edits';
import { openTasks } from '../../domain/jobs/progress';
import { byUrgency } from '../../domain/jobs/today';
import type { Job, Task } from '../../domain/records/job';
import type { Template } from '../../domain/records/template';
import { HOUR } from '../../domain/time';
import { outbox } from '../queue/outbox';
import { rowOf, rowsOf, tableOf } from '../store/rows';
import type { State } from '../store/state';
import { tables } from '../tables';
import { selectAsset, selectFleetNo } from './assets';
import { selectRoles, selectUserId } from './session';

const FETCH_AHEAD_EVERY = 2 * HOUR;

/** The fitter's jobs, most urgent first, with unsent edits laid over them. */
export const selectJobs: (state: State) => Job[] = createSelector(
  [
    (state: State) => tableOf(state, tables.jobs),
    (state: State) => rowsOf(state, outbox.jobEdit),
    selectUserId,
  ],
  (held, edits, userId) => {
    const jobs = new Map(held);
    for (const { record } of [...edits].sort((a, b) => a.seq - b.seq)) {
      const job = jobs.get(record.jobId);
      if (job) jobs.set(job.id, withJobEdit(job, record, userId));
    }
    return [...jobs.values()].sort(byUrgency);
  },
);

export const selectJob = (state: State, jobId: string): Job | undefined =>
  selectJobs(state).find(job => job.id === jobId);

export const nameOfJob = (state: State, job: Job | undefined): string =>
  job ? `${selectFleetNo(state, job.assetId)} ${job.type}` : 'An earlier job';

export const selectTaskTemplate = (
  state: State,
  task: Task,
): Template | undefined =>
  newestTemplate(
    rowsOf(state, tables.templates),
    each => each.id === task.templateId,
  );

export const selectIsReadyOffline = (state: State, job: Job): boolean =>
  selectAsset(state, job.assetId) !== undefined &&
  rowOf(state, tables.histories, job.assetId)?.refreshedAt !== undefined &&
  openTasks(job).every(
    task => !task.templateId || selectTaskTemplate(state, task),
  );

export const selectJobAssetIds = (state: State): string[] => [
  ...new Set(selectJobs(state).map(job => job.assetId)),
];

export function assetsToFetchAhead(state: State, now: number): string[] {
  if (!selectRoles(state).includes('fitter')) return [];
  return selectJobAssetIds(state).filter(assetId => {
    const { refreshedAt } = rowOf(state, tables.histories, assetId) ?? {};
    return (
      refreshedAt === undefined ||
      Math.abs(now - refreshedAt) > FETCH_AHEAD_EVERY
    );
  });
}
