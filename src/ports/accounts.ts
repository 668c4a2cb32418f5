import type { Unsubscribe } from './device';

/** Who the token says the user is. */
export type Account = {
  uid: string;
  companyId: string | undefined;
  roles: string[];
};

export type Accounts = {
  /** A refused sign-in rejects with a `RemoteError` of kind `rejected`. */
  signIn(email: string, password: string): Promise<Account>;
  /** Fetches a new token, and with it the current claims. */
  refresh(): Promise<Account>;
  /** Whose token the back end is sent. Can hang on a dead link. */
  currentUid(): Promise<string | null>;
  subscribe(listener: (uid: string | null) => void): Unsubscribe;
  signOut(): Promise<void>;
};
