import type { ReactElement } from 'react';

import {
  selectAsset,
  selectFleetNo,
  selectIsLocked,
} from '../../../data/selectors/assets';
import type { Shift } from '../../../domain/records/shift';
import { sayElapsed } from '../../../domain/shift';
import { saySmu } from '../../../domain/wording';
import { IdBadge, Pill } from '../../../shared/components/feedback/Pill';
import { Facts } from '../../../shared/components/layout/Facts';
import { StripCard } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import { LOCKED } from '../../../shared/components/records/statuses';
import { Txt } from '../../../shared/components/typography/Txt';
import { useNow } from '../../../shared/hooks/useNow';
import { useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

export function ShiftCard({ shift }: { shift: Shift }): ReactElement {
  const routes = useRoutes();
  const now = useNow();
  const name = useStored(state => selectAsset(state, shift.assetId)?.name);
  const fleetNo = useStored(state => selectFleetNo(state, shift.assetId));
  const locked = useStored(state => selectIsLocked(state, shift.assetId));
  return (
    <StripCard
      tone={locked ? 'bad' : 'good'}
      onPress={() => routes.navigate('ActiveShift')}
    >
      <Line wrap spread>
        <IdBadge label={fleetNo} />
        <Pill label="Active shift" tone="good" icon="play-circle" />
        {locked && <Pill {...LOCKED} />}
      </Line>
      <Txt as="heading">{name}</Txt>
      <Facts
        facts={{
          Elapsed: sayElapsed(shift, now),
          'Start SMU': saySmu(shift.startSmu),
        }}
      />
    </StripCard>
  );
}
