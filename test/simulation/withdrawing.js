import { isLateEdit } from '../../src/data/commands/drafts';
import { selectQueue } from '../../src/data/queue/outbox';
import { selectShifts } from '../../src/data/selectors/shifts';
import { documentsOf } from '../../src/data/sync/recordKinds';

/** Notes that a queue item's author has chosen not to send it. */
export function withdraw(world, before, item) {
  const { kind, record } = item;
  if (kind === 'jobEdit') {
    world.jobs.get(record.jobId).uncertain = true;
  } else if (kind === 'shiftEdit') {
    const { prestartId } = selectShifts(before).get(record.shiftId);
    Object.assign(world.ledger.get('shifts', { prestartId }), {
      uncertain: true,
      fields: { prestartId },
    });
  } else {
    for (const document of documentsOf(item)) {
      world.ledger.get(...document).standing = item.mayHaveLanded
        ? 'open'
        : 'barred';
    }
  }
}

/**
 * What was made with this record, and has certainly not left the phone. A
 * critical defect stays owed whatever happens, and so do its photos.
 */
export function unsentParts(state, id) {
  const parts = selectQueue(state).filter(
    item => item.partOf === id && !item.mayHaveLanded,
  );
  const owed = parts.flatMap(({ record }) =>
    record.severity === 'critical' ? [record.id, ...record.photoIds] : [],
  );
  return parts.filter(item => !owed.includes(item.record.id));
}

/** An edit replaces a record's photos and defects, and mends its rejection. */
export function withdrawEarlierVersion(world, before, draft) {
  if (!draft.revising || isLateEdit(before, draft)) return;
  world.rejecting.delete(draft.id);
  unsentParts(before, draft.id)
    .filter(({ kind }) => kind === 'photo' || kind === 'defect')
    .forEach(item => withdraw(world, before, item));
}

/** An edit of a record that has left goes under an id of its own. */
export const idOfSaved = (before, draft, kind, changes) =>
  isLateEdit(before, draft)
    ? changes.find(({ row }) => row?.kind === kind).id
    : draft.id;
