import type { Store } from '@reduxjs/toolkit';

import { createDownloads, type Downloads } from '../downloads/downloads';
import type { Library } from '../history/library';
import { OUTBOX_TABLES } from '../queue/outbox';
import { selectRoles } from '../selectors/session';
import { tableOf } from '../store/rows';
import type { State } from '../store/state';
import { tables } from '../tables';
import type { Workspace } from '../workspace';
import { createBackoff } from './backoff';
import { sendCrashes } from './crashes';
import { createLink } from './link';
import { createPhotoLane } from './photoLane';
import { createRecordLane } from './recordLane';
import { singleFlight } from './singleFlight';

const CRASHES = 'crash reports';

export type Sync = Pick<Downloads, 'refresh' | 'refreshAsset'> & {
  start(): void;
  /** Sends and downloads at once, whatever the back-off. Never rejects. */
  tryNow(): Promise<void>;
  stop(): void;
};

/** Ties the link, the two outgoing lanes and the downloads together. */
export function createSync(
  workspace: Workspace,
  store: Store<State>,
  library: Library,
): Sync {
  const { connection, accounts } = workspace.ports;
  const backoff = createBackoff(workspace, send);
  const link = createLink(workspace, () => {
    workspace
      .office()
      .wakeWatches()
      .catch(() => undefined);
    catchingUp = catchUp();
  });
  const photos = createPhotoLane(workspace, link, backoff, send);
  const sendRecords = createRecordLane(
    workspace,
    link,
    backoff,
    photos.isDelayed,
  );
  const reportCrashes = singleFlight(async () => {
    if (!link.isUp() || backoff.isResting(CRASHES)) return;
    try {
      await sendCrashes(workspace);
      backoff.forgive(CRASHES);
    } catch {
      backoff.fail(CRASHES);
    }
  });
  const downloads = createDownloads(workspace, link, library);
  const stops = [link.forgive, backoff.forgiveAll, downloads.stop];
  let catchingUp: Promise<void> | undefined;
  let started = false;

  function send(): void {
    if (!link.isUp()) return;
    photos.pump();
    void sendRecords();
    void reportCrashes();
  }

  function catchUp(): Promise<void> {
    backoff.forgiveAll();
    send();
    return downloads.refresh();
  }

  async function tryNow(): Promise<void> {
    if (!started) return;
    link.forgive();
    if (link.isUp()) catchingUp = catchUp();
    await link.check();
    await catchingUp;
  }

  function followStore(): () => void {
    let before = store.getState();
    return store.subscribe(() => {
      const [was, state] = [before, store.getState()];
      before = state;
      if (was.rows === state.rows) return;
      const grew = (
        table: (typeof OUTBOX_TABLES)[number] | typeof tables.crashes,
      ): boolean =>
        tableOf<unknown>(state, table).size > tableOf<unknown>(was, table).size;

      if (selectRoles(was).join() !== selectRoles(state).join()) void catchUp();
      if (grew(tables.crashes)) void reportCrashes();
      if (
        OUTBOX_TABLES.some(each => tableOf(state, each) !== tableOf(was, each))
      ) {
        send();
      }
      if (OUTBOX_TABLES.some(grew) && !link.isUp() && state.status.connected) {
        void link.check();
      }
    });
  }

  function onConnection(connected: boolean): void {
    workspace.setStatus({ connected });
    // Calls made over the old connection would only wait out their deadlines.
    workspace.hangUp();
    if (connected) void tryNow();
    else link.lost();
  }

  return {
    refresh: downloads.refresh,
    refreshAsset: downloads.refreshAsset,
    tryNow,
    start() {
      started = true;
      stops.push(
        followStore(),
        connection.subscribe(onConnection),
        accounts.subscribe(uid => {
          if (uid !== workspace.userId) void link.check();
        }),
      );
      onConnection(connection.isConnected());
    },
    stop: () => stops.forEach(stop => stop()),
  };
}
