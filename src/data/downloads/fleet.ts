import { newestFirst, type Place } from '../../domain/history/order';
import type { Office, OfficeDoc, OfficeQuery } from '../../ports/office';
import { rowOf, rowsOf, tableOf } from '../store/rows';
import { drop } from '../store/table';
import { tables } from '../tables';
import type { Workspace } from '../workspace';
import { mirror, noteUnreadable, putIfNew, sortOut } from './mirror';
import { ASSETS_A_PAGE, queries } from './queries';

async function listAll(
  office: Office,
  query: OfficeQuery,
  after?: OfficeQuery['after'],
): Promise<OfficeDoc[]> {
  const page = await office.list({ ...query, after, limit: ASSETS_A_PAGE });
  const last = page[ASSETS_A_PAGE - 1];
  if (!last) return page;
  const place = { value: Number(last.updatedAt), id: last.id };
  return [...page, ...(await listAll(office, query, place))];
}

async function reloadAssets(workspace: Workspace): Promise<void> {
  const office = workspace.office();
  const [newest] = await office.list(
    queries.lastChangedAsset(workspace.ports.clock.now()),
  );
  const paged = await listAll(office, queries.assets());
  // A change to a page already read would end up behind the next cursor.
  const changed =
    newest && paged.length >= ASSETS_A_PAGE
      ? await listAll(
          office,
          queries.assetsChangedSince(Number(newest.updatedAt)),
        )
      : [];
  const docs = new Map([...paged, ...changed].map(doc => [doc.id, doc]));

  const { rows, unreadable } = sortOut(tables.assets, [...docs.values()]);
  await workspace.save(state =>
    mirror(state, tables.assets, rows, row => row.id),
  );
  await workspace.save(state => noteUnreadable(state, 'assets', unreadable));
}

/** An asset dated in the future would hide every change until then. */
function lastChange(workspace: Workspace): Place | undefined {
  const now = workspace.ports.clock.now();
  let last: Place | undefined;
  for (const { id, updatedAt: at } of rowsOf(
    workspace.getState(),
    tables.assets,
  )) {
    if (at <= now && (!last || newestFirst({ at, id }, last) < 0))
      last = { at, id };
  }
  return last;
}

export async function downloadAssets(workspace: Workspace): Promise<void> {
  const cursor = lastChange(workspace);
  if (!cursor) return reloadAssets(workspace);

  const [docs, total] = await Promise.all([
    workspace.office().list({
      ...queries.assetsByChange(),
      after: { value: cursor.at, id: cursor.id },
      limit: ASSETS_A_PAGE,
    }),
    workspace.office().count(queries.assets()),
  ]);
  const known = new Set([
    ...tableOf(workspace.getState(), tables.assets).keys(),
    ...(rowOf(workspace.getState(), tables.unreadable, 'assets') ?? []),
    ...docs.map(doc => doc.id),
  ]);
  if (docs.length === ASSETS_A_PAGE || known.size !== total) {
    return reloadAssets(workspace);
  }

  const { rows, unreadable } = sortOut(tables.assets, docs);
  await workspace.save(state => [
    ...rows.flatMap(row => putIfNew(state, tables.assets, row.id, row)),
    ...unreadable.map(id => drop(tables.assets, id)),
  ]);
  await workspace.save(state =>
    noteUnreadable(
      state,
      'assets',
      [...known].filter(id => !rowOf(state, tables.assets, id)),
    ),
  );
}

export async function downloadTemplates(workspace: Workspace): Promise<void> {
  const docs = await workspace.office().list(queries.templates());
  const { rows, unreadable } = sortOut(tables.templates, docs);
  await workspace.save(state => [
    ...mirror(state, tables.templates, rows, row => `${row.id}@${row.version}`),
    ...noteUnreadable(state, 'templates', unreadable),
  ]);
}
