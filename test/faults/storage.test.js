import { beginDefect } from '../../src/data/commands/defects';
import {
  beginPrestart,
  submitPrestart,
} from '../../src/data/commands/prestarts';
import { selectIsLocked } from '../../src/data/selectors/assets';
import { packOf } from '../../src/data/store/packs';
import { explain, NOT_SAVED } from '../../src/data/sync/failures';
import { drafts, tables } from '../../src/data/tables';
import { DAY, MINUTE } from '../../src/domain/time';
import { doPrestart, fillDraft, logTime, reportDefect } from '../support/work';
import {
  diskFull,
  diskOf,
  idsOf,
  inject,
  injectOnce,
  logOf,
  memorySite,
} from './site';

const FAILED_BRAKES = {
  smu: '5000',
  answers: [
    { result: 'pass' },
    { result: 'pass' },
    { result: 'fail', comment: 'Rolls away' },
  ],
};

async function readyToSubmit() {
  const site = await memorySite();
  await site.phone.setSignal(false);
  await beginPrestart(site.phone.desk(), 'dt12');
  await fillDraft(
    site.phone,
    drafts.prestart,
    'dt12',
    { ...FAILED_BRAKES, photos: ['jpeg'] },
    'brakes',
  );
  return site;
}

/** Rewrites the first stored row whose key holds this text. */
function tamper(phone, part, change, database = 'goline-work') {
  const rows = phone.databases[database];
  const key = [...rows.keys()].find(each => each.includes(part));
  rows.set(key, change(rows.get(key)));
  return rows.get(key);
}

const truncated = json => json.slice(0, 40);

describe('a full disk', () => {
  test('fails a save whole, and keeps its draft for another try', async () => {
    const { phone } = await readyToSubmit();
    const [stored, { rows }] = [diskOf(phone), phone.state()];
    const mend = inject(phone, 'storage.setMany', diskFull);
    expect(await submitPrestart(phone.desk(), 'dt12').catch(explain)).toBe(
      NOT_SAVED,
    );
    expect(diskOf(phone)).toEqual(stored);
    expect(phone.state().rows).toBe(rows);

    mend();
    await submitPrestart(phone.desk(), 'dt12');
    expect(phone.queue().map(item => item.kind)).toEqual([
      'photo',
      'prestart',
      'defect',
    ]);
  });

  test('flags a draft as unsaved until the next save that works', async () => {
    const { phone, clock } = await readyToSubmit();
    injectOnce(phone, 'storage.setMany', diskFull);
    await fillDraft(phone, drafts.prestart, 'dt12', { smu: '5001' });
    expect(phone.state().status.draftUnsaved).toBe(true);

    await clock.run(logTime(phone, 'job'));
    expect(phone.state().status.draftUnsaved).toBe(false);
    await phone.restart();
    expect(phone.rows(drafts.prestart)).toMatchObject([{ smu: '5001' }]);
  });

  test('after a send backs off, and ends with one record', async () => {
    const { phone, clock, company } = await memorySite();
    let mend;
    let tries;
    injectOnce(phone, 'office.write', proceed => {
      mend = inject(phone, 'storage.setMany', diskFull);
      tries = logOf(phone, 'storage.setMany');
      return proceed();
    });
    const id = await reportDefect(phone);
    await clock.advance(15 * MINUTE);
    expect(idsOf(phone.queue())).toEqual([id]);
    expect(tries.length).toBeLessThan(10);

    mend();
    await clock.advance(10 * MINUTE);
    expect(phone.queue()).toEqual([]);
    expect(idsOf(await company.all('defects'))).toEqual([id]);
  });
});

test('a kill between a save’s write and its removal brings no draft back', async () => {
  const { phone } = await readyToSubmit();
  injectOnce(phone, 'storage.removeMany', phone.kill);
  submitPrestart(phone.desk(), 'dt12');
  await phone.death;
  await phone.restart();
  expect(phone.rows(drafts.prestart)).toEqual([]);
  expect(phone.queue()).toHaveLength(3);

  await beginPrestart(phone.desk(), 'dt12');
  await phone.restart();
  expect(phone.rows(drafts.prestart)).toMatchObject([{ smu: '' }]);
});

test('a draft too large to store keeps no other draft from being saved', async () => {
  const { phone } = await readyToSubmit();
  const key = await beginDefect(phone.desk(), { assetId: 'dt12' });
  await fillDraft(phone, drafts.defect, key, { description: 'x'.repeat(2e6) });
  await fillDraft(phone, drafts.prestart, 'dt12', { smu: '5001' });
  expect(phone.state().status.draftUnsaved).toBe(true);
  await phone.restart();
  expect(phone.rows(drafts.prestart)).toMatchObject([{ smu: '5001' }]);
});

describe('a corrupt row', () => {
  test.each([
    ['cut short', truncated],
    ['empty', () => ''],
    ['null', () => 'null'],
    ['of the wrong shape', () => '{"format":1,"row":{"seq":"one"}}'],
  ])(
    'that is %s is counted and left as it is, with its photo, and the rest goes',
    async (_, corrupt) => {
      const { phone, company } = await memorySite();
      await phone.setSignal(false);
      const harmed = await reportDefect(phone, { photos: ['jpeg'] });
      const sound = await reportDefect(phone);
      const remains = tamper(phone, `outbox.defect/${harmed}`, corrupt);
      await phone.restart();
      await phone.setSignal(true);

      expect(phone.state().status).toMatchObject({
        stage: 'open',
        damagedRows: 1,
      });
      expect(idsOf(await company.all('defects'))).toEqual([sound]);
      expect(Object.values(diskOf(phone))).toContain(remains);
      expect(phone.files.kept()).toHaveLength(1);
    },
  );

  test('is set aside before its key is used again', async () => {
    const { phone } = await readyToSubmit();
    const remains = tamper(phone, 'prestartDrafts/', truncated);
    await phone.restart();
    await doPrestart(phone);
    expect(Object.values(diskOf(phone))).toContain(remains);
  });

  test('that held a lock still locks its machine', async () => {
    const { phone } = await readyToSubmit();
    await submitPrestart(phone.desk(), 'dt12');
    await phone.setSignal(true);
    await phone.setSignal(false);
    tamper(phone, '/locks/', truncated);
    await phone.restart();
    expect(selectIsLocked(phone.state(), 'dt12')).toBe(true);
  });

  test('that held a machine counts once, and is downloaded again', async () => {
    const { phone } = await readyToSubmit();
    tamper(phone, `assets/${packOf('dt12')}`, truncated, 'goline-fleet');
    await phone.restart();
    expect(phone.state().status.damagedRows).toBe(1);
    await phone.setSignal(true);
    expect(idsOf(phone.rows(tables.assets))).toContain('dt12');
  });
});

test.each(['phone/session', '/jobs/', 'outbox.defect'])(
  'a newer format in %s stops the app, which writes nothing',
  async part => {
    const { phone, clock } = await readyToSubmit();
    await reportDefect(phone);
    tamper(phone, part, json => json.replace('"format":1', '"format":2'));
    const stored = diskOf(phone);
    await phone.restart();
    await phone.setSignal(true);
    await phone.runtime.logCrash(new Error('Oops'), false);
    await clock.advance(MINUTE);

    expect(phone.state().status.stage).toBe('newerFormat');
    expect(diskOf(phone)).toEqual(stored);
    expect(phone.files.kept()).toHaveLength(1);
  },
);

test.each(['storage.getAllKeys', 'storage.getMany'])(
  'a failure of %s is not taken for an empty store',
  async name => {
    const { phone, user } = await readyToSubmit();
    const stored = diskOf(phone);
    const mend = inject(phone, name, () =>
      Promise.reject(new Error('I/O error')),
    );
    await phone.restart();
    expect(phone.state().status.stage).toBe('unreadable');
    expect(diskOf(phone)).toEqual(stored);

    mend();
    await phone.runtime.start();
    expect(phone.rows(drafts.prestart)).toMatchObject([FAILED_BRAKES]);
    expect(await phone.backend.accounts.currentUid()).toBe(user.uid);
  },
);

test('after 30 days the phone lets go of what the office has, and of nothing else', async () => {
  const { phone, clock } = await memorySite();
  await clock.run(doPrestart(phone, { fails: 'brakes', photos: ['sent'] }));
  await phone.setSignal(false);
  await doPrestart(phone, {
    assetId: 'dt14',
    fails: 'hoses',
    photos: ['unsent'],
  });
  const key = await beginDefect(phone.desk(), { assetId: 'wc1' });
  await fillDraft(phone, drafts.defect, key, { photos: ['drafted'] });
  const [queue, [, ...files]] = [phone.queue(), phone.files.kept()];

  phone.skew = 29 * DAY;
  await phone.restart();
  expect(phone.rows(tables.prestarts)).toHaveLength(1);
  phone.skew = 400 * DAY;
  await phone.restart();
  expect(phone.rows(tables.prestarts)).toEqual([]);
  expect(phone.files.kept()).toEqual(files);
  expect(phone.queue()).toEqual(queue);
  expect(selectIsLocked(phone.state(), 'dt12')).toBe(true);
});
