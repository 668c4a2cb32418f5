import { lockSchema } from '../../domain/assets/lock';
import type { OfficeDoc } from '../../ports/office';
import { rowsOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, type Change } from '../store/table';
import { lockKey, tables } from '../tables';
import type { Workspace } from '../workspace';
import { putIfNew } from './mirror';
import { queries } from './queries';

/** Locks for those of the office's defects that are critical and not closed. */
export const locksFrom = (
  state: State,
  defects: readonly OfficeDoc[],
): Change[] =>
  defects
    .filter(doc => doc.severity === 'critical' && doc.status !== 'closed')
    .flatMap(doc => lockSchema.safeParse({ ...doc, synced: true }).data ?? [])
    .flatMap(lock => putIfNew(state, tables.locks, lockKey(lock), lock));

export async function downloadLocks(workspace: Workspace): Promise<void> {
  const docs = await workspace.office().list(queries.locks());
  await workspace.save(state => locksFrom(state, docs));

  // Being absent from a list lifts nothing. The defect itself is asked.
  const listed = new Set(docs.map(doc => doc.id));
  await Promise.all(
    rowsOf(workspace.getState(), tables.locks)
      .filter(lock => !listed.has(lock.id))
      .map(async lock => {
        const defect = await workspace.office().get('defects', lock.id);
        if (defect ? defect.status === 'closed' : lock.synced) {
          const closed = tables.defects.schema.safeParse(defect).data;
          await workspace.save(state => [
            drop(tables.locks, lockKey(lock)),
            ...(closed
              ? putIfNew(state, tables.defects, lock.id, closed)
              : [drop(tables.defects, lock.id)]),
          ]);
        }
      }),
  );
}
