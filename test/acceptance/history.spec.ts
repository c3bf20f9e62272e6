import { expect, test } from '../support/app-fixture';
import { createTask } from '../support/commands';
import { fillFields, getField, getText, pressButton, pressButtons, selectOption } from '../support/ui-steps';

test('a mistaken checkout is undone, a refusal links its entry, and an old draft restores no strength @req:corrections', async ({
  app,
  page,
}) => {
  const unit = await app.seedDeployment(async ({ context, deploymentId, clock, checkInTestUnit }) => {
    clock.advanceMinutes(-360);
    const checkedInUnit = await checkInTestUnit({ callsign: 'Heros 22/51', crew: 21 });
    clock.advanceMinutes(60);
    await createTask(context, deploymentId, { title: 'Pump', unit_ids: [checkedInUnit.id] });
    return checkedInUnit;
  });
  await app.openUnlocked(`/unit/${unit.id}`);
  const heading = page.getByTestId('unit-heading');

  await pressButtons(page, 'Check out', 'Correct the departure time');
  await fillFields(page, { Time: unit.checked_in_at.slice(0, 16).replace('T', ' ') });
  await pressButtons(page, 'Save correction', 'Open entry 3');
  await expect(page.getByTestId('entry-content')).toContainText('Task 1 issued');
  await pressButtons(page, 'Back', 'Back', /^Undo checkout/);
  await expect(heading).toHaveText(/#1 .*Deployed · 5\sh 0\d\smin, overdue/);
  await expect(page.getByTestId('timeline-row').first()).toContainText('Task 1: Pump');

  await pressButton(page, 'Edit unit');
  await fillFields(page, { Strength: '0/1/20' });
  await pressButtons(page, 'Back', /^Split unit/);
  await fillFields(page, { Crew: '8' });
  await pressButtons(page, 'Split unit', 'Edit unit');
  await expect(getText(page, 'Older draft')).toBeVisible();
  await expect(getField(page, 'Strength')).toHaveValue('0/1/13');
  await fillFields(page, { Callsign: 'Heros 22/52' });
  await pressButtons(page, 'Use draft', 'Save');
  await selectOption(page, 'Change');
  await pressButton(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('dialog')).toContainText('Recorded: 0/1/13/14 Your input: 0/1/20/21');
  await pressButton(page, 'Keep the recorded value');
  await expect(heading).toHaveText(/Heros 22\/52.*0\/1\/13\/14/);

  await pressButtons(page, /^Join parts again/, 'Join');
  await expect(heading).toContainText('0/1/21/22');
});

test('a check-in with the clock a year ahead is reported and re-dated', async ({ app, page }) => {
  await app.seedDeployment(async ({ clock, checkInTestUnit }) => {
    const yearMinutes = 365 * 24 * 60;
    clock.advanceMinutes(yearMinutes);
    await checkInTestUnit();
    clock.advanceMinutes(-yearMinutes);
  });
  await app.openUnlocked('/units');

  await expect(getText(page, /dated in the future/)).toBeVisible();
  await pressButtons(page, 'Correct times', /^Save 1\stime$/);
  await expect(page.getByRole('status')).toContainText('Times corrected');
  await expect(getText(page, /dated in the future/)).toHaveCount(0);
  await pressButtons(page, /^Change status of no. 1/, 'Not operational');
  await expect(page.getByTestId('unit-row')).toHaveText(/Not operational0\smin/);
});

test('the banner follows the clock and an undone re-dating while the app is open', async ({ app, page }) => {
  await app.seedDeployment(({ checkInTestUnit }) => checkInTestUnit());
  await page.clock.install();
  await app.openUnlocked('/units');
  const banner = getText(page, /dated in the future/);
  await expect(page.getByTestId('unit-row')).toBeVisible();

  await page.clock.setSystemTime(Date.now() - 3_600_000);
  await expect(banner).toBeVisible();
  await pressButtons(page, 'Correct times', /^Save 1\stime$/);
  await expect(page.getByRole('status')).toContainText('Times corrected');
  await expect(banner).toHaveCount(0);
  await pressButtons(page, 'Undo');
  await expect(banner).toBeVisible();
});
