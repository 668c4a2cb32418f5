import {
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';

import type { Account, Accounts } from '../../ports/accounts';
import { RemoteError } from '../../ports/remoteError';
import { translated } from './errors';

async function accountOf(user: User, forceRefresh: boolean): Promise<Account> {
  const { companyId, roles } = (await user.getIdTokenResult(forceRefresh))
    .claims;
  return {
    uid: user.uid,
    companyId: typeof companyId === 'string' ? companyId : undefined,
    roles: Array.isArray(roles) ? roles.map(String) : [],
  };
}

export const firebaseAccounts = (auth: Auth): Accounts => ({
  signIn: (email, password) =>
    translated(async () => {
      const { user } = await signInWithEmailAndPassword(auth, email, password);
      return accountOf(user, false);
    }),

  refresh: () =>
    translated(async () => {
      if (!auth.currentUser)
        throw new RemoteError('signedOut', 'Your sign-in has expired.');
      return accountOf(auth.currentUser, true);
    }),

  async currentUid() {
    await auth.authStateReady();
    return auth.currentUser?.uid ?? null;
  },

  subscribe: listener =>
    onAuthStateChanged(auth, user => listener(user?.uid ?? null)),

  signOut: () => signOut(auth),
});
