import { remoteUrlSchema } from '../../domain/records/photo';
import { RemoteError } from '../../ports/remoteError';
import { localPhotoUri } from '../commands/photos';
import { outbox, putItem, type Item } from '../queue/outbox';
import { selectRoles } from '../selectors/session';
import { rowOf, rowsOf } from '../store/rows';
import type { Workspace } from '../workspace';
import type { Backoff } from './backoff';
import { DEADLINES, patienceAfter } from './deadlines';
import { explain, kindOf, markFailed } from './failures';
import type { Link } from './link';
import { rolesAllow } from './recordKinds';

const MOST_AT_ONCE = 6;

/** After this many photos fail in a row, the fault is the store's. */
const STUMBLES = 3;

const LANE = 'photo lane';

/** Puts photo files in the PhotoStore, ahead of the records that need them. */
type PhotoLane = {
  pump(): void;
  isDelayed(photoId: string): boolean;
};

export function createPhotoLane(
  workspace: Workspace,
  link: Link,
  backoff: Backoff,
  onSettled: () => void,
): PhotoLane {
  const active = new Set<string>();
  // Photos that failed on a working link: all of them, and those since the
  // last success. Both outlast "Sync now", which must not hold the queue again.
  const troubled = new Set<string>();
  const stumbled = new Set<string>();
  let width = MOST_AT_ONCE;

  const update = (
    id: string,
    change: (item: Item<'photo'>) => Item<'photo'>,
  ): Promise<void> =>
    workspace.save(state => {
      const item = rowOf(state, outbox.photo, id);
      return item ? [putItem(change(item))] : [];
    });

  async function upload({
    record: { id },
    attempts,
  }: Item<'photo'>): Promise<void> {
    const uri = await localPhotoUri(workspace, id);
    if (!uri) {
      throw new RemoteError(
        'rejected',
        'The photo’s file is no longer on this phone. Its record goes without it.',
      );
    }
    const remoteUrl = await workspace.remote(
      DEADLINES.photo * patienceAfter(attempts),
      () => workspace.ports.photoStore.put(id, uri),
    );
    if (!remoteUrlSchema.safeParse(remoteUrl).success) {
      throw new RemoteError(
        'rejected',
        'The photo store gave no address for it.',
      );
    }
    await update(id, item => ({
      ...item,
      record: { ...item.record, remoteUrl },
      lastError: undefined,
    }));
    [LANE, id].forEach(backoff.forgive);
    stumbled.clear();
    width = Math.min(MOST_AT_ONCE, width + 1);
  }

  async function recover(id: string, error: unknown): Promise<void> {
    if (!workspace.isOpen()) return;
    // Rest first: the save below can fail too, and must not spin.
    backoff.fail(id);
    if (kindOf(error) === 'rejected') return markFailed(workspace, id, error);
    // On a weak link, photos sent side by side would all run out of time.
    width = 1;
    if (await link.check()) {
      troubled.add(id);
      if (stumbled.add(id).size >= STUMBLES) backoff.fail(LANE);
    }
    await update(id, item => ({
      ...item,
      attempts: item.attempts + 1,
      lastError: explain(error),
    }));
  }

  function pump(): void {
    if (!link.isUp() || backoff.isResting(LANE)) return;
    const state = workspace.getState();
    const due = rowsOf(state, outbox.photo)
      .filter(
        item =>
          item.syncState === 'pending' &&
          !item.record.remoteUrl &&
          !active.has(item.record.id) &&
          !backoff.isResting(item.record.id) &&
          rolesAllow(selectRoles(state), item),
      )
      .sort((a, b) => a.seq - b.seq)
      .slice(0, Math.max(0, width - active.size));

    for (const item of due) {
      const { id } = item.record;
      workspace.setStatus({ uploadingIds: [...active.add(id)] });
      upload(item)
        .catch(error => recover(id, error))
        .catch(() => undefined)
        .finally(() => {
          active.delete(id);
          workspace.setStatus({ uploadingIds: [...active] });
          onSettled();
        });
    }
  }

  return {
    pump,
    isDelayed: id => troubled.has(id) || stumbled.size >= STUMBLES,
  };
}
