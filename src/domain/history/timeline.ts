import { startOfMonth } from 'date-fns/startOfMonth';

import { entryKey, type Entry } from './entry';

const SHORTEST_RUN = 2;

export type TimelineRow =
  | { type: 'month'; key: string; at: number }
  | { type: 'entry'; key: string; entry: Entry }
  | { type: 'run'; key: string; entries: Entry[]; open: boolean };

const isRoutine = (entry: Entry): boolean =>
  entry.kind === 'shift' &&
  entry.status === 'closed' &&
  !entry.flagged &&
  !entry.unsent;

/** Adds month headings, and folds runs of routine readings. */
export function timelineOf(
  entries: readonly Entry[],
  openRuns: ReadonlySet<string>,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let month = Infinity;
  let run: Entry[] = [];

  const show = (entry: Entry): void => {
    rows.push({ type: 'entry', key: entryKey(entry), entry });
  };
  const endRun = (): void => {
    const key = `run/${run[0]?.id}`;
    const folds = run.length >= SHORTEST_RUN;
    const open = openRuns.has(key);
    if (folds) rows.push({ type: 'run', key, entries: run, open });
    if (!folds || open) run.forEach(show);
    run = [];
  };

  for (const entry of entries) {
    if (entry.at < month) {
      endRun();
      month = startOfMonth(entry.at).getTime();
      rows.push({ type: 'month', key: `month/${entryKey(entry)}`, at: month });
    }
    if (isRoutine(entry)) {
      run.push(entry);
    } else {
      endRun();
      show(entry);
    }
  }
  endRun();
  return rows;
}
