import iconFont from '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { indexedDBLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { pickFromGallery } from '../../src/adapters/native/gallery';
import { newId } from '../../src/adapters/native/ids';
import { takeScreenshot } from '../../src/adapters/native/screenshot';
import { GolineApp } from '../../src/app/GolineApp';
import type { Ports } from '../../src/ports';
import { emulatorBackend } from '../emulatorBackend';
import { HOST } from '../endpoints';
import { faultyPhotoStore } from '../faultyPhotoStore';
import { connection, withAirplaneMode } from './standIns/airplaneMode';
import { camera } from './standIns/camera';
import {
  clock,
  deviceInfo,
  locate,
  openStorage,
  watchUncaught,
} from './standIns/device';
import { photoFiles, resizeImage } from './standIns/photoFiles';
import { previewPhotoStore } from './standIns/photoStore';
import { Gradient, MomentPicker, setColorScheme } from './standIns/views';
import { PORT_OFFSET, switches } from './switches';

const ports: Ports = {
  ...withAirplaneMode({
    ...emulatorBackend({
      host: HOST,
      portOffset: PORT_OFFSET,
      persistence: indexedDBLocalPersistence,
    }),
    photoStore: faultyPhotoStore(
      previewPhotoStore,
      () => switches().photoStore,
    ),
  }),
  openStorage,
  connection,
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
  setColorScheme,
  Gradient,
  MomentPicker,
};

const icons = new FontFace('MaterialDesignIcons', `url(${iconFont})`);
document.fonts.add(icons);
void icons.load();

createRoot(document.getElementById('root')!).render(
  <GestureHandlerRootView>
    <GolineApp ports={ports} />
  </GestureHandlerRootView>,
);
