import { useEffect, useMemo, useState } from 'react';

import { selectFleetIndex } from '../../../data/selectors/assets';
import { rowOf } from '../../../data/store/rows';
import { ONLY } from '../../../data/store/table';
import { tables } from '../../../data/tables';
import { searchFleet } from '../../../domain/assets/fleetIndex';
import type { Asset } from '../../../domain/records/asset';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import type { PickerPurpose } from '../../../shared/routes';
import { useMachineChoice, type MachineChoice } from './useMachineChoice';

type AssetPickerViewModel = MachineChoice & {
  search: string;
  setSearch(text: string): void;
  assets: Asset[];
  fleetSize: number;
  recentIds: readonly string[];
};

const NONE: string[] = [];

export function useAssetPickerViewModel(
  purpose: PickerPurpose,
): AssetPickerViewModel {
  const { sync } = useDesk();
  const index = useStored(selectFleetIndex);
  const recentIds = useStored(
    state => rowOf(state, tables.recentAssets, ONLY) ?? NONE,
  );
  const [search, setSearch] = useState('');

  useEffect(
    () => void sync.refresh(['assets', 'readings', 'ownShift']),
    [sync],
  );

  return {
    ...useMachineChoice(purpose),
    search,
    setSearch,
    assets: useMemo(
      () => searchFleet(index, search, recentIds),
      [index, search, recentIds],
    ),
    fleetSize: index.length,
    recentIds,
  };
}
