import { selectIsLocked } from '../../src/data/selectors/assets';
import { tables } from '../../src/data/tables';
import { MINUTE } from '../../src/domain/time';
import { RemoteError } from '../../src/ports/remoteError';
import { never } from '../support/headlessPhone';
import { defect } from '../support/samples';
import { doPrestart, reportDefect } from '../support/work';
import {
  diskOf,
  emulatorSite,
  idsOf,
  inject,
  memorySite,
  SECOND,
} from './site';

const LOCKED = { defects: [defect('brakes', 1000, { severity: 'critical' })] };

test('a start on a dead link or a captive portal opens from the store and changes nothing', async () => {
  const { phone, proxy, clock } = await emulatorSite(LOCKED);
  await phone.restart();
  const stored = diskOf(phone);
  for (const fate of ['hold', 'refuse', 200, 400, 403, 404, 511]) {
    proxy.fate = () => fate;
    await phone.launch();
    expect(phone.state().status.stage).toBe('open');

    await clock.advance(MINUTE);
    expect([fate, phone.state().status.link]).toEqual([fate, 'down']);
    expect(phone.rows(tables.assets)).toHaveLength(3);
    expect(idsOf(phone.rows(tables.jobs))).toEqual(['job']);
    expect(selectIsLocked(phone.state(), 'dt12')).toBe(true);
    expect(diskOf(phone)).toEqual(stored);
  }
});

test('a portal that appears mid-day neither fails a record nor passes it off as sent', async () => {
  const { phone, proxy, clock, company } = await emulatorSite();
  for (const status of [200, 400, 403, 511]) {
    proxy.fate = () => status;
    const id = await clock.run(reportDefect(phone));
    expect([status, phone.queue()]).toMatchObject([
      status,
      [{ syncState: 'pending' }],
    ]);

    proxy.fate = () => 'pass';
    await clock.advance(5 * SECOND);
    expect(await company.get('defects', id)).toMatchObject({ id });
  }
});

test('a gateway that rejects every request fails no record', async () => {
  const { phone, clock } = await memorySite();
  const reject = () =>
    Promise.reject(new RemoteError('rejected', 'Bad request.'));
  ['office.write', 'office.get'].forEach(name => inject(phone, name, reject));
  await clock.run(reportDefect(phone));
  expect(phone.queue()).toMatchObject([{ syncState: 'pending' }]);
});

test('the queue drains when the server returns with no connection event', async () => {
  const { phone, proxy, clock, company } = await emulatorSite();
  proxy.fate = () => 'refuse';
  await doPrestart(phone, { fails: 'hoses' });
  await clock.advance(15 * MINUTE);
  expect(phone.queue()).toHaveLength(2);

  proxy.fate = () => 'pass';
  await clock.advance(10 * MINUTE);
  expect(phone.queue()).toEqual([]);
  expect(await company.all('defects')).toHaveLength(1);
});

test('it drains even while the phone still says that it has no connection', async () => {
  const { phone, clock } = await memorySite();
  await phone.setSignal(false);
  await reportDefect(phone);
  await clock.advance(15 * MINUTE);
  phone.inRange = true;
  await clock.advance(10 * MINUTE);
  expect(phone.queue()).toEqual([]);
});

test('work goes on while Firebase Auth hangs at its start', async () => {
  const { phone, clock } = await memorySite();
  const mend = inject(phone, 'accounts.currentUid', never);
  await phone.launch();
  await doPrestart(phone);
  await clock.advance(MINUTE);
  expect(phone.queue()).toMatchObject([{ kind: 'prestart', attempts: 0 }]);
  mend();
  await clock.advance(3 * MINUTE);
  expect(phone.queue()).toEqual([]);
});
