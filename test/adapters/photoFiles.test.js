import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import {
  disk,
  DocumentDirectoryPath,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { photoFiles } from '../../src/adapters/native/photoFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./diskFs').createDiskFs(),
);

afterAll(() => disk.erase());

async function keep(folder, name) {
  const temp = disk.write('Caches/shot #1.jpg');
  await photoFiles.keep(pathToFileURL(temp).href, folder, name);
  return temp;
}

test('a kept photo moves from the cache to the documents folder, outside iCloud', async () => {
  const temp = await keep('ana 100%', 'a.jpg');
  const path = fileURLToPath(await photoFiles.uriOf('ana 100%', 'a.jpg'));
  expect(path).toBe(`${DocumentDirectoryPath}/photos/ana 100%/a.jpg`);
  expect(readFileSync(path, 'utf8')).toBe('jpeg');
  expect(existsSync(temp)).toBe(false);
  expect(mkdir).toHaveBeenLastCalledWith(expect.any(String), {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('removing a photo leaves the others', async () => {
  await keep('ben', 'a.jpg');
  await keep('ben', 'b.jpg');
  await keep('cal', 'a.jpg');
  await photoFiles.remove('ben', 'a.jpg');
  expect(await photoFiles.list('ben')).toEqual(['b.jpg']);
  expect(await photoFiles.list('cal')).toEqual(['a.jpg']);
});

test('what is missing is no error', async () => {
  expect(await photoFiles.uriOf('nobody', 'a.jpg')).toBeNull();
  expect(await photoFiles.list('nobody')).toEqual([]);
  expect(await photoFiles.remove('nobody', 'a.jpg')).toBeUndefined();
});

test('a failed move says so', async () => {
  await expect(
    photoFiles.keep('file:///gone.jpg', 'dee', 'a.jpg'),
  ).rejects.toThrow('could not be saved on this phone');
});

test('an unreadable folder is not passed off as empty', async () => {
  await keep('eli', 'a.jpg');
  readdir.mockRejectedValueOnce(new Error('EIO'));
  await expect(photoFiles.list('eli')).rejects.toThrow('could not be read');
});

test('a photo that stays is not passed off as removed', async () => {
  await keep('fay', 'a.jpg');
  unlink.mockRejectedValueOnce(new Error('EACCES'));
  await expect(photoFiles.remove('fay', 'a.jpg')).rejects.toThrow(
    'could not be removed',
  );
});
