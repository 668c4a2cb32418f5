import type { ReactElement } from 'react';
import {
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { ScannerProps } from '../../../ports/photos';
import { CameraPreview } from './CameraPreview';

/** A new array at each render would restart the camera. */
const TYPES: ScannedObjectType[] = ['qr'];

/** Scans with iOS's own reader. */
export function Scanner({
  torch,
  onCode,
  onError,
}: ScannerProps): ReactElement {
  const output = useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      const text = objects
        .filter(isScannedCode)
        .find(code => code.value)?.value;
      if (text) {
        onCode(text);
      }
    },
  });

  return <CameraPreview output={output} torch={torch} onError={onError} />;
}
