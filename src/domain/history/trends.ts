import type { Entry } from './entry';
import type { Measured } from './measurements';

export type TrendPoint = {
  entry: Entry;
  value: number;
  /** The line does not join this point to the one before. */
  breaks?: boolean;
};

/** Points run oldest first; the wording and limits are the newest sheet's. */
export type Trend = Omit<Measured, 'value'> & { points: TrendPoint[] };

/** Takes entries newest first, as all of history does. */
export function measurementTrends(entries: readonly Entry[]): Trend[] {
  const trends = new Map<string, Trend>();
  for (const entry of entries) {
    for (const { value, ...asked } of entry.measured ?? []) {
      const trend = trends.get(asked.key) ?? { ...asked, points: [] };
      trend.points.unshift({ entry, value });
      trends.set(asked.key, trend);
    }
  }
  return [...trends.values()];
}

/** Someone rounding a reading down is not a new meter. */
const ROUNDING_HOURS = 1;

export function smuTrend(entries: readonly Entry[]): Trend {
  const meter = entries.filter(entry => entry.smu !== undefined);
  // A sheet is filled in mid-shift or days later, so it is out of step with
  // the operators' readings, and speaks only for the time before them.
  const firstRead = meter.filter(entry => entry.kind !== 'sheet').at(-1);
  const points = meter
    .filter(
      entry => entry.kind !== 'sheet' || entry.at < (firstRead?.at ?? Infinity),
    )
    .reverse()
    .map((entry, index, all) => {
      const value = entry.smu ?? 0;
      const before = all[index - 1]?.smu ?? 0;
      return { entry, value, breaks: value < before - ROUNDING_HOURS };
    });
  return { key: 'smu', text: 'SMU', unit: 'h', points };
}

/** By measurement, its latest value on any sheet but the one being filled in. */
export const previousValues = (
  entries: readonly Entry[],
  sheetId: string,
): Map<string, TrendPoint | undefined> =>
  new Map(
    measurementTrends(entries.filter(entry => entry.id !== sheetId)).map(
      trend => [trend.key, trend.points.at(-1)],
    ),
  );
