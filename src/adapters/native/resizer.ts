import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  CachesDirectoryPath,
  getFSInfo,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { ResizeImage } from '../../ports/photos';
import { pathOfUri } from './fileUri';
import { withPlainFailure } from './plainFailure';

/** Room for the photo, with plenty left for the records that follow it. */
const FREE_BYTES_NEEDED = 20_000_000;

const FULL = 'This phone is too full for another photo. Free some space first.';
const FAILED = 'That picture could not be read. Try another one.';

/** iOS spells one folder both with and without this prefix. */
const plainPath = (path: string): string => path.replace(/^\/private\//, '/');

/** Else a full-size copy of each photo would outlast its user's sign-out. */
async function discardIfOurs(uri: string): Promise<void> {
  const path = pathOfUri(uri);
  const ours = [CachesDirectoryPath, TemporaryDirectoryPath].some(folder =>
    plainPath(path).startsWith(plainPath(folder)),
  );
  if (ours) {
    await unlink(path);
  }
}

/** Uses up its source, if that is one of the app's own temporary files. */
export const resizeImage: ResizeImage = async (uri, { longEdge, quality }) => {
  try {
    // On iOS a write that fails inside the resizer ends the app.
    const { freeSpace } = await withPlainFailure(FAILED, getFSInfo);
    if (freeSpace < FREE_BYTES_NEEDED) {
      throw new Error(FULL);
    }
    const resized = await withPlainFailure(FAILED, () =>
      ImageResizer.createResizedImage(
        uri,
        longEdge,
        longEdge,
        'JPEG',
        Math.round(quality * 100),
        /* rotation */ 0,
        /* outputPath */ null,
        /* keepMeta */ false,
        { mode: 'contain', onlyScaleDown: true },
      ),
    );
    return { uri: resized.uri, width: resized.width, height: resized.height };
  } finally {
    // The system clears these folders in time, so a failure costs no photo.
    await discardIfOurs(uri).catch(() => undefined);
  }
};
