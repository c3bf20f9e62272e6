import { expect, test } from '../support/app-fixture';

test('a writer is added from a draft that survived a lock and going back, then renamed and removed', async ({
  app,
  page,
}) => {
  await app.seedDeployment();
  await page.clock.install();
  await app.openUnlocked();
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await clickButton('Writer: Alex Example');
  await clickButton('Add writer');
  await nameField.pressSequentially('Bea Sample');

  await page.clock.fastForward('06:00');
  await expect(page.getByTestId('pin-submit')).toBeVisible();
  expect(await page.content()).not.toMatch(/Alex Example|Bea Sample|Flood/);
  await app.enterPin();
  await expect(nameField).toHaveValue('Bea Sample');
  await clickButton('Back');
  await clickButton('Add writer');
  await expect(nameField).toHaveValue('Bea Sample');
  await clickButton('Save');

  await clickButton('Edit Bea Sample');
  await nameField.fill('Mistyped');
  await clickButton('Back');
  await clickButton('Edit Bea Sample');
  await expect(nameField).toHaveValue('Mistyped');
  await clickButton('Discard');
  await expect(nameField).toHaveValue('Bea Sample');
  await nameField.fill('Bea Renamed');
  await clickButton('Save');

  await clickButton('Edit Bea Renamed');
  await clickButton('Remove writer');
  await clickButton('Remove');
  await expect(page.getByRole('button', { name: 'Edit Alex Example' })).toBeVisible();
  await expect(page.getByText('Bea Renamed')).toHaveCount(0);
  await clickButton('Back');
  await expect(page.getByTestId('total-strength')).toBeVisible();
});
