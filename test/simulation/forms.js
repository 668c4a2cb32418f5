import { addPhoto, removePhoto } from '../../src/data/commands/photos';
import { rowOf } from '../../src/data/store/rows';
import { Interrupted } from './handset';

export function sometimesReject(
  { world, dice },
  id,
  ways = ['denied', 'rejected'],
) {
  if (!dice.chance(0.06)) return;
  world.rejecting.set(id, dice.pick(ways));
  world.everRejected.add(id);
}

const nameOf = (table, key) => `${table.name}/${key}`;

/** From here on, the draft may rightly differ from what was last typed. */
export const reopen = ({ user }, table, key) =>
  user.drafts.delete(nameOf(table, key));

/** Types into a draft and changes its photos. Now and then it is left there. */
export async function fillIn(scene, table, key, typed, itemIds = []) {
  const { world, handset, phone, user, dice } = scene;
  const draft = () => rowOf(phone.state(), table, key);
  if (!draft()) throw new Interrupted();
  await handset.wait(
    phone.desk().amend(table, key, row => ({ ...row, ...typed })),
  );

  while (draft().photos.length < 3 && dice.chance(0.4)) {
    const id = world.nextId();
    sometimesReject(scene, id, ['photoStore', 'denied']);
    const uri = phone.files.cache(`JPEG ${id}`);
    await handset.wait(
      addPhoto(phone.desk(), table, key, uri, dice.pick(itemIds)),
    );
  }
  if (draft().photos.length && dice.chance(0.2)) {
    await handset.wait(
      removePhoto(phone.desk(), table, key, dice.pick(draft().photos).id),
    );
  }

  if (dice.chance(0.1)) {
    if (!phone.state().status.draftUnsaved && !draft().revising) {
      const photos = draft().photos.map(({ id }) => ({ id }));
      user.drafts.set(nameOf(table, key), {
        table,
        key,
        typed: { ...typed, photos },
      });
    }
    throw new Interrupted();
  }
  if (!draft().revising) sometimesReject(scene, draft().id);
  return draft();
}

/** Returns their ids. */
export function owePhotos({ world, user }, ownerId, photos) {
  for (const { id } of photos) {
    if (world.ledger.get('photos', { id })?.standing === 'owed') continue;
    world.ledger.owe('photos', {
      id,
      ownerId,
      userId: user.uid,
      remoteUrl: `memory://photos/${id}`,
    });
  }
  return photos.map(photo => photo.id);
}
