import { useEffect, useMemo, useState } from 'react';

import { selectOpenDefectsOf } from '../../../data/selectors/assets';
import { selectShifts } from '../../../data/selectors/shifts';
import { selectIsOnline, selectSyncMarks } from '../../../data/selectors/sync';
import type { LastSmu } from '../../../domain/assets/smu';
import type { Defect } from '../../../domain/records/defect';
import type { Shift } from '../../../domain/records/shift';
import { useLastSmu } from '../../../shared/hooks/useLastSmu';
import { useNow } from '../../../shared/hooks/useNow';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';

type HandoverViewModel = {
  now: number;
  last?: LastSmu;
  defects: Defect[];
  colleagueShift?: Shift;
  /** When the office last told the phone about this machine. */
  heardAt?: number;
};

export function useHandoverViewModel(assetId: string): HandoverViewModel {
  const { sync, userId, ports } = useDesk();
  const online = useStored(selectIsOnline);
  const shifts = useStored(selectShifts);
  const open = useStored(state => selectOpenDefectsOf(state, assetId));
  const refreshedAt = useStored(state => selectSyncMarks(state).refreshedAt);
  const [checkedAt, setCheckedAt] = useState<number>();

  useEffect(() => {
    if (online)
      void sync
        .refreshAsset(assetId)
        .then(got => got && setCheckedAt(ports.clock.now()));
  }, [sync, ports, assetId, online]);

  return {
    now: useNow(),
    last: useLastSmu(assetId),
    defects: open,
    colleagueShift: useMemo(
      () =>
        [...shifts.values()].find(
          each =>
            each.assetId === assetId &&
            each.status === 'open' &&
            each.userId !== userId,
        ),
      [shifts, assetId, userId],
    ),
    heardAt: checkedAt ?? refreshedAt,
  };
}
