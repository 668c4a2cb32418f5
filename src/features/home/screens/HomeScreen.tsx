import type { ReactElement } from 'react';

import { BigButton } from '../../../shared/components/buttons/BigButton';
import { NavRow } from '../../../shared/components/buttons/NavRow';
import { SquareButton } from '../../../shared/components/buttons/SquareButton';
import { Tap } from '../../../shared/components/buttons/Tap';
import { Blank } from '../../../shared/components/feedback/Blank';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { SyncCard } from '../../../shared/components/records/SyncCard';
import type { PickerPurpose, ScreenProps } from '../../../shared/routes';
import { LockedMachines } from '../components/LockedMachines';
import { NextShift } from '../components/NextShift';
import { Notices } from '../components/Notices';
import { ShiftCard } from '../components/ShiftCard';
import { TimerCard } from '../components/TimerCard';
import { TodaysJobs } from '../components/TodaysJobs';
import { Unfinished } from '../components/Unfinished';
import { useHomeViewModel } from '../viewmodels/useHomeViewModel';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { name, subtitle, roles, lacksRole, shift, lastPrestart, refresh } =
    useHomeViewModel();
  const pickMachine = (purpose: PickerPurpose) => () =>
    navigation.navigate('AssetPicker', { purpose });
  const canStartShift = roles.includes('operator') && !shift;
  const isFitter = roles.includes('fitter');

  return (
    <Page
      first
      ground="header"
      title={name}
      subtitle={subtitle}
      action={
        <SquareButton
          onFill
          label="Settings"
          icon="cog-outline"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      summary={
        <Tap
          accessibilityHint="Opens the sync queue"
          onPress={() => navigation.navigate('Queue')}
        >
          <SyncCard leadsOn />
        </Tap>
      }
      footer={
        canStartShift && (
          <BigButton
            label="Start shift"
            icon="play"
            onPress={pickMachine('prestart')}
          />
        )
      }
      onPull={refresh}
    >
      <Notices />
      {shift && <ShiftCard shift={shift} />}
      {canStartShift && <NextShift />}
      <TimerCard />
      {lacksRole && (
        <Blank
          icon="account-alert-outline"
          tone="warn"
          title="No field role assigned – contact your administrator"
        />
      )}
      {roles.length > 0 && (
        <>
          <Unfinished />
          {isFitter && <TodaysJobs />}
          <Panel title="Any machine">
            <NavRow
              icon="alert-plus-outline"
              title="Raise defect"
              detail="Report a fault, with photos"
              onPress={pickMachine('defect')}
            />
            {isFitter && (
              <NavRow
                icon="history"
                title="Asset history"
                detail="Services, defects and trends"
                onPress={pickMachine('history')}
              />
            )}
          </Panel>
          {lastPrestart && (
            <Panel>
              <NavRow
                icon="clipboard-check-outline"
                title="Last prestart"
                detail={lastPrestart.detail}
                onPress={() =>
                  navigation.navigate('Receipt', {
                    prestartId: lastPrestart.id,
                  })
                }
              />
            </Panel>
          )}
          <LockedMachines />
        </>
      )}
    </Page>
  );
}
