import { memo, type ReactElement } from 'react';

import {
  selectIsLocked,
  selectReadingsOf,
} from '../../../data/selectors/assets';
import { lastSmuOf } from '../../../domain/assets/smu';
import type { Asset } from '../../../domain/records/asset';
import { saySmu } from '../../../domain/wording';
import { IdBadge, Pill } from '../../../shared/components/feedback/Pill';
import { StripCard } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import { LOCKED } from '../../../shared/components/records/statuses';
import { Txt } from '../../../shared/components/typography/Txt';
import { usePorts, useStored } from '../../../shared/hooks/useRuntime';

type Props = { asset: Asset; recent: boolean; onChoose(asset: Asset): void };

export const AssetCard = memo(function AssetCard({
  asset,
  recent,
  onChoose,
}: Props): ReactElement {
  const { clock } = usePorts();
  const locked = useStored(state => selectIsLocked(state, asset.id));
  const readings = useStored(state => selectReadingsOf(state, asset.id));
  return (
    <StripCard tone={locked ? 'bad' : 'accent'} onPress={() => onChoose(asset)}>
      <Line wrap spread>
        <IdBadge label={asset.fleetNo} />
        {locked && <Pill {...LOCKED} />}
        {recent && !locked && (
          <Pill label="Recent" tone="neutral" icon="history" />
        )}
      </Line>
      <Txt as="strong">{asset.name}</Txt>
      <Txt as="small" ink="soft">
        {`Last SMU ${saySmu(lastSmuOf(asset, readings, clock.now()).smu)}`}
      </Txt>
    </StripCard>
  );
});
