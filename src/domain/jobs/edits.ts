import type { Job, JobEdit } from '../records/job';

/**
 * - `apply`: the edit is written.
 * - `done`: the job already shows it.
 * - `conflict`: the office's job stands.
 */
export type Verdict = 'apply' | 'done' | 'conflict';

/** An edit's id starts with its phone's, so that a phone knows its own. */
export const jobEditId = (phoneId: string, uuid: string): string =>
  `${phoneId}.${uuid}`;

const phoneOf = (editId: string): string | undefined => editId.split('.')[0];

/** The `updatedAt` of someone else's change that the edit was made without. */
function changeMissedBy(job: Job, edit: JobEdit): number | undefined {
  const { lastEdit, updatedAt } = job;
  if (updatedAt === edit.base) return undefined;
  if (lastEdit?.at !== updatedAt || phoneOf(lastEdit.id) !== phoneOf(edit.id)) {
    return updatedAt;
  }
  const [, noted] = lastEdit.id.split('@');
  if (noted === undefined) return undefined;
  const changedAt = Number(noted);
  const seen = changedAt <= edit.base && edit.base < updatedAt;
  return seen ? undefined : changedAt;
}

/**
 * What an edit leaves as the job's `lastEdit.id`. A task done on top of an
 * office change notes that change's time, so that each status edit behind it
 * is still judged by whether it saw the change.
 */
export function markOfJobEdit(job: Job, edit: JobEdit): string {
  const missed = changeMissedBy(job, edit);
  return missed === undefined ? edit.id : `${edit.id}@${missed}`;
}

export function judgeJobEdit(job: Job, edit: JobEdit, userId: string): Verdict {
  if (job.lastEdit?.id === edit.id) return 'done';
  if (job.assignedTo !== userId) return 'conflict';
  if (edit.type === 'progress') {
    const tooSoon =
      edit.status === 'completed' &&
      job.tasks.some(task => task.status !== 'done');
    const outdated = changeMissedBy(job, edit) !== undefined;
    return outdated || tooSoon ? 'conflict' : 'apply';
  }
  const task = job.tasks.find(each => each.id === edit.taskId);
  if (!task) return 'conflict';
  return task.status === 'done' ? 'done' : 'apply';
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
  if (judgeJobEdit(job, edit, userId) !== 'apply') return job;
  return {
    ...job,
    ...jobChanges(job, edit),
    lastEdit: { id: markOfJobEdit(job, edit), at: job.updatedAt },
  };
}
