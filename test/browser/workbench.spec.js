import { DEMO_LOGINS } from '../../dev/demo/logins';
import { seedDemo } from '../../dev/demo/seed';
import { SignInPage } from '../pages';
import { expect, test } from './support/phones';

test.use({ viewport: { width: 1280, height: 900 } });

test('on a wide window the dev panel plays the phone’s switches and the office', async ({
  page,
}) => {
  await seedDemo();
  await page.goto('/');
  const { fitter } = DEMO_LOGINS;
  const home = await new SignInPage(page.frameLocator('iframe')).signIn({
    ...fitter,
    companyId: fitter.companyCode,
  });
  const choose = async (name, words) => {
    const list = page.getByLabel(name, { exact: true });
    await list.selectOption({
      label: await list
        .getByRole('option', { name: words })
        .first()
        .textContent(),
    });
  };

  await expect(home.heading('Do not operate')).toBeVisible();
  await choose('Defect', 'critical');
  await page.getByText('Close defect').click();
  await expect(home.heading('Do not operate')).toBeHidden();

  await choose('Job', 'dt-012 500 HR');
  await page.getByText('Put on hold').click();
  await expect(home.row(/DT-012.*500 HR/)).toContainText('On hold');
  await page.getByText('Reassign').click();
  await expect(home.row(/DT-012.*500 HR/)).toBeHidden();

  const template = page.getByLabel('Template').getByRole('option').first();
  const before = await template.textContent();
  await page.getByText('Publish new version').click();
  await expect(template).toHaveText(
    before.replace(/\d+$/, version => Number(version) + 1),
  );

  await page.getByLabel('Airplane mode').check();
  await expect(home.syncBanner).toContainText('Offline');
});
