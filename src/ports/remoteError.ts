/**
 * - `unreachable`: no answer, or one that says to try later.
 * - `signedOut`: the user must sign in again.
 * - `denied`: refused to this user, whose token may just be stale.
 * - `rejected`: refused for what it holds; sending it again will not help.
 */
export type RemoteErrorKind =
  'unreachable' | 'signedOut' | 'denied' | 'rejected';

/** What every back-end port rejects with. Its message is fit to show. */
export class RemoteError extends Error {
  readonly kind: RemoteErrorKind;

  constructor(kind: RemoteErrorKind, message: string) {
    super(message);
    this.name = 'RemoteError';
    this.kind = kind;
  }
}
