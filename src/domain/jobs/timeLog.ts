import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';

import { LIMITS } from '../limits';
import { id, moment } from '../records/fields';
import type { TimeEntry } from '../records/timeEntry';
import { DAY, MINUTE } from '../time';
import { sayMinutes, sayMoment, sayTime } from '../wording';

export const timerSchema = z.object({ id, jobId: id, startAt: moment });
export type Timer = z.infer<typeof timerSchema>;

export type Span = { startAt: number; endAt: number };

// People see whole minutes, so lengths and overlaps go by whole minutes too.
export const toMinute = (at: number): number =>
  Math.floor(at / MINUTE) * MINUTE;

export const minutesOf = (span: Span): number =>
  differenceInMinutes(toMinute(span.endAt), toMinute(span.startAt));

export const spanOf = (entry: TimeEntry): Span => ({
  startAt: entry.startAt,
  endAt: entry.endAt ?? entry.startAt + entry.minutes * MINUTE,
});

export const saySpan = (span: Span, now?: number): string =>
  `${sayMoment(span.startAt, now)}–${sayTime(span.endAt)}`;

export const earliestEntry = (now: number): number =>
  Math.max(0, now - LIMITS.entryDaysBack * DAY);

export const latestStop = (timer: Timer): number =>
  timer.startAt + LIMITS.entryMinutes * MINUTE;

/** Why a timer cannot be closed at this moment, if it cannot. */
export function stopProblem(timer: Timer, endAt: number): string | undefined {
  const minutes = minutesOf({ startAt: timer.startAt, endAt });
  return minutes < 0 || minutes > LIMITS.entryMinutes
    ? `Choose a time from ${sayMoment(timer.startAt)} to ${sayMoment(latestStop(timer))}.`
    : undefined;
}

export function manualSpanProblem(span: Span, now: number): string | undefined {
  const minutes = minutesOf(span);
  if (minutes < 1)
    return 'The finish must be at least a minute after the start.';
  if (minutes > LIMITS.entryMinutes) {
    return `One entry can be up to ${LIMITS.entryMinutes} minutes (12 hours).`;
  }
  if (toMinute(span.endAt) > now) return 'The finish cannot be in the future.';
  return span.startAt < earliestEntry(now)
    ? `Time can be entered up to ${LIMITS.entryDaysBack} days back. Ask the office to add this.`
    : undefined;
}

export const overlaps = (a: Span, b: Span): boolean =>
  minutesOf(a) > 0 &&
  minutesOf(b) > 0 &&
  areIntervalsOverlapping(
    { start: toMinute(a.startAt), end: toMinute(a.endAt) },
    { start: toMinute(b.startAt), end: toMinute(b.endAt) },
  );

export const sayRunning = (timer: Timer, now: number): string =>
  `Timer running: ${sayMinutes(Math.max(0, minutesOf({ ...timer, endAt: now })))}`;
