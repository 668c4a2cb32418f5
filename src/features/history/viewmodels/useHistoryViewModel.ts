import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { selectAsset } from '../../../data/selectors/assets';
import { HISTORY_KINDS, type HistoryKind } from '../../../domain/history/entry';
import { horizonOf, isWithin, type Place } from '../../../domain/history/order';
import { aboutComponent, searchOver } from '../../../domain/history/search';
import { timelineOf, type TimelineRow } from '../../../domain/history/timeline';
import type { Asset } from '../../../domain/records/asset';
import {
  useAssetHistory,
  type AssetHistory,
} from '../../../shared/hooks/useAssetHistory';
import { useStored } from '../../../shared/hooks/useRuntime';
import { useHistoryFetching, type HistoryFetching } from './useHistoryFetching';

export const KIND_FILTERS = {
  All: HISTORY_KINDS,
  Jobs: ['job'],
  Sheets: ['sheet'],
  Defects: ['defect'],
  Readings: ['shift', 'prestart'],
} satisfies Record<string, readonly HistoryKind[]>;

export type Narrowing = {
  filter: keyof typeof KIND_FILTERS;
  componentId?: string;
  search: string;
};

/** A `gap` row marks where the stored history stops being complete. */
export type HistoryRow = TimelineRow | { type: 'gap'; key: string; at: number };

export type HistoryViewModel = {
  asset?: Asset;
  history: AssetHistory;
  fetching: HistoryFetching;
  rows: HistoryRow[];
  narrowing: Narrowing;
  /** Whether rows are left out by a search or a component. */
  sifting: boolean;
  /** How far back nothing is missing; null if that is all the way. */
  horizon: Place | null;
  /** Whether the phone holds more of the timeline than has been read yet. */
  moreStored: boolean;
  narrow(change: Partial<Narrowing>): void;
  toggleRun(key: string): void;
  showMore(): void;
};

export function useHistoryViewModel(assetId: string): HistoryViewModel {
  const asset = useStored(state => selectAsset(state, assetId));
  const [narrowing, setNarrowing] = useState<Narrowing>({
    filter: 'All',
    search: '',
  });
  const [pages, setPages] = useState(1);
  const [openRuns, setOpenRuns] = useState<ReadonlySet<string>>(new Set());
  const history = useAssetHistory(assetId, pages);

  const { filter, componentId } = narrowing;
  const search = useDeferredValue(narrowing.search.trim());
  const searching = search !== '';
  const sifting = searching || componentId !== undefined;
  const kinds: readonly HistoryKind[] = KIND_FILTERS[filter];
  const fetching = useHistoryFetching(assetId, kinds);
  const cutOff = !fetching.online || fetching.problem !== undefined;

  const { stored, entries } = history;
  const horizon = stored && horizonOf(stored.head.frontiers, kinds);
  const readTo =
    stored && !stored.whole ? (stored.entries.at(-1) ?? null) : null;
  const components = asset?.components;
  const find = useMemo(
    () => searchOver(entries, components ?? []),
    [entries, components],
  );

  const rows = useMemo((): HistoryRow[] => {
    const concerns = componentId
      ? aboutComponent(entries, componentId)
      : () => true;
    const shown = find(search).filter(
      entry =>
        (stored ? isWithin(entry, readTo) : entry.unsent) &&
        kinds.includes(entry.kind) &&
        concerns(entry),
    );
    if (sifting || !horizon) return timelineOf(shown, openRuns);

    const complete = timelineOf(
      shown.filter(entry => isWithin(entry, horizon) || entry.unsent),
      openRuns,
    );
    const patchy = cutOff
      ? shown.filter(entry => !isWithin(entry, horizon) && !entry.unsent)
      : [];
    return patchy.length
      ? [
          ...complete,
          { type: 'gap', key: 'gap', at: horizon.at },
          ...timelineOf(patchy, openRuns),
        ]
      : complete;
  }, [
    entries,
    stored,
    readTo,
    find,
    search,
    componentId,
    kinds,
    sifting,
    horizon,
    cutOff,
    openRuns,
  ]);

  const moreStored = readTo !== null && (cutOff || isWithin(readTo, horizon));

  return {
    asset,
    history,
    fetching,
    rows,
    narrowing,
    sifting,
    horizon,
    moreStored,
    narrow(change) {
      setPages(Infinity);
      setNarrowing({ ...narrowing, ...change });
    },
    toggleRun: useCallback(
      key =>
        setOpenRuns(before => {
          const next = new Set(before);
          if (!next.delete(key)) next.add(key);
          return next;
        }),
      [],
    ),
    showMore() {
      if (moreStored) setPages(pages + 2);
      else if (horizon && !sifting && !cutOff) fetching.loadOlder();
    },
  };
}
