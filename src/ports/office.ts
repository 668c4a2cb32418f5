import type { Unsubscribe } from './device';

export type CollectionName =
  | 'users'
  | 'assets'
  | 'templates'
  | 'jobs'
  | 'prestarts'
  | 'shifts'
  | 'defects'
  | 'timeEntries'
  | 'serviceSheets'
  | 'photos'
  | 'issueReports';

/** Stands for the server's time of the write that carries it. */
export const SERVER_TIME = Symbol('server time');

/** In an edit, changes one element of a list and leaves the rest as stored. */
export class ListPatch {
  readonly index: number;
  readonly fields: Fields;

  constructor(index: number, fields: Fields) {
    this.index = index;
    this.fields = fields;
  }
}

/**
 * A document's fields. Datetimes (`at`, `scheduledStart` and names that end in
 * `At`) cross this port as epoch milliseconds, with microseconds as the
 * fraction. Null and undefined fields are left out in both directions.
 */
export type Fields = Record<string, unknown>;

/** `id` is the document's id, whatever its fields say. */
export type OfficeDoc = Fields & { id: string };

export type Filter = readonly [
  field: string,
  operator: '==' | '!=' | 'in' | '>' | '>=' | '<' | '<=',
  value: unknown,
];

export type OfficeQuery = {
  collection: CollectionName;
  where?: readonly Filter[];
  /** Ties go by document id, in the same direction. Without it, all do. */
  orderBy?: readonly [field: string, direction: 'asc' | 'desc'];
  /** Starts after this place: the `orderBy` field's value, and the id. */
  after?: { value?: number; id: string };
  limit?: number;
};

export type OfficeWrite = {
  collection: CollectionName;
  id: string;
  fields: Fields;
};

/** One company's shared records. Any call can hang on a dead link. */
export type Office = {
  get(collection: CollectionName, id: string): Promise<OfficeDoc | null>;
  list(query: OfficeQuery): Promise<OfficeDoc[]>;
  count(query: OfficeQuery): Promise<number>;
  /** Sets whole documents, all or none. Keeps nothing to send later. */
  write(writes: readonly OfficeWrite[]): Promise<void>;
  /**
   * One attempt at a transaction on one document. `decide` returns the fields
   * to change, or null to change nothing.
   */
  edit(
    collection: CollectionName,
    id: string,
    decide: (current: OfficeDoc | null) => Fields | null,
  ): Promise<void>;
  /** Calls back whenever the server, never a cache, reports on the query. */
  watch(
    query: Pick<OfficeQuery, 'collection' | 'where'>,
    onChange: () => void,
  ): Unsubscribe;
  /** Makes watches reconnect now instead of waiting out their own back-off. */
  wakeWatches(): Promise<void>;
};
