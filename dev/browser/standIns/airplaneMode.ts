import { createConnection } from '../../../src/adapters/native/connection';
import type { BackendPorts } from '../../../src/ports';
import type { Connection } from '../../../src/ports/device';
import type { PhotoStore } from '../../../src/ports/photoStore';
import { RemoteError } from '../../../src/ports/remoteError';
import { onSwitch, switches } from '../switches';

const network = createConnection();
const isConnected = (): boolean =>
  network.isConnected() && !switches().airplaneMode;

export const connection: Connection = {
  isConnected,
  subscribe(listener) {
    let reported = isConnected();
    const report = (): void => {
      if (reported !== isConnected()) listener((reported = isConnected()));
    };
    const stops = [network.subscribe(report), onSwitch(report)];
    return () => stops.forEach(stop => stop());
  },
};

const cut =
  <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
  async (...args: Args): Promise<Result> => {
    if (switches().airplaneMode) {
      throw new RemoteError(
        'unreachable',
        'The office cannot be reached. Check your signal.',
      );
    }
    return call(...args);
  };

type Remotes = BackendPorts & { photoStore: PhotoStore };

/** Fails every network call while the dev panel's airplane mode is on. */
export const withAirplaneMode = ({
  accounts,
  officeOf,
  sendCrash,
  photoStore,
}: Remotes): Remotes => ({
  accounts: {
    ...accounts,
    signIn: cut(accounts.signIn),
    refresh: cut(accounts.refresh),
  },
  officeOf(companyId) {
    const { get, list, count, write, edit, ...watches } = officeOf(companyId);
    return {
      ...watches,
      get: cut(get),
      list: cut(list),
      count: cut(count),
      write: cut(write),
      edit: cut(edit),
    };
  },
  sendCrash: cut(sendCrash),
  photoStore: { put: cut(photoStore.put), get: cut(photoStore.get) },
});
