import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '../support/app-fixture';
import { setPageVisibility } from '../support/browser-actions';

const NEW_PIN = '70707070';

const getButton = (page, name) => page.getByRole('button', { name });
const getHeading = (page, name) => page.getByRole('heading', { name });

test('first start: notice, PIN rules and restore offer @req:unofficial-notice @req:app-lock', async ({
  app,
  page,
}) => {
  await app.openPage();
  await expect(page.getByText('unofficial and not tied to any relief agency')).toBeVisible();
  await getButton(page, 'Restore a backup').click();
  await app.enterPin('12345');
  await expect(page.getByRole('alert')).toHaveText('A PIN has 6 to 16 digits.');
  await app.enterPin();
  await app.enterPin(NEW_PIN);
  await expect(page.getByRole('alert')).toContainText('The two PINs differed.');
  await app.enterPin();
  await app.enterPin();
  await expect(page).toHaveURL(/\/restore$/);
});

test('locks when idle and in the background, delays after five failures, and returns to the last screen @req:app-lock @req:idle-lock', async ({
  app,
  page,
}) => {
  await app.seedDeployment();
  await page.clock.install();
  await app.openUnlocked('/deployments');
  await expect(page.getByText('Flood')).toBeVisible();

  await page.clock.fastForward('05:00');
  await expect(getHeading(page, 'Enter PIN')).toBeVisible();
  await expect(page.getByText('Flood')).toHaveCount(0);
  const pinField = page.getByLabel('PIN', { exact: true });
  for (let attempt = 1; attempt <= 5; attempt++) {
    await pinField.fill('000000');
    await pinField.press('Enter');
    await expect(page.getByText(attempt < 5 ? 'PIN incorrect' : 'Too many attempts')).toBeVisible();
  }
  await page.reload();
  await expect(page.getByText('Too many attempts')).toBeVisible();
  await expect(page.getByTestId('pin-key-1')).toBeDisabled();
  await page.clock.fastForward(30_000);
  await app.enterPin();
  await expect(getHeading(page, 'Deployments')).toBeVisible();

  await setPageVisibility(page, 'hidden');
  await page.clock.fastForward(31_000);
  await setPageVisibility(page, 'visible');
  await expect(getHeading(page, 'Enter PIN')).toBeVisible();

  for (const viewport of [
    { width: 360, height: 640 },
    { width: 640, height: 360 },
  ]) {
    await page.setViewportSize(viewport);
    for (const testId of ['pin-key-1', 'pin-key-0', 'pin-submit']) {
      await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
      await expect(page.getByTestId(testId)).toHaveCSS('height', '76px');
    }
  }
});

test('changes the PIN and unlocks with biometrics @req:biometrics', async ({ app, page }) => {
  await app.seedDeployment();
  await app.openUnlocked('/security');
  await getButton(page, 'Change PIN').click();
  await app.enterPin();
  await expect(getHeading(page, 'Choose a PIN')).toBeVisible();
  await app.enterPin(NEW_PIN);
  await app.enterPin(NEW_PIN);
  await page.getByRole('switch', { name: 'Unlock with biometrics' }).click();
  await app.enterPin(NEW_PIN);

  await getButton(page, 'Lock now').click();
  await getButton(page, 'Biometrics').click();
  await getButton(page, 'Cancel').click();
  await expect(getHeading(page, 'Enter PIN')).toBeVisible();
  await page.reload();
  await getButton(page, 'Authenticate').click();
  await expect(page.getByRole('switch', { name: 'Unlock with biometrics' })).toBeChecked();
});

test('an unreadable database blocks the app and is kept until it is erased @req:database-unavailable', async ({
  app,
  page,
}) => {
  const fileName = await app.seedDeployment(({ context }) => context.fileName);
  await writeFile(path.join(app.dataDirectory, fileName), Buffer.alloc(8192, 7));
  await app.openPage('/settings');
  await app.enterPin();
  await expect(getHeading(page, 'Database unavailable')).toBeVisible();

  await getButton(page, 'Start a new database').click();
  await app.enterPin();
  await app.enterPin();
  await expect(page.getByLabel('Name')).toBeVisible();
  expect(await app.ports.sqlDriver.listDatabases()).toContain(fileName);

  await app.openPage('/security');
  await getButton(page, 'Other database').click();
  await expect(getButton(page, 'Open with its PIN')).toBeVisible();
  await getButton(page, /^Back$/).click();
  await app.enterPin();
  await getButton(page, 'Erase: Database of').click();
  await page.getByRole('checkbox').click();
  await getButton(page, /^Erase$/).click();
  await expect(page.getByText('Database erased')).toBeVisible();
  expect(await app.ports.sqlDriver.listDatabases()).not.toContain(fileName);
});
