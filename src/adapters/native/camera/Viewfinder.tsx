import { type ReactElement, useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import type { ViewfinderProps } from '../../../ports/photos';
import { uriOfPath } from '../fileUri';
import { withPlainFailure } from '../plainFailure';
import { CameraPreview } from './CameraPreview';

export function Viewfinder({
  ref,
  torch,
  onError,
}: ViewfinderProps): ReactElement {
  const output = usePhotoOutput({
    // iOS would write HEIC.
    containerFormat: 'jpeg',
    // Above what is kept, and quicker to shrink than the sensor's full size.
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capture() {
        const { filePath } = await withPlainFailure(
          'The photo could not be taken. Try again.',
          () => output.capturePhotoToFile({}, {}),
        );
        return uriOfPath(filePath);
      },
    }),
    [output],
  );

  return <CameraPreview output={output} torch={torch} onError={onError} />;
}
