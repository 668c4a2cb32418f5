import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Change, Table } from './table';

type Rows = Readonly<Record<string, ReadonlyMap<string, unknown>>>;
type WithRows = { rows: Rows };

export const rowsChanged = createAction<readonly Change[]>('rows/changed');
export const tablesClosed = createAction<readonly string[]>('rows/closed');

function applyChanges(rows: Rows, changes: readonly Change[]): Rows {
  const copies: Record<string, Map<string, unknown>> = {};
  for (const { table, id, row } of changes) {
    const copy = (copies[table.name] ??= new Map(rows[table.name]));
    if (row === null) copy.delete(id);
    else copy.set(id, row);
  }
  return { ...rows, ...copies };
}

// A plain reducer: Immer would walk and freeze a whole table on every save.
export function rowsReducer(rows: Rows = {}, action: UnknownAction): Rows {
  if (rowsChanged.match(action)) return applyChanges(rows, action.payload);
  if (tablesClosed.match(action)) {
    return Object.fromEntries(
      Object.entries(rows).filter(([name]) => !action.payload.includes(name)),
    );
  }
  return rows;
}

/** The state as it will be once these changes are saved. */
export const after = <State extends WithRows>(
  state: State,
  changes: readonly Change[],
): State => ({ ...state, rows: applyChanges(state.rows, changes) });

const EMPTY = new Map<string, never>();

export const tableOf = <Row>(
  state: WithRows,
  table: Table<Row>,
): ReadonlyMap<string, Row> =>
  (state.rows[table.name] ?? EMPTY) as ReadonlyMap<string, Row>;

export const rowOf = <Row>(
  state: WithRows,
  table: Table<Row>,
  id: string,
): Row | undefined => tableOf(state, table).get(id);

const lists = new WeakMap<object, readonly unknown[]>();

/** The same array for as long as the table is unchanged. */
export function rowsOf<Row>(
  state: WithRows,
  table: Table<Row>,
): readonly Row[] {
  const rows = tableOf(state, table);
  const list = lists.get(rows) ?? [...rows.values()];
  lists.set(rows, list);
  return list as readonly Row[];
}
