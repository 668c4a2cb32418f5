import { canEdit } from '../../src/data/queue/withdrawal';
import { selectSyncState } from '../../src/data/selectors/sync';
import { MINUTE } from '../../src/domain/time';
import { RemoteError } from '../../src/ports/remoteError';
import { never, noSignal } from '../support/headlessPhone';
import { doPrestart, reportDefect } from '../support/work';
import { inject, injectOnce, memorySite, SECOND, timesOf } from './site';

/** At once, then after 5 s, 30 s, 2 min, 10 min and 10 min. */
const SCHEDULE = [0, 5, 35, 155, 755, 1355];

const refuse = kind => () =>
  Promise.reject(new RemoteError(kind, 'Not this one.'));

test('a record that gets no answer stays pending, and is tried on the schedule', async () => {
  const { phone, clock } = await memorySite();
  inject(phone, 'office.write', noSignal);
  const tries = timesOf(phone, 'office.write');
  const id = await reportDefect(phone);
  await clock.advance(25 * MINUTE);
  expect(tries).toEqual(SCHEDULE);
  expect(selectSyncState(phone.state(), id)).toBe('pending');
});

test('records that began in one batch keep the same schedule', async () => {
  const { phone, clock } = await memorySite();
  await phone.setSignal(false);
  await doPrestart(phone, { fails: 'hoses' });
  inject(phone, 'office.write', noSignal);
  const tries = timesOf(phone, 'office.write');
  await phone.setSignal(true);
  await clock.advance(25 * MINUTE);
  expect([...new Set(tries)]).toEqual(SCHEDULE);
});

test('a photo keeps the same schedule', async () => {
  const { phone, clock } = await memorySite();
  inject(phone, 'photoStore.put', noSignal);
  const tries = timesOf(phone, 'photoStore.put');
  await reportDefect(phone, { photos: ['jpeg'] });
  await clock.advance(25 * MINUTE);
  expect(tries).toEqual(SCHEDULE);
});

test('offline, only the link is tried, so a record stays editable', async () => {
  const { phone, clock } = await memorySite();
  const probes = timesOf(phone, 'office.get');
  await phone.setSignal(false);
  await reportDefect(phone);
  await clock.advance(25 * MINUTE);
  expect(probes).toEqual(SCHEDULE.slice(1));
  expect(phone.queue().map(canEdit)).toEqual([true]);
});

test.each([
  ['Sync now', phone => phone.syncNow()],
  [
    'reconnecting',
    phone => phone.setSignal(false).then(() => phone.setSignal(true)),
  ],
  ['a restart', phone => phone.restart()],
])('%s tries at once and starts the schedule again', async (_, nudge) => {
  const { phone, clock } = await memorySite();
  inject(phone, 'office.write', noSignal);
  await reportDefect(phone);
  await clock.advance(3 * MINUTE);
  const tries = timesOf(phone, 'office.write');
  await nudge(phone);
  await clock.advance(3 * MINUTE);
  expect(tries).toEqual(SCHEDULE.slice(0, 4));
});

test('after a success, the next failure starts from 5 s', async () => {
  const { phone, clock } = await memorySite();
  phone.inRange = false;
  await reportDefect(phone);
  await clock.advance(3 * MINUTE);
  phone.inRange = true;
  await clock.advance(10 * MINUTE);

  phone.inRange = false;
  await clock.run(reportDefect(phone));
  phone.inRange = true;
  await clock.advance(5 * SECOND);
  expect(phone.queue()).toEqual([]);
});

test('a jump of the clock neither hurries nor delays a retry', async () => {
  const { phone, clock } = await memorySite();
  inject(phone, 'office.write', noSignal);
  const tries = timesOf(phone, 'office.write');
  await clock.run(reportDefect(phone));
  phone.skew = -clock.now();
  await clock.advance(MINUTE);
  expect(tries).toEqual(SCHEDULE.slice(0, 3));
});

test('a connection that is reported before it works costs 5 s, not 10 min', async () => {
  const { phone, clock } = await memorySite();
  await phone.setSignal(false);
  await reportDefect(phone);
  await clock.advance(3 * MINUTE);
  injectOnce(phone, 'office.get', noSignal);
  await phone.setSignal(true);
  await clock.advance(5 * SECOND);
  expect(phone.queue()).toEqual([]);
});

test.each(['office.write', 'photoStore.put'])(
  'reconnecting does not wait for %s to give up on the old link',
  async name => {
    const { phone, clock } = await memorySite();
    injectOnce(phone, name, never);
    await clock.run(reportDefect(phone, { photos: ['jpeg'] }));
    await phone.setSignal(false);
    await phone.setSignal(true);
    expect(phone.queue()).toEqual([]);
  },
);

test('a hung write is given up at its deadline, and each retry waits longer', async () => {
  const { phone, clock } = await memorySite();
  inject(phone, 'office.write', proceed =>
    clock.sleep(50 * SECOND).then(proceed),
  );
  const id = await clock.run(reportDefect(phone));
  expect(selectSyncState(phone.state(), id)).toBe('syncing');
  await clock.advance(30 * SECOND);
  expect(selectSyncState(phone.state(), id)).toBe('pending');
  await clock.advance(55 * SECOND);
  expect(selectSyncState(phone.state(), id)).toBe('synced');
});

test('a rejected record is not tried again by itself', async () => {
  const { phone, clock } = await memorySite();
  inject(phone, 'office.write', refuse('rejected'));
  const tries = timesOf(phone, 'office.write');
  await reportDefect(phone);
  await clock.advance(60 * MINUTE);
  await phone.restart();
  await phone.syncNow();
  expect(tries).toEqual([0]);
  expect(phone.queue()).toMatchObject([
    { syncState: 'failed', lastError: 'Not this one.' },
  ]);
});

test('two denials with an outage between them do not fail a record', async () => {
  const { phone, clock } = await memorySite();
  const answers = [refuse('denied'), noSignal, refuse('denied')];
  inject(phone, 'office.write', proceed => (answers.shift() ?? proceed)());
  await reportDefect(phone);
  await clock.advance(5 * SECOND);
  expect(phone.queue()).toEqual([]);
});

test('a denial backs off while no new token can be had', async () => {
  const { phone, clock } = await memorySite();
  inject(phone, 'office.write', refuse('denied'));
  inject(phone, 'accounts.refresh', noSignal);
  const tries = timesOf(phone, 'accounts.refresh');
  await reportDefect(phone);
  await clock.advance(25 * MINUTE);
  expect(tries).toEqual(SCHEDULE);
  expect(phone.queue()).toMatchObject([{ syncState: 'pending' }]);
});
