import { expect, test } from '../support/app-fixture';

test('the warning accepts 30 to 1440 minutes only, and it survives a restart with the theme @req:settings @req:deployment-warning @req:themes', async ({
  app,
  page,
}) => {
  await app.seedDeployment();
  await app.openUnlocked('/settings');
  const warningRow = page.getByRole('button', { name: 'Deployment-time warning' });
  async function saveMinutes(text) {
    await page.getByRole('textbox', { name: 'Minutes' }).fill(text);
    await page.getByRole('button', { name: 'Save' }).click();
  }
  await expect(warningRow).toContainText('240 min');
  for (const [refusedText, acceptedText] of [
    ['29', '30'],
    ['1441', '1440'],
  ]) {
    await warningRow.click();
    await saveMinutes(refusedText);
    await expect(page.getByText('Enter a number from 30 to 1440.')).toBeVisible();
    await saveMinutes(acceptedText);
    await expect(warningRow).toContainText(`${acceptedText} min`);
  }

  const rowTitle = warningRow.getByText('Deployment-time warning');
  await expect(rowTitle).toHaveCSS('color', 'rgb(17, 21, 24)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(rowTitle).toHaveCSS('color', 'rgb(241, 243, 244)');
  await page.getByRole('radio', { name: 'Night' }).click();
  await expect.poll(() => app.ports.secureStore.getItem('theme')).toBe('night');

  await app.restartDevice();
  await app.openPage('/settings');
  await expect(page.getByTestId('pin-key-1').getByText('1')).toHaveCSS('color', 'rgb(255, 0, 0)');
  await app.enterPin();
  await expect(warningRow).toContainText('1440 min');
});
