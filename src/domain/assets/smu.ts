import { roundTo } from '../input/numbers';
import type { Asset } from '../records/asset';
import type { Shift } from '../records/shift';
import { CLOCK_SKEW, HOUR } from '../time';

export const LIKELY_TYPO_HOURS = 24;

export type Reading = {
  smu: number;
  takenAt: number;
  takenBy?: string;
  /** Why it is lower than the one before. */
  reason?: string;
};

export type LastSmu = Reading & {
  /** A start below this needs a reason. */
  floor: number;
};

export const readingOfShift = (shift: Shift): Reading => ({
  smu: shift.finishSmu ?? shift.startSmu,
  takenAt: shift.endAt ?? shift.startAt,
  takenBy: shift.authorName,
  reason: shift.lowSmuReason,
});

export function lastSmuOf(
  asset: Asset,
  readings: readonly Reading[],
  now: number,
): LastSmu {
  const past = readings
    .filter(reading => reading.takenAt <= now + CLOCK_SKEW)
    .sort((a, b) => b.takenAt - a.takenAt || b.smu - a.smu);
  const [latest] = past;
  const reason =
    latest?.reason ??
    past.find(each => each.reason && each.takenAt >= asset.updatedAt)?.reason;
  const floor = Math.max(asset.currentSmu, latest?.smu ?? 0);

  return latest && (latest.smu >= asset.currentSmu || reason)
    ? { ...latest, reason, floor }
    : {
        smu: asset.currentSmu,
        takenAt: asset.updatedAt,
        takenBy: 'Office',
        floor,
      };
}

export const smuDifference = (from: number, to: number): number =>
  roundTo(to - from, 2);

/** `low` needs a reason; `high` is queried as a likely typo. */
export function doubtAboutStart(
  smu: number,
  last: LastSmu,
  now: number,
): 'low' | 'high' | undefined {
  if (smu < last.floor) return 'low';
  const hoursSince = Math.max(0, now - last.takenAt) / HOUR;
  return smuDifference(last.smu, smu) > hoursSince + LIKELY_TYPO_HOURS
    ? 'high'
    : undefined;
}
