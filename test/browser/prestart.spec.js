import { DAY, HOUR } from '../../src/domain/time';
import {
  EndShiftPage,
  HomePage,
  PickerPage,
  PrestartPage,
  ShiftPage,
} from '../pages';
import {
  asset,
  defect,
  item,
  prestartTemplate,
  shift,
} from '../support/samples';
import { expect, test } from './support/phones';

const OPEN = { status: 'open', endAt: undefined, finishSmu: undefined };

test('the picker forgives typing, reads codes, and says when there are no assets', async ({
  phone,
  operator,
  company,
}) => {
  await company.put({ assets: [asset('hire', 'DT 14')] });
  const picker = await (await phone.signIn(operator)).startShift();
  await picker.field('Search machines').fill(' dt12 ');
  await expect
    .poll(picker.machines)
    .toEqual(['DT-012 Cat 777 haul truck Last SMU 5,000 h']);

  await picker.tap('Scan or enter a code');
  await picker.field('Code or fleet number').fill('dt-14');
  await picker.tap('Find machine');
  await expect(picker.text('fits more than one machine')).toBeVisible();
  await phone.set({ codeInView: 'https://fleet.example/m/WC-001' });
  await expect(
    (await picker.as(PrestartPage)).text('Water cart'),
  ).toBeVisible();

  await Promise.all(
    (await company.all('assets')).map(({ id }) => company.remove('assets', id)),
  );
  await (await phone.restart()).startShift();
  await expect(picker.text('No assets – ask your administrator')).toBeVisible();
});

test('a clean prestart of 30 items takes one tap each, with no scrolling', async ({
  phone,
  operator,
  company,
  page,
}) => {
  const items = Array.from({ length: 30 }, (_, at) =>
    item(`i${at}`, `Zone ${Math.floor(at / 8)}`, `Check ${at}`),
  );
  await company.put({ templates: [prestartTemplate({ version: 2, items })] });
  await phone.launch();
  await phone.set({ locationDenied: true });
  const home = await phone.signIn(operator);
  await page.evaluate(() =>
    document.addEventListener(
      'pointerdown',
      () => (window.taps = (window.taps ?? 0) + 1),
    ),
  );

  const prestart = await home.prestartOn('DT-012');
  for (const { text } of items) {
    await expect(prestart.choice(text, 'Pass')).toBeInViewport({ ratio: 0.95 });
    await prestart.choice(text, 'Pass').click();
  }
  await expect(prestart.field('Start SMU')).toBeInViewport();
  await expect(prestart.field('Start SMU')).toHaveValue('');
  await prestart.field('Start SMU').click();
  await page.keyboard.type('5 012,4');
  await expect(prestart.text('+12.4 h')).toBeVisible();
  await prestart.tap('Submit prestart');
  await prestart.as(ShiftPage);

  expect(await page.evaluate(() => window.taps)).toBe(items.length + 4);
  await expect
    .poll(() => company.all('prestarts'))
    .toEqual([expect.not.objectContaining({ lat: expect.anything() })]);
  expect(await company.all('shifts')).toMatchObject([{ startSmu: 5012.4 }]);
});

test('the handover names the last reading, and "Still there" links to the first defect', async ({
  phone,
  operator,
  company,
}) => {
  await company.put({
    shifts: [shift('s', Date.now() - HOUR, 5040, OPEN)],
    defects: [
      defect('first', Date.now() - DAY, {
        description: 'Tyres: cut in sidewall',
        prestartId: 'p',
        sourceItemId: 'tyres',
      }),
    ],
  });
  const prestart = await (await phone.signIn(operator)).prestartOn('DT-012');
  for (const words of [
    '5,040 h',
    'Last reading · Mele Fonua',
    'Mele Fonua still has a shift open',
    '1 open defect',
    'Updated from the office just now',
  ]) {
    await expect(prestart.text(words)).toBeVisible();
  }

  await prestart.tap('Still there');
  await expect(prestart.choice('Tyres', 'Fail')).toBeChecked();
  await (await prestart.pass('Hoses', 'Park brake')).submit('5041');
  await expect
    .poll(() => company.all('defects'))
    .toContainEqual(
      expect.objectContaining({
        repeatOf: 'first',
        description: 'Tyres: Still there: cut in sidewall',
      }),
    );
});

test('gaps are pointed out, a critical N/A is confirmed, and three taps make one prestart', async ({
  phone,
  operator,
  company,
}) => {
  const air = item('air', 'In the cab', 'Air pressure', {
    type: 'value',
    unit: 'kPa',
  });
  await company.put({
    templates: [
      prestartTemplate({ items: [...prestartTemplate().items, air] }),
    ],
  });
  const prestart = await (await phone.signIn(operator)).prestartOn('DT-012');
  await prestart.answer('Hoses', 'Fail');
  await prestart.answer('Park brake', 'N/A');
  await prestart.pass('Air pressure');
  await prestart.attempt('5000');
  await expect(prestart.text('Choose Pass, Fail or N/A.')).toBeInViewport();
  await expect(prestart.card('Hoses')).toContainText('Say what is wrong.');

  await prestart.pass('Tyres');
  await prestart.tap('Worn');
  await expect(prestart.card('Air pressure')).toContainText(
    'Enter the reading.',
  );
  await prestart.field('Reading').fill('780 kPa');
  await prestart.tap('Submit prestart');
  await expect(prestart.dialog).toContainText(
    'A critical item is marked N/A• Park brake',
  );
  await prestart.reply('Go back');
  await prestart.pass('Park brake');
  await prestart
    .button('Submit prestart')
    .evaluate(button => [1, 2, 3].forEach(() => button.click()));

  await (await (await prestart.as(ShiftPage)).back(HomePage)).synced();
  const [sent, ...doubles] = await company.all('prestarts');
  expect(doubles).toEqual([]);
  expect(sent.answers).toMatchObject([
    { result: 'pass' },
    { result: 'fail', comment: 'Worn' },
    { result: 'pass' },
    { value: 780, unit: 'kPa' },
  ]);
});

test('killed behind the camera, a draft comes back whole and on its own version; a day later it does not', async ({
  phone,
  operator,
  company,
}) => {
  const home = await phone.signIn(operator);
  const prestart = await home.prestartOn('DT-012');
  await prestart.pass('Tyres');
  await (await prestart.fail('Hoses', 'Chafed')).takePhoto();
  await prestart.tap('Add photo');
  await prestart.reply('Use camera');
  await company.put({
    templates: [
      prestartTemplate({
        version: 2,
        items: [
          item('horn', 'Walk-around', 'Horn'),
          ...prestartTemplate().items,
        ],
      }),
    ],
  });

  await (await phone.restart()).open('Prestart on DT-012', PrestartPage);
  await expect(prestart.choice('Tyres', 'Pass')).toBeChecked();
  await expect(prestart.button('Photo 1').locator('img')).toBeAttached();
  await expect(prestart.text('2 of 3 answered')).toBeVisible();

  await phone.set({ clockOffsetHours: 13 });
  await (await phone.restart()).prestartOn('DT-012');
  await expect(prestart.text('Check everything again')).toBeVisible();
  await expect(prestart.text('0 of 4 answered')).toBeVisible();
  await prestart.answer('Hoses', 'Fail');
  await expect(prestart.field('What is wrong?')).toHaveValue('Chafed');
  await expect(prestart.button('Photo 1')).toBeVisible();
});

test('an empty or malformed checklist is explained, and never passes', async ({
  phone,
  operator,
  company,
}) => {
  await company.put({
    assets: [asset('dz', 'DZ-001', { assetTypeId: 'dozer' })],
    templates: [
      prestartTemplate({ items: [] }),
      prestartTemplate({
        id: 'dozer',
        assetTypeId: 'dozer',
        items: [item('a', 'Cab', 'Horn'), { id: 'b' }],
      }),
    ],
  });
  const home = await phone.signIn(operator);
  await expect(home.text('Left out: 1 checklist')).toBeVisible();
  const picker = await home.startShift();
  for (const fleetNo of ['DT-012', 'DZ-001']) {
    await picker.row(fleetNo).click();
    await expect(
      picker.text('No prestart checklist for this machine'),
    ).toBeVisible();
    await expect(picker.button('Submit prestart')).toBeHidden();
    await picker.back(PickerPage);
  }
});

test('a likely typo is queried, a low start needs a reason, and the receipt follows the sync', async ({
  phone,
  operator,
  company,
}) => {
  const home = await phone.signIn(operator);
  await phone.goOffline();
  const prestart = await home.prestartOn('DT-012');
  await (await prestart.pass('Tyres', 'Hoses', 'Park brake')).attempt('50000');
  await expect(prestart.dialog).toContainText('Is that SMU right?');
  await prestart.reply('Go back');

  await (await prestart.attempt('12')).reply('Confirm reading');
  await expect(prestart.dialog).toContainText('Say why the reading is lower.');
  await prestart.reply('Meter replaced');
  await prestart.reply('Confirm reading');
  const running = await prestart.as(ShiftPage);
  await running.row('Prestart receipt').click();
  await expect(running.card('Prestart')).toContainText('Saved on this phone');

  await phone.goOnline();
  await expect(running.card('Prestart')).toContainText('Office has it');
  expect(await company.all('prestarts')).toMatchObject([
    { startSmu: 12, lowSmuReason: 'Meter replaced' },
  ]);
});

test('an open shift is ended before the next checklist, and recent machines come first', async ({
  phone,
  operator,
}) => {
  const running = await (await phone.signIn(operator)).shiftOn('WC-001');
  await running.row('Change machine').click();
  const picker = await running.as(PickerPage);
  await expect
    .poll(async () => (await picker.machines())[0])
    .toMatch(/^WC-001 Recent/);

  await picker.row('DT-014').click();
  await expect(picker.dialog).toContainText('End your shift on WC-001 first');
  await picker.reply('End that shift');
  const prestart = await (
    await picker.as(EndShiftPage)
  ).finishAt('5000', PrestartPage);
  await expect(prestart.text('DT-014')).toBeVisible();
});
