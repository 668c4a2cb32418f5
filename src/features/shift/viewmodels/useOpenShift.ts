import { shallowEqual } from 'react-redux';

import { selectAsset, selectFleetNo } from '../../../data/selectors/assets';
import { selectOpenShift } from '../../../data/selectors/shifts';
import type { Shift } from '../../../domain/records/shift';
import { useStored } from '../../../shared/hooks/useRuntime';

export type OpenShift = { shift: Shift; fleetNo: string; assetName?: string };

export const useOpenShift = (): OpenShift | undefined =>
  useStored(state => {
    const shift = selectOpenShift(state);
    return (
      shift && {
        shift,
        fleetNo: selectFleetNo(state, shift.assetId),
        assetName: selectAsset(state, shift.assetId)?.name,
      }
    );
  }, shallowEqual);
