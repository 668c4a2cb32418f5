import {
  entryOf,
  historyRecordSchema,
  type Entry,
  type HistoryKind,
  type HistoryRecord,
} from '../../domain/history/entry';
import { isWithin, type Place } from '../../domain/history/order';
import type { Office, OfficeDoc } from '../../ports/office';
import { streamQuery, STREAMS, unclosedQuery } from './streams';

const FIRST_LOOK = 10;
const LARGEST_LOOK = 200;

/** What is stored of one kind of record on one asset. */
export type Strand = {
  kind: HistoryKind;
  assetId: string;
  entries: Entry[];
  /** Documents that were counted, but could not be read. */
  unreadable: Place[];
  frontier: Place | null;
  /** Whole records that are still to be stored. */
  fetched: HistoryRecord[];
};

const placeOf = (kind: HistoryKind, doc: OfficeDoc): Place => ({
  at: Number(doc[STREAMS[kind].dateField]) || 0,
  id: doc.id,
});

export const readRecord = (
  kind: HistoryKind,
  doc: unknown,
): HistoryRecord | undefined =>
  historyRecordSchema.safeParse({ kind, record: doc }).data;

function without(strand: Strand, isGone: (place: Place) => boolean): Strand {
  return {
    ...strand,
    entries: strand.entries.filter(entry => !isGone(entry)),
    unreadable: strand.unreadable.filter(place => !isGone(place)),
  };
}

export function withDocs(strand: Strand, docs: readonly OfficeDoc[]): Strand {
  const ids = new Set(docs.map(doc => doc.id));
  const next = without(strand, place => ids.has(place.id));
  next.fetched = [...strand.fetched];
  for (const doc of docs) {
    const record = readRecord(strand.kind, doc);
    if (record) {
      next.entries.push(entryOf(record));
      next.fetched.push(record);
    } else {
      next.unreadable.push(placeOf(strand.kind, doc));
    }
  }
  return next;
}

/** Reads one page, which replaces all that was stored of its stretch. */
async function readPage(
  office: Office,
  strand: Strand,
  from: Place | null,
  limit: number,
): Promise<{ next: Strand; end: Place | null }> {
  const docs = await office.list({
    ...streamQuery(strand.kind, strand.assetId, from),
    limit,
  });
  const last = docs.length === limit ? docs.at(-1) : undefined;
  const end = last ? placeOf(strand.kind, last) : null;
  const covered = (place: Place): boolean =>
    isWithin(place, end) && !(from && isWithin(place, from));
  return { next: withDocs(without(strand, covered), docs), end };
}

/** Reads the page after the frontier; from the top, for a new strand. */
export async function extendStrand(
  office: Office,
  strand: Strand,
  pages: number,
): Promise<Strand> {
  const limit = STREAMS[strand.kind].pageSize * pages;
  const { next, end } = await readPage(office, strand, strand.frontier, limit);
  return { ...next, frontier: end };
}

async function countWithin(
  office: Office,
  { kind, assetId, frontier }: Strand,
): Promise<number> {
  const [all, older] = await Promise.all([
    office.count(streamQuery(kind, assetId)),
    frontier ? office.count(streamQuery(kind, assetId, frontier)) : 0,
  ]);
  return all - older;
}

async function withClosures(office: Office, strand: Strand): Promise<Strand> {
  const open = await office.list(unclosedQuery(strand.kind, strand.assetId));
  const listed = new Set(open.map(doc => doc.id));
  const ended = strand.entries
    .filter(entry => entry.status !== 'closed' && !listed.has(entry.id))
    .map(entry => entry.id);
  const docs = await Promise.all(
    ended.map(id => office.get(STREAMS[strand.kind].collection, id)),
  );
  return withDocs(
    without(strand, place => ended.includes(place.id)),
    [...open, ...docs.filter(doc => doc !== null)],
  );
}

/**
 * Reads again from the top until it meets a record in its stored place, and
 * the stored stretch holds as many as the server counts in it. That finds an
 * old-dated record that synced late, and costs one short page when there is
 * none.
 */
export async function refreshStrand(
  office: Office,
  stored: Strand,
): Promise<Strand> {
  const { frontier } = stored;
  const held = (strand: Strand): number =>
    [...strand.entries, ...strand.unreadable].filter(place =>
      isWithin(place, frontier),
    ).length;
  const wasStored = (place: Place): boolean =>
    stored.entries.some(({ id, at }) => id === place.id && at === place.at);

  let limit = FIRST_LOOK;
  const [expected, first] = await Promise.all([
    countWithin(office, stored),
    readPage(office, stored, null, limit),
  ]);
  let { next, end } = first;
  while (
    end &&
    isWithin(end, frontier) &&
    !(wasStored(end) && held(next) === expected)
  ) {
    limit = Math.min(LARGEST_LOOK, limit * 4);
    ({ next, end } = await readPage(office, next, end, limit));
  }
  if (!end) next = { ...next, frontier: null };
  return STREAMS[stored.kind].closes ? withClosures(office, next) : next;
}
