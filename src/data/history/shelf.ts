import pLimit from 'p-limit';
import { z } from 'zod';

import {
  entryKey,
  entrySchema,
  HISTORY_KINDS,
  historyRecordSchema,
  type Entry,
  type HistoryKind,
  type HistoryRecord,
} from '../../domain/history/entry';
import { DAMAGED, type Database } from '../store/database';

/** A page's worth of plain entries. A sheet weighs more, by its readings. */
const PAGE_WEIGHT = 100;
const PAGES_A_READ = 5;

const kind = z.enum(HISTORY_KINDS);
const place = z.object({ at: z.number(), id: z.string() });

const headSchema = z.object({
  frontiers: z.record(kind, place.nullable()),
  unreadable: z.record(kind, z.array(place)),
  /** With the first page, enough for the summary without reading the rest. */
  landmarks: z.array(entrySchema),
  repeatFaults: z.array(
    z.object({ componentId: z.string(), count: z.number() }),
  ),
  pageCount: z.number(),
});

const pageSchema = z.array(entrySchema);

export type Head = z.infer<typeof headSchema>;

export type StoredHistory = {
  head: Head;
  /** The newest stored entries: all of them, if `whole`. */
  entries: Entry[];
  whole: boolean;
};

/** One user's stored histories: for each asset a head, pages and records. */
export type Shelf = {
  /** Null if there is none, or it is damaged and must be fetched anew. */
  read(assetId: string, pages: number): Promise<StoredHistory | null>;
  record(
    assetId: string,
    kind: HistoryKind,
    id: string,
  ): Promise<HistoryRecord | undefined>;
  write(
    assetId: string,
    head: Omit<Head, 'pageCount'>,
    entries: Entry[],
    records: readonly HistoryRecord[],
  ): Promise<void>;
  remove(assetId: string): Promise<void>;
};

function paginate(entries: readonly Entry[]): Entry[][] {
  const pages: Entry[][] = [];
  let weight = Infinity;
  for (const entry of entries) {
    if (weight >= PAGE_WEIGHT) {
      pages.push([]);
      weight = 0;
    }
    pages.at(-1)?.push(entry);
    weight +=
      1 + (entry.measured?.length ?? 0) / 5 + (entry.text?.length ?? 0) / 500;
  }
  return pages;
}

export function createShelf(
  database: Database,
  userPrefix: string,
  isOpen: () => boolean,
): Shelf {
  const inTurn = pLimit(1);
  const prefix = (assetId: string): string =>
    `${userPrefix}${encodeURIComponent(assetId)}/`;
  const pageKey = (assetId: string, page: number): string =>
    `${prefix(assetId)}page/${page}`;
  /** The asset last used stays in memory, and no other. */
  let last: { assetId: string; head: Head; pages: Entry[][] } | undefined;

  async function readOne<Row>(
    key: string,
    schema: z.ZodType<Row>,
  ): Promise<Row | undefined> {
    const row = (await database.read([[key, schema]])).get(key);
    return row === DAMAGED ? undefined : row;
  }

  async function load(assetId: string, wanted: number): Promise<typeof last> {
    if (last?.assetId !== assetId) {
      const head = await readOne(`${prefix(assetId)}head`, headSchema);
      last = head && { assetId, head, pages: [] };
    }
    while (last && last.pages.length < Math.min(wanted, last.head.pageCount)) {
      const { head, pages } = last;
      const length = Math.min(
        PAGES_A_READ,
        Math.min(wanted, head.pageCount) - pages.length,
      );
      const keys = Array.from({ length }, (_, at) =>
        pageKey(assetId, pages.length + at),
      );
      const rows = await database.read(keys.map(key => [key, pageSchema]));
      const found = [...rows.values()].filter(page => page !== DAMAGED);
      if (found.length < length) return undefined;
      pages.push(...found);
    }
    return last;
  }

  return {
    read: (assetId, wanted) =>
      inTurn(async () => {
        const loaded = await load(assetId, wanted);
        return loaded
          ? {
              head: loaded.head,
              entries: loaded.pages.slice(0, wanted).flat(),
              whole: wanted >= loaded.head.pageCount,
            }
          : null;
      }),

    record: (assetId, recordKind, id) =>
      readOne(
        prefix(assetId) + entryKey({ kind: recordKind, id }),
        historyRecordSchema,
      ),

    write: (assetId, summary, entries, records) =>
      inTurn(async () => {
        const before = (await load(assetId, Infinity))?.pages ?? [];
        const pages = paginate(entries);
        const head = { ...summary, pageCount: pages.length };
        const kept = new Set(entries.map(entryKey));
        const rows = new Map<string, unknown>([
          [`${prefix(assetId)}head`, head],
        ]);
        const details = new Map<string, HistoryRecord>();

        for (const each of records) {
          const key = entryKey({ kind: each.kind, id: each.record.id });
          if (kept.has(key)) details.set(prefix(assetId) + key, each);
        }
        for (const key of before.flat().map(entryKey)) {
          if (!kept.has(key)) rows.set(prefix(assetId) + key, null);
        }
        for (let at = 0; at < Math.max(pages.length, before.length); at++) {
          const [page, was] = [pages[at], before[at]];
          const same =
            page?.length === was?.length &&
            page?.every((entry, index) => entry === was?.[index]);
          if (!same) rows.set(pageKey(assetId, at), page ?? null);
        }
        // Apart, because storage would split one write of this size, and a
        // head stored without its pages would hide a gap.
        for (const part of [details, rows]) {
          if (!isOpen()) return;
          if (part.size) await database.write(part);
        }
        last = { assetId, head, pages };
      }),

    remove: assetId =>
      inTurn(async () => {
        last = undefined;
        await database.removeUnder(prefix(assetId));
      }),
  };
}
