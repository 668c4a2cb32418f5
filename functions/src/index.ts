import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { HttpsError, onCall } from 'firebase-functions/https';

import { crashReportSchema } from './crashReport';
import { storeCrash } from './storeCrash';

// Not at load, when the CLI only lists the functions and has no credentials.
onInit(() => {
  initializeApp();
});

export const reportCrash = onCall<unknown>(
  { maxInstances: 5 },
  async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'Sign in to report a crash.');
    }
    const { companyId } = auth.token;
    if (typeof companyId !== 'string' || !companyId) {
      throw new HttpsError('permission-denied', 'This account has no company.');
    }
    const report = crashReportSchema.safeParse(data);
    if (!report.success) {
      const field = report.error.issues[0]?.path.join('.') || 'content';
      throw new HttpsError(
        'invalid-argument',
        `The crash report's ${field} is missing, malformed or too long.`,
      );
    }
    await storeCrash({ uid: auth.uid, companyId }, report.data);
  },
);
