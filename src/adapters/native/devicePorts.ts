import 'react-native-get-random-values';

import { Appearance, Platform } from 'react-native';

import type { DevicePorts } from '../../ports';
import { camera } from './camera/camera';
import { clock } from './clock';
import { createConnection } from './connection';
import { deviceInfo } from './deviceInfo';
import { pickFromGallery } from './gallery';
import { Gradient } from './Gradient';
import { newId } from './ids';
import { locate } from './location';
import { MomentDialogs } from './momentPicker/MomentDialogs';
import { MomentSheet } from './momentPicker/MomentSheet';
import { photoFiles } from './photoFiles';
import { resizeImage } from './resizer';
import { takeScreenshot } from './screenshot';
import { openStorage } from './storage';
import { watchUncaught } from './uncaught';

export const nativeDevicePorts: DevicePorts = {
  openStorage,
  connection: createConnection(),
  clock,
  newId,
  deviceInfo,
  watchUncaught,
  locate,
  camera,
  pickFromGallery,
  takeScreenshot,
  resizeImage,
  photoFiles,
  setColorScheme: Appearance.setColorScheme,
  Gradient,
  MomentPicker: Platform.OS === 'ios' ? MomentSheet : MomentDialogs,
};
