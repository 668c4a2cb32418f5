import { randomUUID } from 'node:crypto';

import { selectQueue } from '../../src/data/queue/outbox';
import { createRuntime } from '../../src/data/runtime';
import { rowsOf } from '../../src/data/store/rows';
import { RemoteError } from '../../src/ports/remoteError';
import { memoryFiles, memoryPhotoStore, memoryStorage } from './memoryDevice';

export const never = () => new Promise(() => {});

export const noSignal = () =>
  Promise.reject(
    new RemoteError('unreachable', 'The office cannot be reached.'),
  );

export const isRemote = ({ name }) =>
  /^(office|photoStore|crashes)\.|^accounts\.(signIn|refresh)/.test(name);

export const needsSpace = ({ name }) =>
  name === 'storage.setMany' || name === 'files.keep';

/**
 * The app without its screens, on a device in memory. `company` is a
 * `memoryCompany` or an `emulatorCompany`, which a `proxy` can stand before.
 */
export function headlessPhone({ company, clock, proxy, newId = randomUUID }) {
  const storage = memoryStorage();
  const files = memoryFiles();
  const backend = company.backend(proxy);
  const listeners = new Set();
  let life;

  /** The ports of one run of the app. Once it is killed, they never answer. */
  function portsOf(run) {
    function call(name, args, make) {
      if (run.killed) return never();
      const proceed = () => {
        if (!isRemote({ name })) return run.killed ? never() : make();
        if (!phone.inRange) return noSignal();
        return company.emulated ? clock.waitFor(make()) : make();
      };
      return new Promise(resolve =>
        resolve(phone.intercept({ name, args }, proceed)),
      ).finally(() => run.killed && never());
    }

    const gated = (port, methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          (...args) => call(`${port}.${name}`, args, () => method(...args)),
        ]),
      );

    return {
      newId,
      deviceInfo: { appVersion: '1.0.0', device: 'Headless phone' },
      clock: { now: () => phone.now(), after: clock.after },
      connection: {
        isConnected: () => phone.connected,
        subscribe(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
      openStorage: name => gated('storage', storage.open(name)),
      resizeImage: files.resizeImage,
      photoFiles: gated('files', files.photoFiles),
      photoStore: gated('photoStore', memoryPhotoStore(company.media, files)),
      accounts: {
        ...gated('accounts', backend.accounts),
        subscribe: backend.accounts.subscribe,
      },
      sendCrash: gated('crashes', { send: backend.sendCrash }).send,
      officeOf(companyId) {
        const office = backend.officeOf(companyId);
        return {
          ...gated('office', office),
          watch: (query, onChange) =>
            office.watch(query, () => phone.inRange && onChange()),
          wakeWatches: office.wakeWatches,
        };
      },
    };
  }

  const phone = {
    clock,
    files,
    backend,
    databases: storage.databases,
    /** Whether calls get through, and whether the phone believes so. */
    inRange: true,
    connected: true,
    /** How far its wall clock is from the true time. */
    skew: 0,
    /**
     * Sees each call to storage, files and the back end as `{ name, args }`,
     * with a name such as `office.write`. Replace it to inject a fault.
     */
    intercept: (call, proceed) => proceed(),

    now: () => clock.now() + phone.skew,
    isRunning: () => life?.killed === false,
    desk: () => phone.runtime.desk(),
    state: () => phone.runtime.store.getState(),
    rows: table => rowsOf(phone.state(), table),
    queue: () => selectQueue(phone.state()),

    /** Starts the app. `phone.death` resolves when this run is killed. */
    launch() {
      phone.kill();
      life = { killed: false };
      phone.death = new Promise(resolve => (life.end = resolve));
      phone.runtime = createRuntime(portsOf(life));
      return phone.runtime.start();
    },

    kill() {
      if (!phone.isRunning()) return;
      life.killed = true;
      phone.runtime.stop();
      life.end();
    },

    restart: () => clock.run(phone.launch()),
    signIn: ({ companyId, email, password }) =>
      clock.run(phone.runtime.signIn({ company: companyId, email, password })),
    signOut: () => clock.run(phone.runtime.signOut()),
    syncNow: () => clock.run(phone.desk().sync.tryNow()),
    /** What Firebase does once its refresh token is refused. */
    expireSignIn: () => clock.run(clock.waitFor(backend.accounts.signOut())),

    setSignal(on) {
      const changed = phone.connected !== on;
      phone.inRange = phone.connected = on;
      if (changed) listeners.forEach(listener => listener(on));
      return clock.settle();
    },

    /** Resolves once the app's state passes the test. */
    reaches: test =>
      new Promise(resolve => {
        const look = () => {
          if (!test(phone.state())) return;
          unsubscribe();
          resolve();
        };
        const unsubscribe = phone.runtime.store.subscribe(look);
        look();
      }),
  };
  return phone;
}
