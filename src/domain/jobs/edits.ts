import type { Job, JobEdit } from '../records/job';

/**
 * - `apply`: nobody else has touched the job.
 * - `applyUnmarked`: a task is done although the office changed the job.
 *   `lastEdit` is left alone, so the status edit behind still sees the change.
 * - `done`: the job already shows it.
 * - `conflict`: the office's job stands.
 */
export type Verdict = 'apply' | 'applyUnmarked' | 'done' | 'conflict';

/** An edit's id starts with its phone's, so that a phone knows its own. */
export const jobEditId = (phoneId: string, uuid: string): string =>
  `${phoneId}.${uuid}`;

const phoneOf = (editId: string): string | undefined => editId.split('.')[0];

function isUntouched(job: Job, edit: JobEdit): boolean {
  return (
    job.updatedAt === edit.base ||
    (job.lastEdit?.at === job.updatedAt &&
      phoneOf(job.lastEdit.id) === phoneOf(edit.id))
  );
}

export function judgeJobEdit(job: Job, edit: JobEdit, userId: string): Verdict {
  if (job.lastEdit?.id === edit.id) return 'done';
  if (job.assignedTo !== userId) return 'conflict';
  if (edit.type === 'progress') {
    const tooSoon =
      edit.status === 'completed' &&
      job.tasks.some(task => task.status !== 'done');
    return isUntouched(job, edit) && !tooSoon ? 'apply' : 'conflict';
  }
  const task = job.tasks.find(each => each.id === edit.taskId);
  if (!task) return 'conflict';
  if (task.status === 'done') return 'done';
  return isUntouched(job, edit) ? 'apply' : 'applyUnmarked';
}

export function jobChanges(job: Job, edit: JobEdit): Partial<Job> {
  if (edit.type === 'taskDone') {
    return {
      tasks: job.tasks.map(task =>
        task.id === edit.taskId ? { ...task, status: 'done' } : task,
      ),
    };
  }
  return {
    status: edit.status,
    percentComplete: edit.percentComplete,
    ...(edit.status === 'on_hold' && { holdNote: edit.holdNote }),
    ...(edit.status === 'completed' && { completedAt: edit.madeAt }),
  };
}

/** The job as it will be once the server has judged the edit. */
export function withJobEdit(job: Job, edit: JobEdit, userId: string): Job {
  const verdict = judgeJobEdit(job, edit, userId);
  if (verdict === 'done' || verdict === 'conflict') return job;
  return {
    ...job,
    ...jobChanges(job, edit),
    ...(verdict === 'apply' && {
      lastEdit: { id: edit.id, at: job.updatedAt },
    }),
  };
}
