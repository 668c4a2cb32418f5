import { createSelector } from '@reduxjs/toolkit';

import type { Shift } from '../../domain/records/shift';
import { shiftChanges } from '../../domain/shift';
import { outbox } from '../queue/outbox';
import { after, rowOf, rowsOf, tableOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, ONLY, put, type Change } from '../store/table';
import { tables } from '../tables';
import { selectUserId } from './session';

export const selectOpenShift = (state: State): Shift | undefined =>
  rowOf(state, tables.openShift, ONLY);

/** Every shift that the phone knows, with its unsent edits laid over it. */
export const selectShifts: (state: State) => ReadonlyMap<string, Shift> =
  createSelector(
    [
      (state: State) => tableOf(state, tables.shifts),
      (state: State) => rowsOf(state, outbox.prestart),
      (state: State) => rowsOf(state, outbox.shiftEdit),
    ],
    (held, prestarts, edits) => {
      const shifts = new Map(held);
      for (const { shift } of prestarts.map(item => item.record)) {
        if (shift && !shifts.has(shift.id)) shifts.set(shift.id, shift);
      }
      for (const { record } of [...edits].sort((a, b) => a.seq - b.seq)) {
        const shift = shifts.get(record.shiftId);
        if (shift)
          shifts.set(shift.id, { ...shift, ...shiftChanges(shift, record) });
      }
      return shifts;
    },
  );

/**
 * Adds to `changes` whatever keeps the stored open shift true. Two phones can
 * each open one offline; the second then shows once the first has ended.
 */
export function withOpenShift(
  state: State,
  changes: readonly Change[],
): Change[] {
  const next = after(state, changes);
  const current = selectOpenShift(next);
  const userId = selectUserId(next);
  const open = [...selectShifts(next).values()]
    .filter(shift => shift.status === 'open' && shift.userId === userId)
    .sort((a, b) => b.startAt - a.startAt);
  const shift = open.find(each => each.id === current?.id) ?? open[0];
  if (JSON.stringify(shift) === JSON.stringify(current)) return [...changes];
  return [
    ...changes,
    shift ? put(tables.openShift, ONLY, shift) : drop(tables.openShift, ONLY),
  ];
}
