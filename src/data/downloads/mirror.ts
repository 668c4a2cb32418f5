import type { CollectionName, OfficeDoc } from '../../ports/office';
import { rowOf, tableOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, put, type Change, type Table } from '../store/table';
import { tables } from '../tables';

type Sorted<Row> = { rows: Row[]; unreadable: string[] };

/** One malformed document is left out, and spoils no other. */
export function sortOut<Row>(
  table: Table<Row>,
  docs: readonly OfficeDoc[],
): Sorted<Row> {
  const sorted: Sorted<Row> = { rows: [], unreadable: [] };
  for (const doc of docs) {
    const { data } = table.schema.safeParse(doc);
    if (data) sorted.rows.push(data);
    else sorted.unreadable.push(doc.id);
  }
  return sorted;
}

/** No change where the phone has the same row, so that nothing redraws. */
export const putIfNew = <Row>(
  state: State,
  table: Table<Row>,
  id: string,
  row: Row,
): Change[] =>
  JSON.stringify(rowOf(state, table, id)) === JSON.stringify(row)
    ? []
    : [put(table, id, row)];

export const noteUnreadable = (
  state: State,
  collection: CollectionName,
  ids: string[],
): Change[] => putIfNew(state, tables.unreadable, collection, ids);

/** Makes a table hold exactly these rows. */
export function mirror<Row>(
  state: State,
  table: Table<Row>,
  rows: readonly Row[],
  idOf: (row: Row) => string,
): Change[] {
  const ids = new Set(rows.map(idOf));
  return [
    ...rows.flatMap(row => putIfNew(state, table, idOf(row), row)),
    ...[...tableOf(state, table).keys()]
      .filter(id => !ids.has(id))
      .map(id => drop(table, id)),
  ];
}

/**
 * Leaves out changes to rows that a send has touched since `asked`, the state
 * when the query left: the answer may be older than they are.
 */
export const unlessOvertaken = (
  asked: State,
  state: State,
  changes: readonly Change[],
): Change[] =>
  changes.filter(
    ({ table, id }) => rowOf(asked, table, id) === rowOf(state, table, id),
  );
