import type { Store } from '@reduxjs/toolkit';

import { Refusal } from '../../domain/refusal';
import type { Disk } from './disk';
import { tablePrefix, type Owner } from './keys';
import { packsHolding } from './packs';
import { after, rowOf, rowsChanged, tableOf } from './rows';
import type { State } from './state';
import { statusChanged } from './status';
import { put, type Change, type Table } from './table';

export type Writer = {
  /**
   * Works out changes from the latest state, saves them in one storage write,
   * and only then shows them. Nothing else is saved in between.
   */
  save(plan: (state: State) => readonly Change[]): Promise<void>;
  /**
   * For drafts: shows a change at once and saves it behind. A failed write
   * sets `draftUnsaved`, and the next change or save tries it again.
   */
  amend<Row>(
    table: Table<Row>,
    id: string,
    update: (row: Row) => Row,
  ): Promise<void>;
};

export function createWriter(
  disk: Disk,
  store: Store<State>,
  owner: Owner | null,
  isOpen: () => boolean,
): Writer {
  const keyOf = (table: Table<unknown>, id: string): string =>
    tablePrefix(table, owner) + id;
  const unsaved = new Map<string, { table: Table<unknown>; id: string }>();

  function write(changes: readonly Change[]): Promise<void> {
    const packed = changes.find(({ table }) => table.packed)?.table;
    if (!packed) {
      return disk.work.write(
        changes.map(({ table, id, row }) => [keyOf(table, id), row]),
      );
    }
    if (changes.some(({ table }) => table !== packed)) {
      throw new Error('One save cannot span two databases');
    }
    const packs = packsHolding(
      changes.map(({ id }) => id),
      tableOf(after(store.getState(), changes), packed),
    );
    return disk.fleet.write(
      [...packs].map(([name, pack]) => [keyOf(packed, name), pack]),
    );
  }

  async function saveAmended(): Promise<void> {
    if (!unsaved.size || !isOpen()) return;
    let draftUnsaved = false;
    // One by one, so that a draft too large to store holds back no other.
    for (const [key, { table, id }] of [...unsaved]) {
      unsaved.delete(key);
      try {
        const row = rowOf(store.getState(), table, id) ?? null;
        await write([{ table, id, row }]);
      } catch {
        unsaved.set(key, { table, id });
        draftUnsaved = true;
      }
    }
    store.dispatch(statusChanged({ draftUnsaved }));
  }

  return {
    save: plan =>
      disk.inTurn(async () => {
        if (!isOpen()) throw new Refusal('You have been signed out.');
        const changes = plan(store.getState());
        if (!changes.length) return;
        await write(changes);
        store.dispatch(rowsChanged(changes));
        if (unsaved.size) void disk.inTurn(saveAmended);
      }),

    async amend(table, id, update) {
      const row = rowOf(store.getState(), table, id);
      if (row === undefined || !isOpen()) return;
      store.dispatch(rowsChanged([put(table, id, update(row))]));
      unsaved.set(keyOf(table, id), { table, id });
      await disk.inTurn(saveAmended);
    },
  };
}
