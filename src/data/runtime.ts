import type { Store } from '@reduxjs/toolkit';

import type { Credentials } from '../domain/input/credentials';
import type { Ports } from '../ports';
import { selectSession } from './selectors/session';
import { logCrash } from './session/crashLog';
import { createDesk, type Desk } from './session/desk';
import { keepHouse } from './session/housekeeping';
import { loadEarly, loadPhone, loadRest, unload } from './session/loading';
import { admit } from './session/signIn';
import { eraseLeavers } from './session/signOut';
import { NewerFormatError } from './store/database';
import { openDisk } from './store/disk';
import { userPrefix, type Owner } from './store/keys';
import { rowOf } from './store/rows';
import { createStateStore, type State } from './store/state';
import { statusChanged, statusReset } from './store/status';
import { drop, ONLY, put } from './store/table';
import { createWriter, type Writer } from './store/writer';
import { tables, type Session } from './tables';

/** The app without its screens: the store, and whoever is signed in to it. */
export type Runtime = {
  ports: Ports;
  store: Store<State>;
  /** Saves what belongs to the phone rather than to a user. */
  phone: Writer;
  desk(): Desk | undefined;
  /** Opens the store. Needs no network, and never rejects. */
  start(): Promise<void>;
  /** Another user's unsent work stays on the phone, waiting for them. */
  signIn(typed: Credentials): Promise<void>;
  /** Discards all that the user has on the phone, sent or not. */
  signOut(): Promise<void>;
  logCrash(error: unknown, fatal: boolean): Promise<void>;
  stop(): void;
};

const ownerOf = (session: Session): Owner => ({
  companyId: session.companyId,
  userId: session.user.id,
});

export function createRuntime(ports: Ports): Runtime {
  const store = createStateStore();
  const disk = openDisk(ports.openStorage);
  let desk: Desk | undefined;
  let readable = false;
  let running = false;
  // Nothing is written to a store that could not be read.
  const phone = createWriter(disk, store, null, () => readable);

  async function load(): Promise<Desk | undefined> {
    desk?.close();
    desk = undefined;
    store.dispatch(statusReset());
    unload(store);
    try {
      const keys = await disk.work.keys();
      await loadPhone(disk, store, keys);
      const session = selectSession(store.getState());
      if (session) {
        const owner = ownerOf(session);
        await loadEarly(disk, store, keys, owner);
        desk = createDesk(ports, disk, store, owner);
        store.dispatch(
          statusChanged({
            stage: 'open',
            connected: ports.connection.isConnected(),
          }),
        );
        await loadRest(disk, store, keys, owner);
      } else {
        store.dispatch(statusChanged({ stage: 'signedOut' }));
      }
      readable = true;
    } catch (error) {
      readable = false;
      store.dispatch(
        statusChanged({
          stage:
            error instanceof NewerFormatError ? 'newerFormat' : 'unreadable',
        }),
      );
    }
    if (!readable || !running) desk?.close();
    return desk;
  }

  const erase = (): Promise<void> =>
    eraseLeavers(ports, disk, phone, store.getState());

  async function start(): Promise<void> {
    running = true;
    const opened = await disk.inTurn(load);
    if (!readable) return;
    // Not awaited: it waits behind Firebase's start-up, which a dead link holds.
    if (!opened) ports.accounts.signOut().catch(() => undefined);
    // Both are tried again at the next start, if the disk refuses them now.
    const chores = Promise.allSettled([opened && keepHouse(opened), erase()]);
    if (opened?.isOpen()) opened.sync.start();
    await chores;
  }

  return {
    ports,
    store,
    phone,
    desk: () => desk,
    start,

    async signIn(typed) {
      await erase();
      const session = await admit(ports, typed);
      const returning =
        desk && userPrefix(desk) === userPrefix(ownerOf(session));
      if (!returning) desk?.close();
      try {
        await phone.save(state => [
          put(tables.session, ONLY, session),
          put(
            tables.phoneId,
            ONLY,
            rowOf(state, tables.phoneId, ONLY) ?? ports.newId(),
          ),
        ]);
      } catch (error) {
        if (desk && !returning) await start();
        throw error;
      }
      if (returning) void desk?.sync.tryNow();
      else await start();
    },

    async signOut() {
      if (!desk) return;
      const { companyId, userId } = desk;
      await desk.save(() => [
        put(tables.leavers, userPrefix({ companyId, userId }), {
          companyId,
          userId,
        }),
        drop(tables.session, ONLY),
      ]);
      desk.close();
      await start();
    },

    logCrash: (error, fatal) => logCrash(ports, phone, error, fatal),

    stop() {
      running = false;
      desk?.close();
    },
  };
}
