import { expect, test } from '../support/app-fixture';
import { pressButton } from '../support/ui-steps';

test('a writer is added from a draft that survived a lock and going back, then renamed and removed', async ({
  app,
  page,
}) => {
  await app.seedDeployment();
  await page.clock.install();
  await app.openUnlocked();
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await pressButton(page, 'Writer: Alex Example');
  await pressButton(page, 'Add writer');
  await nameField.pressSequentially('Bea Sample');

  await page.clock.fastForward('06:00');
  await expect(page.getByTestId('pin-submit')).toBeVisible();
  expect(await page.content()).not.toMatch(/Alex Example|Bea Sample|Flood/);
  await app.enterPin();
  await expect(nameField).toHaveValue('Bea Sample');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add writer');
  await expect(nameField).toHaveValue('Bea Sample');
  await pressButton(page, 'Save');

  await pressButton(page, 'Edit Bea Sample');
  await nameField.fill('Mistyped');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit Bea Sample');
  await expect(nameField).toHaveValue('Mistyped');
  await pressButton(page, 'Discard');
  await expect(nameField).toHaveValue('Bea Sample');
  await nameField.fill('Bea Renamed');
  await pressButton(page, 'Save');

  await pressButton(page, 'Edit Bea Renamed');
  await pressButton(page, 'Remove writer');
  await pressButton(page, 'Remove');
  await expect(page.getByRole('button', { name: 'Edit Alex Example' })).toBeVisible();
  await expect(page.getByText('Bea Renamed')).toHaveCount(0);
  await pressButton(page, 'Back');
  await expect(page.getByTestId('total-strength')).toBeVisible();
});
