import type { Shift } from '../../domain/records/shift';
import type { OfficeDoc } from '../../ports/office';
import { withOpenShift } from '../selectors/shifts';
import { markSync, selectSyncMarks } from '../selectors/sync';
import { after, rowOf, rowsOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, put, type Change } from '../store/table';
import { tables } from '../tables';
import type { Workspace } from '../workspace';
import { sortOut } from './mirror';
import { queries, SHIFTS_AN_ASSET } from './queries';

function isNewer(shift: Shift, held: Shift | undefined): boolean {
  if (!held) return true;
  if (shift.status !== held.status) return shift.status === 'closed';
  return (shift.syncedAt ?? 0) > (held.syncedAt ?? 0);
}

/** Colleagues' shifts matter only for each machine's last few readings. */
function outdatedShifts(state: State, userId: string): Change[] {
  const counts = new Map<string, number>();
  return [...rowsOf(state, tables.shifts)]
    .sort((a, b) => b.startAt - a.startAt)
    .filter(shift => {
      const count = (counts.get(shift.assetId) ?? 0) + 1;
      counts.set(shift.assetId, count);
      return count > SHIFTS_AN_ASSET && shift.userId !== userId;
    })
    .map(shift => drop(tables.shifts, shift.id));
}

function mergeShifts(
  state: State,
  docs: readonly OfficeDoc[],
  userId: string,
): Change[] {
  const changes = sortOut(tables.shifts, docs)
    .rows.filter(shift => isNewer(shift, rowOf(state, tables.shifts, shift.id)))
    .map(shift => put(tables.shifts, shift.id, shift));
  return changes.length
    ? withOpenShift(state, [
        ...changes,
        ...outdatedShifts(after(state, changes), userId),
      ])
    : [];
}

export async function downloadRecentShifts(
  workspace: Workspace,
): Promise<void> {
  const cursor = selectSyncMarks(workspace.getState()).shiftCursor ?? 0;
  const docs = await workspace.office().list(queries.shiftsSince(cursor));
  const now = workspace.ports.clock.now();
  const newest = docs.find(doc => Number(doc.syncedAt) <= now);
  await workspace.save(state => [
    ...mergeShifts(state, docs, workspace.userId),
    ...(newest
      ? [markSync(state, { shiftCursor: Number(newest.syncedAt) })]
      : []),
  ]);
}

export async function downloadShiftsOf(
  workspace: Workspace,
  assetId: string,
): Promise<void> {
  const docs = await workspace.office().list(queries.lastShiftsOf(assetId));
  await workspace.save(state => mergeShifts(state, docs, workspace.userId));
}

/** An open shift follows its user from phone to phone, and so does its end. */
export async function downloadOwnShift(workspace: Workspace): Promise<void> {
  const { userId } = workspace;
  const heldOpen = rowsOf(workspace.getState(), tables.shifts).filter(
    shift => shift.userId === userId && shift.status === 'open',
  );
  const open = await workspace.office().list(queries.openShiftsBy(userId));
  const ended = heldOpen.filter(
    shift => !open.some(doc => doc.id === shift.id),
  );
  const docs = await Promise.all(
    ended.map(shift => workspace.office().get('shifts', shift.id)),
  );
  await workspace.save(state => {
    const removed = ended
      .filter((_, index) => !docs[index])
      .map(shift => drop(tables.shifts, shift.id));
    return withOpenShift(state, [
      ...mergeShifts(
        state,
        [...open, ...docs.filter(doc => doc !== null)],
        userId,
      ),
      ...removed,
    ]);
  });
}
