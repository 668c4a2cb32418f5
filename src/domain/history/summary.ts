import { smuDifference } from '../assets/smu';
import { DAY } from '../time';
import type { Entry } from './entry';

const REPEAT_WINDOW = 365 * DAY;

export type LastService = {
  entry: Entry;
  /** Unknown without a reading from then, or after a change of meter. */
  hoursSince?: number;
};

/**
 * The last service, the reading at that time, and the change of meter since,
 * if any. A service is a sheet with a checklist (a repair has only notes) or,
 * on an asset with none, the newest job.
 */
export function landmarksIn(entries: readonly Entry[]): Entry[] {
  const service =
    entries.find(each => each.measured) ??
    entries.find(each => each.kind === 'job');
  if (!service) return [];
  const reading = entries.find(
    each => each.at <= service.at && each.smu !== undefined,
  );
  if (!reading) return [service];
  const meterChange = entries.find(
    each =>
      each.at > service.at &&
      each.flagged &&
      (each.smu ?? Infinity) < (reading.smu ?? 0),
  );
  return meterChange ? [service, reading, meterChange] : [service, reading];
}

export function lastServiceIn(
  entries: readonly Entry[],
  smuNow: number | undefined,
): LastService | undefined {
  const [entry, reading, meterChange] = landmarksIn(entries);
  if (!entry) return undefined;
  return meterChange ||
    reading?.smu === undefined ||
    smuNow === undefined ||
    smuNow < reading.smu
    ? { entry }
    : { entry, hoursSince: smuDifference(reading.smu, smuNow) };
}

/** Components with two or more faults in the last year, worst first. */
export function repeatFaultsIn(
  entries: readonly Entry[],
  now: number,
): { componentId: string; count: number }[] {
  const counts = new Map<string, number>();
  for (const { componentId, repeatOf, at } of entries) {
    if (componentId && !repeatOf && now - at <= REPEAT_WINDOW) {
      counts.set(componentId, (counts.get(componentId) ?? 0) + 1);
    }
  }
  return [...counts]
    .map(([componentId, count]) => ({ componentId, count }))
    .filter(each => each.count > 1)
    .sort((a, b) => b.count - a.count);
}
