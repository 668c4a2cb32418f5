import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';

import { adminAuth, adminDb, createUser } from '../../dev/admin';
import { HOST, PROJECT_ID } from '../../dev/endpoints';
import { PORTS } from '../../dev/environment';
import { LIMITS } from '../../src/domain/limits';
import {
  CRASH_LIMITS,
  crashReportSchema,
} from '../../src/domain/records/crashReport';

const TEXT_LIMITS = {
  ...CRASH_LIMITS,
  appVersion: LIMITS.name,
  device: LIMITS.name,
};

let companyId;

beforeEach(() => {
  companyId = `crash-${randomUUID()}`;
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

const crash = changes => ({
  id: randomUUID(),
  message: 'undefined is not a function',
  stack: 'at submit (index.bundle:1:2345)',
  fatal: true,
  appVersion: '1.0.0',
  device: 'Pixel 8',
  occurredAt: Date.UTC(2026, 2, 9, 6),
  ...changes,
});

function newPhone() {
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    randomUUID(),
  );
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${HOST}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, HOST, PORTS.functions);
  const call = httpsCallable(functions, 'reportCrash');
  const send = report =>
    call(report).then(
      () => 'accepted',
      error => error.code,
    );
  return { auth, send };
}

async function signedIn({ active, claims } = {}) {
  const uid = randomUUID();
  const email = `${uid}@crash.example`;
  const password = randomUUID();
  await createUser({
    companyId,
    uid,
    email,
    password,
    name: 'Kim',
    roles: [],
    active,
  });
  if (claims) await adminAuth.setCustomUserClaims(uid, claims);
  const { auth, send } = newPhone();
  await signInWithEmailAndPassword(auth, email, password);
  return { uid, send };
}

async function storedReports() {
  const { docs } = await adminDb
    .collection(`companies/${companyId}/crashReports`)
    .get();
  return docs.map(doc => ({
    ...doc.data(),
    occurredAt: doc.get('occurredAt').toMillis(),
  }));
}

test("stores a report under the caller's name and company, whatever it claims", async () => {
  const { uid, send } = await signedIn();
  const report = crash();

  expect(
    await send({ ...report, userId: 'colleague', companyId: 'rival' }),
  ).toBe('accepted');

  expect(await storedReports()).toEqual([
    { ...report, userId: uid, syncedAt: expect.anything() },
  ]);
});

test('stores the largest report that the app can make, whole', async () => {
  const { send } = await signedIn();
  const report = crash({ occurredAt: Date.UTC(9999, 11, 31) });
  for (const [field, limit] of Object.entries(TEXT_LIMITS)) {
    report[field] = '🚜'.repeat(limit / 2);
  }

  expect(await send(crashReportSchema.required().parse(report))).toBe(
    'accepted',
  );

  expect(await storedReports()).toMatchObject([report]);
});

test('keeps the first copy of a report, whoever sends its id again', async () => {
  const [author, colleague] = [await signedIn(), await signedIn()];
  const report = crash();
  await author.send(report);
  const [first] = await storedReports();

  expect(await author.send(report)).toBe('accepted');
  expect(await colleague.send({ ...report, message: 'Other' })).toBe(
    'accepted',
  );

  expect(await storedReports()).toEqual([first]);
});

test.each([
  ['signed out', 'unauthenticated', newPhone],
  ['inactive', 'permission-denied', () => signedIn({ active: false })],
  ['of no company', 'permission-denied', () => signedIn({ claims: {} })],
  [
    'unknown to their company',
    'permission-denied',
    () => signedIn({ claims: { companyId: randomUUID() } }),
  ],
])('refuses a caller who is %s with %s', async (_, code, makePhone) => {
  const { send } = await makePhone();
  expect(await send(crash())).toBe(`functions/${code}`);
  expect(await storedReports()).toEqual([]);
});

test.each([
  ['no content', null],
  ['a path for an id', crash({ id: 'a/b/c' })],
  ['no stack', crash({ stack: undefined })],
  ['a word for a flag', crash({ fatal: 'yes' })],
  ['half an emoji', crash({ message: '\ud83d' })],
  ['a time before 1970', crash({ occurredAt: -1 })],
  ['a time after 9999', crash({ occurredAt: 1e18 })],
  ...Object.entries(TEXT_LIMITS).map(([field, limit]) => [
    `too long a ${field}`,
    crash({ [field]: 'x'.repeat(limit + 1) }),
  ]),
])('refuses a report with %s, as the app does', async (_, report) => {
  const { send } = await signedIn();
  expect(crashReportSchema.safeParse(report).success).toBe(false);
  expect(await send(report)).toBe('functions/invalid-argument');
  expect(await storedReports()).toEqual([]);
});

test('takes 20 reports an hour from each user, not counting repeats', async () => {
  const [{ uid, send }, colleague] = [await signedIn(), await signedIn()];
  const reports = Array.from({ length: 20 }, () => crash());
  for (const report of [reports[0], ...reports, reports[0]]) {
    expect(await send(report)).toBe('accepted');
  }

  expect(await send(crash())).toBe('functions/resource-exhausted');
  expect(await storedReports()).toHaveLength(20);
  expect(await colleague.send(crash())).toBe('accepted');

  await adminDb
    .doc(`companies/${companyId}/crashQuotas/${uid}`)
    .update({ startedAt: new Date(Date.now() - 3_600_000) });
  expect(await send(crash())).toBe('accepted');
});
