import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { remoteUrlSchema } from '../../src/domain/records/photo';

const GREY_SQUARE = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AH//Z',
  'base64',
);

/** A valid JPEG, made unlike any other by a comment of random bytes. */
function uniqueJpeg() {
  const commentHeader = Buffer.from([0xff, 0xfe, 0x80, 0x02]);
  const endOfImage = GREY_SQUARE.length - 2;
  return Buffer.concat([
    GREY_SQUARE.subarray(0, endOfImage),
    commentHeader,
    randomBytes(0x8000),
    GREY_SQUARE.subarray(endOfImage),
  ]);
}

/**
 * Declares the tests that every PhotoStore must pass.
 *
 * - `createStore()` returns the store, over the same storage at each call.
 * - `download(uri)` resolves with the bytes behind a URI that `get` gave.
 */
export function photoStoreContract({ createStore, download }) {
  describe('PhotoStore contract', () => {
    let folder;
    let store;

    beforeEach(async () => {
      folder = await mkdtemp(join(tmpdir(), 'goline photos '));
      store = await createStore();
    });
    afterEach(() => rm(folder, { recursive: true }));

    async function takePhoto() {
      const id = randomUUID();
      const path = join(folder, `${id}.jpg`);
      const bytes = uniqueJpeg();
      await writeFile(path, bytes);
      return {
        id,
        path,
        uri: pathToFileURL(path).href,
        content: bytes.toString('base64'),
      };
    }

    async function stored(id) {
      const bytes = await download(await store.get(id));
      return Buffer.from(bytes).toString('base64');
    }

    test('put gives a URL of its own that a photo record can hold', async () => {
      const photo = await takePhoto();
      const url = await store.put(photo.id, photo.uri);
      expect(remoteUrlSchema.parse(url)).toMatch(/^[a-z][a-z\d+.-]*:/);
      expect(url).not.toBe(photo.uri);
    });

    test('put leaves the phone’s file as it was', async () => {
      const photo = await takePhoto();
      await store.put(photo.id, photo.uri);
      expect(await readFile(photo.path, 'base64')).toBe(photo.content);
    });

    test('get gives the same bytes after a restart, with the phone’s file gone', async () => {
      const photo = await takePhoto();
      await store.put(photo.id, photo.uri);
      await rm(photo.path);
      store = await createStore();
      expect(await stored(photo.id)).toBe(photo.content);
    });

    test('get gives null for an unknown id', async () => {
      expect(await store.get(randomUUID())).toBeNull();
    });

    test('put can be repeated after a lost reply', async () => {
      const photo = await takePhoto();
      await store.put(photo.id, photo.uri);
      expect(await store.put(photo.id, photo.uri)).toEqual(expect.any(String));
      expect(await stored(photo.id)).toBe(photo.content);
    });

    test('photos put at once are kept apart', async () => {
      const photos = await Promise.all(Array.from({ length: 6 }, takePhoto));
      const urls = await Promise.all(
        photos.map(photo => store.put(photo.id, photo.uri)),
      );
      expect(new Set(urls).size).toBe(6);
      for (const photo of photos) {
        expect(await stored(photo.id)).toBe(photo.content);
      }
    });

    test('a put that fails stores nothing, and can be tried again', async () => {
      const photo = await takePhoto();
      await expect(
        store.put(photo.id, `${photo.uri}.gone`),
      ).rejects.toBeDefined();
      expect(await store.get(photo.id)).toBeNull();
      await store.put(photo.id, photo.uri);
      expect(await stored(photo.id)).toBe(photo.content);
    });
  });
}
