import { lockSchema } from '../../domain/assets/lock';
import type { OfficeDoc, OfficeQuery } from '../../ports/office';
import { rowsOf } from '../store/rows';
import { drop } from '../store/table';
import { lockKey, tables } from '../tables';
import type { Workspace } from '../workspace';
import { putIfNew, unlessOvertaken } from './mirror';
import { queries } from './queries';

/**
 * Locks for those of the listed defects that are critical and not closed. An
 * answer that was slow to come does not bring back a lock lifted meanwhile.
 */
export async function listAndLock(
  workspace: Workspace,
  query: OfficeQuery,
): Promise<OfficeDoc[]> {
  const asked = workspace.getState();
  const docs = await workspace.office().list(query);
  const locks = docs
    .filter(doc => doc.severity === 'critical' && doc.status !== 'closed')
    .flatMap(doc => lockSchema.safeParse({ ...doc, synced: true }).data ?? []);
  await workspace.save(state =>
    unlessOvertaken(
      asked,
      state,
      locks.flatMap(lock => putIfNew(state, tables.locks, lockKey(lock), lock)),
    ),
  );
  return docs;
}

export async function downloadLocks(workspace: Workspace): Promise<void> {
  const docs = await listAndLock(workspace, queries.locks());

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
