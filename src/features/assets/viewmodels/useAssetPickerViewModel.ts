import { useCallback, useEffect, useMemo, useState } from 'react';

import {
  selectFleetIndex,
  selectFleetNo,
  selectIsLocked,
} from '../../../data/selectors/assets';
import { selectOpenShift } from '../../../data/selectors/shifts';
import { rowOf } from '../../../data/store/rows';
import { ONLY } from '../../../data/store/table';
import { tables } from '../../../data/tables';
import { readAssetCode } from '../../../domain/assets/assetCode';
import { searchFleet } from '../../../domain/assets/fleetIndex';
import type { Asset } from '../../../domain/records/asset';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import {
  overHome,
  useRoutes,
  type PickerPurpose,
} from '../../../shared/routes';

type AssetPickerViewModel = {
  search: string;
  setSearch(text: string): void;
  assets: Asset[];
  fleetSize: number;
  recentIds: readonly string[];
  choose(asset: Asset): void;
  /** Chooses the code's machine, or returns why it cannot. */
  chooseByCode(code: string): string | undefined;
  /** Set while the open shift stands in the way of the chosen machine. */
  shiftInTheWay?: { fleetNo: string; end(): void; keep(): void };
};

const NONE: string[] = [];

export function useAssetPickerViewModel(
  purpose: PickerPurpose,
): AssetPickerViewModel {
  const desk = useDesk();
  const routes = useRoutes();
  const index = useStored(selectFleetIndex);
  const recentIds = useStored(
    state => rowOf(state, tables.recentAssets, ONLY) ?? NONE,
  );
  const shift = useStored(selectOpenShift);
  const [search, setSearch] = useState('');
  const [nextAssetId, setNextAssetId] = useState<string>();

  useEffect(
    () => void desk.sync.refresh(['assets', 'readings', 'ownShift']),
    [desk],
  );

  const choose = useCallback(
    ({ id: assetId }: Asset) => {
      const state = desk.getState();
      if (purpose === 'history') routes.navigate('History', { assetId });
      else if (purpose === 'defect')
        routes.dispatch(overHome('RaiseDefect', { origin: { assetId } }));
      else if (selectIsLocked(state, assetId))
        routes.navigate('DoNotOperate', { assetId });
      else if (selectOpenShift(state)) setNextAssetId(assetId);
      else routes.navigate('Prestart', { assetId });
    },
    [desk, purpose, routes],
  );
  const keep = (): void => setNextAssetId(undefined);

  return {
    search,
    setSearch,
    assets: useMemo(
      () => searchFleet(index, search, recentIds),
      [index, search, recentIds],
    ),
    fleetSize: index.length,
    recentIds,
    choose,
    chooseByCode(code) {
      const { value, problem } = readAssetCode(index, code);
      if (value) choose(value);
      return problem;
    },
    shiftInTheWay:
      shift && nextAssetId
        ? {
            fleetNo: selectFleetNo(desk.getState(), shift.assetId),
            keep,
            end() {
              keep();
              routes.navigate('EndShift', { nextAssetId });
            },
          }
        : undefined,
  };
}
