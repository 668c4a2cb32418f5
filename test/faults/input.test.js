import { setProgress } from '../../src/data/commands/jobs';
import { tables } from '../../src/data/tables';
import { LIMITS } from '../../src/domain/limits';
import { Refusal } from '../../src/domain/refusal';
import { item, prestartTemplate } from '../support/samples';
import {
  closeShift,
  correctStart,
  doPrestart,
  doSheet,
  reportDefect,
  reportIssue,
} from '../support/work';
import { emulatorSite, idsOf, memorySite, times } from './site';

const PASS = { result: 'pass' };
const TICK = { checked: true };

/** Each text field: its limit, how to fill it in, and where the office has it. */
const FIELDS = [
  {
    limit: LIMITS.description,
    type: (phone, description) => reportDefect(phone, { description }),
    read: ['defects', doc => doc.description],
  },
  {
    limit: LIMITS.note,
    type: (phone, comment) =>
      doPrestart(phone, {
        assetId: 'wc1',
        answers: [PASS, PASS, { result: 'fail', comment }],
      }),
    read: ['prestarts', doc => doc.answers[2].comment],
  },
  {
    limit: LIMITS.note,
    type: (phone, lowSmuReason) =>
      doPrestart(phone, {
        assetId: 'dt14',
        fails: 'brakes',
        smu: '1',
        lowSmuReason,
      }),
    read: ['prestarts', doc => doc.lowSmuReason],
  },
  {
    limit: LIMITS.note,
    type: (phone, reason) => correctStart(phone, '5001', reason),
    read: ['shifts', doc => doc.correctionReason],
  },
  {
    limit: LIMITS.longText,
    type: (phone, notes) => doSheet(phone, 'job', 'wash', { notes }),
    read: ['serviceSheets', doc => doc.notes],
  },
  {
    limit: LIMITS.note,
    type: (phone, holdNote) =>
      setProgress(phone.desk(), 'job', {
        status: 'on_hold',
        percentComplete: 50,
        holdNote,
      }),
    read: ['jobs', doc => doc.holdNote],
  },
  {
    limit: LIMITS.longText,
    type: (phone, text) => reportIssue(phone, { text }),
    read: ['issueReports', doc => doc.text],
  },
];

const KEPT = [
  limit => '🔧'.repeat(limit / 2),
  limit => '油'.repeat(limit),
  () => '🔧'.repeat(LIMITS.descriptionMin),
  () => 'تسرب الزيت, утечка, तेल, e\u0301 👨‍👩‍👧 \u202eabc\u0000\n\tend',
  () => '<script>alert("&amp;")</script> ../a/b\\c ${x} %s __proto__ 1e9 NaN',
];

test('whatever text the app accepts, the rules accept, and the office has it as typed', async () => {
  const { phone, company, clock } = await emulatorSite();
  await doPrestart(phone);
  for (const textOf of KEPT) {
    for (const { limit, type } of FIELDS) await type(phone, textOf(limit));
    await clock.settle();
    expect(phone.queue()).toEqual([]);
    for (const { limit, read } of FIELDS) {
      expect((await company.all(read[0])).map(read[1])).toContain(
        textOf(limit),
      );
    }
  }
  const id = await clock.run(
    reportDefect(phone, { description: 'Half an emoji \ud83d' }),
  );
  expect((await company.get('defects', id)).description).toBe(
    'Half an emoji \ufffd',
  );
});

test.each([
  ['an emoji across the limit', limit => `${'x'.repeat(limit - 1)}🔧`],
  ['a pasted megabyte', () => 'x'.repeat(2 ** 20)],
])('%s is refused at once in every field', async (_, textOf) => {
  const { phone, clock } = await memorySite();
  await clock.run(doPrestart(phone));
  await phone.setSignal(false);
  for (const { limit, type } of FIELDS) {
    await expect(type(phone, textOf(limit))).rejects.toThrow(Refusal);
  }
  expect(phone.queue()).toEqual([]);
});

test.each(['1e9', 'NaN', 'Infinity', '0x10', '9'.repeat(30), '12/3'])(
  '%s is refused at once as a number',
  async typed => {
    const { phone, clock } = await memorySite();
    await expect(doPrestart(phone, { smu: typed })).rejects.toThrow(Refusal);
    await clock.run(doPrestart(phone));
    await phone.setSignal(false);
    await expect(correctStart(phone, typed)).rejects.toThrow(Refusal);
    await expect(closeShift(phone, typed)).rejects.toThrow(Refusal);
    await expect(doSheet(phone, 'job', 'wash', { smu: typed })).rejects.toThrow(
      Refusal,
    );
    await expect(
      doSheet(phone, 'job', 'service', {
        answers: [TICK, TICK, { reading: typed }],
      }),
    ).rejects.toThrow(Refusal);
    expect(phone.queue()).toEqual([]);
  },
);

test('the rules accept numbers and records at the app’s limits', async () => {
  const items = times(LIMITS.items, index =>
    item(`item-${index}`, 'All', 'Check'),
  );
  const { phone, company, clock } = await emulatorSite({
    templates: [prestartTemplate({ items })],
  });
  const sheet = (reading, smu) =>
    doSheet(phone, 'job', 'service', {
      answers: [TICK, TICK, { reading }],
      smu,
    });
  await sheet('-999999999', '999999');
  await sheet('-0', '0');
  const failing = count =>
    items.map((_, index) =>
      index < count
        ? { result: 'fail', comment: '油'.repeat(LIMITS.note) }
        : PASS,
    );
  await expect(
    doPrestart(phone, { answers: failing(300), smu: '999,999' }),
  ).rejects.toThrow('too much text');
  await doPrestart(phone, { answers: failing(240), smu: '999,999' });
  await clock.run(closeShift(phone, '999999'));

  expect(phone.queue()).toEqual([]);
  expect(await company.all('shifts')).toMatchObject([
    { finishSmu: LIMITS.smu },
  ]);
  const values = (await company.all('serviceSheets')).map(
    doc => doc.answers[2].value,
  );
  expect(values.sort()).toEqual([-LIMITS.measurement, 0]);
});

test('slashes in a typed company code reach no path, and cost no work', async () => {
  const { phone, user } = await emulatorSite();
  await phone.expireSignIn();
  const id = await reportDefect(phone);
  for (const companyId of [
    `${user.companyId}/users`,
    `../${user.companyId}`,
    '//',
  ]) {
    await expect(phone.signIn({ ...user, companyId })).rejects.toThrow(
      'company code does not match',
    );
  }
  await phone.signIn(user);
  expect(idsOf(phone.rows(tables.defects))).toEqual([id]);
});
