import {
  selectAsset,
  selectIsLocked,
  selectOpenDefectsOf,
} from '../../src/data/selectors/assets';
import { selectOpenShift } from '../../src/data/selectors/shifts';
import { selectSyncMarks } from '../../src/data/selectors/sync';
import { tableOf } from '../../src/data/store/rows';
import { tables } from '../../src/data/tables';
import { DAY, MINUTE } from '../../src/domain/time';
import { noSignal } from '../support/headlessPhone';
import { asset, defect, item, job, prestartTemplate } from '../support/samples';
import { doPrestart, reportDefect } from '../support/work';
import {
  emulatorSite,
  idsOf,
  inject,
  injectOnce,
  memorySite,
  replyAfter,
  SECOND,
  times,
} from './site';

const CRITICAL = { severity: 'critical' };
const held = (phone, table) => idsOf(phone.rows(table)).sort();

describe('machines', () => {
  async function change({ company, clock }, id, currentSmu) {
    await clock.advance(SECOND);
    await company.put({
      assets: [asset(id, id, { currentSmu, updatedAt: clock.now() })],
    });
  }

  async function readInASync(phone) {
    const read = [];
    const stop = inject(
      phone,
      'office.list',
      async (proceed, { collection }) => {
        const docs = await proceed();
        if (collection === 'assets') read.push(...idsOf(docs));
        return docs;
      },
    );
    await phone.syncNow();
    stop();
    return read;
  }

  test('come by cursor, and whole again once the count differs', async () => {
    const site = await emulatorSite();
    const { phone, company } = site;
    expect(await readInASync(phone)).toEqual([]);
    await change(site, 'dt14', 5100);
    expect(await readInASync(phone)).toEqual(['dt14']);
    expect(selectAsset(phone.state(), 'dt14').currentSmu).toBe(5100);
    expect(await readInASync(phone)).toEqual([]);

    await company.remove('assets', 'wc1');
    await change(site, 'ex1', 10);
    await phone.syncNow();
    await phone.restart();
    expect(held(phone, tables.assets)).toEqual(['dt12', 'dt14', 'ex1']);
  });

  test.each([
    ['one is dated in the future', () => 0],
    ['the phone’s clock says 1970', now => -now],
  ])('go on changing when %s', async (_, skew) => {
    const site = await memorySite({
      assets: [asset('ex1', 'EX-1', { updatedAt: Date.now() + 300 * DAY })],
    });
    site.phone.skew = skew(site.clock.now());
    await change(site, 'dt14', 5100);
    await site.phone.syncNow();
    expect(selectAsset(site.phone.state(), 'dt14').currentSmu).toBe(5100);
  });

  test('miss no change made between two pages of a whole reload', async () => {
    const { phone, company, clock } = await memorySite();
    await company.put({
      assets: times(700, index => asset(`m${1000 + index}`, `M-${index}`)),
    });
    injectOnce(
      phone,
      'office.list',
      async proceed => {
        await company.update('assets', 'm1000', {
          currentSmu: 1,
          updatedAt: clock.now() - 2,
        });
        await company.update('assets', 'm1699', {
          currentSmu: 1,
          updatedAt: clock.now() - 1,
        });
        return proceed();
      },
      query => query.after && !query.orderBy,
    );
    await phone.syncNow();
    await phone.syncNow();
    expect(phone.rows(tables.assets)).toHaveLength(703);
    expect(
      idsOf(phone.rows(tables.assets).filter(each => each.currentSmu === 1)),
    ).toEqual(['m1000', 'm1699']);
  });
});

test('a malformed document is left out visibly and spoils no other, and a critical one still locks', async () => {
  const { phone, company, user } = await emulatorSite();
  const leftOut = () =>
    Object.fromEntries(
      [...tableOf(phone.state(), tables.unreadable)].flatMap(([name, ids]) =>
        ids.length ? [[name, ids.toSorted()]] : [],
      ),
    );
  await company.put({
    assets: [
      asset('text', 'T-1', { currentSmu: '12' }),
      asset('undated', 'U-1', { updatedAt: undefined }),
    ],
    templates: [
      prestartTemplate({
        version: 2,
        items: [item('tyres', 'Outside', 'Tyres'), { id: 'brakes' }],
      }),
    ],
    jobs: [job('odd', user.uid, { priority: 9 })],
    defects: [
      defect('sound', 1000),
      defect('wordless', 2000, { ...CRITICAL, description: 7 }),
      { id: 'bare', assetId: 'wc1', status: 'parked', ...CRITICAL },
    ],
  });
  await phone.syncNow();
  await phone.restart();

  expect(leftOut()).toEqual({
    assets: ['text', 'undated'],
    templates: ['truck-prestart'],
    jobs: ['odd'],
    defects: ['wordless'],
  });
  expect(held(phone, tables.assets)).toEqual(['dt12', 'dt14', 'wc1']);
  expect(held(phone, tables.templates)).toEqual(['truck-service']);
  expect(held(phone, tables.jobs)).toEqual(['job']);
  expect(held(phone, tables.defects)).toEqual(['sound']);
  expect(held(phone, tables.locks)).toEqual(['bare', 'wordless']);

  await company.put({
    assets: [asset('text', 'T-1', { updatedAt: phone.now() })],
    templates: [prestartTemplate({ version: 3 })],
    jobs: [job('odd', user.uid)],
  });
  await company.remove('assets', 'undated');
  await company.update('defects', 'wordless', { status: 'closed' });
  await phone.syncNow();
  expect(leftOut()).toEqual({});
  expect(held(phone, tables.locks)).toEqual(['bare']);
});

describe('a lock', () => {
  test('reaches another phone live, outlasts a passing prestart and an acknowledgement, and lifts when closed', async () => {
    const { phone, phoneOf, company, clock } = await memorySite();
    const other = await phoneOf(await company.hire(['operator']));
    const id = await clock.run(reportDefect(phone, CRITICAL));
    await clock.run(doPrestart(other));
    await clock.run(company.update('defects', id, { status: 'acknowledged' }));
    expect(selectOpenShift(other.state())).toBeUndefined();
    expect(selectIsLocked(other.state(), 'dt12')).toBe(true);

    await other.setSignal(false);
    await clock.run(company.update('defects', id, { status: 'closed' }));
    expect(
      [phone, other].map(each => selectIsLocked(each.state(), 'dt12')),
    ).toEqual([false, true]);
    await other.setSignal(true);
    expect(selectIsLocked(other.state(), 'dt12')).toBe(false);
  });

  test('lifts when the office removes its defect, but not because the office has yet to get it', async () => {
    const { phone, company } = await memorySite({
      defects: [defect('removed', 1000, CRITICAL)],
    });
    inject(phone, 'office.write', noSignal);
    const unsent = await reportDefect(phone, CRITICAL);
    await company.remove('defects', 'removed');
    await phone.syncNow();
    expect(held(phone, tables.locks)).toEqual([unsent]);
  });

  test('does not lift because a list comes back empty', async () => {
    const { phone } = await memorySite({
      defects: [defect('brakes', 1000, CRITICAL)],
    });
    inject(phone, 'office.list', async () => []);
    await phone.syncNow();
    expect(held(phone, tables.locks)).toEqual(['brakes']);
  });
});

test('the office closing one defect and raising another is noticed', async () => {
  const { phone, company } = await memorySite({
    defects: [defect('first', 1000)],
  });
  await company.put({
    defects: [
      defect('first', 1000, { status: 'closed' }),
      defect('second', 2000),
    ],
  });
  await phone.syncNow();
  expect(idsOf(selectOpenDefectsOf(phone.state(), 'dt12'))).toEqual(['second']);
});

test('a first download on a link slower than its deadline gets through', async () => {
  const { phone, user, clock } = await memorySite();
  await phone.signOut();
  inject(phone, 'office.list', replyAfter(clock, 90 * SECOND));
  await phone.signIn(user);
  await clock.advance(MINUTE);
  expect(phone.state().status.firstDownload.problem).toMatch('did not answer');
  await clock.advance(10 * MINUTE);
  expect(selectSyncMarks(phone.state()).downloaded).toBe(true);
});

test('a download that keeps failing backs off, and stops no other', async () => {
  const { phone, company, user, clock } = await memorySite();
  const from = clock.now();
  const tries = [];
  inject(phone, 'office.count', (proceed, { collection }) => {
    if (collection !== 'timeEntries') return proceed();
    tries.push((clock.now() - from) / SECOND);
    return noSignal();
  });
  await phone.setSignal(false);
  await company.put({ jobs: [job('next', user.uid, { assetId: 'wc1' })] });
  await phone.setSignal(true);
  await clock.advance(25 * MINUTE);
  expect(tries).toEqual([0, 5, 35, 155, 755, 1355]);
  expect(held(phone, tables.jobs)).toEqual(['job', 'next']);
  expect([...tableOf(phone.state(), tables.histories).keys()]).toContain('wc1');
});
