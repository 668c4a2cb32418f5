import {
  collection,
  disableNetwork,
  enableNetwork,
  onSnapshot,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';

import type { Office } from '../../ports/office';

/** The only use of the full SDK, whose reads and writes hide being offline. */
export function firebaseWatches(
  live: Firestore,
  companyId: string,
): Pick<Office, 'watch' | 'wakeWatches'> {
  /** A listener that was denied is over, and has to be attached anew. */
  const ended = new Set<() => void>();

  return {
    watch(watched, onChange) {
      let detach: () => void;
      const attach = (): void => {
        detach = onSnapshot(
          query(
            collection(live, 'companies', companyId, watched.collection),
            ...(watched.where ?? []).map(filter => where(...filter)),
          ),
          { includeMetadataChanges: true },
          snapshot => {
            if (!snapshot.metadata.fromCache) onChange();
          },
          () => ended.add(attach),
        );
      };
      attach();
      return () => {
        ended.delete(attach);
        detach();
      };
    },

    async wakeWatches() {
      await disableNetwork(live);
      await enableNetwork(live);
      ended.forEach(attach => attach());
      ended.clear();
    },
  };
}
