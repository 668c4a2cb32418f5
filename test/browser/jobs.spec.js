import { DAY, HOUR } from '../../src/domain/time';
import { HomePage, JobPage, QueuePage } from '../pages';
import { defect, job, task } from '../support/samples';
import { expect, test } from './support/phones';

test('today’s jobs are sorted, arrive live, and are ready offline only when they are', async ({
  phone,
  fitter,
  company,
}) => {
  const mine = (type, fields) => job(type, fitter.uid, { type, ...fields });
  await company.put({
    jobs: [
      mine('Later today'),
      mine('Overdue', { scheduledStart: Date.now() - 3 * DAY }),
      mine('Next week', { priority: 1, scheduledStart: Date.now() + 7 * DAY }),
    ],
    defects: [
      defect('d', Date.now(), { assetId: 'wc1', severity: 'critical' }),
    ],
  });
  const home = await phone.signIn(fitter);
  await company.put({
    jobs: [
      mine('Breakdown', {
        priority: 1,
        assetId: 'wc1',
        tasks: [task('t', 'Test', 'unpublished')],
      }),
    ],
  });

  await expect
    .poll(() => home.topToBottom(home.row('Priority')))
    .toEqual(
      [
        /^WC-001 Assigned Breakdown.*Do not operate$/,
        /Overdue.*Ready offline$/,
        /Later today.*Ready offline$/,
      ].map(expect.stringMatching),
    );
  await (await home.job('Breakdown')).tap('Open service sheet');
  await expect(
    home.text('This task’s sheet is not on this phone'),
  ).toBeVisible();
});

test('the office’s change wins, and its notice keeps the hold note until dismissed', async ({
  phone,
  fitter,
  company,
}) => {
  await company.put({ jobs: [job('a', fitter.uid)] });
  const home = await phone.signIn(fitter);
  await phone.goOffline();
  const detail = await home.job('500 hour service');
  await (await (await detail.sheet('Engine and brakes')).fillIn()).complete();
  await detail.setStatus('On hold');
  await expect(detail.dialog).toContainText('Say why the job is on hold.');
  await (await detail.reply('Cancel')).setStatus('On hold', 'No wash bay free');

  await company.editJob('a', { status: 'in_progress', percentComplete: 15 });
  await phone.goOnline();
  await expect(detail.text(/Your hold note: No wash bay free/)).toBeVisible();
  expect(await company.get('jobs', 'a')).toMatchObject({
    status: 'in_progress',
    percentComplete: 15,
    tasks: [{ status: 'done' }, { status: 'todo' }],
  });
  expect(await company.all('serviceSheets')).toHaveLength(1);

  await phone.restart();
  await expect(home.text('Job was updated by the office')).toBeVisible();
  await home.tap('Dismiss');
  await expect(home.text('Job was updated by the office')).toBeHidden();
});

test('a timer left overnight asks when work stopped, and sign-out names it', async ({
  phone,
  fitter,
  company,
}) => {
  await company.put({ jobs: [job('a', fitter.uid)] });
  const home = await phone.signIn(fitter);
  const detail = await (await home.job('500 hour service')).tap('Start timer');
  const settings = await (
    await (await detail.back(HomePage)).settings()
  ).tap('Sign out');
  await expect(settings.dialog).toContainText('The running timer');

  await phone.set({ clockOffsetHours: 20 });
  await (await phone.restart()).tap('Stop timer');
  await expect(home.dialog).toContainText('When did work stop?');
  await home.reply('Save time');
  await expect(home.dialog).toContainText('Choose when work stopped.');
  await (
    await detail.pickMoment('Work stopped', Date.now() + 3 * HOUR)
  ).reply('Save time');
  await expect
    .poll(() => company.all('timeEntries'))
    .toMatchObject([{ minutes: expect.closeTo(180, -0.5) }]);
});

test('a manual entry is checked against downloaded ones, may touch them, and can be edited', async ({
  phone,
  fitter,
  company,
}) => {
  const at = hours => Math.floor(Date.now() / DAY - 3) * DAY + hours * HOUR;
  await company.put({
    jobs: [job('a', fitter.uid)],
    timeEntries: [
      {
        id: 'e',
        jobId: 'gone',
        userId: fitter.uid,
        startAt: at(20),
        endAt: at(23),
        minutes: 180,
        source: 'manual',
      },
    ],
  });
  const home = await phone.signIn(fitter);
  await phone.goOffline();
  const detail = await (
    await home.job('500 hour service')
  ).addTime(at(22), at(25));
  await expect(detail.text('This overlaps your entry for')).toBeVisible();
  await (await detail.pickMoment('Start', at(23))).tap('Save time');

  await (
    await (await (await detail.as(JobPage)).back(HomePage)).queue()
  ).tap('Edit');
  await (
    await (await detail.pickMoment('Finish', at(26))).tap('Save time')
  ).as(QueuePage);
  await phone.goOnline();
  await expect
    .poll(async () =>
      (await company.all('timeEntries')).filter(entry => entry.jobId === 'a'),
    )
    .toMatchObject([{ minutes: 180 }]);
});
