import type { PhotoStore } from '../../../src/ports/photoStore';

const urlOf = (photoId: string): string =>
  `${window.location.origin}/photos/${encodeURIComponent(photoId)}`;

/** Keeps photos in the preview's own server, where every tab can see them. */
export const previewPhotoStore: PhotoStore = {
  async put(photoId, localUri) {
    const body = await (await fetch(localUri)).blob();
    const { ok, status } = await fetch(urlOf(photoId), { method: 'PUT', body });
    if (!ok) throw new Error(`The photo store answered ${status}.`);
    return urlOf(photoId);
  },
  get: async photoId =>
    (await fetch(urlOf(photoId), { method: 'HEAD' })).ok
      ? urlOf(photoId)
      : null,
};
