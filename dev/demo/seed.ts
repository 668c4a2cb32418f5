import { adminAuth, createUser, putDocuments } from '../admin';
import { demoCompanies } from './companies';
import { DEMO_LOGINS } from './logins';

/** Loads the demo companies into the emulators, over any earlier copy. */
export async function seedDemo(now = Date.now()): Promise<void> {
  const logins = Object.values(DEMO_LOGINS);
  await adminAuth.deleteUsers(logins.map(login => login.uid));
  await Promise.all([
    ...logins.map(login =>
      createUser({ ...login, companyId: login.companyCode.toLowerCase() }),
    ),
    ...Object.entries(demoCompanies(now)).map(([companyId, documents]) =>
      putDocuments(companyId, documents),
    ),
  ]);
}
