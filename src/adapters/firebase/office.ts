import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  setDoc,
  startAfter,
  where,
  writeBatch,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore/lite';

import {
  ListPatch,
  type CollectionName,
  type Fields,
  type Office,
  type OfficeDoc,
  type OfficeQuery,
} from '../../ports/office';
import { RemoteError } from '../../ports/remoteError';
import { translated } from './errors';
import { fromFirestore, toFirestore } from './values';

const NOTHING_TO_CHANGE = new Error('Nothing to change');

const decode = (snapshot: DocumentSnapshot): OfficeDoc => ({
  ...(fromFirestore(snapshot.data()) as Fields),
  id: snapshot.id,
});

const encode = (fields: Fields): Fields => toFirestore(fields) as Fields;

function encodeEdit(changes: Fields, stored: DocumentSnapshot): Fields {
  const fields = encode(changes);
  for (const [field, patch] of Object.entries(changes)) {
    if (patch instanceof ListPatch) {
      fields[field] = Array.from(
        stored.get(field) as Fields[],
        (element, index) =>
          index === patch.index
            ? { ...element, ...encode(patch.fields) }
            : element,
      );
    }
  }
  return fields;
}

function constraintsOf(asked: OfficeQuery): QueryConstraint[] {
  const constraints: QueryConstraint[] = (asked.where ?? []).map(
    ([field, operator, value]) =>
      where(field, operator, toFirestore(value, field)),
  );
  const [field, direction] = asked.orderBy ?? [];
  if (field) constraints.push(orderBy(field, direction));
  if (asked.after) {
    const { value, id } = asked.after;
    constraints.push(
      orderBy(documentId(), direction),
      field ? startAfter(toFirestore(value, field), id) : startAfter(id),
    );
  }
  if (asked.limit) constraints.push(limit(asked.limit));
  return constraints;
}

/** On Firestore Lite, which fails at once offline and queues nothing itself. */
export function firebaseOffice(
  lite: Firestore,
  companyId: string,
): Omit<Office, 'watch' | 'wakeWatches'> {
  const refOf = (name: CollectionName, id: string): DocumentReference =>
    doc(lite, 'companies', companyId, name, id);
  const queryOf = (asked: OfficeQuery): Query =>
    query(
      collection(lite, 'companies', companyId, asked.collection),
      ...constraintsOf(asked),
    );

  return {
    get: (name, id) =>
      translated(async () => {
        const snapshot = await getDoc(refOf(name, id));
        return snapshot.exists() ? decode(snapshot) : null;
      }),

    list: asked =>
      translated(async () => (await getDocs(queryOf(asked))).docs.map(decode)),

    count: asked =>
      translated(async () => (await getCount(queryOf(asked))).data().count),

    write: writes =>
      translated(() => {
        const [only] = writes;
        if (only && writes.length === 1) {
          return setDoc(refOf(only.collection, only.id), encode(only.fields));
        }
        const batch = writeBatch(lite);
        for (const each of writes) {
          batch.set(refOf(each.collection, each.id), encode(each.fields));
        }
        return batch.commit();
      }),

    edit: (name, id, decide) =>
      translated(() =>
        runTransaction(
          lite,
          async transaction => {
            const stored = await transaction.get(refOf(name, id));
            const changes = decide(stored.exists() ? decode(stored) : null);
            // Leaving by a throw spares the commit that would verify the read.
            if (!changes) throw NOTHING_TO_CHANGE;
            transaction.update(stored.ref, encodeEdit(changes, stored));
          },
          { maxAttempts: 1 },
        ).catch(error => {
          if (error === NOTHING_TO_CHANGE) return;
          // Here this code means that the document changed after it was read.
          throw error?.code === 'failed-precondition'
            ? new RemoteError(
                'unreachable',
                'The office was changing this at the same time.',
              )
            : error;
        }),
      ),
  };
}
