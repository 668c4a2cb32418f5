import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import { utf8Length } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import { newDefectSchema } from '../../domain/records/defect';
import { issueReportSchema } from '../../domain/records/issueReport';
import { jobEditSchema } from '../../domain/records/job';
import { photoSchema } from '../../domain/records/photo';
import { newPrestartSchema } from '../../domain/records/prestart';
import { newServiceSheetSchema } from '../../domain/records/serviceSheet';
import { newShiftSchema, shiftEditSchema } from '../../domain/records/shift';
import { newTimeEntrySchema } from '../../domain/records/timeEntry';
import { Refusal } from '../../domain/refusal';
import { rowOf, rowsOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, type Change, type Table } from '../store/table';

const RECORD_SCHEMAS = {
  photo: photoSchema,
  /** The shift that a prestart opens travels with it. */
  prestart: newPrestartSchema.extend({ shift: newShiftSchema.optional() }),
  defect: newDefectSchema,
  sheet: newServiceSheetSchema,
  timeEntry: newTimeEntrySchema,
  issueReport: issueReportSchema,
  shiftEdit: shiftEditSchema,
  jobEdit: jobEditSchema,
};

const envelope = z.object({
  seq: z.number(),
  /** Items that must reach the office first. */
  after: z.array(z.string()),
  /** The record that this was made with, and is withdrawn with. */
  partOf: z.string().optional(),
  syncState: z.enum(['pending', 'failed']),
  attempts: z.number(),
  lastError: z.string().optional(),
  /** Set before a send, and cleared only by a rejection. */
  mayHaveLanded: z.boolean(),
});

type Envelope = z.infer<typeof envelope>;

export type Kind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<K extends Kind> = z.infer<(typeof RECORD_SCHEMAS)[K]>;

/** An item shares its record's id. */
export type Item<K extends Kind = Kind> = {
  [Each in K]: Envelope & { kind: Each; record: RecordOf<Each> };
}[K];

export type NewItem = {
  [Each in Kind]: { kind: Each; record: RecordOf<Each> };
}[Kind] & { after?: string[]; partOf?: string };

export const outbox = Object.fromEntries(
  Object.entries(RECORD_SCHEMAS).map(([kind, record]) => {
    const table: Table<unknown> = {
      scope: 'user',
      name: `outbox.${kind}`,
      schema: envelope.extend({ kind: z.literal(kind), record }),
      early: kind === 'jobEdit',
    };
    return [kind, table];
  }),
) as { [K in Kind]: Table<Item<K>> };

export const OUTBOX_TABLES: Table<Item>[] = Object.values(outbox);

/** Every unsent item, in the order that it was made. */
export const selectQueue: (state: State) => Item[] = createSelector(
  OUTBOX_TABLES.map(table => (state: State) => rowsOf(state, table)),
  (...kinds) => kinds.flat().sort((a, b) => a.seq - b.seq),
);

export function findItem(state: State, id: string): Item | undefined {
  const table = OUTBOX_TABLES.find(each => rowOf(state, each, id));
  return table && rowOf(state, table, id);
}

function documentEditedBy({ kind, record }: Item): string | undefined {
  if (kind === 'jobEdit') return record.jobId;
  return kind === 'shiftEdit' ? record.shiftId : undefined;
}

/** What an item waits for. Edits of one document keep their order. */
export function blockersOf(state: State, item: Item): Item[] {
  const edited = documentEditedBy(item);
  const earlierEdits = edited
    ? rowsOf<Item>(state, outbox[item.kind]).filter(
        other => other.seq < item.seq && documentEditedBy(other) === edited,
      )
    : [];
  // A rejected photo holds nothing up, lest it keep a defect from the office.
  const named = item.after
    .flatMap(id => findItem(state, id) ?? [])
    .filter(other => other.kind !== 'photo' || other.syncState !== 'failed');
  return [...named, ...earlierEdits];
}

/** The ids of the documents that the office lacks, or has an older copy of. */
export const selectUnsentIds: (state: State) => ReadonlySet<string> =
  createSelector(
    [selectQueue],
    queue =>
      new Set(
        queue.flatMap(item =>
          item.kind === 'prestart' && item.record.shift
            ? [item.record.id, item.record.shift.id]
            : (documentEditedBy(item) ?? item.record.id),
        ),
      ),
  );

export const putItem = (item: Item, patch?: Partial<Envelope>): Change => ({
  table: outbox[item.kind],
  id: item.record.id,
  row: { ...item, ...patch },
});

export const dropItem = (item: Item): Change =>
  drop(outbox[item.kind], item.record.id);

function checked({ kind, record }: NewItem): unknown {
  const { data, error } = RECORD_SCHEMAS[kind].safeParse(record);
  if (error) {
    throw new Refusal(
      `This cannot be saved, because its “${error.issues[0]?.path.join(' ')}” is not valid.`,
    );
  }
  if (utf8Length(JSON.stringify(data)) > LIMITS.recordBytes) {
    throw new Refusal(
      'There is too much text here to send. Shorten the notes.',
    );
  }
  return data;
}

/** Adds items in the order given. One that is there already keeps its place. */
export function enqueue(state: State, items: readonly NewItem[]): Change[] {
  let seq = 0;
  for (const table of OUTBOX_TABLES) {
    for (const item of rowsOf(state, table)) seq = Math.max(seq, item.seq);
  }
  return items.map(item =>
    putItem({
      after: [],
      ...item,
      record: checked(item),
      seq: findItem(state, item.record.id)?.seq ?? ++seq,
      syncState: 'pending',
      attempts: 0,
      mayHaveLanded: false,
    } as Item),
  );
}
