import { HOST, PROJECT_ID, portsAt } from './endpoints';

export const PORT_OFFSET = Number(process.env.GOLINE_PORT_OFFSET ?? 0);

/** This shell's ports. For Node only. */
export const PORTS = portsAt(PORT_OFFSET);

/** Stops Google's auth library from looking for a cloud metadata server. */
export const NO_CLOUD_ENV = { METADATA_SERVER_DETECTION: 'none' };

/** Points Firebase's server libraries at this shell's emulators. */
export const EMULATOR_ENV = {
  ...NO_CLOUD_ENV,
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
};
