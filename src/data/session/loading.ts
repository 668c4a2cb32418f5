import type { Store } from '@reduxjs/toolkit';

import { OUTBOX_TABLES } from '../queue/outbox';
import { selectDrafts } from '../selectors/drafts';
import { readTables, type Disk, type Loaded } from '../store/disk';
import { tablePrefix, type Owner } from '../store/keys';
import { packOf } from '../store/packs';
import { rowsChanged, rowsOf, tablesClosed } from '../store/rows';
import type { State } from '../store/state';
import { statusChanged } from '../store/status';
import type { Table } from '../store/table';
import { drafts, tables } from '../tables';

const ALL: Table<unknown>[] = [
  ...Object.values(tables),
  ...Object.values(drafts),
  ...OUTBOX_TABLES,
];
const OWNED = ALL.filter(table => table.scope !== 'phone');

function show(store: Store<State>, ...parts: Loaded[]): void {
  store.dispatch(rowsChanged(parts.flatMap(part => part.changes)));
  const damagedRows = parts.reduce(
    (sum, part) => sum + part.damaged,
    store.getState().status.damagedRows,
  );
  store.dispatch(statusChanged({ damagedRows }));
}

export async function loadPhone(
  disk: Disk,
  store: Store<State>,
  keys: string[],
): Promise<void> {
  const own = ALL.filter(table => table.scope === 'phone');
  show(store, await readTables(disk.work, keys, own, null));
}

/** Reads what Home shows, which stays small however much the phone holds. */
export async function loadEarly(
  disk: Disk,
  store: Store<State>,
  keys: string[],
  owner: Owner,
): Promise<void> {
  show(
    store,
    await readTables(
      disk.work,
      keys,
      OWNED.filter(table => table.early),
      owner,
    ),
  );

  const state = store.getState();
  const shown = [
    ...rowsOf(state, tables.jobs),
    ...rowsOf(state, tables.openShift),
    ...rowsOf(state, tables.locks),
    ...selectDrafts(state).flatMap(each =>
      each.kind === 'issue' ? [] : each.draft,
    ),
  ].map(({ assetId }) => tablePrefix(tables.assets, owner) + packOf(assetId));
  const assets = await readTables(
    disk.fleet,
    [...new Set(shown)],
    [tables.assets],
    owner,
  );
  // Damaged ones are counted when the whole fleet is read.
  show(store, { ...assets, damaged: 0 });

  const queued = OUTBOX_TABLES.map(table => tablePrefix(table, owner));
  const unsentAtStart = keys.filter(key =>
    queued.some(prefix => key.startsWith(prefix)),
  ).length;
  store.dispatch(statusChanged({ unsentAtStart }));
}

export async function loadRest(
  disk: Disk,
  store: Store<State>,
  keys: string[],
  owner: Owner,
): Promise<void> {
  const work = await readTables(
    disk.work,
    keys,
    OWNED.filter(table => !table.early),
    owner,
  );
  const fleet = await readTables(
    disk.fleet,
    await disk.fleet.keys(),
    [tables.assets],
    owner,
  );
  show(store, work, fleet);
  store.dispatch(statusChanged({ loaded: true }));
}

export function unload(store: Store<State>): void {
  store.dispatch(tablesClosed(OWNED.map(table => table.name)));
}
