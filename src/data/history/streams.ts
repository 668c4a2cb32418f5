import type { HistoryKind } from '../../domain/history/entry';
import type { Place } from '../../domain/history/order';
import type { CollectionName, Filter, OfficeQuery } from '../../ports/office';
import { NOT_CLOSED } from '../downloads/queries';

type Stream = {
  collection: CollectionName;
  /** The field that places a record on the timeline. */
  dateField: string;
  only?: Filter;
  /** Whether its records go on changing until they are closed. */
  closes?: boolean;
  pageSize: number;
};

/** History's queries. Each has its index in firestore.indexes.json. */
export const STREAMS: Record<HistoryKind, Stream> = {
  job: {
    collection: 'jobs',
    dateField: 'updatedAt',
    only: ['status', '==', 'completed'],
    pageSize: 30,
  },
  sheet: {
    collection: 'serviceSheets',
    dateField: 'completedAt',
    pageSize: 25,
  },
  defect: {
    collection: 'defects',
    dateField: 'createdAt',
    closes: true,
    pageSize: 50,
  },
  shift: {
    collection: 'shifts',
    dateField: 'startAt',
    closes: true,
    pageSize: 40,
  },
  prestart: { collection: 'prestarts', dateField: 'submittedAt', pageSize: 40 },
};

export function streamQuery(
  kind: HistoryKind,
  assetId: string,
  after?: Place | null,
): OfficeQuery {
  const { collection, dateField, only } = STREAMS[kind];
  return {
    collection,
    // The range keeps out a date of another type, which no cursor could pass.
    where: [
      ['assetId', '==', assetId],
      ...(only ? [only] : []),
      [dateField, '>=', 0],
    ],
    orderBy: [dateField, 'desc'],
    after: after ? { value: after.at, id: after.id } : undefined,
  };
}

export const unclosedQuery = (
  kind: HistoryKind,
  assetId: string,
): OfficeQuery => ({
  collection: STREAMS[kind].collection,
  where: [['assetId', '==', assetId], NOT_CLOSED],
});

export const ofJobQuery = (
  kind: 'sheet' | 'defect',
  jobId: string,
): OfficeQuery => ({
  collection: STREAMS[kind].collection,
  where: [['jobId', '==', jobId]],
});
