import {
  CommonActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DefectOrigin } from '../domain/drafts';
import type { HistoryKind } from '../domain/history/entry';
import type { Severity } from '../domain/records/defect';

export type PickerPurpose = 'prestart' | 'defect' | 'history';

/** Opens a draft that is already there. */
type Resume = { draftKey: string };

export type Routes = {
  SignIn: undefined;
  SignInAgain: undefined;
  FirstDownload: undefined;
  Home: undefined;
  AssetPicker: { purpose: PickerPurpose };
  Scan: { purpose: PickerPurpose };
  Prestart: { assetId: string; draftKey?: string };
  Receipt: { prestartId: string };
  DoNotOperate: { assetId: string; prestartId?: string };
  ActiveShift: undefined;
  EndShift: { nextAssetId?: string };
  CorrectStart: undefined;
  RaiseDefect:
    Resume | { origin: DefectOrigin; offered?: string; severity?: Severity };
  Job: { jobId: string };
  TimeEntry: { jobId: string; entryId?: string };
  Sheet: Resume | { jobId: string; taskId: string };
  SheetReview: Resume;
  History: { assetId: string };
  Record: { assetId: string; kind: HistoryKind; id: string };
  Trends: { assetId: string };
  Trend: { assetId: string; trendKey: string };
  Queue: undefined;
  Settings: undefined;
  ReportIssue: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useRoutes = (): NativeStackNavigationProp<Routes> =>
  useNavigation();

/** Opens a screen with only Home behind it, so that Back skips a finished flow. */
export const overHome =
  <Name extends keyof Routes>(name: Name, params: Routes[Name]) =>
  ({ routes: [home] }: NavigationState): NavigationAction =>
    CommonActions.reset({
      index: 1,
      routes: [
        { name: 'Home', key: home?.key },
        { name, params },
      ],
    });
