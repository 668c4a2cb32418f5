import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { CrashReport } from './crashReport';

const REPORTS_PER_HOUR = 20;
const HOUR_MS = 3_600_000;

type Caller = { uid: string; companyId: string };

/** How many reports a user has sent in the hour from `startedAt`. */
type Quota = { startedAt: Timestamp; used: number };

function withOneMore(quota: Quota | undefined, now: Timestamp): Quota {
  if (!quota || now.toMillis() - quota.startedAt.toMillis() >= HOUR_MS) {
    return { startedAt: now, used: 1 };
  }
  if (quota.used >= REPORTS_PER_HOUR) {
    throw new HttpsError(
      'resource-exhausted',
      'Too many crash reports. Try again in an hour.',
    );
  }
  return { ...quota, used: quota.used + 1 };
}

/** Stores a report once. A repeat succeeds, and changes and costs nothing. */
export async function storeCrash(
  { uid, companyId }: Caller,
  report: CrashReport,
): Promise<void> {
  const db = getFirestore();
  const company = db.collection('companies').doc(companyId);

  const profile = await company.collection('users').doc(uid).get();
  if (profile.get('active') !== true) {
    throw new HttpsError('permission-denied', 'This account is not active.');
  }

  const reportRef = company.collection('crashReports').doc(report.id);
  const quotaRef = company.collection('crashQuotas').doc(uid);
  await db.runTransaction(async transaction => {
    const [stored, quota] = await transaction.getAll(reportRef, quotaRef);
    if (stored?.exists) return;
    transaction.set(
      quotaRef,
      withOneMore(quota?.data() as Quota | undefined, Timestamp.now()),
    );
    transaction.create(reportRef, {
      ...report,
      occurredAt: Timestamp.fromMillis(report.occurredAt),
      userId: uid,
      syncedAt: FieldValue.serverTimestamp(),
    });
  });
}
