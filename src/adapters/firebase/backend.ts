import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  setLogLevel,
  type Firestore as LiteFirestore,
} from 'firebase/firestore/lite';
import {
  getFunctions,
  httpsCallable,
  type Functions,
} from 'firebase/functions';

import type { BackendPorts } from '../../ports';
import { firebaseAccounts } from './accounts';
import { translated } from './errors';
import { firebaseOffice } from './office';
import { firebaseWatches } from './watches';

export type FirebaseHandles = {
  auth: Auth;
  lite: LiteFirestore;
  live: Firestore;
  functions: Functions;
};

export function firebaseHandles(
  options: FirebaseOptions,
  persistence: Persistence,
  name?: string,
): FirebaseHandles {
  // It would copy each failed request, records and all, to the device's log.
  setLogLevel('silent');
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    lite: getLiteFirestore(app),
    live: getFirestore(app),
    functions: getFunctions(app),
  };
}

export const firebaseBackend = ({
  auth,
  lite,
  live,
  functions,
}: FirebaseHandles): BackendPorts => ({
  accounts: firebaseAccounts(auth),
  officeOf: companyId => ({
    ...firebaseOffice(lite, companyId),
    ...firebaseWatches(live, companyId),
  }),
  sendCrash: report =>
    translated(async () => {
      await httpsCallable(functions, 'reportCrash')(report);
    }),
});
