import type { z } from 'zod';

/** A named set of rows, each under a storage key of its own. */
export type Table<Row> = {
  name: string;
  scope: 'phone' | 'company' | 'user';
  schema: z.ZodType<Row>;
  /** Read before Home shows. The rest is read just after. */
  early?: boolean;
  /** Kept many rows to a key, in a database of its own. */
  packed?: boolean;
  /** What stands in for a row that cannot be read. */
  salvage?(id: string): Row;
};

/** A null row removes the one that is there. */
export type Change = { table: Table<unknown>; id: string; row: unknown };

/** The id of the row in a table that holds only one. */
export const ONLY = 'only';

export const put = <Row>(
  table: Table<Row>,
  id: string,
  row: NoInfer<Row>,
): Change => ({
  table,
  id,
  row,
});

export const drop = (table: Table<unknown>, id: string): Change => ({
  table,
  id,
  row: null,
});
