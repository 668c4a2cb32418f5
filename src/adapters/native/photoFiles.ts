import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { PhotoFiles } from '../../ports/photos';
import { pathOfUri, uriOfPath } from './fileUri';
import { withPlainFailure } from './plainFailure';

const KEEP_FAILED =
  'The photo could not be saved on this phone. Free some space and try again.';
const READ_FAILED = 'The photos on this phone could not be read. Try again.';
const REMOVE_FAILED = 'The photo could not be removed from this phone.';

const pathOf = (...parts: string[]): string =>
  [DocumentDirectoryPath, 'photos', ...parts].join('/');

async function removeFile(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // A missing file rejects too, and each platform words that differently.
    if (await exists(path)) {
      throw error;
    }
  }
}

export const photoFiles: PhotoFiles = {
  keep: (tempUri, folder, name) =>
    withPlainFailure(KEEP_FAILED, async () => {
      // Like the offline store, a company's photos stay out of iCloud.
      await mkdir(pathOf(folder), { NSURLIsExcludedFromBackupKey: true });
      await moveFile(pathOfUri(tempUri), pathOf(folder, name));
    }),
  uriOf: (folder, name) =>
    withPlainFailure(READ_FAILED, async () => {
      const path = pathOf(folder, name);
      return (await exists(path)) ? uriOfPath(path) : null;
    }),
  list: folder =>
    withPlainFailure(READ_FAILED, async () =>
      (await exists(pathOf(folder))) ? readdir(pathOf(folder)) : [],
    ),
  remove: (folder, name) =>
    withPlainFailure(REMOVE_FAILED, () => removeFile(pathOf(folder, name))),
};
