import { HomePage, LockPage, PickerPage, ShiftPage } from '../pages';
import { defect } from '../support/samples';
import { expect, test } from './support/phones';

test('a mistyped start is corrected with a reason, and a long shift is asked its length', async ({
  phone,
  operator,
  company,
}) => {
  const running = await (
    await phone.signIn(operator)
  ).shiftOn('DT-012', '5021.1');
  await running.tap('Correct start SMU');
  await running.field('Start SMU').fill('5012.1');
  await running.tap('Save correction');
  await expect(running.text('Say why it is being corrected.')).toBeVisible();
  await (await running.tap('Mistyped')).tap('Save correction');
  await expect(running.text('first entered as 5,021.1 h')).toBeVisible();

  await phone.set({ clockOffsetHours: 40 });
  const ending = await running.end();
  await ending.field('Length of the shift').fill('11:30');
  await ending.field('Finish SMU').fill('5022.4');
  await expect(ending.text('5,012.1 to 5,024.6 h')).toBeVisible();
  await expect(ending.text(/^10\.3 h$/)).toBeVisible();
  await (await ending.finishAt('5022.4', HomePage)).synced();

  const [sent] = await company.all('shifts');
  expect(sent).toMatchObject({
    startSmu: 5012.1,
    originalStartSmu: 5021.1,
    correctionReason: 'Mistyped',
    finishSmu: 5022.4,
  });
  expect(sent.endAt.seconds - sent.startAt.seconds).toBe(11.5 * 3600);
});

test('an open shift follows its user, and the first close stands', async ({
  phone,
  otherPhone,
  operator,
  company,
}) => {
  const home = await phone.signIn(operator);
  await (await (await home.shiftOn('DT-012')).back(HomePage)).synced();
  await phone.goOffline();

  const spare = await otherPhone.signIn(operator);
  await (
    await (await (await spare.activeShift()).end()).finishAt('5000.4', HomePage)
  ).synced();
  await (await (await home.activeShift()).end()).finishAt('5000.9', HomePage);
  await phone.goOnline();

  await expect(
    home.text(/first finish SMU, 5,000.4 h, stands.*5,000.9 h/s),
  ).toBeVisible();
  await home.synced();
  expect(await company.all('shifts')).toMatchObject([{ finishSmu: 5000.4 }]);
});

test('a mid-shift lock and the last SMU pass between two phones, and the office lifts the lock', async ({
  phone,
  otherPhone,
  operator,
  company,
}) => {
  const theirHome = await otherPhone.signIn(
    await company.hire(['operator'], { name: 'Next Driver' }),
  );
  const running = await (
    await phone.signIn(operator)
  ).shiftOn('DT-012', '5010');
  const lock = await (
    await running.raiseDefect()
  ).save(
    { description: 'Steering wanders under load', severity: 'critical' },
    LockPage,
  );
  await expect(theirHome.row('Steering wanders under load')).toBeVisible();
  await (
    await (
      await (await lock.back(ShiftPage)).end()
    ).finishAt('5010.7', HomePage)
  ).synced();

  const picker = await theirHome.startShift();
  await expect(picker.row('DT-012')).toContainText(
    /Do not operate.*Last SMU 5,010.7 h/,
  );
  const theirLock = await picker.choose('DT-012', LockPage);
  await expect(theirLock.text('Olive Tran')).toBeVisible();

  const [{ id }] = await company.all('defects');
  await company.update('defects', id, { status: 'closed' });
  await expect(theirLock.text('Cleared by the office')).toBeVisible();
  const prestart = await (
    await theirLock.back(PickerPage)
  ).prestartOn('DT-012');
  await expect(prestart.text('Last reading · Olive Tran')).toBeVisible();
});

test('a lock that arrives during a clean prestart stops the shift, even after an outage', async ({
  phone,
  operator,
  company,
}) => {
  const home = await phone.signIn(operator);
  await phone.goOffline();
  const prestart = await home.prestartOn('DT-012');
  await phone.goOnline();
  await prestart.pass('Tyres', 'Hoses', 'Park brake');
  await company.put({
    defects: [defect('late', Date.now(), { severity: 'critical' })],
  });
  await expect(prestart.row('no shift will start')).toBeVisible();

  await (await prestart.attempt('5000')).as(LockPage);
  await expect.poll(() => company.all('prestarts')).toHaveLength(1);
  expect(await company.all('shifts')).toEqual([]);

  await phone.goOffline();
  await (await (await phone.restart()).startShift()).choose('DT-012', LockPage);
});
