import type { Ports } from '../../ports';
import { photoFolder } from '../commands/photos';
import type { Disk } from '../store/disk';
import { userPrefix } from '../store/keys';
import { tableOf } from '../store/rows';
import type { State } from '../store/state';
import { drop } from '../store/table';
import type { Writer } from '../store/writer';
import { tables } from '../tables';

/**
 * Removes every row and photo of the users listed as having signed out. The
 * list outlives a kill, so a removal cut short is finished at the next start.
 */
export async function eraseLeavers(
  ports: Ports,
  disk: Disk,
  phone: Writer,
  state: State,
): Promise<void> {
  for (const [key, owner] of tableOf(state, tables.leavers)) {
    for (const database of [disk.work, disk.history]) {
      await database.removeUnder(userPrefix(owner));
    }
    const folder = photoFolder(owner);
    for (const name of await ports.photoFiles.list(folder)) {
      await ports.photoFiles.remove(folder, name);
    }
    await phone.save(() => [drop(tables.leavers, key)]);
  }
}
