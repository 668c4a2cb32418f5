import { HISTORY_BUDGET } from '../../src/data/history/library';
import { selectLocalEntries } from '../../src/data/history/local';
import { selectIsReadyOffline, selectJob } from '../../src/data/selectors/jobs';
import { withLocal } from '../../src/domain/history/order';
import { DAY, HOUR } from '../../src/domain/time';
import { noSignal } from '../support/headlessPhone';
import { defect, job, serviceTemplate, sheet, task } from '../support/samples';
import { reportDefect } from '../support/work';
import {
  diskOf,
  emulatorSite,
  idsOf,
  inject,
  injectOnce,
  inTurn,
  memorySite,
  SECOND,
  times,
} from './site';

const daysIn = days => Date.UTC(2024, 0, 1) + days * DAY;
const sheets = count =>
  times(count, index => sheet(`sheet-${index}`, daysIn(index), 20));

const entriesOf = async (phone, assetId = 'dt12') =>
  (await phone.desk().library.read(assetId, Infinity))?.entries;

const isReady = (phone, jobId) =>
  selectIsReadyOffline(phone.state(), selectJob(phone.state(), jobId));

const viewOthers = (phone, count, from = 0) =>
  inTurn(count, index => phone.desk().library.refresh(`other-${from + index}`));

describe('a refresh', () => {
  test('finds a defect that the office closed, and an old-dated record that synced late', async () => {
    const defects = times(30, index =>
      defect(`defect-${index}`, daysIn(index)),
    );
    const { phone, company } = await emulatorSite({
      serviceSheets: sheets(40),
      defects,
    });
    await company.update('defects', 'defect-2', { status: 'closed' });
    await company.put({ serviceSheets: [sheet('late', daysIn(17) + HOUR, 9)] });
    const { library } = phone.desk();
    await library.refresh('dt12');
    await phone.setSignal(false);

    const entries = await entriesOf(phone);
    expect(idsOf(entries.filter(entry => entry.status === 'closed'))).toEqual([
      'defect-2',
    ]);
    expect(idsOf(entries).join()).toContain('defect-18,late,sheet-17');
    expect(
      (await library.record('dt12', 'defect', 'defect-2')).record.status,
    ).toBe('closed');
  });

  test('follows more edited jobs than one page holds, though the count is the same', async () => {
    const jobs = (type, from) =>
      times(25, index =>
        job(`old-${index}`, 'mele', {
          type,
          status: 'completed',
          updatedAt: daysIn(from + index),
        }),
      );
    const { phone, company } = await memorySite({ jobs: jobs('SERVICE', 0) });
    await company.put({ jobs: jobs('SERVICE, COSTED', 100) });
    await phone.desk().library.refresh('dt12');
    expect((await entriesOf(phone)).map(entry => entry.title)).toEqual(
      Array(25).fill('SERVICE, COSTED'),
    );
  });

  test('that is cut off leaves what was stored', async () => {
    const { phone, company } = await memorySite({ serviceSheets: sheets(5) });
    const stored = diskOf(phone);
    await company.put({ serviceSheets: sheets(9) });
    injectOnce(phone, 'office.count', noSignal);
    await expect(phone.desk().library.refresh('dt12')).rejects.toThrow(
      'cannot be reached',
    );
    expect(diskOf(phone)).toEqual(stored);
  });

  test('replaces a history with a damaged page', async () => {
    const { phone } = await memorySite({ serviceSheets: sheets(5) });
    const rows = phone.databases['goline-history'];
    rows.set(
      [...rows.keys()].find(key => key.endsWith('page/0')),
      '{',
    );
    await phone.restart();
    expect(await entriesOf(phone)).toBeUndefined();
    await phone.desk().library.refresh('dt12');
    expect(await entriesOf(phone)).toHaveLength(5);
  });
});

describe('Ready offline', () => {
  test('means that a history never opened can be read, with its sheets, after a restart with no signal', async () => {
    const { phone } = await memorySite({ serviceSheets: sheets(3) });
    await phone.setSignal(false);
    await phone.restart();
    expect(isReady(phone, 'job')).toBe(true);
    expect(idsOf(await entriesOf(phone))).toEqual([
      'sheet-2',
      'sheet-1',
      'sheet-0',
    ]);
    expect(
      await phone.desk().library.record('dt12', 'sheet', 'sheet-2'),
    ).toMatchObject({ record: { answers: [{ value: 20 }] } });
    expect(await entriesOf(phone, 'wc1')).toBeUndefined();
  });

  test('waits for a new job’s history and for its templates', async () => {
    const { phone, company, user, clock } = await memorySite();
    injectOnce(
      phone,
      'office.list',
      noSignal,
      query => query.collection === 'serviceSheets',
    );
    await clock.run(
      company.put({
        jobs: [
          job('cart', user.uid, { assetId: 'wc1' }),
          job('rare', user.uid, {
            tasks: [task('lift', 'Lift the tray', 'rare-service')],
          }),
        ],
      }),
    );
    expect([isReady(phone, 'cart'), isReady(phone, 'rare')]).toEqual([
      false,
      false,
    ]);
    await clock.advance(5 * SECOND);
    expect([isReady(phone, 'cart'), isReady(phone, 'rare')]).toEqual([
      true,
      false,
    ]);
    await clock.run(
      company.put({ templates: [serviceTemplate({ id: 'rare-service' })] }),
    );
    expect(isReady(phone, 'rare')).toBe(true);
  });
});

test('an unsent record is in the history at once, marked, and appears once after it syncs', async () => {
  const { phone } = await memorySite();
  const shown = async () =>
    withLocal(
      await entriesOf(phone),
      selectLocalEntries(phone.state(), 'dt12'),
    );
  await phone.setSignal(false);
  const id = await reportDefect(phone);
  expect(await shown()).toMatchObject([{ id, unsent: true }]);
  await phone.setSignal(true);
  await phone.desk().library.refresh('dt12');
  expect(await shown()).toMatchObject([{ id, unsent: false }]);
});

describe('eviction', () => {
  test('takes the history viewed longest ago, and spares a job’s asset and unsent work', async () => {
    const { phone } = await memorySite({
      serviceSheets: [sheet('cart', daysIn(0), 20, { assetId: 'wc1' })],
    });
    inject(phone, 'office.write', noSignal);
    const unsent = await reportDefect(phone, { assetId: 'wc1' });
    const { library } = phone.desk();
    await library.refresh('dt14');
    await library.refresh('wc1');
    await viewOthers(phone, HISTORY_BUDGET - 2);
    await library.markViewed('dt14');
    expect(await entriesOf(phone, 'wc1')).toHaveLength(1);

    await viewOthers(phone, 1, HISTORY_BUDGET);
    await phone.restart();
    const kept = await Promise.all(
      ['dt12', 'dt14', 'wc1'].map(id => entriesOf(phone, id)),
    );
    expect(kept).toEqual([[], [], undefined]);
    expect([...phone.databases['goline-history'].keys()].join()).not.toContain(
      '/wc1/',
    );
    expect(selectLocalEntries(phone.state(), 'wc1')).toMatchObject([
      { id: unsent, unsent: true },
    ]);
  });

  test('cut short by a kill leaves no job "Ready offline" without its history', async () => {
    const { phone, company, user } = await memorySite({
      serviceSheets: [sheet('cart', daysIn(0), 20, { assetId: 'wc1' })],
    });
    await phone.desk().library.refresh('wc1');
    injectOnce(phone, 'storage.removeMany', proceed =>
      proceed().then(phone.kill),
    );
    viewOthers(phone, HISTORY_BUDGET);
    await phone.death;
    await company.put({ jobs: [job('cart', user.uid, { assetId: 'wc1' })] });
    await phone.restart();
    expect(isReady(phone, 'cart')).toBe(true);
    expect(await entriesOf(phone, 'wc1')).toHaveLength(1);
  });
});
