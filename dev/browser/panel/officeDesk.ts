/** What the dev panel does as the office, past the rules as only an emulator allows. */
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
} from 'firebase/firestore/lite';

import { firebaseOffice } from '../../../src/adapters/firebase/office';
import {
  SERVER_TIME,
  type CollectionName,
  type Fields,
  type OfficeDoc,
} from '../../../src/ports/office';
import { DEMO_LOGINS } from '../../demo/logins';
import { HOST, portsAt, PROJECT_ID } from '../../endpoints';
import { PORT_OFFSET } from '../switches';

const database = getFirestore(
  initializeApp({ projectId: PROJECT_ID }, 'office'),
);
connectFirestoreEmulator(database, HOST, portsAt(PORT_OFFSET).firestore, {
  mockUserToken: 'owner',
});
const office = firebaseOffice(
  database,
  DEMO_LOGINS.operator.companyCode.toLowerCase(),
);

const FROM_PHONES: CollectionName[] = [
  'prestarts',
  'shifts',
  'defects',
  'serviceSheets',
  'timeEntries',
  'photos',
  'issueReports',
];

/** A phone's ids are UUIDs; the demo's own records have shorter ones. */
const isFromPhone = (doc: OfficeDoc): boolean => /^[\da-f-]{36}$/.test(doc.id);

export type OfficeView = Record<
  'received' | 'defects' | 'jobs' | 'templates',
  OfficeDoc[]
>;

export async function lookAtOffice(): Promise<OfficeView> {
  const [defects, jobs, templates, ...sent] = await Promise.all([
    office.list({ collection: 'defects', where: [['status', '!=', 'closed']] }),
    office.list({ collection: 'jobs', where: [['status', '!=', 'completed']] }),
    office.list({ collection: 'templates' }),
    ...FROM_PHONES.map(async collection => {
      const docs = await office.list({
        collection,
        orderBy: ['syncedAt', 'desc'],
        limit: 6,
      });
      return docs
        .filter(isFromPhone)
        .map((doc): OfficeDoc => ({ ...doc, collection }));
    }),
  ]);
  const received = sent
    .flat()
    .sort((a, b) => Number(b.syncedAt) - Number(a.syncedAt));
  return { received, defects, jobs, templates };
}

export const closeDefect = (id: string): Promise<void> =>
  office.edit('defects', id, () => ({ status: 'closed' }));

const editJob = (
  id: string,
  change: (job: OfficeDoc) => Fields,
): Promise<void> =>
  office.edit(
    'jobs',
    id,
    job => job && { ...change(job), updatedAt: SERVER_TIME },
  );

export const holdJob = (id: string): Promise<void> =>
  editJob(id, () => ({
    status: 'on_hold',
    holdNote: 'Held by the planner until parts arrive.',
  }));

export const reassignJob = (id: string): Promise<void> =>
  editJob(id, ({ assignedTo }) => ({
    assignedTo:
      assignedTo === DEMO_LOGINS.fitter.uid
        ? DEMO_LOGINS.bothRoles.uid
        : DEMO_LOGINS.fitter.uid,
  }));

export const publishVersion = (id: string): Promise<void> =>
  office.edit('templates', id, template => {
    const version = Number(template?.version) + 1;
    const added = {
      id: `added-in-${version}`,
      section: 'Site checks',
      text: `Site check added in version ${version}`,
      type: 'passfail',
      critical: false,
    };
    return (
      template && { version, items: [added, ...(template.items as Fields[])] }
    );
  });
