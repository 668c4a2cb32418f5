import { earliestEntry } from '../../domain/jobs/timeLog';
import { DAY } from '../../domain/time';
import { rowsOf } from '../store/rows';
import { tables } from '../tables';
import type { Workspace } from '../workspace';
import { mirror, noteUnreadable, sortOut, unlessOvertaken } from './mirror';
import { queries } from './queries';

export async function downloadJobs(workspace: Workspace): Promise<void> {
  const { userId, ports } = workspace;
  const asked = workspace.getState();
  const since = Math.max(0, ports.clock.now() - 2 * DAY);
  // In this order, a job completed between the two is in both, not in neither.
  const unfinished = await workspace
    .office()
    .list(queries.unfinishedJobs(userId));
  const completed = await workspace
    .office()
    .list(queries.jobsCompletedSince(userId, since));
  const { rows, unreadable } = sortOut(tables.jobs, [
    ...unfinished,
    ...completed,
  ]);
  let overtaken = false;
  await workspace.save(state => {
    const changes = mirror(state, tables.jobs, rows, row => row.id);
    const safe = unlessOvertaken(asked, state, changes);
    overtaken = safe.length < changes.length;
    return [...safe, ...noteUnreadable(state, 'jobs', unreadable)];
  });
  // What was left out may have held an office change too.
  if (overtaken) await downloadJobs(workspace);
}

export async function downloadTimeEntries(workspace: Workspace): Promise<void> {
  const asked = workspace.getState();
  const since = earliestEntry(workspace.ports.clock.now() - DAY);
  const query = queries.timeEntriesSince(workspace.userId, since);
  const held = rowsOf(asked, tables.timeEntries);
  const older = held.filter(entry => entry.startAt < since);
  if ((await workspace.office().count(query)) === held.length - older.length)
    return;

  const { rows, unreadable } = sortOut(
    tables.timeEntries,
    await workspace.office().list(query),
  );
  await workspace.save(state => [
    ...unlessOvertaken(
      asked,
      state,
      mirror(state, tables.timeEntries, [...older, ...rows], row => row.id),
    ),
    ...noteUnreadable(state, 'timeEntries', unreadable),
  ]);
}
