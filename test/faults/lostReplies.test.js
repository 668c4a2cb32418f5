import { setProgress } from '../../src/data/commands/jobs';
import { selectIsLocked } from '../../src/data/selectors/assets';
import { selectOpenShift } from '../../src/data/selectors/shifts';
import { tables } from '../../src/data/tables';
import { MINUTE } from '../../src/domain/time';
import {
  closeShift,
  correctStart,
  doPrestart,
  doSheet,
  logTime,
  reportDefect,
  reportIssue,
} from '../support/work';
import {
  emulatorSite,
  injectOnce,
  memorySite,
  nextCommit,
  replyAfter,
  SECOND,
} from './site';

test('a write whose reply is dropped ends as one synced record, for each kind', async () => {
  const { phone, company, proxy, clock } = await emulatorSite();
  const progress = { status: 'in_progress', percentComplete: 70 };
  const kinds = [
    ['prestarts', () => doPrestart(phone), { startSmu: 5000 }],
    [
      'shifts',
      () => correctStart(phone, '5002'),
      { startSmu: 5002, originalStartSmu: 5000 },
    ],
    ['shifts', () => closeShift(phone, '5002.5'), { finishSmu: 5002.5 }],
    ['defects', () => reportDefect(phone), { status: 'open' }],
    ['jobs', () => setProgress(phone.desk(), 'job', progress), progress],
    [
      'serviceSheets',
      () => doSheet(phone, 'job', 'service'),
      { taskId: 'service' },
    ],
    ['timeEntries', () => logTime(phone, 'job'), { minutes: 30 }],
    ['issueReports', () => reportIssue(phone), { text: 'The torch stays on' }],
    [
      'photos',
      () => reportDefect(phone, { photos: ['jpeg'] }),
      { uploadState: 'uploaded' },
    ],
  ];
  for (const [collection, act, fields] of kinds) {
    nextCommit(proxy, 'loseReply');
    await clock.run(act());
    expect(await company.all(collection)).toMatchObject([fields]);
    expect(phone.queue()[0]).toMatchObject({
      syncState: 'pending',
      mayHaveLanded: true,
    });

    await clock.advance(5 * SECOND);
    expect(phone.queue()).toEqual([]);
    expect(await company.all(collection)).toMatchObject([fields]);
  }
  expect(phone.rows(tables.notices)).toEqual([]);
});

test.each([
  [
    'a correction',
    phone => correctStart(phone, '5100'),
    { status: 'open', startSmu: 5100 },
  ],
  [
    'the close',
    phone => closeShift(phone, '5001'),
    { status: 'closed', finishSmu: 5001 },
  ],
])(
  'a timed-out opening that arrives after %s overwrites nothing',
  async (_, edit, later) => {
    const { phone, company, proxy, clock } = await emulatorSite();
    let lateOpening;
    injectOnce(phone, 'office.write', proceed => (lateOpening = proceed()));
    nextCommit(proxy, 'hold');
    await doPrestart(phone);
    await edit(phone);
    await clock.advance(MINUTE);
    expect(phone.queue()).toEqual([]);

    proxy.release();
    await expect(lateOpening).rejects.toMatchObject({ kind: 'denied' });
    await phone.syncNow();
    expect(await company.all('shifts')).toMatchObject([later]);
    expect(phone.rows(tables.shifts)).toMatchObject([later]);
    expect([...phone.queue(), ...phone.rows(tables.notices)]).toEqual([]);
  },
);

test('a defect that the office closes before the retry ends synced, closed and unlocked', async () => {
  const { phone, company, proxy, clock } = await emulatorSite();
  nextCommit(proxy, 'loseReply');
  const id = await clock.run(reportDefect(phone, { severity: 'critical' }));
  await company.update('defects', id, { status: 'closed' });
  expect(selectIsLocked(phone.state(), 'dt12')).toBe(true);

  await clock.advance(5 * SECOND);
  expect(phone.queue()).toEqual([]);
  expect(await company.all('defects')).toMatchObject([{ status: 'closed' }]);
  expect(phone.rows(tables.defects)).toMatchObject([{ id, status: 'closed' }]);
  expect(selectIsLocked(phone.state(), 'dt12')).toBe(false);
});

test('a shift closed on two phones keeps the first close, and shows both readings', async () => {
  const { phone, phoneOf, user, company, clock } = await emulatorSite();
  await clock.run(doPrestart(phone));
  const spare = await phoneOf(user);
  await phone.setSignal(false);
  await closeShift(phone, '5000.9');
  await clock.run(closeShift(spare, '5000.4'));
  await phone.setSignal(true);

  expect(await company.all('shifts')).toMatchObject([{ finishSmu: 5000.4 }]);
  expect(phone.queue()).toEqual([]);
  expect(phone.rows(tables.notices)).toMatchObject([
    {
      title: 'Shift was ended on another phone',
      lines: [
        expect.stringContaining('5,000.4'),
        expect.stringContaining('5,000.9'),
      ],
    },
  ]);
});

describe('a late reply does not undo what was downloaded meanwhile', () => {
  test('a closed defect', async () => {
    const { phone, company, clock } = await memorySite();
    injectOnce(phone, 'office.write', replyAfter(clock, 20 * SECOND));
    const id = await clock.run(reportDefect(phone, { severity: 'critical' }));
    await company.update('defects', id, { status: 'closed' });
    await clock.advance(20 * SECOND);
    expect(phone.queue()).toEqual([]);
    expect(phone.rows(tables.defects)).toMatchObject([{ status: 'closed' }]);
  });

  test('a shift ended on another phone', async () => {
    const { phone, phoneOf, user, clock } = await memorySite();
    await clock.run(doPrestart(phone));
    injectOnce(phone, 'office.edit', replyAfter(clock, 20 * SECOND));
    await clock.run(correctStart(phone, '5001'));
    await clock.run(closeShift(await phoneOf(user), '5001'));
    await phone.syncNow();
    await clock.advance(20 * SECOND);
    expect(phone.queue()).toEqual([]);
    expect(selectOpenShift(phone.state())).toBeUndefined();
  });

  test('a lifted lock', async () => {
    const { phone, company, clock } = await memorySite();
    const id = await clock.run(reportDefect(phone, { severity: 'critical' }));
    injectOnce(phone, 'office.list', replyAfter(clock, 20 * SECOND));
    phone.desk().sync.refreshAsset('dt12');
    await company.update('defects', id, { status: 'closed' });
    await clock.advance(20 * SECOND);
    expect(selectIsLocked(phone.state(), 'dt12')).toBe(false);
  });
});
