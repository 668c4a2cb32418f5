import { createSelector } from '@reduxjs/toolkit';

import { selectFleetNo } from '../../../data/selectors/assets';
import { records } from '../../../data/selectors/records';
import { selectRoles, selectSession } from '../../../data/selectors/session';
import { selectOpenShift } from '../../../data/selectors/shifts';
import type { Prestart } from '../../../domain/records/prestart';
import type { Shift } from '../../../domain/records/shift';
import type { Role } from '../../../domain/records/user';
import { ROLE_WORDS, sayAll, sayMoment } from '../../../domain/wording';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';

type HomeViewModel = {
  name: string;
  subtitle: string;
  roles: Role[];
  lacksRole: boolean;
  shift?: Shift;
  lastPrestart?: { id: string; detail: string };
  refresh(): Promise<void>;
};

const selectLastPrestart = createSelector([records.prestart.all], prestarts =>
  prestarts.reduce<Prestart | undefined>(
    (last, each) => (last && last.submittedAt > each.submittedAt ? last : each),
    undefined,
  ),
);

export function useHomeViewModel(): HomeViewModel {
  const { sync } = useDesk();
  const session = useStored(selectSession);
  const roles = useStored(selectRoles);
  const prestart = useStored(selectLastPrestart);
  const fleetNo = useStored(
    state => prestart && selectFleetNo(state, prestart.assetId),
  );
  return {
    name: session?.user.name ?? '',
    subtitle: sayAll(
      ...roles.map(role => ROLE_WORDS[role]),
      session?.companyId.toUpperCase(),
    ),
    roles,
    lacksRole: Boolean(session?.user.active) && !roles.length,
    shift: useStored(selectOpenShift),
    lastPrestart: prestart && {
      id: prestart.id,
      detail: sayAll(fleetNo, sayMoment(prestart.submittedAt)),
    },
    refresh: sync.tryNow,
  };
}
