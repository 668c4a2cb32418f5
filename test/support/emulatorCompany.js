import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';

import { emulatorBackend } from '../../dev/emulatorBackend';
import { HOST } from '../../dev/endpoints';
import { PORT_OFFSET } from '../../dev/environment';
import { openCompany } from './company';

/** A copy with Timestamps as epoch milliseconds, as the app holds them. */
const inMillis = doc =>
  doc &&
  JSON.parse(
    JSON.stringify(doc, (_, value) =>
      value?.toMillis ? value.seconds * 1000 + value.nanoseconds / 1e6 : value,
    ),
  );

// In Node a listener speaks gRPC and recovers unlike a phone's, so listeners
// are left to the browser tests.
const NO_WATCHES = { watch: () => () => {}, wakeWatches: async () => {} };

/** `openCompany`, with what a headless phone needs of a company. */
export async function emulatorCompany(documents) {
  const company = await openCompany(documents);
  return {
    ...company,
    emulated: true,
    /** What its PhotoStore holds: bytes by photo id. */
    media: new Map(),
    get: async (name, id) => inMillis(await company.get(name, id)),
    all: async name => inMillis(await company.all(name)),

    /** The real Firebase adapters for one more phone. */
    backend(proxy) {
      const backend = emulatorBackend({
        host: HOST,
        portOffset: PORT_OFFSET,
        persistence: inMemoryPersistence,
        appName: randomUUID(),
        firestorePort: proxy?.port,
      });
      return {
        ...backend,
        officeOf: companyId => ({
          ...backend.officeOf(companyId),
          ...NO_WATCHES,
        }),
      };
    },
  };
}
