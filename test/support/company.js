import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { adminAuth, adminDb, createUser, putDocuments } from '../../dev/admin';
import { smallFleet } from './samples';

const NAMES = { operator: 'Olive Tran', fitter: 'Frank Doyle' };

/** A company of its own on the emulators, and its office's side of things. */
export async function openCompany(documents = smallFleet()) {
  const id = `q${randomUUID().slice(0, 8)}`;
  const root = adminDb.doc(`companies/${id}`);
  const ref = (collection, docId) => root.collection(collection).doc(docId);
  await putDocuments(id, documents);

  return {
    id,
    put: more => putDocuments(id, more),
    get: async (collection, docId) =>
      (await ref(collection, docId).get()).data(),
    all: async collection =>
      (await root.collection(collection).get()).docs.map(doc => doc.data()),
    update: (collection, docId, fields) =>
      ref(collection, docId).update(fields),
    remove: (collection, docId) => ref(collection, docId).delete(),
    editJob: (jobId, fields) =>
      ref('jobs', jobId).update({
        ...fields,
        updatedAt: FieldValue.serverTimestamp(),
      }),

    async hire(roles, details) {
      const uid = randomUUID();
      const user = {
        companyId: id,
        uid,
        email: `${uid.slice(0, 8)}@crew.example`,
        password: randomUUID(),
        name: NAMES[roles[0]] ?? 'Noel Reid',
        roles,
        ...details,
      };
      await createUser(user);
      return user;
    },

    async setRoles(user, roles) {
      await adminAuth.setCustomUserClaims(user.uid, { companyId: id, roles });
      await ref('users', user.uid).update({ roles });
    },
  };
}
