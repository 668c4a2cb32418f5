import { createSelector } from '@reduxjs/toolkit';

import { findItem, OUTBOX_TABLES } from '../queue/outbox';
import { rowOf, rowsOf, tableOf } from '../store/rows';
import type { State } from '../store/state';
import { ONLY, put, type Change } from '../store/table';
import { tables, type SyncMarks } from '../tables';

export type SyncState = 'pending' | 'syncing' | 'synced' | 'failed';

const NO_MARKS: SyncMarks = {};

export const selectSyncMarks = (state: State): SyncMarks =>
  rowOf(state, tables.syncMarks, ONLY) ?? NO_MARKS;

export const markSync = (state: State, marks: SyncMarks): Change =>
  put(tables.syncMarks, ONLY, { ...selectSyncMarks(state), ...marks });

export const selectIsOnline = (state: State): boolean =>
  state.status.link === 'up';

export const selectUnsentCount = (state: State): number =>
  state.status.loaded
    ? OUTBOX_TABLES.reduce((sum, table) => sum + tableOf(state, table).size, 0)
    : state.status.unsentAtStart;

export const selectFailedCount: (state: State) => number = createSelector(
  OUTBOX_TABLES.map(table => (state: State) => rowsOf(state, table)),
  (...kinds) =>
    kinds.reduce(
      (sum, items) =>
        sum + items.filter(item => item.syncState === 'failed').length,
      0,
    ),
);

export function selectSyncState(state: State, recordId: string): SyncState {
  const item = findItem(state, recordId);
  if (!item) return 'synced';
  const { sendingIds, uploadingIds } = state.status;
  return item.syncState === 'pending' &&
    (sendingIds.includes(recordId) || uploadingIds.includes(recordId))
    ? 'syncing'
    : item.syncState;
}
