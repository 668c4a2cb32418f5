import { expect, test } from '../browser/support/phones';
import { HomePage, SettingsPage, ShiftPage } from '../pages';

async function offlinePrestartWithAFail(phone, operator) {
  const home = await phone.signIn(operator);
  await phone.goOffline();
  const prestart = await home.prestartOn('DT-012');
  await prestart.pass('Tyres');
  await prestart.fail('Hoses', 'Weeping at the steering ram');
  await prestart.pickPhotos(await phone.jpeg());
  await expect(prestart.button('Photo 1')).toBeVisible();
  await prestart.pass('Park brake');
  return prestart.submit('5000');
}

test('acceptance 1: an offline prestart opens the shift and queues three items', async ({
  phone,
  operator,
  company,
}) => {
  const shift = await offlinePrestartWithAFail(phone, operator);
  await expect(shift.row('Hoses: Weeping at the steering ram')).toBeVisible();

  const home = await shift.back(HomePage);
  await expect(home.syncBanner).toContainText('3 pending');
  const queue = await home.queue();
  await expect
    .poll(queue.items)
    .toEqual([
      expect.stringMatching(/^Photo for a prestart.*Waiting for signal/),
      expect.stringMatching(/^Prestart on DT-012.*Waiting for 1 photo/),
      expect.stringMatching(/^Defect on DT-012.*Waiting for 1 photo/),
    ]);
  expect(await company.all('prestarts')).toEqual([]);
});

test('acceptance 2: after a restart and a reconnect the office has each record once', async ({
  phone,
  operator,
  company,
  page,
}) => {
  await offlinePrestartWithAFail(phone, operator);
  const home = await phone.restart();
  await expect(home.syncBanner).toContainText('3 pending');

  await phone.goOnline();
  await home.synced();
  const ending = await (await home.activeShift()).end();
  await ending.finishAt('5000.6', HomePage);
  await home.synced();

  const photos = await company.all('photos');
  const prestarts = await company.all('prestarts');
  expect(photos).toMatchObject([
    {
      width: 1600,
      height: 1200,
      uploadState: 'uploaded',
      ownerId: prestarts[0].id,
    },
  ]);
  const stored = await (await page.request.get(photos[0].remoteUrl)).body();
  expect(stored.subarray(0, 3).toString('hex')).toBe('ffd8ff');
  expect(prestarts).toMatchObject([
    {
      userId: operator.uid,
      templateVersion: 1,
      startSmu: 5000,
      lat: expect.any(Number),
    },
  ]);
  expect(await company.all('defects')).toMatchObject([
    {
      severity: 'medium',
      prestartId: prestarts[0].id,
      photoIds: [photos[0].id],
    },
  ]);
  expect(await company.all('shifts')).toMatchObject([
    { status: 'closed', startSmu: 5000, finishSmu: 5000.6 },
  ]);
});

test('acceptance 3: a critical fail locks the machine and opens no shift', async ({
  phone,
  operator,
  company,
}) => {
  const home = await phone.signIn(operator);
  const lock = await (await home.prestartOn('DT-012')).standDown();
  await expect(lock.heading('Do not operate')).toBeVisible();

  await lock.back(HomePage);
  await home.synced();
  const picker = await home.startShift();
  await expect(picker.row('DT-012')).toContainText('Do not operate');
  expect(await company.all('shifts')).toEqual([]);
  expect(await company.all('defects')).toMatchObject([
    { severity: 'critical', assetId: 'dt12', status: 'open' },
  ]);
});

test('acceptance 4: a finish SMU below the start is refused', async ({
  phone,
  operator,
}) => {
  const home = await phone.signIn(operator);
  const ending = await (await home.shiftOn('DT-012', '5000')).end();
  await ending.attempt('4990');

  await expect(
    ending.text('The finish SMU cannot be below the start, 5,000 h.'),
  ).toBeVisible();
  await phone.restart();
  await expect(home.row('Active shift')).toBeVisible();
});

test('acceptance 10: signing out with pending items warns, and Cancel keeps them', async ({
  phone,
  operator,
}) => {
  const home = await phone.signIn(operator);
  await phone.goOffline();
  const shift = await home.shiftOn('DT-012');
  await (
    await shift.raiseDefect()
  ).save({ description: 'Seat will not adjust' }, ShiftPage);
  const settings = await (await shift.back(HomePage)).settings();

  await settings.tap('Sign out');
  await expect(settings.dialog).toContainText(
    /You have unsent work.*1 prestart.*1 defect.*You need signal to sign in again/s,
  );
  await settings.reply('Cancel');

  await phone.restart();
  await expect(home.syncBanner).toContainText('2 pending');
});

test('acceptance 12: an issue reported offline is sent on reconnect', async ({
  phone,
  operator,
  company,
}) => {
  const home = await phone.signIn(operator);
  await phone.goOffline();
  const report = await (await home.settings()).reportIssue();
  await report.field('What went wrong?').fill('The torch button does nothing');
  await report.tap('Send report');
  await (await report.as(SettingsPage)).back(HomePage);
  await expect(home.syncBanner).toContainText('1 pending');

  await phone.goOnline();
  await home.synced();
  expect(await company.all('issueReports')).toMatchObject([
    {
      text: 'The torch button does nothing',
      userId: operator.uid,
      device: 'Browser preview',
      diagnostics: expect.stringContaining('Roles: operator'),
    },
  ]);
});
