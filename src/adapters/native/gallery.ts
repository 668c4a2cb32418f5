import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import type { PickFromGallery } from '../../ports/photos';
import { withPlainFailure } from './plainFailure';

const DENIED =
  'Goline is not allowed to open your photos. Allow it in the phone’s Settings.';
const FAILED = 'The photo could not be taken from the gallery. Try again.';

/**
 * On iOS the library answers while its sheet is still sliding away. A modal
 * beneath that is closed in that time can stay up, and block the screen.
 */
const SHEET_CLOSING_MS = 600;

export const pickFromGallery: PickFromGallery = async limit => {
  // The library reads a limit of 0 as no limit.
  if (limit < 1) {
    return [];
  }
  const { errorCode, assets = [] } = await withPlainFailure(FAILED, () =>
    launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    }),
  );
  if (errorCode) {
    throw new Error(errorCode === 'permission' ? DENIED : FAILED);
  }
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve => setTimeout(resolve, SHEET_CLOSING_MS));
  }
  // Android's older file chooser ignores the limit.
  return assets.slice(0, limit).map(({ uri }) => {
    if (!uri) {
      throw new Error(FAILED);
    }
    return uri;
  });
};
