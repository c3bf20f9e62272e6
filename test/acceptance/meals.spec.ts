import { expect, test } from '../support/app-fixture';
import { getField, pressButton } from '../support/ui-steps';

test('a meal plan is prefilled from the units, edited, and saved by a retry after a failed write; a render error stays within its screen @req:meals', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ checkInTestUnit }) => {
    await checkInTestUnit({ crew: 29, vegetarian_count: 10, bed_count: 30, diesel_liters: 120 });
    await checkInTestUnit({ crew: 19, diesel_liters: 80 });
  });
  await app.openUnlocked('/meals');
  await page.getByRole('button', { name: /Diesel: 200\sl/ }).click();
  for (const [index, openLiters] of [
    [0, 80],
    [1, 0],
    [0, 120],
  ]) {
    await page.getByRole('checkbox').nth(index).click();
    await expect(page.getByText(`Diesel: ${openLiters} l`)).toBeVisible();
  }
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'New meal plan' }).click();
  await expect(getField(page, 'Persons')).toHaveValue('50');
  await getField(page, 'Meals per person').fill('2');
  await expect(getField(page, 'Sausage: Total (pcs)')).toHaveValue('88');

  await getField(page, 'Bread: Total (pcs)').fill('1.200');
  await page.getByRole('button', { name: 'Save plan' }).click();
  await expect(page.getByText('Thousands or decimals?')).toBeVisible();
  await getField(page, 'Bread: Portion (g)').fill('150');
  await app.executeRawSql(
    "CREATE TRIGGER fail_write BEFORE INSERT ON meal_plans BEGIN SELECT RAISE(ABORT, 'injected failure'); END",
  );
  await pressButton(page, 'Save plan');
  await expect(page.getByRole('alert').getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(getField(page, 'Bread: Portion (g)')).toHaveValue('150');
  await app.executeRawSql('DROP TRIGGER fail_write');
  await pressButton(page, 'Try again');

  await page.getByText('50 persons (10 vegetarian) · 2 meals').click();
  await expect(page.getByTestId('meal-plan')).toContainText(/Sausage\s*88\spcs.*Bread\s*330\spcs/);
  await pressButton(page, 'Edit meal plan');
  await getField(page, 'Persons').fill('60');
  await pressButton(page, 'Save plan');
  await expect(page.getByTestId('meal-plan')).toContainText(/Sausage\s*110\spcs.*Bread\s*396\spcs/);
  await pressButton(page, 'Withdraw plan');
  await expect(page.getByText('No meal plan yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await page.getByRole('button', { name: '2 meals' }).click();

  // A null item throws during rendering. Saving a second plan reloads the list.
  await app.executeRawSql("UPDATE meal_plans SET items = '[null]'");
  await pressButton(page, 'Back');
  await pressButton(page, 'New meal plan');
  await getField(page, 'Meals per person').fill('3');
  await pressButton(page, 'Save plan');
  await expect(page.getByRole('button', { name: '3 meals' })).toBeVisible();
  await page.getByRole('button', { name: '2 meals' }).click();
  await expect(page.getByText('This screen could not be shown.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByTestId('total-strength')).toHaveText('0/2/48/50');
});
