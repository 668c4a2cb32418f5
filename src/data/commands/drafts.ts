import type { Draft } from '../../domain/drafts';
import { Refusal } from '../../domain/refusal';
import { enqueue, findItem, type NewItem } from '../queue/outbox';
import { canEdit, requeue } from '../queue/withdrawal';
import { rowOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, type Change, type Table } from '../store/table';
import type { Workspace } from '../workspace';
import { sweepPhotos } from './photos';

/** Where the draft that edits an unsent record is kept. */
export const revisionKey = (recordId: string): string => `edit/${recordId}`;

/** A second tap on Submit finds the draft gone, and so makes no second record. */
export function draftToSend<Row>(
  state: State,
  table: Table<Row>,
  key: string,
): Row {
  const draft = rowOf(state, table, key);
  if (!draft) throw new Refusal('This has been saved already.');
  return draft;
}

/**
 * Whether the record went to the office while it was being edited. What the
 * edit adds, which may be a critical fault, then goes as new records.
 */
export function isLateEdit(state: State, draft: Draft | undefined): boolean {
  if (!draft?.revising) return false;
  const item = findItem(state, draft.id);
  return !item || !canEdit(item);
}

/** Swaps a draft for its queue items. */
export function sendDraft<Row extends Draft>(
  state: State,
  table: Table<Row>,
  key: string,
  items: readonly NewItem[],
): Change[] {
  const draft = draftToSend(state, table, key);
  const queued =
    draft.revising && !isLateEdit(state, draft)
      ? requeue(state, draft.id, items)
      : enqueue(
          state,
          items.filter(item => !findItem(state, item.record.id)),
        );
  return [...queued, drop(table, key)];
}

export async function discardDraft(
  workspace: Workspace,
  table: Table<unknown>,
  key: string,
): Promise<void> {
  await workspace.save(() => [drop(table, key)]);
  await sweepPhotos(workspace);
}
