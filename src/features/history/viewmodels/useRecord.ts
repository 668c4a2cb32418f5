import { useCallback } from 'react';

import { selectLocalRecord } from '../../../data/history/local';
import type { HistoryKind, HistoryRecord } from '../../../domain/history/entry';
import { useHistoryRevision } from '../../../shared/hooks/useAssetHistory';
import { useLoaded } from '../../../shared/hooks/useLoaded';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';

/** A whole record, from wherever the phone has its latest copy. */
export function useRecord(
  assetId: string,
  kind: HistoryKind,
  id: string,
): { settled: boolean; found?: HistoryRecord } {
  const { library } = useDesk();
  const local = useStored(state => selectLocalRecord(state, kind, id));
  const revision = useHistoryRevision(assetId);
  const needed = !local || revision > 0;
  const { settled, value: stored } = useLoaded(
    useCallback(
      async () => (needed ? library.record(assetId, kind, id) : undefined),
      [library, needed, assetId, kind, id],
    ),
  );
  const closedSince =
    stored && 'status' in stored.record && stored.record.status === 'closed';
  return local && !closedSince
    ? { settled: true, found: { kind, record: local } as HistoryRecord }
    : { settled, found: stored };
}
