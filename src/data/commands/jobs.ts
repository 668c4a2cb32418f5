import { jobEditId } from '../../domain/jobs/edits';
import { readProgress, type Progress } from '../../domain/jobs/progress';
import type { Job } from '../../domain/records/job';
import { Refusal, valueOrRefuse } from '../../domain/refusal';
import { enqueue, type NewItem } from '../queue/outbox';
import { selectJob } from '../selectors/jobs';
import { rowOf } from '../store/rows';
import type { State } from '../store/state';
import { ONLY } from '../store/table';
import { tables } from '../tables';
import type { Workspace } from '../workspace';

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
    return enqueue(state, [
      jobEditItem(workspace, state, job, { type: 'progress', ...progress }),
    ]);
  });
