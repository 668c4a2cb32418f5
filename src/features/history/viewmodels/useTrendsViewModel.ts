import { useMemo } from 'react';

import { selectFleetNo } from '../../../data/selectors/assets';
import type { HistoryKind } from '../../../domain/history/entry';
import { horizonOf } from '../../../domain/history/order';
import {
  measurementTrends,
  smuTrend,
  type Trend,
} from '../../../domain/history/trends';
import { useAssetHistory } from '../../../shared/hooks/useAssetHistory';
import { useStored } from '../../../shared/hooks/useRuntime';

export const CHARTED: readonly HistoryKind[] = ['sheet', 'shift'];

type TrendsViewModel = {
  fleetNo: string;
  settled: boolean;
  smu: Trend;
  measurements: Trend[];
  /** Whether the office has older readings than the phone. */
  partial: boolean;
};

export function useTrendsViewModel(assetId: string): TrendsViewModel {
  const { settled, stored, entries } = useAssetHistory(assetId);
  return {
    fleetNo: useStored(state => selectFleetNo(state, assetId)),
    settled,
    smu: useMemo(() => smuTrend(entries), [entries]),
    measurements: useMemo(() => measurementTrends(entries), [entries]),
    partial: !stored || horizonOf(stored.head.frontiers, CHARTED) !== null,
  };
}
