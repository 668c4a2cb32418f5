import { createSelector } from '@reduxjs/toolkit';

import { outbox } from '../queue/outbox';
import { rowOf, rowsOf, tableOf } from '../store/rows';
import type { State } from '../store/state';
import type { Table } from '../store/table';
import { tables } from '../tables';

/** One kind of record, sent or not. The office's copy stands over the queue's. */
type Records<Row> = {
  all(state: State): readonly Row[];
  one(state: State, id: string): Row | undefined;
};

function recordsIn<Row extends { id: string }>(
  sent: Table<Row>,
  unsent: Table<{ record: NoInfer<Row> }>,
): Records<Row> {
  return {
    all: createSelector(
      [
        (state: State) => tableOf(state, sent),
        (state: State) => rowsOf(state, unsent),
      ],
      (held, items) => [
        ...held.values(),
        ...items.map(item => item.record).filter(({ id }) => !held.has(id)),
      ],
    ),
    one: (state, id) =>
      rowOf(state, sent, id) ?? rowOf(state, unsent, id)?.record,
  };
}

export const records = {
  prestart: recordsIn(tables.prestarts, outbox.prestart),
  defect: recordsIn(tables.defects, outbox.defect),
  sheet: recordsIn(tables.sheets, outbox.sheet),
  timeEntry: recordsIn(tables.timeEntries, outbox.timeEntry),
  photo: recordsIn(tables.photos, outbox.photo),
};
