/** Walks through every screen and its main states, calling `look` at each. */
import { expect } from '@playwright/test';

import {
  HistoryPage,
  HomePage,
  JobPage,
  LockPage,
  PickerPage,
  RecordPage,
  SheetPage,
  ShiftPage,
} from '../../pages';

export async function operatorsDay(phone, user, look) {
  const signIn = await phone.launch();
  await look('sign-in');
  await signIn.attempt({ ...user, password: 'wrong' });
  await expect(signIn.text('not right')).toBeVisible();
  await look('sign-in refused');
  const home = await signIn.signIn(user);
  await look('operator home');
  await phone.goOffline();

  const picker = await home.startShift();
  await look('picker');
  await picker.tap('Scan or enter a code');
  await picker.field('Code or fleet number').fill('ZZ-9');
  await picker.tap('Find machine');
  await look('scanner');
  await picker.tap('Close');
  await (await picker.reveal(picker.row('HIRE'))).click();
  await expect(picker.text('No prestart checklist')).toBeVisible();
  await look('no checklist');

  const prestart = await (await picker.back(PickerPage)).prestartOn('DT-012');
  await look('prestart');
  await prestart.tap('Submit prestart');
  await look('prestart gap');
  await prestart.tap('Sections');
  await look('sections');
  await prestart.reply('Close');
  await prestart.pass('Tyres');
  await prestart.fail('Hoses', 'Weeping at the ram');
  await prestart.tap('Add photo');
  await look('photo source');
  await phone.set({ cameraDenied: true });
  await prestart.reply('Use camera');
  await look('camera denied');
  await prestart.reply('Close');
  await phone.set({ cameraDenied: false });
  await prestart.tap('Add photo');
  await prestart.reply('Use camera');
  await look('camera');
  await prestart.reply('Take photo');
  await prestart.tap('Photo 1');
  await look('photo');
  await prestart.reply('Close');
  await look('failed item');
  await prestart.pass('Park brake', 'Air pressure');
  await prestart.field('Reading').fill('600');
  await prestart.field('Start SMU').fill('4990');
  await look('start SMU');
  await prestart.tap('Submit prestart');
  await prestart.reply('Meter replaced');
  await look('low SMU');
  await prestart.reply('Confirm reading');
  await look('out of range');
  await prestart.reply('Pass it anyway');

  const running = await prestart.as(ShiftPage);
  await look('active shift');
  await running.row('Prestart receipt').click();
  await look('receipt');
  await running.back(ShiftPage);
  await running.tap('Correct start SMU');
  await look('correct start');
  await running.back(ShiftPage);
  const form = await running.raiseDefect();
  await form.tap('Save defect');
  await look('raise defect');
  const lock = await form.save(
    { description: 'Steering wanders under load', severity: 'critical' },
    LockPage,
  );
  await look('do not operate');
  await (await lock.back(ShiftPage)).back(HomePage);
  await look('home mid-shift');
  const queue = await home.queue();
  await look('queue');
  await queue.back(HomePage);

  await phone.set({ clockOffsetHours: 30 });
  const ending = await (await home.activeShift()).end();
  await ending.field('Length of the shift').fill('11');
  await ending.field('Finish SMU').fill('5000.4');
  await look('end shift');
  const settings = await (await ending.finishAt('5000.4', HomePage)).settings();
  await look('settings');
  await settings.tap('Sign out');
  await look('sign out');
  await settings.reply('Cancel');
  const report = await settings.reportIssue();
  await look('report issue');
  await report.tap('Add a screenshot');
  await look('capture');
}

export async function fittersDay(phone, user, look) {
  const home = await phone.signIn(user);
  await expect(home.text('Ready offline')).toBeVisible();
  await look('fitter home');
  await phone.goOffline();
  const held = await home.job('INVESTIGATE');
  await look('held job');
  const detail = await (await held.back(HomePage)).job('500 hour service');
  await detail.tap('Start timer');
  await look('job');
  await detail.setStatus('On hold');
  await look('progress');
  await detail.reply('Cancel');
  await detail.tap('Add time');
  await look('add time');

  const open = await (await detail.back(JobPage)).sheet('Engine and brakes');
  await open.tick('Change oil');
  await look('sheet');
  await open.note('Inspect belts', 'Guard seized');
  await open.measure('Pad thickness', '7.5');
  await look('sheet reading');
  await open.field('SMU (optional)').fill('5001');
  await look('sheet end');
  await open.tap('Complete task');
  await look('review');
  await (await open.back(SheetPage)).complete();
  const finished = await detail.sheet('Engine and brakes', RecordPage);
  await look('completed sheet');

  const history = await (await finished.back(JobPage)).history();
  await look('history');
  for (const [name, words] of Object.entries({
    reading: 'shift open',
    defect: /defect.*cut in sidewall/,
    job: 'Wash down',
  })) {
    await history.reveal(history.row(words));
    await look(`timeline at a ${name}`);
    const record = await history.open(words);
    await look(`${name} record`);
    await record.back(HistoryPage);
  }
  await history.field('Search history').fill('left mirror');
  await look('history search');
  await history.tap('Trends');
  await look('trends');
  await (await history.reveal(history.row('Pad thickness'))).click();
  await look('trend');
  await (await phone.restart()).historyOf('WC-001');
  await look('history offline');
}

export async function aBadDay(phone, user, look, company) {
  await phone.page.route(/runQuery/, route => route.abort());
  const signIn = await (await phone.launch()).attempt(user);
  await expect(signIn.button('Try again')).toBeVisible();
  await look('first download');

  await phone.page.unroute(/runQuery/);
  const home = await (await signIn.tap('Try again')).as(HomePage);
  // Home redraws as the signal goes, and cannot with a clock like this.
  await phone.set({ clockOffsetHours: 'no number', airplaneMode: true });
  await expect(home.text('Something went wrong')).toBeVisible();
  await look('crash');
  await phone.set({ clockOffsetHours: 0, airplaneMode: false });
  const queue = await (await home.tap('Back to Home')).queue();
  await look('empty queue');

  await company.setRoles(user, []);
  await (await queue.tap('Sync now')).back(HomePage);
  await expect(home.text('No field role')).toBeVisible();
  await look('no role');
  await phone.expireSignIn();
  await expect(home.button('Enter password')).toBeVisible();
  await look('expired');
  await home.tap('Enter password');
  await look('sign in again');
}
