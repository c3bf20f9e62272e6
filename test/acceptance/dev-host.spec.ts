import { expect, test } from '../support/app-fixture';

test('a second tab supersedes the first, which reconnects after a reload', async ({ app, page, context }) => {
  await app.seedDeployment(({ checkInTestUnit }) => checkInTestUnit());
  await app.openUnlocked('/dashboard');
  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  await expect(secondPage.getByRole('heading', { name: 'Enter PIN' })).toBeVisible();

  await page.getByRole('dialog', { name: 'Disconnected' }).getByRole('button', { name: 'Reload' }).click();
  await expect(secondPage.getByRole('dialog', { name: 'Disconnected' })).toContainText('another tab');
  await app.enterPin();
  await expect(page.getByTestId('total-strength')).toHaveText('0/1/8/9');
});
