import type { ReactElement } from 'react';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { ScannerProps } from '../../../ports/photos';
import { plainFailure } from '../plainFailure';
import { CameraPreview } from './CameraPreview';

/** A new array at each render would restart the camera. */
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

const FAILED = 'The code could not be scanned. Type the fleet number instead.';

/** Android's scanner. Its model ships in the app, so it needs no signal. */
export function Scanner({
  torch,
  onCode,
  onError,
}: ScannerProps): ReactElement {
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(codes) {
      const text = codes.find(code => code.rawValue)?.rawValue;
      if (text) {
        onCode(text);
      }
    },
    onError: cause => onError(plainFailure(FAILED, cause)),
  });

  return <CameraPreview output={output} torch={torch} onError={onError} />;
}
