import type { ReactElement } from 'react';

import { selectOpenDefectsOf } from '../../../data/selectors/assets';
import { sayElapsed } from '../../../domain/shift';
import { sayAll, sayMoment, saySmu } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { NavRow } from '../../../shared/components/buttons/NavRow';
import { Page } from '../../../shared/components/layout/Page';
import { GlassCard, Panel } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import { Tile, TileGrid } from '../../../shared/components/layout/Tiles';
import { DefectRows } from '../../../shared/components/records/DefectRows';
import { LockBanner } from '../../../shared/components/records/LockBanner';
import { SyncPill } from '../../../shared/components/records/SyncPill';
import { Txt } from '../../../shared/components/typography/Txt';
import { useNow } from '../../../shared/hooks/useNow';
import { useStored } from '../../../shared/hooks/useRuntime';
import type { ScreenProps } from '../../../shared/routes';
import { NoShift } from '../components/NoShift';
import { useOpenShift } from '../viewmodels/useOpenShift';

export function ActiveShiftScreen({
  navigation,
}: ScreenProps<'ActiveShift'>): ReactElement {
  const now = useNow();
  const open = useOpenShift();
  const defects = useStored(state =>
    selectOpenDefectsOf(state, open?.shift.assetId ?? ''),
  );
  if (!open) return <NoShift />;
  const { shift, fleetNo, assetName } = open;
  const { assetId, prestartId, originalStartSmu } = shift;
  const raiseDefect = (): void =>
    navigation.navigate('RaiseDefect', { origin: { assetId } });

  return (
    <Page
      ground="header"
      title="Active shift"
      subtitle={sayAll(fleetNo, assetName)}
      summary={
        <GlassCard>
          <Txt as="display" ink="onFill">
            {sayElapsed(shift, now)}
          </Txt>
          <Txt ink="onFillSoft">
            {sayAll('Started', sayMoment(shift.startAt, now))}
          </Txt>
        </GlassCard>
      }
      footer={
        <Line wrap>
          <BigButton
            grow
            look="plain"
            label="Raise defect"
            onPress={raiseDefect}
          />
          <BigButton
            grow
            label="End shift"
            onPress={() => navigation.navigate('EndShift', {})}
          />
        </Line>
      }
    >
      <LockBanner
        assetId={assetId}
        advice="Park up safely and end your shift."
      />
      <TileGrid>
        <Tile
          icon="counter"
          figure={saySmu(shift.startSmu)}
          label={
            originalStartSmu === undefined
              ? 'Start SMU'
              : `Start SMU, first entered as ${saySmu(originalStartSmu)}`
          }
          action={{
            label: 'Correct start SMU',
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('CorrectStart'),
          }}
        />
        <Tile
          icon="alert-outline"
          tone={defects.length ? 'warn' : 'good'}
          figure={String(defects.length)}
          label="Open defects"
          action={{ label: 'Add a defect', icon: 'plus', onPress: raiseDefect }}
        />
      </TileGrid>
      {defects.length > 0 && (
        <Panel title="Open defects">
          <DefectRows assetId={assetId} defects={defects} first={3} />
        </Panel>
      )}
      <Panel>
        <NavRow
          icon="clipboard-check-outline"
          title="Prestart receipt"
          onPress={() => navigation.navigate('Receipt', { prestartId })}
        >
          <Line>
            <SyncPill recordId={prestartId} />
          </Line>
        </NavRow>
        <NavRow
          icon="swap-horizontal"
          title="Change machine"
          detail="End this shift and start another"
          onPress={() =>
            navigation.navigate('AssetPicker', { purpose: 'prestart' })
          }
        />
      </Panel>
    </Page>
  );
}
