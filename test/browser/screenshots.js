/** `npm run screenshots`: retakes the pictures in docs/screens, on the demo quarry. */
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { seedDemo } from '../../dev/demo/seed';
import { runScript } from '../../dev/scripts/script';
import { HistoryPage, LockPage, PickerPage, SignInPage } from '../pages';
import { startPreview } from './support/preview';

runScript(async () => {
  const [newPage] = await Promise.all([startPreview(), seedDemo()]);

  async function signIn(login, colorScheme) {
    const page = await newPage({ colorScheme, deviceScaleFactor: 1.5 });
    await page.goto('/');
    return new SignInPage(page).signIn({
      ...login,
      companyId: login.companyCode,
    });
  }
  async function shoot({ page }, name) {
    await page.waitForTimeout(1500);
    await page.screenshot({ path: `docs/screens/${name}.png` });
  }

  const picker = await (
    await signIn(DEMO_LOGINS.operator, 'light')
  ).startShift();
  const lock = await picker.choose('DT-009', LockPage);
  await shoot(lock, 'do-not-operate');
  const prestart = await (await lock.back(PickerPage)).prestartOn('DT-012');
  for (const at of [0, 1])
    await prestart.page.getByRole('radio', { name: 'Pass' }).nth(at).click();
  await shoot(prestart, 'prestart');

  const home = await signIn(DEMO_LOGINS.fitter, 'dark');
  const job = await home.job(/500 HR SERVICE.*Ready offline/);
  const sheet = await job.sheet('500 HR MECHANICAL SERVICE');
  const pad = await sheet.reveal(
    sheet.page.getByRole('textbox', {
      name: /L\/H front.*pad|pad.*L\/H front/i,
    }),
  );
  await pad.fill('7.4');
  await pad.evaluate(field => field.scrollIntoView({ block: 'center' }));
  await shoot(sheet, 'sheet');
  await shoot(
    await (await sheet.tap('Asset history')).as(HistoryPage),
    'history',
  );
  return 0;
});
