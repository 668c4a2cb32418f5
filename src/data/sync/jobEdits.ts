import {
  jobChanges,
  judgeJobEdit,
  markOfJobEdit,
  withJobEdit,
} from '../../domain/jobs/edits';
import { jobSchema, type Job, type JobEdit } from '../../domain/records/job';
import { JOB_STATUS_WORDS } from '../../domain/wording';
import {
  ListPatch,
  SERVER_TIME,
  type Fields,
  type Office,
} from '../../ports/office';
import { RemoteError } from '../../ports/remoteError';
import { nameOfJob } from '../selectors/jobs';
import { rowOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, put, type Change } from '../store/table';
import { tables } from '../tables';

function fieldsOf(job: Job, edit: JobEdit): Fields {
  if (edit.type === 'progress') return jobChanges(job, edit);
  const editedTask = job.tasks.findIndex(task => task.id === edit.taskId);
  return { editedTask, tasks: new ListPatch(editedTask, { status: 'done' }) };
}

function conflictNotice(
  state: State,
  job: Job | undefined,
  edit: JobEdit,
  userId: string,
): Change {
  const name = nameOfJob(state, job ?? rowOf(state, tables.jobs, edit.jobId));
  let standing = 'has been removed';
  if (job) {
    standing =
      job.assignedTo === userId
        ? `is now “${JOB_STATUS_WORDS[job.status]}”, ${job.percentComplete}% complete`
        : 'has been given to someone else';
  }
  const notes = rowOf(state, tables.notices, edit.jobId)?.lines.slice(1) ?? [];
  if (edit.type === 'progress' && edit.holdNote) {
    notes.push(`Your hold note: ${edit.holdNote}`);
  }
  return put(tables.notices, edit.jobId, {
    id: edit.jobId,
    title: 'Job was updated by the office',
    lines: [
      `${name} ${standing}. Your sheets, hours and defects are kept.`,
      ...new Set(notes),
    ],
  });
}

/** A download may have changed or removed the job while the reply travelled. */
function keepJob(
  state: State,
  jobId: string,
  job: Job | undefined,
  userId: string,
): Change[] {
  const held = rowOf(state, tables.jobs, jobId);
  if (!held || (job && job.updatedAt < held.updatedAt)) return [];
  return [
    job?.assignedTo === userId
      ? put(tables.jobs, jobId, job)
      : drop(tables.jobs, jobId),
  ];
}

/** Resolves with what to save once the edit has left the queue. */
export async function sendJobEdit(
  office: Office,
  edit: JobEdit,
  userId: string,
): Promise<(state: State) => Change[]> {
  let found: Job | undefined;
  await office.edit('jobs', edit.jobId, doc => {
    found = jobSchema.safeParse(doc).data;
    if (doc && !found) {
      throw new RemoteError(
        'rejected',
        'The office’s copy of this job cannot be read.',
      );
    }
    if (!found || judgeJobEdit(found, edit, userId) !== 'apply') return null;
    return {
      ...fieldsOf(found, edit),
      updatedAt: SERVER_TIME,
      lastEdit: { id: markOfJobEdit(found, edit), at: SERVER_TIME },
    };
  });

  const verdict = found ? judgeJobEdit(found, edit, userId) : 'conflict';
  const job = found && withJobEdit(found, edit, userId);
  return state => [
    ...keepJob(state, edit.jobId, job, userId),
    ...(verdict === 'conflict'
      ? [conflictNotice(state, job, edit, userId)]
      : []),
  ];
}
