// What a hurried hand in a glove does by mistake.
import {
  DefectPage,
  HomePage,
  JobPage,
  LockPage,
  PickerPage,
  PrestartPage,
  QueuePage,
  SheetPage,
} from '../pages';
import { job } from '../support/samples';
import { expect, test } from './support/phones';

test('a tap that lands twice counts once', async ({
  phone,
  fitter,
  company,
}) => {
  await company.put({ jobs: [job('a', fitter.uid)] });
  const detail = await (await phone.signIn(fitter)).job('500 hour service');
  await detail.button('Start timer').dblclick({ delay: 100 });
  const open = await (
    await detail.sheet('Engine and brakes')
  ).measure('Pad thickness', '3');
  await open.box('Change oil').dblclick({ delay: 100 });
  await (
    await open.tick('Inspect belts')
  )
    .button('Complete task')
    .dblclick({ delay: 100 });

  await expect(open.heading('Review')).toBeVisible();
  await (await open.back(SheetPage)).back(JobPage);
  await expect(detail.button('Stop timer')).toBeVisible();
  await expect(detail.card('Engine and brakes')).toContainText(
    '3 of 3 answered',
  );
});

test('a fault added in an edit still goes, and locks, if the record left meanwhile', async ({
  phone,
  operator,
  company,
}) => {
  const home = await phone.signIn(operator);
  await phone.goOffline();
  await (await home.shiftOn('DT-012')).back(HomePage);
  await (
    await home.defectOn('DT-014')
  ).save({ description: 'Steering feels heavy' }, HomePage);
  const queue = await home.queue();
  const form = await (
    await queue.tap('Edit', queue.card('Defect on DT-014'))
  ).as(DefectPage);
  await (await form.describe({ severity: 'critical' })).back(QueuePage);
  const prestart = await (
    await queue.tap('Edit', queue.card('Prestart on DT-012'))
  ).as(PrestartPage);

  await phone.goOnline();
  await expect.poll(() => company.all('defects')).toHaveLength(1);
  await (
    await (await prestart.standDown()).back(HomePage)
  ).open('Defect on DT-014 (edit)', DefectPage);
  await (
    await (await form.save({ severity: 'critical' }, LockPage)).back(HomePage)
  ).synced();

  await expect(home.heading('Unfinished')).toBeHidden();
  const defects = (await company.all('defects')).map(
    each => `${each.assetId} ${each.severity}`,
  );
  expect(defects.sort()).toEqual([
    'dt12 critical',
    'dt14 critical',
    'dt14 medium',
  ]);
  expect(await company.all('prestarts')).toHaveLength(1);
});

test('a critical fail can be reported without finishing the check', async ({
  phone,
  operator,
  company,
}) => {
  const prestart = await (
    await (await phone.signIn(operator)).prestartOn('DT-012')
  ).fail('Park brake', 'Rolls away');
  await (await prestart.tap('Report it now')).tap('Save defect');
  await (await prestart.reply('Save and stand it down')).as(LockPage);
  await expect
    .poll(() => company.all('defects'))
    .toMatchObject([
      { description: 'Park brake: Rolls away', severity: 'critical' },
    ]);
});

test('a slip in a correction or a shift’s length is caught, and a cancelled scan stays cancelled', async ({
  phone,
  operator,
}) => {
  const running = await (await phone.signIn(operator)).shiftOn('DT-012');
  await (
    await running.tap('Correct start SMU')
  )
    .field('Start SMU')
    .fill('50012');
  await (await running.tap('Mistyped')).tap('Save correction');
  await expect(running.dialog).toContainText('50,012 h is 45,012 h above');

  await phone.set({ clockOffsetHours: 17, codeInView: 'DT-014' });
  await (
    await (await phone.restart()).activeShift()
  )
    .row('Change machine')
    .click();
  await (
    await (await running.as(PickerPage)).tap('Scan or enter a code')
  ).reply('Cancel');
  await phone.set({ codeInView: 'unknown' });
  await expect(running.text('No machine on this phone')).toBeVisible();
  await expect(running.dialog).toBeHidden();

  const ending = await (await (await phone.restart()).activeShift()).end();
  await ending.field('Length of the shift').fill('70');
  await ending.attempt('5060');
  await expect(
    ending.text('longer than the time since the shift started'),
  ).toBeVisible();
});

test('a sheet’s review shows a doubtful SMU and an unsaved defect, and its SMU keeps its own time', async ({
  phone,
  company,
}) => {
  const user = await company.hire(['operator', 'fitter']);
  await company.put({ jobs: [job('a', user.uid)] });
  const home = await phone.signIn(user);
  const open = await (
    await (await home.job('500 hour service')).sheet('Engine and brakes')
  ).fillIn();
  await (
    await (await open.logDefect('Inspect belts')).describe({ severity: 'high' })
  ).back(SheetPage);
  await open.field('SMU (optional)').fill('50010');
  await open.tap('Complete task');
  await expect(open.text('A defect was begun but not saved')).toBeVisible();
  await expect(
    open.text('The SMU is more than the machine could have run'),
  ).toBeVisible();
  await (await open.back(SheetPage)).field('SMU (optional)').fill('5001');
  await (
    await (await open.back(JobPage)).back(HomePage)
  ).shiftOn('DT-012', '5001');

  await phone.set({ clockOffsetHours: 10 });
  await (
    await (await (await phone.restart()).activeShift()).end()
  ).finishAt('5011', HomePage);
  await (
    await home.open('Engine and brakes on DT-012', SheetPage)
  ).complete(HomePage);
  await expect((await home.startShift()).row('DT-012')).toContainText(
    'Last SMU 5,011 h',
  );
});

test('deleting a sheet takes its job back, and completing a job stops its timer', async ({
  phone,
  fitter,
  company,
}) => {
  await company.put({ jobs: [job('a', fitter.uid)] });
  const home = await phone.signIn(fitter);
  await phone.goOffline();
  const detail = await (await home.job('500 hour service')).tap('Start timer');
  await (await (await detail.sheet('Engine and brakes')).fillIn()).complete();
  const wash = await detail.sheet('Wash down');
  await wash.field('Notes').fill('Washed');
  await (await wash.complete()).setStatus('Completed');
  await expect(detail.button('Start timer')).toBeVisible();

  const queue = await (await detail.back(HomePage)).queue();
  await (
    await queue.tap(
      'Delete',
      queue.card('Service sheet on DT-012').filter({ hasText: 'Engine' }),
    )
  ).reply('Delete');
  await phone.goOnline();
  await expect(queue.text('The office has everything')).toBeVisible();
  expect(await company.get('jobs', 'a')).toMatchObject({
    status: 'in_progress',
    percentComplete: 50,
    tasks: [{ status: 'todo' }, { status: 'done' }],
  });
  expect(await company.all('timeEntries')).toHaveLength(1);
});
