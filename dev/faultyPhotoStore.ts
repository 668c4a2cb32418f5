import type { PhotoStore } from '../src/ports/photoStore';
import { RemoteError } from '../src/ports/remoteError';

export type PhotoStoreMode = 'normal' | 'slow' | 'failing' | 'rejecting';

const SLOW_MS = 8000;

/** Makes a PhotoStore misbehave on demand, to exercise retries. */
export function faultyPhotoStore(
  store: PhotoStore,
  mode: () => PhotoStoreMode,
): PhotoStore {
  async function misbehave(): Promise<void> {
    if (mode() === 'slow')
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_MS));
    if (mode() === 'failing')
      throw new RemoteError('unreachable', 'The photo store is not answering.');
  }
  return {
    async put(photoId, localUri) {
      await misbehave();
      if (mode() === 'rejecting')
        throw new RemoteError(
          'rejected',
          'The photo store refused this photo.',
        );
      return store.put(photoId, localUri);
    },
    async get(photoId) {
      await misbehave();
      return store.get(photoId);
    },
  };
}
