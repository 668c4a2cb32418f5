import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import {
  selectAsset,
  selectFleetNo,
  selectLocksOf,
} from '../../../data/selectors/assets';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { NavRow } from '../../../shared/components/buttons/NavRow';
import { Blank } from '../../../shared/components/feedback/Blank';
import { Callout } from '../../../shared/components/feedback/Callout';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { Pile } from '../../../shared/components/layout/Stacks';
import { LOCKED } from '../../../shared/components/records/statuses';
import { Glyph } from '../../../shared/components/typography/Glyph';
import { Txt } from '../../../shared/components/typography/Txt';
import { useStored } from '../../../shared/hooks/useRuntime';
import type { ScreenProps } from '../../../shared/routes';
import { space } from '../../../shared/theme';
import { LockReason } from '../components/LockReason';

export function DoNotOperateScreen({
  route,
  navigation,
}: ScreenProps<'DoNotOperate'>): ReactElement {
  const { assetId, prestartId } = route.params;
  const fleetNo = useStored(state => selectFleetNo(state, assetId));
  const name = useStored(state => selectAsset(state, assetId)?.name);
  const locks = useStored(state => selectLocksOf(state, assetId), shallowEqual);
  const locked = locks.length > 0;

  return (
    <Page
      ground={locked ? 'alarm' : 'header'}
      title={fleetNo}
      subtitle={name}
      summary={
        locked && (
          <Pile gap="sm" role="alert" style={styles.alarm}>
            <Glyph name={LOCKED.icon} size={88} ink="onFill" />
            <Txt as="display" ink="onFill" role="heading" centered>
              {LOCKED.label}
            </Txt>
            <Txt ink="onFill" centered>
              No shift can start until the office closes the defect.
            </Txt>
          </Pile>
        )
      }
      footer={
        <BigButton
          look="plain"
          label={locked ? 'Understood' : 'Done'}
          onPress={navigation.goBack}
        />
      }
    >
      {!locked && (
        <Blank
          icon="check-circle-outline"
          tone="good"
          title="Cleared by the office"
          message="Do a prestart before you run it."
        />
      )}
      {locks.some(lock => !lock.synced) && (
        <Callout
          tone="warn"
          icon="radio-handheld"
          title="Only this phone knows"
          message="Tag the machine and radio your supervisor now."
        />
      )}
      {locks.map(lock => (
        <LockReason key={lock.id} lock={lock} />
      ))}
      {!!prestartId && (
        <Panel>
          <NavRow
            icon="clipboard-check-outline"
            title="Prestart receipt"
            detail="Your prestart is saved. No shift was started."
            onPress={() => navigation.navigate('Receipt', { prestartId })}
          />
        </Panel>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  alarm: { alignItems: 'center', paddingVertical: space.lg },
});
