import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { readShiftHours, readSmu, roundTo } from './input/numbers';
import { LIMITS } from './limits';
import type { Shift, ShiftEdit } from './records/shift';
import type { Checked } from './refusal';
import { HOUR, MINUTE } from './time';
import { sayMinutes, sayNumber, saySmu } from './wording';

const LONGEST_BELIEVED = 16 * HOUR;

/** Null where the clock cannot be believed, and the operator is asked. */
export function elapsedOf(shift: Shift, now: number): number | null {
  const elapsed = differenceInMilliseconds(now, shift.startAt);
  return elapsed < 0 || elapsed > LONGEST_BELIEVED ? null : elapsed;
}

export function readShiftEnd(
  shift: Shift,
  now: number,
  typedHours: string,
): Checked<number> {
  if (elapsedOf(shift, now) !== null) {
    return { value: Math.max(now, shift.startAt) };
  }
  const hours = readShiftHours(typedHours);
  if (hours.problem !== undefined) return hours;
  const endAt = shift.startAt + Math.round(hours.value * HOUR);
  return now > shift.startAt && endAt > now
    ? { problem: 'That is longer than the time since the shift started.' }
    : { value: endAt };
}

const highestFinish = (shift: Shift, endAt: number): number =>
  Math.min(
    LIMITS.smu,
    roundTo(shift.startSmu + (endAt - shift.startAt) / HOUR + 1, 6),
  );

export function sayFinishRange(shift: Shift, endAt: number): string {
  const tenths = Math.floor(roundTo(highestFinish(shift, endAt) * 10, 5));
  return `${sayNumber(shift.startSmu)} to ${saySmu(tenths / 10)}`;
}

export function readFinishSmu(
  shift: Shift,
  endAt: number,
  typed: string,
): Checked<number> {
  const finish = readSmu(typed);
  if (finish.problem !== undefined) return finish;
  if (finish.value < shift.startSmu) {
    return {
      problem: `The finish SMU cannot be below the start, ${saySmu(shift.startSmu)}.`,
    };
  }
  if (finish.value > highestFinish(shift, endAt)) {
    return {
      problem: `That is more hours than this shift has run. Enter ${sayFinishRange(shift, endAt)}.`,
    };
  }
  return finish;
}

/** The fields that an edit changes; null where the shift is past taking it. */
export function shiftChanges(
  shift: Shift,
  edit: ShiftEdit,
): Partial<Shift> | null {
  if (shift.status === 'closed' || shift.lastEdit?.id === edit.id) return null;
  if (edit.type === 'correct') {
    return {
      startSmu: edit.startSmu,
      originalStartSmu: shift.originalStartSmu ?? shift.startSmu,
      correctionReason: edit.reason,
    };
  }
  // Another phone may have corrected the start to above this finish.
  return edit.finishSmu < shift.startSmu
    ? null
    : { status: 'closed', finishSmu: edit.finishSmu, endAt: edit.endAt };
}

export function sayElapsed(shift: Shift, now: number): string {
  const elapsed = elapsedOf(shift, now);
  if (elapsed !== null) return sayMinutes(elapsed / MINUTE);
  return now < shift.startAt ? 'Clock changed' : 'Over 16 h';
}
