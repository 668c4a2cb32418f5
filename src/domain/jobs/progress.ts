import { readText } from '../input/text';
import { LIMITS } from '../limits';
import type { Job, JobStatus, Task } from '../records/job';
import type { Checked } from '../refusal';

const MOST_LISTED = 5;

export type Progress = {
  status: JobStatus;
  percentComplete: number;
  holdNote?: string;
};

export const openTasks = (job: Job): Task[] =>
  job.tasks.filter(task => task.status !== 'done');

export function readProgress(job: Job, wanted: Progress): Checked<Progress> {
  const { status, percentComplete } = wanted;
  if (status === 'completed') {
    const open = openTasks(job).map(task => `• ${task.title}`);
    if (open.length > MOST_LISTED)
      open.splice(
        MOST_LISTED,
        Infinity,
        `and ${open.length - MOST_LISTED} more`,
      );
    return open.length
      ? {
          problem: ['Finish every task first. Still to do:', ...open].join(
            '\n',
          ),
        }
      : { value: { status, percentComplete: 100 } };
  }
  if (status !== 'on_hold') return { value: { status, percentComplete } };

  const note = readText(
    wanted.holdNote ?? '',
    LIMITS.note,
    'Say why the job is on hold.',
  );
  return note.problem === undefined
    ? { value: { status, percentComplete, holdNote: note.value } }
    : note;
}

/** Where finishing a task moves its job; null where that is nowhere. */
export function progressAfterTask(job: Job, taskId: string): Progress | null {
  const left = openTasks(job).filter(task => task.id !== taskId).length;
  const percentComplete = Math.max(
    job.percentComplete,
    Math.floor((100 * (job.tasks.length - left)) / job.tasks.length),
  );
  const status = job.status === 'assigned' ? 'in_progress' : job.status;
  if (status === job.status && percentComplete === job.percentComplete) {
    return null;
  }
  const { holdNote } = job;
  return readProgress(job, { status, percentComplete, holdNote }).value ?? null;
}
