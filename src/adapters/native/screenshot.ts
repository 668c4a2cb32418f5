import { captureScreen } from 'react-native-view-shot';

import type { TakeScreenshot } from '../../ports/photos';
import { uriOfPath } from './fileUri';
import { withPlainFailure } from './plainFailure';

export const takeScreenshot: TakeScreenshot = async () => {
  const capture = await withPlainFailure(
    'The screenshot could not be taken. You can send the report without it.',
    () => captureScreen({ format: 'jpg' }),
  );
  // iOS gives a bare path.
  return capture.startsWith('/') ? uriOfPath(capture) : capture;
};
