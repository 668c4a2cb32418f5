import type { Store } from '@reduxjs/toolkit';

import type { Ports } from '../../ports';
import { createLibrary, type Library } from '../history/library';
import { createShelf } from '../history/shelf';
import type { Disk } from '../store/disk';
import { userPrefix, type Owner } from '../store/keys';
import type { State } from '../store/state';
import { statusChanged } from '../store/status';
import { createWriter } from '../store/writer';
import { createRemote, officeWithDeadlines } from '../sync/deadlines';
import { createSync, type Sync } from '../sync/sync';
import type { Workspace } from '../workspace';

/** A workspace with the services that run on it: what screens are given. */
export type Desk = Workspace & { sync: Sync; library: Library; close(): void };

export function createDesk(
  ports: Ports,
  disk: Disk,
  store: Store<State>,
  owner: Owner,
): Desk {
  let open = true;
  const isOpen = (): boolean => open;
  const { remote, hangUp } = createRemote(ports.clock, isOpen);
  const office = ports.officeOf(owner.companyId);
  const workspace: Workspace = {
    ...owner,
    ...createWriter(disk, store, owner, isOpen),
    ports,
    isOpen,
    arriving: new Set(),
    remote,
    hangUp,
    office: (patience = 1) => officeWithDeadlines(office, remote, patience),
    getState: store.getState,
    setStatus(status) {
      if (open) store.dispatch(statusChanged(status));
    },
  };
  const library = createLibrary(
    workspace,
    createShelf(disk.history, userPrefix(owner), isOpen),
  );
  const sync = createSync(workspace, store, library);
  return {
    ...workspace,
    library,
    sync,
    close() {
      open = false;
      sync.stop();
      hangUp();
    },
  };
}
