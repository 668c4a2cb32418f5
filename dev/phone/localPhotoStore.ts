import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';

import { pathOfUri, uriOfPath } from '../../src/adapters/native/fileUri';
import { newId } from '../../src/adapters/native/ids';
import type { PhotoStore } from '../../src/ports/photoStore';

const FOLDER = `${DocumentDirectoryPath}/dev-photo-store`;

const pathOf = (photoId: string): string => `${FOLDER}/${photoId}.jpg`;

/** Stands in for a company's media storage with a folder on the phone. */
export const localPhotoStore: PhotoStore = {
  async put(photoId, localUri) {
    const path = pathOf(photoId);
    if (!(await exists(path))) {
      // Copied aside first, so that half a file never counts as stored.
      const copy = `${CachesDirectoryPath}/${newId()}`;
      await copyFile(pathOfUri(localUri), copy);
      await mkdir(FOLDER);
      await moveFile(copy, path);
    }
    return uriOfPath(path);
  },
  async get(photoId) {
    const path = pathOf(photoId);
    return (await exists(path)) ? uriOfPath(path) : null;
  },
};
