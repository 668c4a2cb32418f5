import { earliestEntry } from '../../domain/jobs/timeLog';
import { DAY } from '../../domain/time';
import { locksFor } from '../commands/defects';
import { sweepPhotos } from '../commands/photos';
import { outbox, selectUnsentIds } from '../queue/outbox';
import { withOpenShift } from '../selectors/shifts';
import { rowOf, rowsOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, type Change, type Table } from '../store/table';
import { lockKey, tables } from '../tables';
import type { Workspace } from '../workspace';

/** How long the phone keeps its copy of what the office has. */
const KEEP_SENT_FOR = 30 * DAY;

function expiredCopies(state: State, now: number): Change[] {
  const unsent = selectUnsentIds(state);
  const isOld = (at = 0): boolean => now - at > KEEP_SENT_FOR;
  const onJob = (jobId = ''): boolean =>
    rowOf(state, tables.jobs, jobId) !== undefined;
  const evict = <Row extends { id: string }>(
    table: Table<Row>,
    isSpare: (row: Row) => boolean,
  ): Change[] =>
    rowsOf(state, table)
      .filter(row => isSpare(row) && !unsent.has(row.id))
      .map(row => drop(table, row.id));
  const openPrestarts = new Set(
    rowsOf(state, tables.shifts)
      .filter(shift => shift.status === 'open')
      .map(shift => shift.prestartId),
  );
  const latestStarts = new Map<string, number>();
  for (const { assetId, startAt } of rowsOf(state, tables.shifts)) {
    latestStarts.set(
      assetId,
      Math.max(startAt, latestStarts.get(assetId) ?? 0),
    );
  }

  return [
    ...evict(
      tables.prestarts,
      row => isOld(row.submittedAt) && !openPrestarts.has(row.id),
    ),
    ...evict(
      tables.shifts,
      row =>
        row.status === 'closed' &&
        isOld(row.endAt) &&
        row.startAt !== latestStarts.get(row.assetId),
    ),
    ...evict(
      tables.defects,
      row =>
        row.status === 'closed' &&
        isOld(row.createdAt) &&
        !onJob(row.jobId) &&
        !unsent.has(row.prestartId ?? ''),
    ),
    ...evict(tables.sheets, row => isOld(row.completedAt) && !onJob(row.jobId)),
    ...evict(
      tables.photos,
      row => isOld(row.createdAt) && !unsent.has(row.ownerId),
    ),
    ...evict(
      tables.timeEntries,
      row => row.startAt < earliestEntry(now - DAY) && !onJob(row.jobId),
    ),
  ];
}

/** Someone else may have raised this user's unsent defect anew, moving its lock. */
const missingLocks = (state: State): Change[] =>
  locksFor(
    rowsOf(state, outbox.defect)
      .map(item => item.record)
      .filter(
        defect =>
          !rowOf(state, tables.locks, lockKey(defect)) &&
          rowOf(state, tables.defects, defect.id)?.status !== 'closed',
      ),
  );

/** Runs at each start. Only what the office has is ever evicted. */
export async function keepHouse(workspace: Workspace): Promise<void> {
  await workspace.save(state =>
    withOpenShift(state, [
      ...missingLocks(state),
      ...expiredCopies(state, workspace.ports.clock.now()),
    ]),
  );
  await sweepPhotos(workspace);
}
