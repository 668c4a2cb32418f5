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

/**
 * Whether the record went to the office while it was being edited. What the
 * edit adds, which may be a critical fault, then goes as new records.
 */
export function isLateEdit(state: State, draft: Draft): boolean {
  if (!draft.revising) return false;
  const item = findItem(state, draft.id);
  return !item || !canEdit(item);
}

export type Submitted = { late: boolean };

type Submission<Row> = Submitted & {
  state: State;
  draft: Row;
  /** The changes that swap the draft for these queue items. */
  send(items: readonly NewItem[]): Change[];
};

/** A second tap on Submit finds the draft gone, and so makes no second record. */
export async function submitDraft<Row extends Draft>(
  workspace: Workspace,
  table: Table<Row>,
  key: string,
  plan: (submission: Submission<Row>) => Change[],
): Promise<Submitted> {
  let late = false;
  await workspace.save(state => {
    const draft = rowOf(state, table, key);
    if (!draft) throw new Refusal('This has been saved already.');
    late = isLateEdit(state, draft);
    const send = (items: readonly NewItem[]): Change[] => [
      ...(draft.revising && !late
        ? requeue(state, draft.id, items)
        : enqueue(
            state,
            items.filter(item => !findItem(state, item.record.id)),
          )),
      drop(table, key),
    ];
    return plan({ state, draft, late, send });
  });
  return { late };
}

export async function discardDraft(
  workspace: Workspace,
  table: Table<unknown>,
  key: string,
): Promise<void> {
  await workspace.save(() => [drop(table, key)]);
  await sweepPhotos(workspace);
}
