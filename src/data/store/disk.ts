import pLimit from 'p-limit';

import type { OpenStorage } from '../../ports/storage';
import { DAMAGED, openDatabase, type Database } from './database';
import { tablePrefix, type Owner } from './keys';
import { packSchema, type Pack } from './packs';
import type { Change, Table } from './table';

export type Disk = {
  work: Database;
  fleet: Database;
  history: Database;
  /** Runs loads and saves one after another. */
  inTurn<Result>(task: () => Promise<Result>): Promise<Result>;
};

export type Loaded = { changes: Change[]; damaged: number };

/** Few enough that checking them does not hold up a tap. */
const KEYS_A_READ = 250;

export const openDisk = (openStorage: OpenStorage): Disk => ({
  work: openDatabase(openStorage('goline-work')),
  fleet: openDatabase(openStorage('goline-fleet')),
  history: openDatabase(openStorage('goline-history')),
  inTurn: pLimit(1),
});

/** Reads those of `keys` that belong to `tables`. */
export async function readTables(
  database: Database,
  keys: readonly string[],
  tables: readonly Table<unknown>[],
  owner: Owner | null,
): Promise<Loaded> {
  const places = tables.flatMap(table => {
    const prefix = tablePrefix(table, owner);
    const schema = table.packed ? packSchema(table) : table.schema;
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => ({ key, table, schema, id: key.slice(prefix.length) }));
  });
  const loaded: Loaded = { changes: [], damaged: 0 };

  for (let from = 0; from < places.length; from += KEYS_A_READ) {
    const some = places.slice(from, from + KEYS_A_READ);
    const rows = await database.read(
      some.map(({ key, schema }) => [key, schema]),
    );
    for (const { key, table, id } of some) {
      let row = rows.get(key);
      if (row === DAMAGED) {
        loaded.damaged += 1;
        row = table.salvage?.(id);
      }
      if (row === undefined) continue;
      const held: Pack = table.packed ? (row as Pack) : [[id, row]];
      for (const each of held)
        loaded.changes.push({ table, id: each[0], row: each[1] });
    }
  }
  return loaded;
}
