import { useCallback, useState } from 'react';

import {
  selectFleetIndex,
  selectFleetNo,
  selectIsLocked,
} from '../../../data/selectors/assets';
import { selectOpenShift } from '../../../data/selectors/shifts';
import { readAssetCode } from '../../../domain/assets/assetCode';
import type { Asset } from '../../../domain/records/asset';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import {
  overHome,
  useRoutes,
  type PickerPurpose,
} from '../../../shared/routes';

export type MachineChoice = {
  choose(asset: Asset): void;
  /** Chooses the code's machine, or returns why it cannot. */
  chooseByCode(code: string): string | undefined;
  /** Set while the open shift stands in the way of the chosen machine. */
  shiftInTheWay?: { fleetNo: string; end(): void; keep(): void };
};

/** Where a machine leads, whether it was picked from the list or scanned. */
export function useMachineChoice(purpose: PickerPurpose): MachineChoice {
  const desk = useDesk();
  const routes = useRoutes();
  const shift = useStored(selectOpenShift);
  const [nextAssetId, setNextAssetId] = useState<string>();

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
    choose,
    chooseByCode(code) {
      const { value, problem } = readAssetCode(
        selectFleetIndex(desk.getState()),
        code,
      );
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
