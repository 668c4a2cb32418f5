/** Walks through every screen and its main states, calling `look` at each. */
import { expect } from '@playwright/test';

import { DAY, HOUR } from '../../../src/domain/time';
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
import {
  asset,
  defect,
  item,
  job,
  prestartTemplate,
  sheet,
  shift,
  task,
} from '../../support/samples';

const ago = days => Date.now() - days * DAY;

export async function furnish(company, user) {
  await company.put({
    assets: [
      asset('dt12', 'DT-012', {
        name: 'Caterpillar 777G rigid haul truck with the lightweight coal body',
      }),
      asset('long', 'HIRE-WESTRAC-000417-B', { assetTypeId: 'crusher' }),
    ],
    templates: [
      prestartTemplate({
        items: [
          ...prestartTemplate().items,
          item('air', 'In the cab', 'Air pressure', {
            type: 'value',
            unit: 'kPa',
            min: 650,
            max: 850,
          }),
        ],
      }),
    ],
    jobs: [
      job('a', user.uid),
      job('b', user.uid, {
        assetId: 'long',
        type: 'INVESTIGATE INTERMITTENT TRANSMISSION OVERHEATING ON L/H HAUL ROAD',
        status: 'on_hold',
        holdNote: 'Waiting on parts',
        tasks: [task('t', 'Pressure test', 'unpublished')],
      }),
      job('s1-job', 'mele', { status: 'completed', updatedAt: ago(29) }),
    ],
    serviceSheets: [11, 14.5, 17, 21].map((mm, at) =>
      sheet(`s${at + 1}`, ago(30 * (at + 1)), mm, { smu: 4700 - 300 * at }),
    ),
    defects: [
      defect('d1', ago(3), {
        description: 'Tyres: cut in sidewall',
        prestartId: 'p',
        sourceItemId: 'tyres',
        componentId: 'brk',
        photoIds: ['gone'],
      }),
      defect('d2', ago(50), { status: 'closed', componentId: 'brk' }),
    ],
    shifts: [
      ...[4, 5, 6].map(days => shift(`r${days}`, ago(days), 5000 - 8 * days)),
      shift('open', Date.now() - HOUR, 5000, {
        status: 'open',
        endAt: undefined,
        finishSmu: undefined,
      }),
    ],
  });
}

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
