import { SERVER_TIME, type OfficeDoc } from '../../ports/office';
import { dropItem, putItem, type Item } from '../queue/outbox';
import { selectRoles } from '../selectors/session';
import { withOpenShift } from '../selectors/shifts';
import { markSync } from '../selectors/sync';
import type { State } from '../store/state';
import type { Change } from '../store/table';
import type { Workspace } from '../workspace';
import type { Backoff } from './backoff';
import { patienceAfter } from './deadlines';
import { kindOf, markFailed } from './failures';
import { sendJobEdit } from './jobEdits';
import type { Link } from './link';
import { nextStep } from './nextStep';
import { documentsOf, isRecordItem, keepSent, rolesAllow } from './recordKinds';
import { sendShiftEdit } from './shiftEdits';
import { singleFlight } from './singleFlight';

const FIRST_BATCH = 100;
const LARGEST_BATCH = 500;

/** After this many lone items fail in a row, the fault is not theirs. */
const STUMBLES = 3;

const LANE = 'record lane';

type Outcome = (state: State) => Change[];

/** Returns a function that sends all that can be sent, one step at a time. */
export function createRecordLane(
  workspace: Workspace,
  link: Link,
  backoff: Backoff,
  isDelayed: (photoId: string) => boolean,
): () => Promise<void> {
  let batchSize = FIRST_BATCH;
  /** Each batch costs a round trip, so they grow fast until one fails. */
  let growth = 4;
  let stumbles = 0;
  let denied: { id: string; attempts: number } | undefined;

  async function takeStep(): Promise<Item[]> {
    let step: Item[] = [];
    await workspace.save(state => {
      step = nextStep(state, {
        batchSize,
        isDelayed,
        isResting: backoff.isResting,
      });
      return step.map(item =>
        putItem(item, { mayHaveLanded: true, attempts: item.attempts + 1 }),
      );
    });
    return step;
  }

  async function send(first: Item, step: Item[]): Promise<Outcome> {
    const office = workspace.office(patienceAfter(first.attempts));
    if (first.kind === 'shiftEdit') return sendShiftEdit(office, first.record);
    if (first.kind === 'jobEdit') {
      return sendJobEdit(office, first.record, workspace.userId);
    }
    const records = step.filter(isRecordItem);
    await office.write(
      records.flatMap(documentsOf).map(([collection, fields]) => ({
        collection,
        id: fields.id,
        fields: { ...fields, syncedAt: SERVER_TIME },
      })),
    );
    return state => records.flatMap(item => keepSent(item, state));
  }

  async function settle(step: Item[], outcome: Outcome): Promise<void> {
    await workspace.save(state => {
      const changes = [
        ...step.map(dropItem),
        ...outcome(state),
        markSync(state, { lastSyncAt: workspace.ports.clock.now() }),
      ];
      return step[0]?.kind === 'shiftEdit'
        ? withOpenShift(state, changes)
        : changes;
    });
    [LANE, ...step.map(item => item.record.id)].forEach(backoff.forgive);
    stumbles = 0;
    workspace.setStatus({
      sentInRun: workspace.getState().status.sentInRun + step.length,
    });
  }

  /** A denial is the record's fault only once nothing else explains it. */
  async function lookIntoDenial(item: Item, error: unknown): Promise<void> {
    if (!(await link.check({ freshToken: true }))) return;
    if (!rolesAllow(selectRoles(workspace.getState()), item)) return;
    const { id } = item.record;
    if (isRecordItem(item)) {
      const [[collection]] = documentsOf(item);
      const theirs: OfficeDoc | null = await workspace
        .office()
        .get(collection, id);
      if (theirs && (theirs.raisedBy ?? theirs.userId) === workspace.userId) {
        return settle([item], state => keepSent(item, state, theirs));
      }
    }
    // Only the attempt straight after a new token rules a stale one out.
    const again = denied?.id === id && denied.attempts + 1 === item.attempts;
    denied = again ? undefined : { id, attempts: item.attempts };
    if (again) await markFailed(workspace, id, error);
  }

  async function recover(
    first: Item,
    step: Item[],
    error: unknown,
  ): Promise<void> {
    const kind = kindOf(error);
    const alone = step.length === 1;
    if (!alone) {
      batchSize = Math.floor(Math.min(batchSize, step.length) / 2);
      growth = 2;
    }

    if (kind === 'unreachable' || kind === 'signedOut') {
      stumbles += 1;
      backoff.fail(alone ? first.record.id : LANE, LANE);
      if (stumbles % STUMBLES === 0 && !first.attempts) backoff.fail(LANE);
      await link.check({ freshToken: kind === 'signedOut' });
    } else if (alone && kind === 'denied') {
      await lookIntoDenial(first, error);
    } else if (alone && (await link.check())) {
      // Checked first, since a gateway on the way may be rejecting everything.
      await markFailed(workspace, first.record.id, error);
    }
  }

  async function drain(): Promise<void> {
    while (link.isUp() && !backoff.isResting(LANE)) {
      const step = await takeStep();
      const [first] = step;
      if (!first) return;
      workspace.setStatus({ sendingIds: step.map(item => item.record.id) });
      try {
        await settle(step, await send(first, step));
        batchSize = Math.min(LARGEST_BATCH, batchSize * growth);
      } catch (error) {
        await recover(first, step, error);
      }
    }
  }

  return singleFlight(async () => {
    try {
      await drain();
    } catch {
      // The disk is full, or the link went while a denial was looked into.
      if (workspace.isOpen()) backoff.fail(LANE);
    }
    const idle = !workspace.getState().status.uploadingIds.length;
    workspace.setStatus({ sendingIds: [], ...(idle && { sentInRun: 0 }) });
  });
}
