import { RemoteError, type RemoteErrorKind } from '../../ports/remoteError';

const MEANINGS: [RemoteErrorKind, string, string[]][] = [
  [
    'signedOut',
    'Your sign-in has expired.',
    [
      'unauthenticated',
      'auth/user-token-expired',
      'auth/invalid-user-token',
      'auth/invalid-refresh-token',
    ],
  ],
  [
    'signedOut',
    'This account is not active – contact your administrator',
    ['auth/user-disabled'],
  ],
  [
    'denied',
    'The office does not allow this (permission-denied).',
    ['permission-denied'],
  ],
  [
    'rejected',
    'That e-mail or password is not right. Check them and try again.',
    [
      'auth/invalid-credential',
      'auth/invalid-email',
      'auth/user-not-found',
      'auth/wrong-password',
    ],
  ],
  [
    'unreachable',
    'Too many tries. Wait a few minutes, then try again.',
    ['auth/too-many-requests'],
  ],
];

// Firestore Lite reports HTTP 400 as failed-precondition.
const FINAL = ['invalid-argument', 'failed-precondition', 'out-of-range'];

function asRemoteError(error: unknown): RemoteError {
  if (error instanceof RemoteError) return error;
  const code = String((error as { code?: unknown } | null)?.code).replace(
    'functions/',
    '',
  );
  const meaning = MEANINGS.find(([, , codes]) => codes.includes(code));
  if (meaning) return new RemoteError(meaning[0], meaning[1]);
  return FINAL.includes(code)
    ? new RemoteError('rejected', `The office could not accept this (${code}).`)
    : new RemoteError(
        'unreachable',
        'The office cannot be reached. Check your signal.',
      );
}

/** Runs a Firebase call so that it rejects only with a `RemoteError`. */
export async function translated<Result>(
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw asRemoteError(error);
  }
}
