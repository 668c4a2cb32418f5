import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { OpenStorage } from '../../ports/storage';
import { withPlainFailure } from './plainFailure';

/**
 * The library binds a call's keys in one SQL statement, and the SQLite of
 * Android 11 and older takes no more than this. A larger call goes in parts,
 * in order, and only each part is atomic.
 */
const KEYS_PER_STATEMENT = 999;

const READ_FAILED =
  'What is saved on this phone could not be read. Close Goline and open it again.';
const WRITE_FAILED =
  'This could not be saved on the phone. Free some space and try again.';

async function inParts<Item>(
  items: Item[],
  run: (part: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < items.length; start += KEYS_PER_STATEMENT) {
    await run(items.slice(start, start + KEYS_PER_STATEMENT));
  }
}

/** On iOS the databases lie in Application Support, which is never purged. */
export const openStorage: OpenStorage = databaseName => {
  const database = createAsyncStorage(databaseName);
  return {
    getAllKeys: () =>
      withPlainFailure(READ_FAILED, () => database.getAllKeys()),
    getMany: keys =>
      withPlainFailure(READ_FAILED, async () => {
        const values: Record<string, string | null> = {};
        await inParts(keys, async part =>
          Object.assign(values, await database.getMany(part)),
        );
        return values;
      }),
    setMany: entries =>
      withPlainFailure(WRITE_FAILED, () =>
        inParts(Object.entries(entries), part =>
          database.setMany(Object.fromEntries(part)),
        ),
      ),
    removeMany: keys =>
      withPlainFailure(WRITE_FAILED, () =>
        inParts(keys, part => database.removeMany(part)),
      ),
  };
};
