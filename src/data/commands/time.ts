import {
  manualSpanProblem,
  minutesOf,
  overlaps,
  saySpan,
  spanOf,
  stopProblem,
  type Span,
  type Timer,
} from '../../domain/jobs/timeLog';
import type { TimeEntry } from '../../domain/records/timeEntry';
import { Refusal } from '../../domain/refusal';
import { sayMoment } from '../../domain/wording';
import { enqueue, type NewItem } from '../queue/outbox';
import { requeue } from '../queue/withdrawal';
import { nameOfJob, selectJob } from '../selectors/jobs';
import { records } from '../selectors/records';
import { selectUserName } from '../selectors/session';
import { rowOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, ONLY, put, type Change } from '../store/table';
import { tables } from '../tables';
import type { Workspace } from '../workspace';

export const selectTimer = (state: State): Timer | undefined =>
  rowOf(state, tables.timer, ONLY);

const entryItem = (
  workspace: Workspace,
  state: State,
  entry: Span & Pick<TimeEntry, 'id' | 'jobId' | 'source'>,
): NewItem => ({
  kind: 'timeEntry',
  record: {
    ...entry,
    minutes: minutesOf(entry),
    userId: workspace.userId,
    authorName: selectUserName(state),
  },
});

export function closeTimer(
  workspace: Workspace,
  state: State,
  endAt: number,
): Change[] {
  const timer = selectTimer(state);
  if (!timer) return [];
  const problem = stopProblem(timer, endAt);
  if (problem) throw new Refusal(problem);
  const entry = {
    ...timer,
    endAt: Math.max(endAt, timer.startAt),
    source: 'timer',
  } as const;
  return [
    ...enqueue(state, [entryItem(workspace, state, entry)]),
    drop(tables.timer, ONLY),
  ];
}

/** `stoppedAt` is for a timer that was left running, or whose clock jumped. */
export const stopTimer = (
  workspace: Workspace,
  stoppedAt?: number,
): Promise<void> =>
  workspace.save(state =>
    closeTimer(workspace, state, stoppedAt ?? workspace.ports.clock.now()),
  );

/** Closes the timer on any other job in the same write. */
export const startTimer = (
  workspace: Workspace,
  jobId: string,
  stoppedAt?: number,
): Promise<void> =>
  workspace.save(state => {
    if (selectTimer(state)?.jobId === jobId) return [];
    const startAt = workspace.ports.clock.now();
    return [
      ...closeTimer(workspace, state, stoppedAt ?? startAt),
      put(tables.timer, ONLY, { id: workspace.ports.newId(), jobId, startAt }),
    ];
  });

function clashOf(
  state: State,
  id: string,
  span: Span,
  now: number,
): string | undefined {
  const on = (jobId: string): string =>
    nameOfJob(state, selectJob(state, jobId));
  const timer = selectTimer(state);
  if (timer && overlaps(span, { startAt: timer.startAt, endAt: now })) {
    return `This overlaps the timer running since ${sayMoment(timer.startAt, now)} (${on(timer.jobId)}).`;
  }
  const other = records.timeEntry
    .all(state)
    .find(each => each.id !== id && overlaps(span, spanOf(each)));
  return (
    other &&
    `This overlaps your entry for ${saySpan(spanOf(other), now)} (${on(other.jobId)}).`
  );
}

/** Adds a manual entry, or changes the unsent entry that has this id. */
export const saveManualEntry = (
  workspace: Workspace,
  entry: Span & { id: string; jobId: string },
): Promise<void> =>
  workspace.save(state => {
    const now = workspace.ports.clock.now();
    const problem =
      manualSpanProblem(entry, now) ?? clashOf(state, entry.id, entry, now);
    if (problem) throw new Refusal(problem);
    const items = [entryItem(workspace, state, { ...entry, source: 'manual' })];
    return records.timeEntry.one(state, entry.id)
      ? requeue(state, entry.id, items)
      : enqueue(state, items);
  });
