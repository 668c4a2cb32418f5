import { tables } from '../../src/data/tables';
import { MINUTE } from '../../src/domain/time';
import { RemoteError } from '../../src/ports/remoteError';
import { noSignal } from '../support/headlessPhone';
import { reportDefect } from '../support/work';
import {
  emulatorSite,
  inject,
  injectOnce,
  inTurn,
  loseReply,
  memorySite,
  SECOND,
  timesOf,
} from './site';

test('a crash offline is kept through a restart, and stored once though its reply is lost', async () => {
  const { phone, company, user, clock } = await emulatorSite();
  await phone.setSignal(false);
  await phone.runtime.logCrash(
    new Error(`Boom \ud83d ${'🔧'.repeat(20_000)}`),
    true,
  );
  await phone.restart();
  injectOnce(phone, 'crashes.send', loseReply);
  await phone.setSignal(true);
  expect(phone.rows(tables.crashes)).toHaveLength(1);

  await clock.advance(5 * SECOND);
  expect(phone.rows(tables.crashes)).toEqual([]);
  expect(await company.all('crashReports')).toMatchObject([
    {
      userId: user.uid,
      fatal: true,
      message: expect.stringMatching(/^Boom \ufffd 🔧/),
    },
  ]);
}, 180_000);

test('a report that cannot go backs off, and holds up no record', async () => {
  const { phone, clock } = await memorySite();
  inject(phone, 'crashes.send', noSignal);
  const tries = timesOf(phone, 'crashes.send');
  await phone.runtime.logCrash('A thrown string', false);
  await reportDefect(phone);
  await clock.advance(3 * MINUTE);
  expect(tries).toEqual([0, 5, 35, 155]);
  expect(phone.queue()).toEqual([]);
});

test('crashes before sign-in go after it, and one that is refused is dropped', async () => {
  const { phone, company, user } = await memorySite();
  await phone.signOut();
  await inTurn(2, index => phone.runtime.logCrash(`Crash ${index}`, false));
  injectOnce(phone, 'crashes.send', () =>
    Promise.reject(new RemoteError('rejected', 'Malformed.')),
  );
  await phone.signIn(user);
  expect(await company.all('crashReports')).toHaveLength(1);
  expect(phone.rows(tables.crashes)).toEqual([]);
});

test('a crash in a loop is kept once, and 20 reports at most', async () => {
  const { phone } = await memorySite();
  await phone.setSignal(false);
  await inTurn(5, () => phone.runtime.logCrash('The same', false));
  expect(phone.rows(tables.crashes)).toHaveLength(1);
  await inTurn(30, index => phone.runtime.logCrash(`Crash ${index}`, false));
  expect(phone.rows(tables.crashes)).toHaveLength(20);
});
