import { Refusal } from '../../domain/refusal';
import { rowsOf } from '../store/rows';
import type { State } from '../store/state';
import type { Change } from '../store/table';
import {
  dropItem,
  enqueue,
  findItem,
  OUTBOX_TABLES,
  type Item,
  type NewItem,
} from './outbox';

const EDITABLE: readonly Item['kind'][] = [
  'prestart',
  'defect',
  'sheet',
  'timeEntry',
];

/** A confirmed critical defect, and the prestart that raised it, always go. */
function isCritical(item: Item): boolean {
  return item.kind === 'prestart'
    ? item.record.answers.some(each => each.critical && each.result === 'fail')
    : item.kind === 'defect' && item.record.severity === 'critical';
}

export const canEdit = (item: Item): boolean =>
  EDITABLE.includes(item.kind) &&
  !item.partOf &&
  !item.mayHaveLanded &&
  !isCritical(item);

export const canDelete = (item: Item): boolean =>
  canEdit(item) || (item.syncState === 'failed' && !isCritical(item));

/** The unsent items that are deleted with this one. */
export function partsOf(state: State, whole: Item): Item[] {
  // A completion, or a percent worked out from tasks, counted this sheet's task.
  const countsOnIt = (item: Item): boolean =>
    whole.kind === 'sheet' &&
    item.kind === 'jobEdit' &&
    item.record.jobId === whole.record.jobId &&
    item.record.type === 'progress' &&
    item.seq > whole.seq &&
    (item.record.status === 'completed' || item.partOf !== undefined);
  const parts = OUTBOX_TABLES.flatMap(table =>
    rowsOf(state, table).filter(
      item =>
        (item.partOf === whole.record.id || countsOnIt(item)) &&
        !item.mayHaveLanded,
    ),
  );
  // A late edit can add a critical defect to a prestart that has no such fail.
  const staying = parts
    .filter(isCritical)
    .flatMap(item => [item.record.id, ...item.after]);
  return parts.filter(item => !staying.includes(item.record.id));
}

export const ALREADY_SENT =
  'This has already gone to the office, so it can no longer be changed.';

export function editableItem(state: State, id: string): Item {
  const item = findItem(state, id);
  if (!item || !canEdit(item)) throw new Refusal(ALREADY_SENT);
  return item;
}

/** Puts a new version of an unsent record, and of its parts, in their place. */
export function requeue(
  state: State,
  id: string,
  items: readonly NewItem[],
): Change[] {
  const kept = new Set(items.map(item => item.record.id));
  const outdated = partsOf(state, editableItem(state, id)).filter(
    part =>
      (part.kind === 'photo' || part.kind === 'defect') &&
      !kept.has(part.record.id),
  );
  const changed = items.filter(item => {
    const queued = findItem(state, item.record.id);
    return !queued || (queued.kind !== 'photo' && !queued.mayHaveLanded);
  });
  return [...outdated.map(dropItem), ...enqueue(state, changed)];
}
