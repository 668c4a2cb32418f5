import { DAY } from '../../src/domain/time';
import {
  HistoryPage,
  HomePage,
  JobPage,
  QueuePage,
  RecordPage,
  SheetPage,
} from '../pages';
import {
  item,
  job,
  PAD,
  serviceTemplate,
  sheet,
  task,
} from '../support/samples';
import { expect, test } from './support/phones';

test('a job of three tasks is done offline, across a restart, and arrives once', async ({
  phone,
  fitter,
  company,
}) => {
  const tasks = [
    task('front', 'Front axle', 'truck-service'),
    task('rear', 'Rear axle', 'truck-service'),
    task('wash', 'Wash down'),
  ];
  await company.put({ jobs: [job('a', fitter.uid, { tasks })] });
  const home = await phone.signIn(fitter);
  await expect(home.text('Ready offline')).toBeVisible();
  await phone.goOffline();

  const detail = await home.job('500 hour service');
  await (await (await detail.sheet('Front axle')).fillIn('14,25')).complete();
  await expect(detail.text('33% complete')).toBeVisible();
  const rear = await (await detail.sheet('Rear axle')).tick('Change oil');
  await rear.tap('Save draft');
  await expect(detail.card('Rear axle')).toContainText('1 of 3 answered');

  await (
    await (await phone.restart()).job('500 hour service')
  ).sheet('Rear axle');
  await expect(rear.box('Change oil')).toBeChecked();
  await rear.tap('Complete task');
  await expect(rear.card('Inspect belts')).toContainText(
    'Tick it, or add a note saying why not.',
  );
  await rear.note('Inspect belts', 'Guard seized');
  await rear.measure('Pad thickness', '6.5');
  const form = await rear.logDefect('Pad thickness');
  await expect(form.field('Description')).toHaveValue(
    'Pad thickness: 6.5 mm. Expected 8 to 30 mm',
  );
  await (
    await form.takePhoto()
  ).save({ severity: 'high', component: 'Brakes (4250)' }, SheetPage);

  await rear.tap('Complete task');
  for (const title of ['Out of range', 'Skipped', 'Defects raised'])
    await expect(rear.heading(title)).toBeVisible();
  await rear
    .button('Confirm and complete')
    .evaluate(button => [1, 2].forEach(() => button.click()));

  const wash = await (await rear.as(JobPage)).sheet('Wash down');
  await wash.field('Notes').fill('Washed and greased');
  await (await wash.complete()).setStatus('Completed');
  const done = await detail.sheet('Rear axle', RecordPage);
  await expect(done.text('Frank Doyle')).toBeVisible();
  await expect(done.text('“Guard seized”')).toBeVisible();

  await (await done.back(JobPage)).back(HomePage);
  await phone.goOnline();
  await home.synced();
  await expect(home.text('Job was updated by the office')).toBeHidden();
  await expect(home.row('500 hour service')).toContainText('Completed');
  expect(await company.get('jobs', 'a')).toMatchObject({
    status: 'completed',
    percentComplete: 100,
    tasks: tasks.map(({ id }) => ({ id, status: 'done' })),
  });
  expect(
    (await company.all('serviceSheets')).map(each => each.taskId).sort(),
  ).toEqual(['front', 'rear', 'wash']);
  expect(await company.all('defects')).toMatchObject([
    { jobId: 'a', photoIds: [(await company.all('photos'))[0].id] },
  ]);
});

test('a measurement shows its last value in the same unit, and takes what people type', async ({
  phone,
  fitter,
  company,
}) => {
  const inches = {
    answers: [{ itemId: 'pad', ...PAD, unit: 'in', value: 0.5 }],
  };
  await company.put({
    jobs: [job('a', fitter.uid)],
    serviceSheets: [
      sheet('old', Date.UTC(2025, 2, 14, 12), 14.1, { smu: 4500 }),
      sheet('imperial', Date.now() - DAY, 0, inches),
    ],
  });
  const open = await (
    await (await phone.signIn(fitter)).job('Ready offline')
  ).sheet('Engine and brakes');
  const card = open.card('Pad thickness');

  await open.measure('Pad thickness', '12.875');
  await expect(card).toContainText(
    /Last 14.1 mm · −1.225 mm.*Mar 2025 · SMU 4,500 h/,
  );
  await open.measure('Pad thickness', '-0,5');
  await expect(card).toContainText('Below range');
  await (
    await open.measure('Pad thickness', '12,875')
  )
    .field('Pad thickness')
    .blur();
  await expect(card).toContainText('“12,875” could be 12875 or 12.875.');
  await (await open.tap('Asset history')).as(HistoryPage);
});

test('a draft outlives a new version and a reassignment, and can be edited until it is sent', async ({
  phone,
  fitter,
  company,
}) => {
  await company.put({ jobs: [job('a', fitter.uid)] });
  const home = await phone.signIn(fitter);
  const open = await (
    await (await home.job('500 hour service')).sheet('Engine and brakes')
  ).fillIn();
  await company.put({
    templates: [
      serviceTemplate({
        version: 2,
        items: [item('new', 'Engine', 'Sample oil')],
      }),
    ],
  });
  await company.editJob('a', { assignedTo: 'mele' });
  await expect(open.text('This job is no longer yours')).toBeVisible();

  await phone.goOffline();
  await phone.set({ clockOffsetHours: 30 });
  await (
    await (await phone.restart()).open('Engine and brakes on DT-012', SheetPage)
  ).complete(HomePage);
  await (await home.queue()).tap('Edit');
  await (
    await (await open.shown()).measure('Pad thickness', '13')
  ).complete(QueuePage);

  await phone.goOnline();
  await expect
    .poll(() => company.all('serviceSheets'))
    .toMatchObject([
      {
        templateVersion: 1,
        answers: [{ checked: true }, { checked: true }, { value: 13 }],
      },
    ]);
});

test('in a sheet of 300 items one can jump, resume, and answer without redrawing other rows', async ({
  phone,
  fitter,
  company,
}) => {
  const items = Array.from({ length: 300 }, (_, at) =>
    item(`i${at}`, `Zone ${Math.floor(at / 50)}`, `Check ${at}`),
  );
  await company.put({
    jobs: [job('a', fitter.uid)],
    templates: [serviceTemplate({ items })],
  });
  const home = await phone.signIn(fitter);
  await expect(home.text('Ready offline')).toBeVisible();
  await phone.goOffline();
  const open = await (
    await home.job('500 hour service')
  ).sheet('Engine and brakes');

  // React gives an element a new props object each time that it is drawn.
  const propsOf = element =>
    element[Object.keys(element).find(key => key.startsWith('__reactProps'))];
  const watched = [
    open.box('Check 1'),
    open.box('Check 2'),
    open.button('Complete task'),
  ];
  await open.tick('Check 0');
  const before = await Promise.all(
    watched.map(each => each.evaluateHandle(propsOf)),
  );
  await open.tick('Check 1');
  await expect(open.text('2 of 300 answered')).toBeVisible();
  const now = await Promise.all(
    watched.map(each => each.evaluateHandle(propsOf)),
  );
  expect(
    await phone.page.evaluate(
      ([a, b]) => a.map((props, at) => props !== b[at]),
      [before, now],
    ),
  ).toEqual([true, false, false]);
  expect(await phone.page.getByRole('checkbox').count()).toBeLessThan(30);

  await open.tap('Sections');
  await open.dialog.getByText('Zone 4').click();
  await expect(open.box('Check 200')).toBeInViewport();
  await open.tick('Check 200');
  await (await open.tap('Sections')).dialog.getByText('Zone 1').click();
  await expect(open.box('Check 50')).toBeInViewport();
  await open.tap('Next unanswered');
  await expect(open.box('Check 201')).toBeInViewport();

  await (await phone.restart()).open('Engine and brakes on DT-012', SheetPage);
  await expect(open.box('Check 200')).toBeInViewport();
});
