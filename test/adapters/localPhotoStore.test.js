import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { disk } from '@dr.pogodin/react-native-fs';

import { localPhotoStore } from '../../dev/phone/localPhotoStore';
import { photoStoreContract } from '../contract/photoStoreContract';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./diskFs').createDiskFs(),
);

afterAll(() => disk.erase());

photoStoreContract({
  createStore: () => localPhotoStore,
  download: uri => readFile(fileURLToPath(uri)),
});
