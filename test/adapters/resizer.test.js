import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import ImageResizer from '@bam.tech/react-native-image-resizer';
import { disk, getFSInfo, unlink } from '@dr.pogodin/react-native-fs';

import { resizeImage } from '../../src/adapters/native/resizer';
import { PHOTO_TARGET } from '../../src/domain/limits';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./diskFs').createDiskFs(),
);

const RESIZED = { uri: 'file:///small.jpg', width: 1600, height: 1200 };
const resize = path => resizeImage(pathToFileURL(path).href, PHOTO_TARGET);

beforeEach(() => {
  ImageResizer.createResizedImage
    .mockReset()
    .mockResolvedValue({ ...RESIZED, size: 1 });
});
afterAll(() => disk.erase());

test('asks for a JPEG of at most 1600 px at quality 70, without metadata', async () => {
  const source = disk.write('Caches/a.jpg');
  expect(await resize(source)).toEqual(RESIZED);
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    pathToFileURL(source).href,
    1600,
    1600,
    'JPEG',
    70,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test.each(['Caches', 'tmp'])(
  'deletes the full-size copy from %s',
  async folder => {
    const source = disk.write(`${folder}/a.jpg`);
    await resize(source);
    expect(existsSync(source)).toBe(false);
  },
);

test('never deletes a source that lies anywhere else', async () => {
  const source = disk.write('holiday.jpg');
  await resize(source);
  expect(existsSync(source)).toBe(true);
});

test('a failed clean-up does not cost the photo', async () => {
  unlink.mockRejectedValueOnce(new Error('EBUSY'));
  expect(await resize(disk.write('Caches/a.jpg'))).toEqual(RESIZED);
});

test('a full phone is refused before the resizer writes', async () => {
  getFSInfo.mockResolvedValueOnce({ freeSpace: 1_000_000 });
  await expect(resize(disk.write('Caches/a.jpg'))).rejects.toThrow('too full');
  expect(ImageResizer.createResizedImage).not.toHaveBeenCalled();
});

test('what is not an image is refused in plain words', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error('IOException'));
  await expect(resize(disk.write('Caches/a.pdf'))).rejects.toThrow(
    'That picture could not be read.',
  );
});
