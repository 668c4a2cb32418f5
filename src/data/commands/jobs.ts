import { jobEditId } from '../../domain/jobs/edits';
import {
  progressAfterTask,
  readProgress,
  type Progress,
} from '../../domain/jobs/progress';
import { stopProblem } from '../../domain/jobs/timeLog';
import type { Job } from '../../domain/records/job';
import { Refusal, valueOrRefuse } from '../../domain/refusal';
import { enqueue, type NewItem } from '../queue/outbox';
import { selectJob } from '../selectors/jobs';
import { after, rowOf } from '../store/rows';
import type { State } from '../store/state';
import { ONLY } from '../store/table';
import { tables } from '../tables';
import type { Workspace } from '../workspace';
import { closeTimer, selectTimer } from './time';

type JobChange =
  ({ type: 'progress' } & Progress) | { type: 'taskDone'; taskId: string };

export function jobEditItem(
  workspace: Workspace,
  state: State,
  job: Job,
  change: JobChange,
): NewItem {
  const { newId, clock } = workspace.ports;
  return {
    kind: 'jobEdit',
    record: {
      ...change,
      id: jobEditId(rowOf(state, tables.phoneId, ONLY) ?? '', newId()),
      jobId: job.id,
      base: job.updatedAt,
      madeAt: clock.now(),
    },
  };
}

export const setProgress = (
  workspace: Workspace,
  jobId: string,
  wanted: Progress,
): Promise<void> =>
  workspace.save(state => {
    const job = selectJob(state, jobId);
    if (!job) throw new Refusal('This job is no longer assigned to you.');
    const progress = valueOrRefuse(readProgress(job, wanted));
    const now = workspace.ports.clock.now();
    const timer = selectTimer(state);
    const stopped =
      progress.status === 'completed' &&
      timer?.jobId === jobId &&
      !stopProblem(timer, now)
        ? closeTimer(workspace, state, now)
        : [];
    return [
      ...stopped,
      ...enqueue(after(state, stopped), [
        jobEditItem(workspace, state, job, { type: 'progress', ...progress }),
      ]),
    ];
  });

/** The edit that moves a job along by its finished tasks, if it has further to go. */
export function progressItems(
  workspace: Workspace,
  state: State,
  job: Job,
  taskId: string,
): NewItem[] {
  const progress = progressAfterTask(job, taskId);
  return progress
    ? [jobEditItem(workspace, state, job, { type: 'progress', ...progress })]
    : [];
}
