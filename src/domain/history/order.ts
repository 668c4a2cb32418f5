import { entryKey, type Entry, type HistoryKind } from './entry';

/** A place in the newest-first order. The id settles ties, as on the server. */
export type Place = { at: number; id: string };

/** How far back each kind is stored with no gap; null once all of it is. */
export type Frontiers = Record<HistoryKind, Place | null>;

export const newestFirst = (a: Place, b: Place): number =>
  b.at - a.at || (a.id < b.id ? 1 : -Number(a.id > b.id));

export const isWithin = (place: Place, frontier: Place | null): boolean =>
  frontier === null || newestFirst(place, frontier) <= 0;

/** How far back these kinds, taken together, have no gap. */
export const horizonOf = (
  frontiers: Frontiers,
  kinds: readonly HistoryKind[],
): Place | null =>
  kinds.flatMap(kind => frontiers[kind] ?? []).sort(newestFirst)[0] ?? null;

/** Each record once, newest first. Of two copies, the later listed stands. */
export const inOrder = (entries: readonly Entry[]): Entry[] =>
  [...new Map(entries.map(entry => [entryKey(entry), entry])).values()].sort(
    (a, b) => newestFirst(a, b) || (a.kind < b.kind ? -1 : 1),
  );

/** Lays what the phone holds for other reasons over the stored history. */
export function withLocal(
  stored: readonly Entry[],
  local: readonly Entry[],
): Entry[] {
  const closed = new Set(
    stored.filter(entry => entry.status === 'closed').map(entryKey),
  );
  const all = inOrder([
    ...stored,
    ...local.filter(entry => !closed.has(entryKey(entry))),
  ]);
  // A prestart that opened a shift is part of that shift's reading.
  const opened = new Set(all.map(entry => entry.prestartId));
  return all.filter(
    entry => entry.kind !== 'prestart' || !opened.has(entry.id),
  );
}
