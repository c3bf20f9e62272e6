import { expect, test } from '../support/app-fixture';
import { fillFields, getUnitRows, openTab, pressButton } from '../support/ui-steps';

test('first start asks for a PIN and a name only, and everything survives a restart @req:deployments @req:unofficial-notice', async ({
  app,
  page,
}) => {
  await app.openPage();
  await page.getByRole('button', { name: 'Set up' }).click();
  await app.enterPin();
  await app.enterPin();
  await expect(page.getByText('This app is unofficial and not tied to any relief agency.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kim Example');
  // The second tap lands on the next screen's primary action, which must ignore it.
  await page.getByRole('button', { name: 'Continue' }).dblclick();

  const nameField = page.getByRole('textbox', { name: 'Deployment name' });
  await expect(nameField).toHaveValue(/^Staging area \d{4}-\d\d-\d\d$/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No deployment yet – create one.')).toBeVisible();
  await page.getByRole('button', { name: 'New deployment' }).click();

  await nameField.fill(' ');
  await page.getByRole('switch', { name: 'Exercise' }).click();
  await page.getByRole('button', { name: 'Start deployment' }).click();
  await expect(page.getByText('This field is required.')).toBeVisible();
  await nameField.fill('Flood drill');
  await page.getByRole('button', { name: 'Start deployment' }).click();
  await expect(page.getByTestId('total-strength')).toHaveText('0/0/0/0');
  await pressButton(page, 'Check in');
  await pressButton(page, 'LF 20');
  await fillFields(page, { Callsign: 'Florian 1/44' });
  await pressButton(page, 'Check in');
  await expect(page.getByTestId('total-strength')).toHaveText('0/1/8/9');

  await app.restartDevice();
  await app.openUnlocked();
  await expect(page.getByRole('button', { name: 'Writer: Kim Example' })).toBeVisible();
  await expect(page.getByText('Flood drill')).toBeVisible();
  await expect(page.getByText('Exercise', { exact: true })).toBeVisible();
  await openTab(page, 'Units');
  await expect(getUnitRows(page)).toHaveText([/Florian 1\/44.*0\/1\/8\/9.*LF 20/]);
});

for (const [locale, expectedQuestion] of [
  ['fr-FR', 'Who keeps the logbook?'],
  ['de-AT', 'Wer führt das Einsatztagebuch?'],
]) {
  test.describe(`device language ${locale}`, () => {
    test.use({ locale });

    test(`shows "${expectedQuestion}" @req:languages`, async ({ app, page }) => {
      await app.runInCore(() => undefined);
      await app.openUnlocked();
      await expect(page.getByText(expectedQuestion)).toBeVisible();
    });
  });
}
