import pLimit from 'p-limit';

import {
  HISTORY_KINDS,
  type HistoryKind,
  type HistoryRecord,
} from '../../domain/history/entry';
import { horizonOf, inOrder, isWithin } from '../../domain/history/order';
import { landmarksIn, repeatFaultsIn } from '../../domain/history/summary';
import { selectJobAssetIds } from '../selectors/jobs';
import { selectIsOnline } from '../selectors/sync';
import { rowOf, tableOf } from '../store/rows';
import { drop, put } from '../store/table';
import { tables, type HistoryMarks } from '../tables';
import type { Workspace } from '../workspace';
import {
  extendStrand,
  readRecord,
  refreshStrand,
  withDocs,
  type Strand,
} from './fetching';
import type { Shelf, StoredHistory } from './shelf';
import { ofJobQuery, STREAMS } from './streams';

/** Recently viewed assets kept, besides those of the fitter's jobs. */
export const HISTORY_BUDGET = 50;

/** Asset histories: fetched from the office, and kept for when it is away. */
export type Library = {
  read: Shelf['read'];
  /** From the phone if it is there; otherwise from the office, if online. */
  record(
    assetId: string,
    kind: HistoryKind,
    id: string,
  ): Promise<HistoryRecord | undefined>;
  /** Fetches the first pages, or brings all that is stored up to date. */
  refresh(assetId: string): Promise<void>;
  /** Pages further back in these kinds. */
  extend(
    assetId: string,
    kinds: readonly HistoryKind[],
    pages: number,
  ): Promise<void>;
  /** Fetches a job's sheets and defects, however old. */
  fetchPartsOfJob(assetId: string, jobId: string): Promise<void>;
  markViewed(assetId: string): Promise<void>;
};

type Step = (strand: Strand, stored: StoredHistory | null) => Promise<Strand>;

export function createLibrary(workspace: Workspace, shelf: Shelf): Library {
  const { clock } = workspace.ports;
  const office = workspace.office();
  const turns = new Map<string, ReturnType<typeof pLimit>>();

  function inTurn(assetId: string, task: () => Promise<void>): Promise<void> {
    const limit = turns.get(assetId) ?? pLimit(1);
    turns.set(assetId, limit);
    return limit(task);
  }

  /** Views are numbered, since the clock can jump. */
  const nextView = (): number =>
    Math.max(
      0,
      ...[...tableOf(workspace.getState(), tables.histories).values()].map(
        each => each.lastView,
      ),
    ) + 1;

  const mark = (
    assetId: string,
    change: (marks: HistoryMarks) => Partial<HistoryMarks>,
  ): Promise<void> =>
    workspace.save(state => {
      const marks = rowOf(state, tables.histories, assetId) ?? {
        lastView: nextView(),
        revision: 0,
      };
      return [put(tables.histories, assetId, { ...marks, ...change(marks) })];
    });

  async function evict(): Promise<void> {
    const state = workspace.getState();
    const needed = selectJobAssetIds(state);
    const spare = [...tableOf(state, tables.histories)]
      .filter(([assetId]) => !needed.includes(assetId))
      .sort(([, a], [, b]) => b.lastView - a.lastView)
      .slice(HISTORY_BUDGET);
    for (const [assetId] of spare) {
      await inTurn(assetId, async () => {
        if (selectJobAssetIds(workspace.getState()).includes(assetId)) return;
        // First, so that a kill cannot leave "Ready offline" with no history.
        await mark(assetId, () => ({ refreshedAt: undefined }));
        await shelf.remove(assetId);
        await workspace.save(() => [drop(tables.histories, assetId)]);
      });
    }
  }

  const update = (
    assetId: string,
    step: Step,
    marks: Partial<HistoryMarks> = {},
  ): Promise<void> =>
    inTurn(assetId, async () => {
      const stored = await shelf.read(assetId, Infinity);
      const strands = await Promise.all(
        HISTORY_KINDS.map(kind => {
          const strand: Strand = {
            kind,
            assetId,
            entries: stored?.entries.filter(entry => entry.kind === kind) ?? [],
            unreadable: stored?.head.unreadable[kind] ?? [],
            frontier: stored?.head.frontiers[kind] ?? null,
            fetched: [],
          };
          return stored
            ? step(strand, stored)
            : extendStrand(office, strand, 1);
        }),
      );
      const byKind = <Value>(
        pick: (strand: Strand) => Value,
      ): Record<HistoryKind, Value> =>
        Object.fromEntries(
          strands.map(each => [each.kind, pick(each)]),
        ) as Record<HistoryKind, Value>;
      const entries = inOrder(strands.flatMap(strand => strand.entries));

      // Listed before it is stored, so that eviction knows of all that is.
      if (!stored) await mark(assetId, () => ({ refreshedAt: undefined }));
      await shelf.write(
        assetId,
        {
          frontiers: byKind(strand => strand.frontier),
          unreadable: byKind(strand => strand.unreadable),
          landmarks: landmarksIn(entries),
          repeatFaults: repeatFaultsIn(entries, clock.now()),
        },
        entries,
        strands.flatMap(strand => strand.fetched),
      );
      await mark(assetId, ({ revision, refreshedAt = clock.now() }) => ({
        revision: revision + 1,
        refreshedAt,
        ...marks,
      }));
    }).then(evict);

  return {
    read: shelf.read,

    record: async (assetId, kind, id) =>
      (await shelf.record(assetId, kind, id)) ??
      (selectIsOnline(workspace.getState())
        ? readRecord(kind, await office.get(STREAMS[kind].collection, id))
        : undefined),

    refresh: assetId =>
      update(assetId, strand => refreshStrand(office, strand), {
        refreshedAt: clock.now(),
      }),

    extend: (assetId, kinds, pages) =>
      update(assetId, async (strand, stored) => {
        const horizon = stored && horizonOf(stored.head.frontiers, kinds);
        const ahead = strand.entries.filter(
          entry =>
            !isWithin(entry, horizon) && isWithin(entry, strand.frontier),
        );
        const short = ahead.length < STREAMS[strand.kind].pageSize * pages;
        return strand.frontier && kinds.includes(strand.kind) && short
          ? extendStrand(office, strand, pages)
          : strand;
      }),

    fetchPartsOfJob: (assetId, jobId) =>
      update(assetId, async strand =>
        strand.kind === 'sheet' || strand.kind === 'defect'
          ? withDocs(strand, await office.list(ofJobQuery(strand.kind, jobId)))
          : strand,
      ),

    async markViewed(assetId) {
      if (rowOf(workspace.getState(), tables.histories, assetId)) {
        await mark(assetId, () => ({ lastView: nextView() }));
      }
    },
  };
}
