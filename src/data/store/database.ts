import pLimit from 'p-limit';
import { z } from 'zod';

import { utf8Length } from '../../domain/input/text';
import { Refusal } from '../../domain/refusal';
import type { KeyValueStorage } from '../../ports/storage';

const FORMAT = 1;

/** Android cannot read back a row of about 2 MB. */
const ROW_BYTES = 1_800_000;

/**
 * Storage cannot set and remove in one call. So a write that does both lists
 * its removals under this key, and from then on those rows count as gone.
 */
const REMOVALS_KEY = 'removals';

/** An unreadable row is copied under this prefix before its key is reused. */
const ASIDE = 'damaged/';

export const DAMAGED = Symbol('damaged');

export class NewerFormatError extends Error {}

export class StorageError extends Error {}

type Rows = Iterable<readonly [key: string, row: unknown]>;

export type Database = {
  keys(): Promise<string[]>;
  /** Missing rows are left out. */
  read<Row>(
    wanted: readonly (readonly [key: string, schema: z.ZodType<Row>])[],
  ): Promise<Map<string, Row | typeof DAMAGED>>;
  /** All or nothing; null removes. */
  write(rows: Rows): Promise<void>;
  /** After every write so far. Takes the rows set aside from there too. */
  removeUnder(prefix: string): Promise<void>;
};

function encode(row: unknown): string {
  const json = JSON.stringify({ format: FORMAT, row });
  if (json.length * 3 > ROW_BYTES && utf8Length(json) > ROW_BYTES) {
    throw new Refusal(
      'There is too much text here to save. Shorten the notes.',
    );
  }
  return json;
}

function decode<Row>(
  json: string,
  schema: z.ZodType<Row>,
): Row | typeof DAMAGED {
  let stored: { format?: number; row?: unknown } | null;
  try {
    stored = JSON.parse(json);
  } catch {
    return DAMAGED;
  }
  if ((stored?.format ?? 0) > FORMAT) throw new NewerFormatError();
  return schema.safeParse(stored?.row).data ?? DAMAGED;
}

const asStorageError = (cause: unknown): never => {
  throw new StorageError(String(cause));
};

export function openDatabase(storage: KeyValueStorage): Database {
  const inTurn = pLimit(1);
  const damaged = new Map<string, string>();
  let knownRemovals: Set<string> | undefined;

  async function unfinishedRemovals(): Promise<Set<string>> {
    if (!knownRemovals) {
      const json = (await storage.getMany([REMOVALS_KEY]))[REMOVALS_KEY];
      const keys = json ? decode(json, z.array(z.string())) : DAMAGED;
      knownRemovals ??= new Set(keys === DAMAGED ? [] : keys);
    }
    return knownRemovals;
  }

  async function keys(): Promise<string[]> {
    const [gone, all] = await Promise.all([
      unfinishedRemovals(),
      storage.getAllKeys(),
    ]);
    return all.filter(key => !gone.has(key));
  }

  async function write(rows: Rows): Promise<void> {
    const earlier = await unfinishedRemovals();
    const removals = new Set(earlier);
    const sets: Record<string, string> = {};
    const setAside: string[] = [];
    for (const [key, row] of new Map(rows)) {
      const unreadable = damaged.get(key);
      if (row === null) {
        removals.add(key);
        continue;
      }
      removals.delete(key);
      sets[key] = encode(row);
      if (unreadable !== undefined) {
        sets[ASIDE + key] = unreadable;
        setAside.push(key);
      }
    }
    const remove = async (): Promise<void> => {
      await storage.removeMany([...removals, REMOVALS_KEY]);
      removals.forEach(key => damaged.delete(key));
      knownRemovals = new Set();
    };
    if (!Object.keys(sets).length) return remove().catch(asStorageError);

    const listed = removals.size > 0 || earlier.size > 0;
    if (listed) sets[REMOVALS_KEY] = encode([...removals]);
    await storage.setMany(sets).catch(asStorageError);
    setAside.forEach(key => damaged.delete(key));
    knownRemovals = removals;
    // The write already stands; the next one finishes a failed removal.
    if (listed) await remove().catch(() => undefined);
  }

  return {
    keys,

    write: rows => inTurn(write, rows),

    removeUnder: prefix =>
      inTurn(async () => {
        const under = (await keys()).filter(
          key => key.startsWith(prefix) || key.startsWith(ASIDE + prefix),
        );
        await write(under.map(key => [key, null]));
      }),

    async read(wanted) {
      const gone = await unfinishedRemovals();
      const found = await storage.getMany(
        wanted.map(([key]) => key).filter(key => !gone.has(key)),
      );
      const rows = new Map();
      for (const [key, schema] of wanted) {
        const json = found[key];
        if (typeof json !== 'string') continue;
        const row = decode(json, schema);
        if (row === DAMAGED) damaged.set(key, json);
        rows.set(key, row);
      }
      return rows;
    },
  };
}
