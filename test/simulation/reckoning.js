/** The promises that must hold once the faults stop. */
import { retryItem } from '../../src/data/commands/unsent';
import { blockersOf } from '../../src/data/queue/outbox';
import { selectDrafts } from '../../src/data/selectors/drafts';
import { selectJobs } from '../../src/data/selectors/jobs';
import { selectSyncState } from '../../src/data/selectors/sync';
import { tables } from '../../src/data/tables';
import { MINUTE } from '../../src/domain/time';
import { checkHandset, checkOneOpenShift, filesOf } from './checks';
import { REJECTED } from './handset';
import { holds, insist } from './ledger';
import { recover } from './steps/faults';
import { reinstate } from './steps/office';

/** Past the longest back-off, and the half-hourly look at the profile. */
const TIME_TO_RECOVER = 45 * MINUTE;
const TIME_TO_DRAIN = 5 * MINUTE;

function checkOnlyRejectionsLeft(world, { phone }) {
  const state = phone.state();
  for (const item of phone.queue()) {
    const { id } = item.record;
    const syncState = selectSyncState(state, id);
    const excused =
      syncState === 'failed'
        ? world.everRejected.has(id) && item.lastError === REJECTED
        : syncState === 'pending' && blockersOf(state, item).length > 0;
    insist(
      excused,
      `The ${item.kind} ${id} ended ${syncState}: ${item.lastError}`,
    );
  }
}

async function drain(world, handset, user) {
  const { phone } = handset;
  user.hasLeft = false;
  await phone.signIn(user);
  await world.clock.advance(TIME_TO_DRAIN);
  checkHandset(world, handset);
  checkOnlyRejectionsLeft(world, handset);

  phone.queue().forEach(item => world.rejecting.delete(item.record.id));
  for (const { record } of phone.queue()) {
    await world.clock.run(retryItem(phone.desk(), record.id));
  }
  await world.clock.advance(TIME_TO_DRAIN);
  insist(!phone.queue().length, `Retry left ${phone.queue().length} unsent`);

  await phone.restart();
  const files = filesOf(phone, user);
  const drafted = selectDrafts(phone.state()).flatMap(({ draft }) =>
    draft.photos.map(photo => photo.id),
  );
  for (const id of files) {
    const sent = world.ledger.get('photos', { id })?.standing === 'owed';
    insist(sent || drafted.includes(id), `The file of photo ${id} is orphaned`);
  }
  insist(
    drafted.every(id => files.includes(id)),
    'A draft lost a photo’s file',
  );
}

async function checkOffice(world) {
  const { company, ledger } = world;
  await ledger.audit(company);
  for (const { id } of await company.all('photos')) {
    insist(
      company.media.get(id) === `JPEG ${id}`,
      `Photo ${id} is not as taken`,
    );
  }
  const shifts = await company.all('shifts');
  world.handsets
    .flatMap(each => each.crew)
    .forEach(user => checkOneOpenShift(world, shifts, user));

  for (const job of await company.all('jobs')) {
    const { uncertain, reassigned, type, progress, done } = world.jobs.get(
      job.id,
    );
    const tasks = job.tasks.map(({ id }) => ({
      status: done.has(id) ? 'done' : 'todo',
    }));
    const wanted = {
      type,
      ...(!uncertain && { ...progress, ...(!reassigned && { tasks }) }),
    };
    insist(
      holds(job, wanted),
      `Job ${JSON.stringify(job)} should hold ${JSON.stringify(wanted)}`,
    );
  }
}

async function checkCaughtUp({ company }, { phone }) {
  const locks = phone.rows(tables.locks).map(lock => lock.id);
  for (const { id, severity, status } of await company.all('defects')) {
    const locking = severity === 'critical' && status !== 'closed';
    insist(
      locks.includes(id) === locking,
      `The lock of ${id} is wrong, its defect being ${status}`,
    );
  }
  for (const { id, type, status, percentComplete, assignedTo } of selectJobs(
    phone.state(),
  )) {
    const shown = { type, status, percentComplete, assignedTo };
    insist(
      holds(await company.get('jobs', id), shown),
      `Job ${id} is out of date on the phone`,
    );
  }
}

export async function reckon(world) {
  const { clock, handsets, luck } = world;
  for (const handset of handsets) {
    const scene = { world, handset, phone: handset.phone, dice: luck };
    handset.fuse = undefined;
    await reinstate(scene);
    await recover(scene);
  }
  await clock.advance(TIME_TO_RECOVER);

  for (const handset of handsets) {
    const { phone } = handset;
    if (!phone.isRunning()) await phone.restart();
    else if (phone.desk() && phone.state().status.link !== 'signIn') {
      // Nobody has touched this phone, so it must have recovered by itself.
      checkOnlyRejectionsLeft(world, handset);
    }
    for (const user of handset.crew) await drain(world, handset, user);
  }
  await checkOffice(world);
  await clock.advance(MINUTE);
  for (const handset of handsets) {
    await handset.phone.syncNow();
    await checkCaughtUp(world, handset);
    checkHandset(world, handset);
  }
}
