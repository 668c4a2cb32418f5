import {
  beginDefect,
  isStranded,
  raiseAgain,
} from '../../src/data/commands/defects';
import { startTimer } from '../../src/data/commands/time';
import { drafts, tables } from '../../src/data/tables';
import { MINUTE } from '../../src/domain/time';
import { sheet } from '../support/samples';
import { doPrestart, doSheet, fillDraft, reportDefect } from '../support/work';
import {
  BOTH_ROLES,
  diskFull,
  diskOf,
  idsOf,
  inject,
  injectOnce,
  logOf,
  memorySite,
  SECOND,
} from './site';

const HISTORY = { serviceSheets: [sheet('old', 1000, 12)] };

async function afterADaysWork() {
  const site = await memorySite(HISTORY);
  const { phone, clock } = site;
  await clock.run(doPrestart(phone, { fails: 'hoses', photos: ['sent'] }));
  await phone.setSignal(false);
  await doSheet(phone, 'job', 'service', { photos: ['unsent'] });
  await startTimer(phone.desk(), 'job');
  const key = await beginDefect(phone.desk(), { assetId: 'wc1' });
  await fillDraft(phone, drafts.defect, key, { photos: ['drafted'] });
  return site;
}

async function tracesOf({ phone, user }) {
  const rows = Object.entries(diskOf(phone)).filter(row =>
    row.join().includes(user.uid),
  );
  const uid = await phone.backend.accounts.currentUid();
  return [
    ...rows.map(([key]) => key),
    ...phone.files.kept(),
    ...(uid ? ['the sign-in'] : []),
  ];
}

test('signing out leaves nothing of the user, and nothing discarded is ever sent', async () => {
  const site = await afterADaysWork();
  const { phone, user, company, clock } = site;
  const sent = [logOf(phone, 'office.write'), logOf(phone, 'office.edit')];
  expect((await tracesOf(site)).length).toBeGreaterThan(15);
  await phone.signOut();
  expect(await tracesOf(site)).toEqual([]);

  await phone.setSignal(true);
  await phone.signIn(user);
  await clock.advance(15 * MINUTE);
  expect(sent).toEqual([[], []]);
  expect([...company.media.values()]).toEqual(['sent']);
});

test('a sign-out killed at any point has either not begun or is finished at the next start', async () => {
  const outcomes = new Set();
  for (let calls = 0, killed = true; killed; calls++) {
    const site = await afterADaysWork();
    const { phone } = site;
    const before = await tracesOf(site);
    let left = calls;
    phone.intercept = (_, proceed) => (left-- === 0 ? phone.kill() : proceed());
    await Promise.race([phone.runtime.signOut(), phone.death]);
    killed = !phone.isRunning();
    left = -1;
    await phone.restart();

    const { stage } = phone.state().status;
    outcomes.add(stage);
    expect([calls, await tracesOf(site)]).toEqual([
      calls,
      stage === 'open' ? before : [],
    ]);
  }
  expect([...outcomes]).toEqual(['open', 'signedOut']);
});

test('a history being stored at that moment is erased too', async () => {
  const site = await memorySite(HISTORY);
  const { phone, clock } = site;
  injectOnce(phone, 'storage.setMany', proceed =>
    clock.sleep(SECOND).then(proceed),
  );
  const refreshing = phone
    .desk()
    .library.refresh('dt12')
    .catch(() => {});
  await clock.settle();
  await phone.signOut();
  await clock.run(refreshing);
  expect(await tracesOf(site)).toEqual([]);
});

test('a profile that arrives at that moment does not sign the user back in', async () => {
  const site = await memorySite();
  const { phone, company, user, clock } = site;
  await company.update('users', user.uid, { name: 'Olive Reid' });
  injectOnce(phone, 'storage.setMany', proceed =>
    clock.sleep(SECOND).then(proceed),
  );
  const leaving = phone.runtime.signOut();
  phone.desk().sync.tryNow();
  await clock.run(leaving);
  expect(phone.state().status.stage).toBe('signedOut');
  expect(await tracesOf(site)).toEqual([]);
});

test('a sign-out that cannot be saved keeps the user and their work', async () => {
  const { phone } = await afterADaysWork();
  const mend = inject(phone, 'storage.setMany', diskFull);
  await expect(phone.signOut()).rejects.toThrow('Disk full');
  expect(phone.queue()).toHaveLength(4);
  mend();
  await phone.setSignal(true);
  expect(phone.queue()).toEqual([]);
});

test('a discarded critical defect still locks, until it is raised again and the office closes that', async () => {
  const { phone, company, clock } = await memorySite();
  const second = await company.hire(BOTH_ROLES);
  await phone.setSignal(false);
  const discarded = await reportDefect(phone, { severity: 'critical' });
  await phone.signOut();
  await phone.setSignal(true);
  await phone.signIn(second);
  const [lock] = phone.rows(tables.locks);
  expect([lock.id, isStranded(phone.state(), lock)]).toEqual([discarded, true]);

  await clock.run(
    Promise.all([
      raiseAgain(phone.desk(), lock),
      raiseAgain(phone.desk(), lock),
    ]),
  );
  const raised = await company.all('defects');
  expect(raised).toMatchObject([
    { raisedBy: second.uid, description: lock.description },
  ]);
  expect(idsOf(phone.rows(tables.locks))).toEqual(idsOf(raised));

  await clock.run(
    company.update('defects', raised[0].id, { status: 'closed' }),
  );
  expect(phone.rows(tables.locks)).toEqual([]);
});
