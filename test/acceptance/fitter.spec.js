import { set, subDays } from 'date-fns';

import { DAY } from '../../src/domain/time';
import { expect, test } from '../browser/support/phones';
import { HomePage, JobPage, SheetPage } from '../pages';
import { defect, job, sheet, shift } from '../support/samples';

test('acceptance 5: a fitter with no jobs is told so', async ({
  phone,
  fitter,
}) => {
  const home = await phone.signIn(fitter);
  await expect(home.text('No jobs assigned today')).toBeVisible();
  await expect(home.button('Start shift')).toBeHidden();
});

test('acceptance 6: a defect from a sheet is linked to job, asset and component', async ({
  phone,
  fitter,
  company,
}) => {
  await company.put({ jobs: [job('a', fitter.uid)] });
  const home = await phone.signIn(fitter);
  const open = await (
    await home.job('500 hour service')
  ).sheet('Engine and brakes');
  const form = await open.logDefect('Inspect belts');
  await form.save(
    { description: 'Fan belt is fraying', component: 'Engine (1000)' },
    SheetPage,
  );

  await expect(open.card('Inspect belts')).toContainText('Fan belt is fraying');
  await expect
    .poll(() => company.all('defects'))
    .toMatchObject([
      {
        jobId: 'a',
        assetId: 'dt12',
        componentId: 'eng',
        sourceItemId: 'belts',
      },
    ]);
});

test('acceptance 7: starting a timer on another job closes the first', async ({
  phone,
  fitter,
  company,
}) => {
  await company.put({
    jobs: [job('a', fitter.uid), job('b', fitter.uid, { type: 'Tyre change' })],
  });
  const home = await phone.signIn(fitter);
  const first = await home.job('500 hour service');
  await first.tap('Start timer');
  await expect(first.button('Stop timer')).toBeVisible();
  await phone.set({ clockOffsetHours: 0.5 });

  await phone.restart();
  await expect(home.card('Timer')).toContainText(/Timer running: 3[01] min/);
  const second = await home.job('Tyre change');
  await second.tap('Start timer');

  await expect(second.button('Stop timer')).toBeVisible();
  await expect
    .poll(() => company.all('timeEntries'))
    .toMatchObject([
      { jobId: 'a', source: 'timer', minutes: expect.closeTo(30, -0.5) },
    ]);
});

test('acceptance 8: an overlapping manual entry is refused', async ({
  phone,
  fitter,
  company,
}) => {
  const at = hours => set(subDays(Date.now(), 1), { hours, minutes: 0 });
  await company.put({ jobs: [job('a', fitter.uid)] });
  const home = await phone.signIn(fitter);
  const detail = await home.job('500 hour service');
  await detail.addTime(at(8), at(10));
  await expect(detail.card('Time logged')).toContainText('2 h');

  await detail.addTime(at(9), at(11));
  await expect(
    detail.text(
      'This overlaps your entry for Yesterday, 08:00–10:00 (DT-012 500 hour service).',
    ),
  ).toBeVisible();
  await (await (await detail.back(JobPage)).back(HomePage)).synced();
  expect(await company.all('timeEntries')).toMatchObject([
    { minutes: 120, source: 'manual' },
  ]);
});

test('acceptance 9: a job with an open task cannot be completed', async ({
  phone,
  fitter,
  company,
}) => {
  const tasks = [
    { id: 'service', title: 'Engine and brakes', status: 'done' },
    { id: 'wash', title: 'Wash down', status: 'todo' },
  ];
  await company.put({ jobs: [job('a', fitter.uid, { tasks })] });
  const detail = await (await phone.signIn(fitter)).job('500 hour service');
  await detail.setStatus('Completed');

  await expect(detail.dialog.getByRole('alert')).toContainText(
    'Finish every task first. Still to do: • Wash down',
  );
  await expect(detail.dialog).not.toContainText('Engine and brakes');
  expect(await company.get('jobs', 'a')).toMatchObject({ status: 'assigned' });
});

test('acceptance 11: asset history lists newest first', async ({
  phone,
  fitter,
  company,
}) => {
  const ago = days => Date.now() - days * DAY;
  const done = (id, type, days) =>
    job(id, 'mele', {
      type,
      status: 'completed',
      tasks: [],
      updatedAt: ago(days),
    });
  await company.put({
    jobs: [
      done('old', 'REPLACE STARTER', 90),
      done('new', 'CHANGE TYRE POS 3', 2),
    ],
    serviceSheets: [sheet('s', ago(30), 14)],
    defects: [defect('d', ago(5), { status: 'closed' })],
    shifts: [shift('r', ago(60), 4700)],
  });
  await phone.page.setViewportSize({ width: 390, height: 1400 });
  const history = await (await phone.signIn(fitter)).historyOf('DT-012');

  await expect
    .poll(history.entries)
    .toEqual(
      [
        'CHANGE TYRE POS 3',
        'L/H MIRROR CRACKED',
        'Brake inspection',
        '4,700 to 4,701 h',
        'REPLACE STARTER',
      ].map(words => expect.stringContaining(words)),
    );
});
