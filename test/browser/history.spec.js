import { DAY } from '../../src/domain/time';
import { HistoryPage, HomePage, PickerPage } from '../pages';
import { defect, job, sheet, shift } from '../support/samples';
import { expect, test } from './support/phones';

const ago = days => Date.now() - days * DAY;

test('history never opened is there offline, with its last sheet and a trend', async ({
  phone,
  fitter,
  company,
  page,
}) => {
  await company.put({
    jobs: [job('a', fitter.uid)],
    serviceSheets: [
      sheet('s1', ago(60), 9.5, { smu: 4500 }),
      sheet('s2', ago(120), 13),
      sheet('s3', ago(180), 17),
    ],
    shifts: Array.from({ length: 50 }, (_, at) =>
      shift(`r${at}`, ago(at + 1), 4990 - at * 8),
    ),
  });
  const home = await phone.signIn(fitter);
  await expect(home.text('Ready offline')).toBeVisible();
  await phone.goOffline();

  const history = await (
    await (await phone.restart()).job('500 hour service')
  ).history();
  await expect(history.text(/Offline · Updated/)).toBeVisible();
  await expect(history.row('Last service: Brake inspection')).toContainText(
    '500 h since',
  );
  const record = await history.open('Last service');
  await expect(record.text('9.5 mm')).toBeVisible();
  await record.back(HistoryPage);
  await history.reveal(history.text('Stored history is complete back to'));

  await (await history.tap('Trends')).row('Pad thickness').click();
  await expect(
    page.getByRole('img', { name: /Chart of Pad thickness: 3 readings/ }),
  ).toBeVisible();
  await expect(history.text('Expected 8 to 30 mm')).toBeVisible();

  await (await phone.restart()).historyOf('WC-001');
  await expect(history.text('History available when online')).toBeVisible();
});

test('history is searched and filtered, and offers the older records that it has not searched', async ({
  phone,
  fitter,
  company,
}) => {
  const done = (at, type) =>
    job(`j${at}`, 'mele', {
      type,
      status: 'completed',
      tasks: [],
      updatedAt: ago(at + 5),
    });
  await company.put({
    jobs: [
      ...Array.from({ length: 200 }, (_, at) => done(at, 'GREASE PINS')),
      done(400, 'REPL. L/H TRACK-MOTOR HOSE'),
    ],
    defects: [1, 2].map(days =>
      defect(`d${days}`, ago(days), {
        description: 'LH brake hose weeping',
        componentId: 'brk',
        status: 'closed',
      }),
    ),
  });
  const history = await (await phone.signIn(fitter)).historyOf('DT-012');
  await history.tap('Brakes × 2');
  await expect.poll(history.entries).toHaveLength(2);
  await history.tap('Clear');

  await history.field('Search history').fill('hos, Left');
  await expect(history.text('were not searched')).toBeVisible();
  await expect.poll(history.entries).toHaveLength(2);
  await history.tap('Load and search them');
  await expect(history.text('The whole history was searched.')).toBeVisible();
  await history.filter('Jobs');
  await expect
    .poll(history.entries)
    .toEqual([expect.stringContaining('TRACK-MOTOR HOSE')]);
});

test('scrolling pages back to the first record, and a viewed history stays offline', async ({
  phone,
  fitter,
  company,
}) => {
  const readings = Array.from({ length: 150 }, (_, at) =>
    shift(`r${at}`, ago(at + 1), 4990 - at * 8),
  );
  await company.put({
    shifts: [
      ...readings,
      shift('first', ago(300), 10, { lowSmuReason: 'Meter replaced' }),
    ],
  });
  const history = await (await phone.signIn(fitter)).historyOf('DT-012');
  await (
    await history.reveal(history.row(/\d+ readings, up to/))
  )
    .first()
    .click();
  await expect(history.row('SMU reading').first()).toBeVisible();
  await history.reveal(history.text('This is the first record.'));

  await phone.goOffline();
  const record = await (
    await (await phone.restart()).historyOf('DT-012')
  ).open('Meter replaced');
  await expect(record.text('Reason for low SMU')).toBeVisible();
});

test('an unsent defect is in history at once, once after it syncs, and closed after a refresh', async ({
  phone,
  fitter,
  company,
}) => {
  const home = await phone.signIn(fitter);
  const history = await home.historyOf('DT-012');
  await expect(history.text('Nothing recorded yet')).toBeVisible();
  await phone.goOffline();
  await (await history.back(PickerPage)).back(HomePage);
  const form = await (await home.defectOn('DT-012')).takePhoto();
  await (
    await form.save({ description: 'Tray is cracked' }, HomePage)
  ).historyOf('DT-012');
  await expect
    .poll(history.entries)
    .toEqual([expect.stringContaining('Saved on this phone Tray is cracked')]);

  await phone.goOnline();
  await expect
    .poll(history.entries)
    .toEqual([expect.stringContaining('Open Tray is cracked')]);
  await expect(history.text('Updated just now')).toBeVisible();
  await company.update('defects', (await company.all('defects'))[0].id, {
    status: 'closed',
  });
  await history.tap('Refresh');
  await expect
    .poll(history.entries)
    .toEqual([expect.stringContaining('Closed Tray is cracked')]);
});

test('a colleague’s photo comes from the photo store', async ({
  phone,
  otherPhone,
  operator,
  fitter,
}) => {
  const form = await (
    await (await otherPhone.signIn(operator)).defectOn('DT-012')
  ).takePhoto();
  await (
    await form.save({ description: 'Tray is cracked' }, HomePage)
  ).synced();

  const record = await (
    await (await phone.signIn(fitter)).historyOf('DT-012')
  ).open('Tray is cracked');
  await expect(record.button('Photo 1').locator('img')).toHaveAttribute(
    'src',
    /\/photos\//,
  );
});
