import { StorageError } from '../../src/data/store/database';
import { Refusal } from '../../src/domain/refusal';
import { RemoteError } from '../../src/ports/remoteError';
import {
  headlessPhone,
  isRemote,
  needsSpace,
  never,
  noSignal,
} from '../support/headlessPhone';
import { watchWrite } from './checks';

export const LATEST_ARRIVAL = 200_000;
export const REJECTED = 'Rejected on purpose.';

/** Ends a step whose user was refused, or whose app was killed. */
export class Interrupted extends Error {}

const isWrite = ({ name }) =>
  /^storage\.(set|remove)|^files\.(keep|remove)/.test(name);
const isForTheUser = error =>
  [Refusal, StorageError, RemoteError].some(kind => error instanceof kind);

/** A phone in the simulation: who shares it, and what is wrong with it now. */
export function createHandset(world, crew) {
  const { clock, company, luck, newId, tally } = world;
  const phone = headlessPhone({ company, clock, newId });
  const late = () => clock.sleep(luck.below(LATEST_ARRIVAL));
  const MISHAPS = [
    noSignal,
    never,
    proceed => proceed().then(noSignal, noSignal),
    proceed => proceed().then(never, never),
    proceed => late().then(proceed),
    proceed => proceed().finally(late),
  ];
  let onStored;

  function rejectionOf({ name, args: [first] }) {
    if (name === 'photoStore.put') {
      return world.rejecting.get(first) === 'photoStore' && 'rejected';
    }
    return (
      name === 'office.write' &&
      first
        .map(({ id }) => world.rejecting.get(id))
        .find(kind => kind && kind !== 'photoStore')
    );
  }

  async function overTheAir(call, proceed) {
    if (call.name === 'office.write') watchWrite(world, handset, call.args[0]);
    const rejection = rejectionOf(call);
    const answer = rejection
      ? () => Promise.reject(new RemoteError(rejection, REJECTED))
      : proceed;
    const mishap = handset.deadLink
      ? never
      : luck.chance(handset.badLuck) && luck.pick(MISHAPS);
    if (mishap && !handset.deadLink && phone.inRange) tally.faults += 1;
    await clock.sleep(50 + luck.below(400));
    return mishap ? mishap(answer) : answer();
  }

  async function onThePhone(call, proceed) {
    if (handset.slowDisk && isWrite(call)) await clock.sleep(luck.below(500));
    if (handset.diskFull && needsSpace(call)) throw new Error('Disk full');
    const result = await proceed();
    if (call.name.startsWith('storage.') && isWrite(call)) {
      const [rows] = call.args;
      onStored?.(Array.isArray(rows) ? rows : Object.keys(rows));
    }
    return result;
  }

  phone.intercept = (call, proceed) => {
    const make = () =>
      (isRemote(call) ? overTheAir : onThePhone)(call, proceed);
    const { fuse } = handset;
    if (!fuse || !(isRemote(call) || isWrite(call)) || fuse.calls-- > 0)
      return make();
    handset.fuse = undefined;
    tally.faults += 1;
    if (fuse.after) return make().finally(phone.kill);
    phone.kill();
    return never();
  };

  const handset = {
    phone,
    crew,
    /** The odds that a network call goes wrong. */
    badLuck: 0,
    deadLink: false,
    diskFull: false,
    slowDisk: false,
    /** Kills the app before or `after` the write or call that is `calls` away. */
    fuse: undefined,
    /** The ids of the defects that must be locking their machines. */
    locks: new Set(),
    user: () => crew.find(each => each.uid === phone.desk()?.userId),

    async wait(promise) {
      const ended = await clock
        .run(Promise.race([promise.then(value => ({ value })), phone.death]))
        .catch(error => {
          if (!isForTheUser(error)) throw error;
        });
      if (!ended || !phone.isRunning()) throw new Interrupted();
      return ended.value;
    },

    /**
     * Runs a command that saves. If the app called it saved, or was killed
     * once any of it was on the disk, `note(before, changes)` is called.
     */
    async save(command, note) {
      const desk = phone.desk();
      const { save } = desk;
      let planned;
      let stored = false;
      let refused = false;
      desk.save = plan =>
        save(state => {
          planned = [state, plan(state)];
          const tails = planned[1].map(
            ({ table, id }) => `${table.name}/${id}`,
          );
          onStored = keys =>
            (stored ||= keys.some(key =>
              tails.some(tail => key.endsWith(tail)),
            ));
          return planned[1];
        }).then(
          () => void (stored = planned[1].length > 0),
          error => {
            refused = true;
            throw error;
          },
        );
      try {
        await handset.wait(command(desk));
      } finally {
        desk.save = save;
        onStored = undefined;
        if (stored && !refused) {
          for (const { row } of planned[1]) {
            if (row?.record?.severity === 'critical')
              handset.locks.add(row.record.id);
          }
          note?.(...planned);
        }
      }
    },
  };
  return handset;
}
