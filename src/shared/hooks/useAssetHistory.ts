import { useCallback, useMemo } from 'react';

import { selectLocalEntries } from '../../data/history/local';
import type { StoredHistory } from '../../data/history/shelf';
import { rowOf } from '../../data/store/rows';
import { tables } from '../../data/tables';
import type { Entry } from '../../domain/history/entry';
import { withLocal } from '../../domain/history/order';
import { useLoaded } from './useLoaded';
import { useDesk, useStored } from './useRuntime';

export type AssetHistory = {
  settled: boolean;
  stored: StoredHistory | null;
  /** The stored entries and the phone's own, newest first. */
  entries: Entry[];
};

export const useHistoryRevision = (assetId: string): number =>
  useStored(state => rowOf(state, tables.histories, assetId)?.revision ?? 0);

/** An asset's history as the phone has it: all of it, or its first pages. */
export function useAssetHistory(
  assetId: string,
  pages = Infinity,
): AssetHistory {
  const { library } = useDesk();
  const revision = useHistoryRevision(assetId);
  const { settled, value: stored = null } = useLoaded(
    useCallback(
      async () => (revision ? library.read(assetId, pages) : null),
      [library, assetId, pages, revision],
    ),
  );
  const local = useStored(state => selectLocalEntries(state, assetId));
  const entries = useMemo(
    () => withLocal(stored?.entries ?? [], local),
    [stored, local],
  );
  return { settled, stored, entries };
}
