import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CaptureBar } from '../../features/settings/components/CaptureBar';
import { BigButton } from '../../shared/components/buttons/BigButton';
import {
  DeskContext,
  useRuntime,
  useStored,
} from '../../shared/hooks/useRuntime';
import { usePalette } from '../../shared/theme';
import { Standstill } from '../Standstill';
import { SignedInScreens, SignedOutScreens } from './Screens';

/** Chooses what to show by how far the store has opened, and for whom. */
export function Root(): ReactElement {
  const runtime = useRuntime();
  const palette = usePalette();
  const stage = useStored(state => state.status.stage);
  const capturing = useStored(state => state.status.capturing);
  const desk = useStored(runtime.desk);
  const theme = useMemo((): Theme => {
    const base = palette.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.page } };
  }, [palette]);

  if (stage === 'starting')
    return <View style={{ flex: 1, backgroundColor: palette.page }} />;
  if (stage === 'newerFormat') {
    return (
      <Standstill
        icon="cellphone-arrow-down"
        title="Update Goline to go on"
        message="The work on this phone was saved by a newer version. It has not been touched, and opens again once you update."
      />
    );
  }
  if (stage === 'unreadable') {
    return (
      <Standstill
        icon="database-alert-outline"
        title="Your saved work could not be read"
        message="Nothing has been changed. If trying again does not help, restart the phone."
      >
        <BigButton label="Try again" onPress={runtime.start} />
      </Standstill>
    );
  }
  return (
    <DeskContext value={desk}>
      <NavigationContainer
        key={desk?.userId}
        theme={theme}
        documentTitle={{ enabled: false }}
      >
        {desk ? <SignedInScreens /> : <SignedOutScreens />}
        {capturing && <CaptureBar />}
      </NavigationContainer>
    </DeskContext>
  );
}
