import fc from 'fast-check';
import { Timestamp, WriteBatch } from 'firebase/firestore/lite';

import { translated } from '../../src/adapters/firebase/errors';
import { fromFirestore, toFirestore } from '../../src/adapters/firebase/values';
import { doPrestart, reportDefect } from '../support/work';
import { emulatorSite } from './site';

afterEach(() => jest.restoreAllMocks());

test('a lone record is one request by setDoc, and a prestart with its shift one batch', async () => {
  const { phone, proxy, clock } = await emulatorSite();
  const batches = jest.spyOn(WriteBatch.prototype, 'commit');
  const commit = expect.stringContaining(':commit');
  proxy.requests.length = 0;
  await clock.run(reportDefect(phone));
  expect(proxy.requests).toEqual([commit]);
  expect(batches).toHaveBeenCalledTimes(0);

  await clock.run(doPrestart(phone, { fails: 'hoses' }));
  expect(proxy.requests).toEqual([commit, commit]);
  expect(batches).toHaveBeenCalledTimes(1);
  expect(phone.queue()).toEqual([]);
});

test('a failed request does not copy its record to the log', async () => {
  const { phone, proxy, clock } = await emulatorSite();
  const warn = jest.spyOn(console, 'warn');
  proxy.fate = () => 'refuse';
  await clock.run(reportDefect(phone));
  expect(phone.queue()).toMatchObject([{ attempts: 1 }]);
  expect(warn).not.toHaveBeenCalled();
});

test('any Timestamp until 2200 comes back from storage to the microsecond', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: Date.UTC(2200, 0) / 1000 }),
      fc.nat(999_999),
      (seconds, micros) => {
        const updatedAt = new Timestamp(seconds, micros * 1000);
        const stored = JSON.stringify(fromFirestore({ updatedAt }));
        expect(toFirestore(JSON.parse(stored))).toEqual({ updatedAt });
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  [
    'unreachable',
    [
      'unknown',
      'unavailable',
      'resource-exhausted',
      'aborted',
      'internal',
      'auth/network-request-failed',
      undefined,
    ],
  ],
  [
    'signedOut',
    [
      'unauthenticated',
      'auth/user-disabled',
      'auth/user-token-expired',
      'auth/invalid-refresh-token',
    ],
  ],
  ['denied', ['permission-denied', 'functions/permission-denied']],
  [
    'rejected',
    ['invalid-argument', 'failed-precondition', 'functions/invalid-argument'],
  ],
])('Firebase’s codes for %s are %j', async (kind, codes) => {
  for (const code of codes) {
    await expect(
      translated(() => Promise.reject({ code })),
    ).rejects.toMatchObject({ kind });
  }
});
