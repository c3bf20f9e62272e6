import { updateSettings } from '../../src/core/settings/settings';
import { expect, test } from '../support/app-fixture';
import { changeUnitStatus, createTask, setRestPeriod } from '../support/commands';
import { getText, getUnitRows, openTab, pressButton, pressButtons } from '../support/ui-steps';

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
  await expect(page.getByTestId('total-counts')).toHaveText('2 units · 2 vehicles');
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
  const categoryButtons = page.getByTestId(/^category-/);
  await expect(categoryButtons).toHaveText(['0 of 1Engine', '0 of 1Technical rescue', '1Ambulance']);
  await expect(page.getByTestId('overdue-units')).toBeHidden();

  await page.clock.fastForward('21:00');
  await expect(categoryButtons).toHaveText(['1Engine', '0 of 1Technical rescue', '1Ambulance']);
  await expect(page.getByTestId('overdue-units')).toContainText('Heros 22/51');
  await expect(page.getByTestId('alert-bar')).toContainText(/Situation report due.*\+1\smore reminder/);
  await pressButton(page, 'Later');
  await expect(page.getByTestId('alert-bar')).toContainText('1 unit overdue for relief');
  await expect(page.getByText('1 unit overdue for relief')).toHaveCount(1);
  await pressButton(page, 'Later');
  await expect(page.getByTestId('overdue-units')).toContainText('1 unit overdue for relief');
});

test.describe('on a phone with an alert', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('the dashboard shows the requests, the units by destination and the strength', async ({
    app,
    page,
  }) => {
    await app.seedDeployment(async ({ context, deploymentId, clock, checkInTestUnit }) => {
      const available_until = new Date(clock.getNow().getTime() + 20 * 3_600_000).toISOString();
      await checkInTestUnit({ callsign: 'Florian 1/44', vehicle: 'LF 20', available_until });
      const unit = await checkInTestUnit({
        callsign: 'Heros 22/51',
        vehicle: 'GKW',
        crew: 5,
        contact_phone: '0171 3920011',
      });
      await createTask(context, deploymentId, {
        title: 'Sandbags',
        destination: 'North dike',
        unit_ids: [unit.id],
      });
      await createTask(context, deploymentId, {
        title: 'Drain',
        required_count: 2,
        required_category: 'pump',
      });
    });
    await app.openUnlocked();
    for (const testId of ['alert-bar', 'total-strength', 'open-requests', 'category-engine'])
      await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('open-requests')).toContainText('2 Pumps');

    await pressButton(page, /^North dike.*0\/1\/5\/6/);
    await expect(page.getByTestId('deployed-unit')).toHaveText([/Heros 22\/51.*0171 3920011/]);
    await pressButtons(page, 'Back', /^Strength/);
    await expect(page.getByTestId('strength-line')).toContainText([
      'Total0/2/13/15',
      'Available0/1/8/9',
      'Deployed0/1/5/6',
    ]);
    await pressButtons(page, 'Log as reported', 'Leaving by tomorrow: 1');
    await expect(getUnitRows(page)).toContainText(['Florian 1/44']);
    await openTab(page, 'Logbook');
    await expect(getText(page, /^Strength report \d{6}/)).toHaveCount(1);
    await expect(getText(page, /Total: 0\/2\/13\/15/)).toBeVisible();
  });
});
