import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { selectRoles } from '../../data/selectors/session';
import { selectSyncMarks } from '../../data/selectors/sync';
import { AssetPickerScreen } from '../../features/assets/screens/AssetPickerScreen';
import { DoNotOperateScreen } from '../../features/assets/screens/DoNotOperateScreen';
import { ScanScreen } from '../../features/assets/screens/ScanScreen';
import { RaiseDefectScreen } from '../../features/defects/screens/RaiseDefectScreen';
import { HistoryScreen } from '../../features/history/screens/HistoryScreen';
import { RecordScreen } from '../../features/history/screens/RecordScreen';
import { TrendScreen } from '../../features/history/screens/TrendScreen';
import { TrendsScreen } from '../../features/history/screens/TrendsScreen';
import { HomeScreen } from '../../features/home/screens/HomeScreen';
import { JobScreen } from '../../features/jobs/screens/JobScreen';
import { TimeEntryScreen } from '../../features/jobs/screens/TimeEntryScreen';
import { PrestartScreen } from '../../features/prestart/screens/PrestartScreen';
import { ReceiptScreen } from '../../features/prestart/screens/ReceiptScreen';
import { QueueScreen } from '../../features/queue/screens/QueueScreen';
import { ReportIssueScreen } from '../../features/settings/screens/ReportIssueScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import { SheetReviewScreen } from '../../features/sheets/screens/SheetReviewScreen';
import { SheetScreen } from '../../features/sheets/screens/SheetScreen';
import { ActiveShiftScreen } from '../../features/shift/screens/ActiveShiftScreen';
import { CorrectStartScreen } from '../../features/shift/screens/CorrectStartScreen';
import { EndShiftScreen } from '../../features/shift/screens/EndShiftScreen';
import { FirstDownloadScreen } from '../../features/sign-in/screens/FirstDownloadScreen';
import { SignInScreen } from '../../features/sign-in/screens/SignInScreen';
import { Waiting } from '../../shared/components/feedback/Blank';
import { Page } from '../../shared/components/layout/Page';
import { useStored } from '../../shared/hooks/useRuntime';
import type { Routes } from '../../shared/routes';

const Stack = createNativeStackNavigator<Routes>();

const OPTIONS = { headerShown: false };

/** Home shows as soon as its own tables are read; the rest wait for all. */
function WhenLoaded({ children }: { children: ReactNode }): ReactNode {
  return useStored(state => state.status.loaded) ? (
    children
  ) : (
    <Page title="Goline">
      <Waiting label="Opening your work" />
    </Page>
  );
}

const whenLoaded = ({ children }: { children: ReactNode }): ReactElement => (
  <WhenLoaded>{children}</WhenLoaded>
);

export function SignedOutScreens(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

export function SignedInScreens(): ReactElement {
  const roles = useStored(selectRoles);
  const downloaded = useStored(state => selectSyncMarks(state).downloaded);
  const isCrew = roles.length > 0;

  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      {isCrew && !downloaded ? (
        <Stack.Screen name="FirstDownload" component={FirstDownloadScreen} />
      ) : (
        <Stack.Screen name="Home" component={HomeScreen} />
      )}
      {/* A change of roles closes these, and Home then offers only what is left. */}
      <Stack.Group
        navigationKey={roles.join() || 'none'}
        screenLayout={whenLoaded}
      >
        <Stack.Screen name="AssetPicker" component={AssetPickerScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="DoNotOperate" component={DoNotOperateScreen} />
        <Stack.Screen name="Prestart" component={PrestartScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
        <Stack.Screen name="ActiveShift" component={ActiveShiftScreen} />
        <Stack.Screen name="EndShift" component={EndShiftScreen} />
        <Stack.Screen name="CorrectStart" component={CorrectStartScreen} />
        <Stack.Screen name="RaiseDefect" component={RaiseDefectScreen} />
        <Stack.Screen name="Job" component={JobScreen} />
        <Stack.Screen name="TimeEntry" component={TimeEntryScreen} />
        <Stack.Screen name="Sheet" component={SheetScreen} />
        <Stack.Screen name="SheetReview" component={SheetReviewScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Record" component={RecordScreen} />
        <Stack.Screen name="Trends" component={TrendsScreen} />
        <Stack.Screen name="Trend" component={TrendScreen} />
      </Stack.Group>
      <Stack.Group screenLayout={whenLoaded}>
        <Stack.Screen name="Queue" component={QueueScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ReportIssue" component={ReportIssueScreen} />
        <Stack.Screen name="SignInAgain" component={SignInScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
