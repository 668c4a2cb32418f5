import type { Clock } from '../../ports/device';
import type { Office } from '../../ports/office';
import { RemoteError } from '../../ports/remoteError';
import type { Remote, Workspace } from '../workspace';

export const DEADLINES = {
  small: 15_000,
  write: 30_000,
  list: 60_000,
  photo: 60_000,
} as const;

/** Each retry waits longer, so that even a very slow link gets it through. */
export const patienceAfter = (attempts: number): number =>
  Math.min(attempts + 1, 5);

const noAnswer = (): RemoteError =>
  new RemoteError('unreachable', 'The office did not answer in time.');

export function createRemote(
  clock: Clock,
  isOpen: () => boolean,
): Pick<Workspace, 'remote' | 'hangUp'> {
  const underWay = new Set<() => void>();
  return {
    remote: (deadlineMs, call) =>
      new Promise((resolve, reject) => {
        if (!isOpen()) return reject(noAnswer());
        const abandon = (): void => {
          underWay.delete(abandon);
          cancel();
          reject(noAnswer());
        };
        const cancel = clock.after(deadlineMs, abandon);
        underWay.add(abandon);
        call(() => !underWay.has(abandon))
          .then(resolve, reject)
          .finally(() => {
            underWay.delete(abandon);
            cancel();
          });
      }),
    hangUp: () => underWay.forEach(abandon => abandon()),
  };
}

export const officeWithDeadlines = (
  office: Office,
  remote: Remote,
  patience: number,
): Office => ({
  get: (collection, id) =>
    remote(DEADLINES.small * patience, () => office.get(collection, id)),
  count: query => remote(DEADLINES.small * patience, () => office.count(query)),
  list: query => remote(DEADLINES.list * patience, () => office.list(query)),
  write: writes =>
    remote(DEADLINES.write * patience, () => office.write(writes)),
  edit: (collection, id, decide) =>
    remote(DEADLINES.write * patience, isAbandoned =>
      // A read that arrives late must not write over the edits made since.
      office.edit(collection, id, doc => (isAbandoned() ? null : decide(doc))),
    ),
  watch: (query, onChange) => office.watch(query, onChange),
  wakeWatches: () => office.wakeWatches(),
});
