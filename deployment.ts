import type { FirebaseOptions } from 'firebase/app';
import type { Auth } from 'firebase/auth';

import type { PhotoStore } from './src/ports/photoStore';

type Deployment = {
  /** The settings of the Firebase project's web app. They are not secret. */
  firebase: FirebaseOptions;
  /** Makes the company's media storage. `auth` holds the signed-in user. */
  createPhotoStore: ((auth: Auth) => PhotoStore) | null;
};

/**
 * The one file that a company fills in; docs/deploying.md says how. Until both
 * parts are here, a release opens on a screen that names what is missing.
 */
export const deployment: Deployment = {
  firebase: { apiKey: '', projectId: '' },
  createPhotoStore: null,
};
