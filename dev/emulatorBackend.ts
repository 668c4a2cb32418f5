import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  firebaseBackend,
  firebaseHandles,
} from '../src/adapters/firebase/backend';
import type { BackendPorts } from '../src/ports';
import { portsAt, PROJECT_ID } from './endpoints';

type Settings = {
  host: string;
  portOffset: number;
  persistence: Persistence;
  /** For a process that holds several phones. */
  appName?: string;
  /** For a proxy in front of the emulator. */
  firestorePort?: number;
};

/** The real Firebase adapters, pointed at the emulators. */
export function emulatorBackend({
  host,
  portOffset,
  persistence,
  appName,
  firestorePort,
}: Settings): BackendPorts {
  const ports = portsAt(portOffset);
  const handles = firebaseHandles(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    persistence,
    appName,
  );
  connectAuthEmulator(handles.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectLiteEmulator(handles.lite, host, firestorePort ?? ports.firestore);
  connectFirestoreEmulator(
    handles.live,
    host,
    firestorePort ?? ports.firestore,
  );
  connectFunctionsEmulator(handles.functions, host, ports.functions);
  return firebaseBackend(handles);
}
