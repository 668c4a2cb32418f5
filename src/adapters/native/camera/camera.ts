import { Linking } from 'react-native';
import {
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';

import type { Camera, CameraAccess } from '../../../ports/photos';
import { withPlainFailure } from '../plainFailure';
import { Scanner } from './Scanner';
import { Viewfinder } from './Viewfinder';

async function requestAccess(): Promise<CameraAccess> {
  try {
    if (!(await getDefaultCameraDevice('back'))) {
      return 'unavailable';
    }
    // Go by the answer: after one refusal Android's status is still undecided.
    const granted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    return granted ? 'granted' : 'denied';
  } catch {
    return 'unavailable';
  }
}

export const camera: Camera = {
  requestAccess,
  openSettings: () =>
    withPlainFailure(
      'Settings could not be opened. Find Goline in the phone’s Settings app.',
      () => Linking.openSettings(),
    ),
  Viewfinder,
  Scanner,
};
