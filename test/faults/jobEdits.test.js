import { Timestamp } from 'firebase-admin/firestore';

import { setProgress } from '../../src/data/commands/jobs';
import { selectJob } from '../../src/data/selectors/jobs';
import { tables } from '../../src/data/tables';
import { MINUTE } from '../../src/domain/time';
import { noSignal } from '../support/headlessPhone';
import { doSheet, logTime } from '../support/work';
import {
  emulatorSite,
  idsOf,
  inject,
  injectOnce,
  loseReply,
  memorySite,
  nextCommit,
  replyAfter,
  SECOND,
} from './site';

const HOLD = {
  status: 'on_hold',
  percentComplete: 60,
  holdNote: 'Waiting for filters',
};
const COMPLETED = { status: 'completed', percentComplete: 100 };
const THE_OFFICES = { status: 'assigned', percentComplete: 5 };
const FIRST_TASK_DONE = { tasks: [{ status: 'done' }, { status: 'todo' }] };

const mark = (phone, progress) => setProgress(phone.desk(), 'job', progress);

async function expectSettled({ phone, company }, job, notices = 0) {
  expect(phone.queue()).toEqual([]);
  expect(await company.get('jobs', 'job')).toMatchObject(job);
  expect(selectJob(phone.state(), 'job')).toMatchObject(job);
  expect(phone.rows(tables.notices)).toHaveLength(notices);
}

test('several offline edits are no conflict, though every reply is lost once', async () => {
  const site = await emulatorSite();
  const { phone, clock } = site;
  await phone.setSignal(false);
  await doSheet(phone, 'job', 'service');
  await mark(phone, HOLD);
  await phone.restart();
  await doSheet(phone, 'job', 'wash');
  await mark(phone, COMPLETED);
  let edits = 0;
  inject(phone, 'office.edit', proceed =>
    edits++ % 2 ? proceed() : loseReply(proceed),
  );
  await phone.setSignal(true);
  await clock.advance(MINUTE);
  await expectSettled(site, {
    ...COMPLETED,
    tasks: [{ status: 'done' }, { status: 'done' }],
  });
});

test('in a real conflict the office wins, the task is still done, and the note and sheet are kept', async () => {
  const site = await emulatorSite();
  const { phone, company } = site;
  await phone.setSignal(false);
  const sheetId = await doSheet(phone, 'job', 'service');
  await mark(phone, HOLD);
  await company.editJob('job', THE_OFFICES);
  await phone.setSignal(true);
  await phone.restart();

  await expectSettled(site, { ...THE_OFFICES, ...FIRST_TASK_DONE }, 1);
  expect(idsOf(await company.all('serviceSheets'))).toEqual([sheetId]);
  expect(phone.rows(tables.notices)).toMatchObject([
    {
      title: 'Job was updated by the office',
      lines: [
        expect.stringContaining('5% complete'),
        'Your hold note: Waiting for filters',
      ],
    },
  ]);
});

test('a run of finished tasks never hides an office change from the edits behind it', async () => {
  const site = await memorySite();
  const { phone, company } = site;
  await phone.setSignal(false);
  await doSheet(phone, 'job', 'service');
  await doSheet(phone, 'job', 'wash');
  await mark(phone, COMPLETED);
  await company.editJob('job', THE_OFFICES);
  await phone.setSignal(true);
  await expectSettled(
    site,
    { ...THE_OFFICES, tasks: [{ status: 'done' }, { status: 'done' }] },
    1,
  );
});

test('an edit made after seeing the office’s change stands, even behind an older task', async () => {
  const site = await emulatorSite();
  const { phone, company } = site;
  const mend = inject(phone, 'photoStore.put', noSignal);
  await doSheet(phone, 'job', 'service', { photos: ['jpeg'] });
  await company.editJob('job', THE_OFFICES);
  await phone.syncNow();
  await mark(phone, HOLD);
  mend();
  await phone.syncNow();
  await expectSettled(site, { ...HOLD, ...FIRST_TASK_DONE }, 1);
});

test('an office change between a transaction’s read and its commit wins', async () => {
  const site = await emulatorSite();
  const { phone, company, proxy, clock } = site;
  nextCommit(proxy, 'hold');
  await clock.run(mark(phone, HOLD));
  await company.editJob('job', THE_OFFICES);
  proxy.release();
  await clock.advance(5 * SECOND);
  await expectSettled(site, THE_OFFICES, 1);
});

test.each([
  [
    'given to someone else',
    company => company.editJob('job', { assignedTo: 'mele' }),
  ],
  ['removed', company => company.remove('jobs', 'job')],
])(
  'when a job has been %s, its sheet and hours still go and nothing fails',
  async (fate, change) => {
    const { phone, company } = await emulatorSite();
    await phone.setSignal(false);
    const sheetId = await doSheet(phone, 'job', 'service');
    await mark(phone, HOLD);
    const entryId = await logTime(phone, 'job');
    await change(company);
    await phone.setSignal(true);

    expect([phone.queue(), phone.rows(tables.jobs)]).toEqual([[], []]);
    expect(idsOf(await company.all('serviceSheets'))).toEqual([sheetId]);
    expect(idsOf(await company.all('timeEntries'))).toEqual([entryId]);
    expect(phone.rows(tables.notices)).toMatchObject([
      {
        lines: [
          expect.stringContaining(fate),
          'Your hold note: Waiting for filters',
        ],
      },
    ]);
  },
);

test('updatedAt keeps its microseconds through the store: none apart applies, one apart conflicts', async () => {
  const site = await emulatorSite();
  const { phone, company } = site;
  const stamp = micros =>
    company.update('jobs', 'job', {
      updatedAt: new Timestamp(1_700_000_000, micros * 1000),
    });
  for (const [moved, progress] of [
    [0, HOLD],
    [1, THE_OFFICES],
  ]) {
    await stamp(123_457);
    await phone.syncNow();
    await phone.setSignal(false);
    await mark(phone, progress);
    await phone.restart();
    expect(phone.queue()[0].record.base).toBe(1_700_000_000_123.457);
    await stamp(123_457 + moved);
    await phone.setSignal(true);
    await expectSettled(site, HOLD, moved);
  }
});

describe.each([
  ['changes', { priority: 1 }, [{ priority: 1, ...HOLD }]],
  ['reassigns', { assignedTo: 'mele' }, []],
])('when the office %s a job just after an edit', (_, change, shown) => {
  test.each([
    ['before', 0],
    ['after', 10 * SECOND],
  ])(
    'the phone shows it, with the download arriving %s the edit’s reply',
    async (__, lag) => {
      const { phone, company, clock } = await emulatorSite();
      inject(phone, 'office.list', replyAfter(clock, lag));
      injectOnce(phone, 'office.edit', async proceed => {
        await proceed();
        await clock.waitFor(company.editJob('job', change));
        phone.desk().sync.refresh(['jobs']);
        await clock.sleep(5 * SECOND);
      });
      await mark(phone, HOLD);
      await clock.advance(2 * MINUTE);
      expect(phone.rows(tables.jobs)).toMatchObject(shown);
    },
  );
});
