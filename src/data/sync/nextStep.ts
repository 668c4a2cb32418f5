import { blockersOf, selectQueue, type Item } from '../queue/outbox';
import { selectRoles } from '../selectors/session';
import type { State } from '../store/state';
import { documentsOf, isRecordItem, rolesAllow } from './recordKinds';

type Conditions = {
  /** In documents. */
  batchSize: number;
  isResting(id: string): boolean;
  /** Whether a photo's upload is too troubled for the queue to wait on. */
  isDelayed(photoId: string): boolean;
};

/**
 * What to send next: a run of records that fit one batch, or one edit. It
 * keeps the queue's order, passing over only what cannot go now.
 */
export function nextStep(state: State, conditions: Conditions): Item[] {
  const roles = selectRoles(state);
  const step = new Set<Item>();
  let documents = 0;

  for (const item of selectQueue(state)) {
    const { id } = item.record;
    if (item.syncState === 'failed' || conditions.isResting(id)) continue;
    if (!rolesAllow(roles, item)) continue;
    if (item.kind === 'photo' && !item.record.remoteUrl) {
      if (conditions.isDelayed(id)) continue;
      break;
    }
    if (blockersOf(state, item).some(other => !step.has(other))) continue;
    if (!isRecordItem(item)) return step.size ? [...step] : [item];

    documents += documentsOf(item).length;
    if (step.size && documents > conditions.batchSize) break;
    step.add(item);
  }
  return [...step];
}
