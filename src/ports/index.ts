import type { ComponentType } from 'react';

import type { CrashReport } from '../domain/records/crashReport';
import type { Accounts } from './accounts';
import type {
  Clock,
  Connection,
  DeviceInfo,
  Locate,
  WatchUncaught,
} from './device';
import type { Office } from './office';
import type {
  Camera,
  PhotoFiles,
  PickFromGallery,
  ResizeImage,
  TakeScreenshot,
} from './photos';
import type { PhotoStore } from './photoStore';
import type { OpenStorage } from './storage';
import type { GradientProps, MomentPickerProps } from './views';

export type BackendPorts = {
  accounts: Accounts;
  officeOf(companyId: string): Office;
  sendCrash(report: CrashReport): Promise<void>;
};

export type DevicePorts = {
  openStorage: OpenStorage;
  connection: Connection;
  clock: Clock;
  /** A random UUID. */
  newId(): string;
  deviceInfo: DeviceInfo;
  watchUncaught: WatchUncaught;
  locate: Locate;
  camera: Camera;
  pickFromGallery: PickFromGallery;
  takeScreenshot: TakeScreenshot;
  resizeImage: ResizeImage;
  photoFiles: PhotoFiles;
  /** Makes the platform's own dialogs follow the theme chosen in Settings. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  Gradient: ComponentType<GradientProps>;
  MomentPicker: ComponentType<MomentPickerProps>;
};

/** Everything that an entry point hands to the app. */
export type Ports = DevicePorts & BackendPorts & { photoStore: PhotoStore };
