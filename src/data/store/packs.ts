// Reading 5,000 keys takes seconds, and reading the same rows as 128 takes a
// fraction of that. Only a table that can be downloaded again is packed, since
// damage to one pack loses all of its rows.
import { z } from 'zod';

import type { Table } from './table';

const PACKS = 128;

export type Pack = [id: string, row: unknown][];

export const packSchema = (table: Table<unknown>): z.ZodType<Pack> =>
  z.array(z.tuple([z.string(), table.schema]));

/** Part of the storage format. */
export function packOf(id: string): string {
  let hash = 0;
  for (let at = 0; at < id.length; at++)
    hash = (hash * 31 + id.charCodeAt(at)) % PACKS;
  return String(hash);
}

/** By name, the packs of `rows` that these ids fall in. */
export function packsHolding(
  ids: readonly string[],
  rows: ReadonlyMap<string, unknown>,
): Map<string, Pack> {
  const packs = new Map(ids.map((id): [string, Pack] => [packOf(id), []]));
  for (const entry of rows) packs.get(packOf(entry[0]))?.push(entry);
  return packs;
}
