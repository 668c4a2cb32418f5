import { HomePage, LockPage, SignInPage } from '../pages';
import { job } from '../support/samples';
import { expect, test } from './support/phones';

test('a refused sign-in says why and keeps the form; case and spaces are forgiven', async ({
  phone,
  operator,
  company,
}) => {
  const signIn = await phone.launch();
  await signIn.tap('Sign in');
  await expect(signIn.text('Enter your company code.')).toBeVisible();

  await signIn.attempt({ ...operator, companyId: 'elsewhere' });
  await expect(
    signIn.text('That company code does not match this account'),
  ).toBeVisible();
  await expect(signIn.field('E-mail')).toHaveValue(operator.email);

  await signIn.attempt(await company.hire(['operator'], { active: false }));
  await expect(signIn.text('This account is not active')).toBeVisible();

  const home = await signIn.signIn({
    ...operator,
    companyId: ` ${company.id.toUpperCase()} `,
    email: ` ${operator.email.toUpperCase()} `,
  });
  await expect(home.button('Start shift')).toBeVisible();
});

test('a first download that fails shows its progress, and can be tried again', async ({
  phone,
  operator,
  page,
}) => {
  await page.route(/runQuery/, route =>
    route.request().postData().includes('templates')
      ? route.abort()
      : route.continue(),
  );
  const signIn = await (await phone.launch()).attempt(operator);
  await expect(signIn.text('The office cannot be reached')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(
    /Machines\s*Done.*Checklists\s*Waiting/,
  );

  await page.unroute(/runQuery/);
  await signIn.tap('Try again');
  await signIn.as(HomePage);
});

test('roles and deactivation take effect, and destroy no unsent work', async ({
  phone,
  company,
}) => {
  const user = await company.hire([]);
  await company.put({ jobs: [job('a', user.uid)] });
  const home = await phone.signIn(user);
  await expect(
    home.text('No field role assigned – contact your administrator'),
  ).toBeVisible();

  await company.setRoles(user, ['operator', 'fitter']);
  await phone.restart();
  await expect(home.row('500 hour service')).toBeVisible();
  await phone.goOffline();
  await (await home.shiftOn('DT-014')).back(HomePage);
  await expect(home.row('500 hour service')).toBeVisible();

  await company.update('users', user.uid, { active: false });
  await phone.goOnline();
  await expect(home.text('This account is not active')).toBeVisible();
  await expect(home.row('500 hour service')).toBeHidden();
  await expect(home.syncBanner).toContainText('1 pending');

  await company.update('users', user.uid, { active: true });
  await (await home.queue()).tap('Sync now');
  await expect.poll(() => company.all('prestarts')).toHaveLength(1);
});

test('with an expired sign-in work goes on, and the password resumes the queue', async ({
  phone,
  operator,
  company,
}) => {
  await phone.signIn(operator);
  await phone.goOffline();
  const home = await phone.expireSignIn();
  await (await home.shiftOn('DT-012')).back(HomePage);
  await expect(home.text('Your sign-in has expired')).toBeHidden();

  await phone.goOnline();
  await home.tap('Enter password');
  const again = await home.as(SignInPage);
  await expect(again.field('E-mail')).toHaveValue(operator.email);
  await again.field('Password').fill(operator.password);
  await again.tap('Sign in');
  await (await again.as(HomePage)).synced();
  expect(await company.all('prestarts')).toHaveLength(1);
});

test('a second user sees none of the first one’s work, but does see the lock', async ({
  phone,
  operator,
  company,
}) => {
  const home = await phone.signIn(operator);
  await phone.goOffline();
  await (await home.prestartOn('DT-012')).standDown();
  await phone.expireSignIn();
  await phone.goOnline();

  await home.tap('Enter password');
  await (
    await home.as(SignInPage)
  ).signIn(await company.hire(['operator'], { name: 'Second Driver' }));
  await expect(home.heading('Second Driver')).toBeVisible();
  await expect(home.syncBanner).toContainText('Nothing pending');
  await (await home.startShift()).choose('DT-012', LockPage);
  expect(await company.all('prestarts')).toEqual([]);
});

test('a lock outlasts a discarding sign-out, and can be raised again', async ({
  phone,
  operator,
  company,
}) => {
  const home = await phone.signIn(operator);
  await phone.goOffline();
  const lock = await (await home.prestartOn('DT-012')).standDown();
  await expect(lock.text('Only this phone knows')).toBeVisible();
  const signIn = await (
    await (await lock.back(HomePage)).settings()
  ).signOut('Discard and sign out');
  await expect
    .poll(async () =>
      (await phone.editStorage('goline-work')).filter(key =>
        key.includes(operator.uid),
      ),
    )
    .toEqual([]);

  await phone.goOnline();
  const next = await company.hire(['operator']);
  await (
    await (await signIn.signIn(next)).startShift()
  ).choose('DT-012', LockPage);
  await lock.tap('Raise it again');
  await expect(lock.text('Office has it')).toBeVisible();
  expect(await company.all('defects')).toMatchObject([
    { raisedBy: next.uid, severity: 'critical' },
  ]);
  expect(await company.all('prestarts')).toEqual([]);
});

test('the chosen theme overrides the phone’s, and is remembered', async ({
  phone,
  operator,
}) => {
  const settings = await (await phone.signIn(operator)).settings();
  await settings.page
    .getByRole('radio', { name: 'Dark, for night shift' })
    .click();
  await expect(settings.heading('Settings')).toHaveCSS(
    'color',
    'rgb(232, 235, 245)',
  );
  await (await phone.restart()).settings();
  await expect(settings.heading('Settings')).toHaveCSS(
    'color',
    'rgb(232, 235, 245)',
  );
});

test('an issue report takes a screenshot of another screen', async ({
  phone,
  operator,
  company,
}) => {
  const home = await phone.signIn(operator);
  const report = await (await home.settings()).reportIssue();
  await report.field('What went wrong?').fill('Home looks odd');
  await report.tap('Add a screenshot');
  await (await report.as(HomePage)).tap('Capture');
  await expect(report.button('Photo 1')).toBeVisible();
  await expect(report.field('What went wrong?')).toHaveValue('Home looks odd');
  await report.tap('Send report');

  await expect.poll(() => company.all('issueReports')).toHaveLength(1);
  const [sent] = await company.all('issueReports');
  expect(await company.get('photos', sent.photoId)).toMatchObject({
    ownerType: 'issue',
    ownerId: sent.id,
  });
  expect(JSON.stringify(sent)).not.toContain(operator.password);
});

test('an uncaught error is kept offline, and reaches the crash function later', async ({
  phone,
  operator,
  company,
  page,
}) => {
  await phone.signIn(operator);
  await phone.goOffline();
  await page.evaluate(() => void Promise.reject(new Error('Boom')));
  await expect
    .poll(() => phone.editStorage('goline-work'))
    .toContainEqual(expect.stringContaining('crashes'));
  await phone.restart();
  await phone.goOnline();

  await expect
    .poll(() => company.all('crashReports'), { timeout: 60_000 })
    .toMatchObject([{ message: 'Boom', userId: operator.uid }]);
  expect(phone.errors.splice(0)).toEqual(['Boom']);
});

test('a corrupt row is reported while the rest opens; a newer format is left alone', async ({
  phone,
  operator,
  page,
}) => {
  const home = await phone.signIn(operator);
  await phone.goOffline();
  await home.shiftOn('DT-012');
  await phone.editStorage('goline-work', (key, value) =>
    key.includes('recentAssets') ? '{"form' : value,
  );
  await phone.restart();
  await expect(home.text('1 saved item could not be read')).toBeVisible();
  await expect(home.row('Active shift')).toBeVisible();

  await phone.editStorage('goline-work', (key, value) =>
    value.replace('"format":1', '"format":2'),
  );
  await page.goto('about:blank');
  await page.goto('/');
  await expect(page.getByText('Update Goline to go on')).toBeVisible();
});
