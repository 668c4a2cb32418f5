import { DevSettings } from 'react-native';

import type { PhotoStore } from '../../src/ports/photoStore';
import { faultyPhotoStore } from '../faultyPhotoStore';

const MODES = ['normal', 'slow', 'failing', 'rejecting'] as const;

/** Lets React Native's dev menu choose how the store behaves, until a reload. */
export function withDevMenuFaults(store: PhotoStore): PhotoStore {
  let current: (typeof MODES)[number] = 'normal';
  for (const mode of MODES) {
    DevSettings.addMenuItem(`Photo store: ${mode}`, () => {
      current = mode;
    });
  }
  return faultyPhotoStore(store, () => current);
}
