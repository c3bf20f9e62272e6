import { updateSettings } from '../../src/core/settings/settings';
import { expect, test } from '../support/app-fixture';
import { changeUnitStatus, setRestPeriod } from '../support/commands';
import { pressButton } from '../support/ui-steps';

test('acceptance 2: units with 1/2/6 and 0/1/3 show as 1/3/9/13 @req:acceptance-2 @req:strength-totals @req:tactical-clock', async ({
  app,
  page,
}) => {
  await app.seedDeployment();
  await app.openUnlocked();
  for (const strength of ['1/2/6', '0/1/3']) {
    await page.getByRole('button', { name: 'Check in' }).click();
    await page.getByRole('textbox', { name: 'Vehicle' }).fill('LF 20');
    await page.getByRole('textbox', { name: 'Strength' }).fill(strength);
    await page.getByRole('button', { name: 'Check in', exact: true }).click();
    await expect(page.getByTestId('total-strength')).toBeVisible();
  }
  await expect(page.getByTestId('total-strength')).toHaveText('1/3/9/13');
  await expect(page.getByTestId('vehicle-count')).toHaveText('2');
  await expect(page.getByTestId('organization-bars')).toContainText('Fire service1/3/9/13');
  await expect(page.getByRole('banner')).toContainText(/\d{6}[A-Z]{3}\d\d/);
  await expect(page.getByText(/^12\sh \d\d\smin$/)).toBeVisible();
});

test('the dashboard updates by itself when a rest period ends and a unit becomes overdue', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ context, deploymentId, clock, checkInTestUnit }) => {
    await updateSettings(context, { idle_min: 120 });
    clock.advanceMinutes(-220);
    const deployedUnit = await checkInTestUnit({ callsign: 'Heros 22/51', vehicle: 'GKW' });
    await changeUnitStatus(context, deploymentId, { unit_ids: [deployedUnit.id], status: 'deployed' });
    clock.advanceMinutes(220);
    await checkInTestUnit({ callsign: 'Rotkreuz 83/1', vehicle: 'RTW' });
    const restingUnit = await checkInTestUnit({ callsign: 'Florian 1/44', vehicle: 'LF 20' });
    const restUntil = new Date(clock.getNow().getTime() + 15 * 60_000).toISOString();
    await setRestPeriod(context, deploymentId, { unit_ids: [restingUnit.id], rest_until: restUntil });
  });
  await page.clock.install();
  await app.openUnlocked();
  const categoryButtons = page.getByTestId('available-units').getByRole('button');
  await expect(categoryButtons).toHaveText(['1Ambulance']);
  await expect(page.getByTestId('overdue-units')).toBeHidden();

  await page.clock.fastForward('21:00');
  await expect(categoryButtons).toHaveText(['1Ambulance', '1Engine']);
  await expect(page.getByTestId('overdue-units')).toContainText('Heros 22/51');
  // The first alert is the due situation report.
  await pressButton(page, 'Later');
  await expect(page.getByTestId('alert-bar')).toContainText('1 unit overdue for relief');
  await expect(page.getByText('1 unit overdue for relief')).toHaveCount(1);
  await pressButton(page, 'Later');
  await expect(page.getByTestId('overdue-units')).toContainText('1 unit overdue for relief');

  await categoryButtons.last().click();
  await expect(page.getByRole('button', { name: 'Florian 1/44' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rotkreuz 83/1' })).toBeHidden();
});
