/** The promises that must hold at every moment. */
import { photoFolder } from '../../src/data/commands/photos';
import { selectTimer } from '../../src/data/commands/time';
import { findItem } from '../../src/data/queue/outbox';
import { selectShifts } from '../../src/data/selectors/shifts';
import { rowOf } from '../../src/data/store/rows';
import { tables } from '../../src/data/tables';
import { holds, insist } from './ledger';

const authorOf = record => record.raisedBy ?? record.userId;

const photoIdsOf = ({ photoId, photoIds, answers = [] }) =>
  [
    photoId ?? [],
    photoIds ?? [],
    ...answers.map(answer => answer.photoIds ?? []),
  ].flat();

export const filesOf = (phone, { companyId, uid: userId }) =>
  phone.files
    .kept()
    .filter(path => path.startsWith(`${photoFolder({ companyId, userId })}/`))
    .map(path => path.replace(/.*\/|\.jpg$/g, ''));

/** Notes a breach rather than throwing, which the app would take for a fault. */
export function watchWrite(world, handset, writes) {
  const earlier = new Set();
  for (const { id, fields } of writes) {
    if (authorOf(fields) !== handset.user()?.uid) {
      world.breach ??= `${id} was sent by someone other than its author`;
    }
    for (const photoId of photoIdsOf(fields)) {
      const waiting =
        findItem(handset.phone.state(), photoId) && !earlier.has(photoId);
      if (
        (waiting || !world.company.media.has(photoId)) &&
        !world.everRejected.has(photoId)
      ) {
        world.breach ??= `${id} went before its pending photo ${photoId}`;
      }
    }
    earlier.add(id);
  }
}

/** Leaves out a shift whose opening or end was discarded on its way. */
export function checkOneOpenShift({ ledger }, shifts, user) {
  const open = shifts
    .filter(shift => shift.userId === user.uid && shift.status === 'open')
    .map(shift => ledger.get('shifts', shift))
    .filter(entry => entry?.standing !== 'open' && !entry?.uncertain);
  insist(open.length <= 1, `${user.name} has ${open.length} shifts open`);
}

export function checkHandset(world, handset) {
  const { phone, crew } = handset;
  insist(!world.breach, world.breach);
  if (!phone.isRunning()) return;
  const state = phone.state();
  insist(
    ['open', 'signedOut'].includes(state.status.stage),
    'The store did not open',
  );
  insist(!state.status.damagedRows, 'The app stored a row that it cannot read');

  for (const leaver of crew.filter(each => each.hasLeft)) {
    const keys = Object.values(phone.databases).flatMap(rows => [
      ...rows.keys(),
    ]);
    const left = [
      ...keys.filter(key => key.includes(`/${leaver.uid}/`)),
      ...filesOf(phone, leaver),
    ];
    insist(
      !left.length && handset.user() !== leaver,
      `Signing out left behind: ${left}`,
    );
  }

  const user = handset.user();
  if (!user) return;
  const locks = phone.rows(tables.locks).map(lock => lock.id);
  for (const id of handset.locks) {
    insist(
      locks.includes(id) || world.closed.has(id),
      `The lock of ${id} lifted before the office closed it`,
    );
  }
  handset.locks = new Set(locks);

  for (const { record } of phone.queue()) {
    insist(
      (authorOf(record) ?? user.uid) === user.uid,
      `${user.name} sees another's queue`,
    );
  }
  for (const { table, key, typed } of user.drafts.values()) {
    insist(
      holds(rowOf(state, table, key), typed),
      `The draft ${table.name}/${key} was lost`,
    );
  }
  insist(
    holds(selectTimer(state), user.timer),
    `${user.name}'s timer is not the one last started`,
  );
  checkOneOpenShift(world, [...selectShifts(state).values()], user);
}
