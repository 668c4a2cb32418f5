import { defectSchema } from '../../domain/records/defect';
import type { Role } from '../../domain/records/user';
import type { CollectionName, Fields, OfficeDoc } from '../../ports/office';
import type { Item, Kind, RecordOf } from '../queue/outbox';
import { rowOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, put, type Change } from '../store/table';
import { lockKey, tables } from '../tables';

/** Kinds that create documents. The others edit one, by transaction. */
type RecordKind = Exclude<Kind, 'shiftEdit' | 'jobEdit'>;
type RecordItem = Item<RecordKind>;

type Document = readonly [CollectionName, Fields & { id: string }];

type Handling<Sent> = {
  /** Written together. The first is the record itself. */
  documents(record: Sent): [Document, ...Document[]];
  /** What the phone keeps once the office has it, or has `theirs` instead. */
  keep(record: Sent, state: State, theirs?: OfficeDoc): Change[];
};

const HANDLING: { [K in RecordKind]: Handling<RecordOf<K>> } = {
  photo: {
    documents: photo => [['photos', { ...photo, uploadState: 'uploaded' }]],
    keep: photo => [put(tables.photos, photo.id, photo)],
  },
  prestart: {
    documents: ({ shift, ...prestart }) =>
      shift
        ? [
            ['prestarts', prestart],
            ['shifts', shift],
          ]
        : [['prestarts', prestart]],
    keep: ({ shift, ...prestart }, state) => [
      put(tables.prestarts, prestart.id, prestart),
      ...(shift && !rowOf(state, tables.shifts, shift.id)
        ? [put(tables.shifts, shift.id, shift)]
        : []),
    ],
  },
  defect: {
    documents: defect => [['defects', defect]],
    keep(sent, state, theirs) {
      // A copy downloaded while the reply travelled is newer than ours.
      const defect =
        defectSchema.safeParse(theirs).data ??
        rowOf(state, tables.defects, sent.id) ??
        sent;
      const key = lockKey(sent);
      const lock = rowOf(state, tables.locks, key);
      const kept = put(tables.defects, defect.id, defect);
      if (!lock) return [kept];
      return theirs?.status === 'closed'
        ? [kept, drop(tables.locks, key)]
        : [kept, put(tables.locks, key, { ...lock, synced: true })];
    },
  },
  sheet: {
    documents: sheet => [['serviceSheets', sheet]],
    keep: sheet => [put(tables.sheets, sheet.id, sheet)],
  },
  timeEntry: {
    documents: entry => [['timeEntries', entry]],
    keep: entry => [put(tables.timeEntries, entry.id, entry)],
  },
  issueReport: {
    documents: report => [['issueReports', report]],
    keep: () => [],
  },
};

export const isRecordItem = (item: Item): item is RecordItem =>
  item.kind in HANDLING;

export const documentsOf = <K extends RecordKind>(
  item: Item<K>,
): [Document, ...Document[]] => HANDLING[item.kind].documents(item.record);

export const keepSent = <K extends RecordKind>(
  item: Item<K>,
  state: State,
  theirs?: OfficeDoc,
): Change[] => HANDLING[item.kind].keep(item.record, state, theirs);

/** An item that needs a role which its author has lost waits; it never fails. */
export function rolesAllow(roles: readonly Role[], item: Item): boolean {
  switch (item.kind) {
    case 'prestart':
    case 'shiftEdit':
      return roles.includes('operator');
    case 'sheet':
    case 'timeEntry':
    case 'jobEdit':
      return roles.includes('fitter');
    case 'defect':
      return roles.length > 0;
    case 'photo':
      return roles.length > 0 || item.record.ownerType === 'issue';
    case 'issueReport':
      return true;
  }
}
