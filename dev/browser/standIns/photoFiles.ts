import type { PhotoFiles, ResizeImage } from '../../../src/ports/photos';

export const resizeImage: ResizeImage = async (uri, { longEdge, quality }) => {
  const image = await createImageBitmap(await (await fetch(uri)).blob()).catch(
    () => {
      throw new Error('That file is not a photo that this phone can read.');
    },
  );
  const scale = Math.min(1, longEdge / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map(edge =>
    Math.max(1, Math.round(edge * scale)),
  ) as [number, number];
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(jpeg), width, height };
};

/** The browser's cache storage, as a documents folder. */
export const photoFiles: PhotoFiles = {
  async keep(tempUri, folder, name) {
    const bytes = await (await fetch(tempUri)).blob();
    await (await caches.open(folder)).put(name, new Response(bytes));
    URL.revokeObjectURL(tempUri);
  },
  async uriOf(folder, name) {
    const file = await (await caches.open(folder)).match(name);
    return file ? URL.createObjectURL(await file.blob()) : null;
  },
  list: async folder =>
    (await (await caches.open(folder)).keys()).map(({ url }) =>
      url.slice(url.lastIndexOf('/') + 1),
    ),
  async remove(folder, name) {
    await (await caches.open(folder)).delete(name);
  },
};
