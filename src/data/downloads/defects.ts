import type { Defect } from '../../domain/records/defect';
import type { OfficeQuery } from '../../ports/office';
import { markSync, selectSyncMarks } from '../selectors/sync';
import { rowsOf } from '../store/rows';
import { drop } from '../store/table';
import { tables } from '../tables';
import type { Workspace } from '../workspace';
import { listAndLock } from './locks';
import { noteUnreadable, putIfNew, sortOut, unlessOvertaken } from './mirror';
import { MOST_OPEN_DEFECTS, queries } from './queries';

/** Resolves with the ids of the defects that could not be read. */
async function mirrorOpenDefects(
  workspace: Workspace,
  query: OfficeQuery,
  covers: (defect: Defect) => boolean,
): Promise<string[]> {
  const asked = workspace.getState();
  const docs = await listAndLock(workspace, query);

  const listed = new Set(docs.map(doc => doc.id));
  const cutOff =
    docs.length === query.limit ? Number(docs.at(-1)?.createdAt) : -1;
  const gone = rowsOf(asked, tables.defects).filter(
    defect =>
      defect.status !== 'closed' &&
      defect.createdAt > cutOff &&
      covers(defect) &&
      !listed.has(defect.id),
  );
  // Receipts and sheets go on showing the user's own, with how they ended.
  const own = await Promise.all(
    gone
      .filter(defect => defect.raisedBy === workspace.userId)
      .map(defect => workspace.office().get('defects', defect.id)),
  );
  const { rows, unreadable } = sortOut(tables.defects, [
    ...docs,
    ...own.filter(doc => doc !== null),
  ]);
  const kept = new Set(rows.map(row => row.id));
  await workspace.save(state =>
    unlessOvertaken(asked, state, [
      ...rows.flatMap(row => putIfNew(state, tables.defects, row.id, row)),
      ...gone
        .filter(({ id }) => !kept.has(id))
        .map(({ id }) => drop(tables.defects, id)),
    ]),
  );
  return unreadable;
}

/** The company's newest open defects, read again only when they have moved. */
export async function downloadOpenDefects(workspace: Workspace): Promise<void> {
  const [count, [last], [newest]] = await Promise.all([
    workspace.office().count(queries.openDefects()),
    workspace.office().list(queries.lastSyncedDefect()),
    // The office's own defects have no `syncedAt`.
    workspace.office().list({ ...queries.openDefects(), limit: 1 }),
  ]);
  const defectsSeen = `${count} ${last?.id} ${newest?.id}`;
  if (selectSyncMarks(workspace.getState()).defectsSeen === defectsSeen) return;

  const unreadable = await mirrorOpenDefects(
    workspace,
    { ...queries.openDefects(), limit: MOST_OPEN_DEFECTS },
    () => true,
  );
  await workspace.save(state => [
    markSync(state, { defectsSeen }),
    ...noteUnreadable(state, 'defects', unreadable),
  ]);
}

export async function downloadDefectsOf(
  workspace: Workspace,
  assetId: string,
): Promise<void> {
  await mirrorOpenDefects(
    workspace,
    queries.openDefectsOf(assetId),
    defect => defect.assetId === assetId,
  );
}
