import { draftOfSheet } from '../../domain/jobs/sheet';
import { draftOfPrestart } from '../../domain/prestart/draft';
import { Refusal } from '../../domain/refusal';
import {
  dropItem,
  enqueue,
  findItem,
  putItem,
  type Item,
} from '../queue/outbox';
import {
  ALREADY_SENT,
  canDelete,
  editableItem,
  partsOf,
} from '../queue/withdrawal';
import { selectJob } from '../selectors/jobs';
import { withOpenShift } from '../selectors/shifts';
import { after, rowOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, put, type Change } from '../store/table';
import { drafts } from '../tables';
import type { Workspace } from '../workspace';
import { revisionKey } from './drafts';
import { progressItems } from './jobs';
import { photosById, sweepPhotos } from './photos';

export const retryItem = (workspace: Workspace, id: string): Promise<void> =>
  workspace.save(state => {
    const item = findItem(state, id);
    return item
      ? [putItem(item, { syncState: 'pending', lastError: undefined })]
      : [];
  });

/** Moves a job along by the tasks that are still done once a sheet has gone. */
function progressAnew(
  workspace: Workspace,
  state: State,
  jobId: string,
): Change[] {
  const job = selectJob(state, jobId);
  const done = job?.tasks.find(task => task.status === 'done');
  return job && done
    ? enqueue(state, progressItems(workspace, state, job, done.id))
    : [];
}

export async function deleteUnsent(
  workspace: Workspace,
  id: string,
): Promise<void> {
  await workspace.save(state => {
    const item = findItem(state, id);
    if (!item || !canDelete(item)) throw new Refusal(ALREADY_SENT);
    const removals = [item, ...partsOf(state, item)].map(dropItem);
    return withOpenShift(state, [
      ...removals,
      ...(item.kind === 'sheet'
        ? progressAnew(workspace, after(state, removals), item.record.jobId)
        : []),
      ...Object.values(drafts).map(table => drop(table, revisionKey(id))),
    ]);
  });
  await sweepPhotos(workspace);
}

function revisionOf(state: State, { kind, record }: Item): Change | undefined {
  const key = revisionKey(record.id);
  switch (kind) {
    case 'prestart': {
      const ids = record.answers.flatMap(answer => answer.photoIds);
      return put(
        drafts.prestart,
        key,
        draftOfPrestart(record, photosById(state, ids)),
      );
    }
    case 'sheet':
      return put(
        drafts.sheet,
        key,
        draftOfSheet(record, photosById(state, record.photoIds)),
      );
    case 'defect':
      return put(drafts.defect, key, {
        ...record,
        revising: true,
        startedAt: record.createdAt,
        photos: photosById(state, record.photoIds),
      });
    default:
      return undefined;
  }
}

/**
 * Resolves with the key of a draft that edits an unsent record. The record
 * stays in the queue meanwhile, so an edit left unfinished loses nothing.
 */
export async function beginRevision(
  workspace: Workspace,
  id: string,
): Promise<string> {
  await workspace.save(state => {
    const draft = revisionOf(state, editableItem(state, id));
    return draft && !rowOf(state, draft.table, draft.id) ? [draft] : [];
  });
  return revisionKey(id);
}
