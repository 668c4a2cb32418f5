/** The office's side of the emulators, for the demo company and for tests. */
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import type { CollectionName, OfficeDoc } from '../src/ports/office';
import { PROJECT_ID } from './endpoints';
import { EMULATOR_ENV } from './environment';

// firebase-admin learns of emulators only through the environment.
Object.assign(process.env, EMULATOR_ENV);

const app = initializeApp({ projectId: PROJECT_ID }, 'office');

export const adminAuth = getAuth(app);
export const adminDb = getFirestore(app);
adminDb.settings({ ignoreUndefinedProperties: true });

const BATCH_SIZE = 250;
const DATETIME_FIELD = /^at$|^scheduledStart$|At$/;

const isPlainObject = (value: unknown): value is object =>
  value?.constructor?.name === 'Object';

function withTimestamps(value: unknown, field = ''): unknown {
  if (typeof value === 'number' && DATETIME_FIELD.test(field)) {
    return Timestamp.fromMillis(value);
  }
  if (Array.isArray(value)) {
    return value.map(element => withTimestamps(element));
  }
  if (isPlainObject(value)) {
    return Object.fromEntries(
      Object.entries(value).map(([key, inner]) => [
        key,
        withTimestamps(inner, key),
      ]),
    );
  }
  return value;
}

export type CompanyDocuments = Partial<
  Record<CollectionName, readonly OfficeDoc[]>
>;

/** Sets whole documents, whose datetimes are given in epoch milliseconds. */
export async function putDocuments(
  companyId: string,
  documents: CompanyDocuments,
): Promise<void> {
  const writes = Object.entries(documents).flatMap(([collection, docs]) =>
    docs.map(doc => ({
      ref: adminDb.doc(`companies/${companyId}/${collection}/${doc.id}`),
      fields: withTimestamps(doc) as OfficeDoc,
    })),
  );
  const commits = [];
  for (let from = 0; from < writes.length; from += BATCH_SIZE) {
    const batch = adminDb.batch();
    for (const { ref, fields } of writes.slice(from, from + BATCH_SIZE)) {
      batch.set(ref, fields);
    }
    commits.push(batch.commit());
  }
  await Promise.all(commits);
}

export type NewUser = {
  companyId: string;
  uid: string;
  email: string;
  password: string;
  name: string;
  roles: readonly string[];
  active?: boolean;
};

/** Issues an account as an administrator does: sign-in, claims and profile. */
export async function createUser(user: NewUser): Promise<void> {
  const { companyId, uid, email, password, name, roles, active = true } = user;
  await adminAuth.createUser({ uid, email, password, displayName: name });
  await adminAuth.setCustomUserClaims(uid, { companyId, roles });
  await putDocuments(companyId, {
    users: [{ id: uid, companyId, name, roles, active }],
  });
}
