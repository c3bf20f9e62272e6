import { updateSettings } from '../../src/core/settings/settings';
import { expect, test } from '../support/app-fixture';
import { changeUnitStatus, createDeployment, createTask } from '../support/commands';
import { getButton, getUnitRows, openTab, pressButton, selectOption } from '../support/ui-steps';

test('acceptance 4: a unit deployed for 31 of 30 minutes has the red badge @req:acceptance-4 @req:deployment-warning @req:unit-list', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ context, deploymentId, clock, checkInTestUnit }) => {
    const deployUnit = ({ id }) =>
      changeUnitStatus(context, deploymentId, { unit_ids: [id], status: 'deployed' });
    await updateSettings(context, { deploy_warn_min: 30 });
    clock.advanceMinutes(-31);
    await deployUnit(await checkInTestUnit({ callsign: 'Florian 1' }));
    await checkInTestUnit({ callsign: 'Florian 2', plate: 'ABC123' });
    clock.advanceMinutes(21);
    await deployUnit(await checkInTestUnit({ org: 'THW', callsign: 'Heros 3' }));
  });
  await app.openUnlocked('/units');
  const rows = getUnitRows(page);

  const badge = rows.filter({ hasText: 'Florian 1' }).getByTestId('overdue-badge');
  await expect(badge).toHaveText(/^Deployed3\d\smin, overdue$/);
  await expect(badge).toHaveCSS('background-color', 'rgb(156, 15, 20)');
  await expect(rows).toHaveCount(3);
  await expect(page.getByTestId('overdue-badge')).toHaveCount(1);

  await selectOption(page, 'Deployed');
  await expect(rows).toHaveCount(2);
  await pressButton(page, 'Filter and sort');
  await page.getByRole('radio').filter({ hasText: 'THW' }).click();
  await pressButton(page, 'Show 1 unit');
  await expect(rows).toHaveText([/Heros 3/]);
  await page.getByRole('searchbox').fill('abc 123');
  await expect(rows).toHaveCount(0);

  // A link from the dashboard replaces the search and the organization.
  await openTab(page, 'Dashboard');
  await page.getByRole('button', { name: /^Deployed/ }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(rows).toHaveCount(2);

  await selectOption(page, 'Present');
  await page.getByRole('searchbox').fill('abc 123');
  await expect(rows).toHaveText([/Florian 2/]);

  // A link from an alert also replaces them, although the list keeps the focus.
  await pressButton(page, 'Later');
  await pressButton(page, /overdue for relief$/);
  await expect(rows).toHaveText([/Florian 1/]);
});

test("one deployment's filter does not apply to the next", async ({ app, page }) => {
  await app.seedDeployment(async ({ context, checkInTestUnit }) => {
    await checkInTestUnit({ callsign: 'Florian 1' });
    await createDeployment(context, { name: 'Storm' });
  });
  await app.openUnlocked('/units');
  await selectOption(page, 'Deployed');
  await openTab(page, 'More');
  await pressButton(page, /^Deployments/);
  await pressButton(page, /^Flood/);
  await openTab(page, 'Units');
  await expect(getUnitRows(page)).toHaveText([/Florian 1.*Available/]);

  await openTab(page, 'Dashboard');
  await pressButton(page, /^What can you send now/);
  await expect(page.getByRole('radio', { name: 'Available' })).toBeChecked();
});

test('a status button applies at once, and can be undone and backdated @req:unit-status', async ({
  app,
  page,
}) => {
  const unit = await app.seedDeployment(({ clock, checkInTestUnit }) => {
    clock.advanceMinutes(-120);
    return checkInTestUnit({ callsign: 'Florian 1' });
  });
  await app.openUnlocked(`/unit/${unit.id}`);
  const heading = page.getByTestId('unit-heading');

  await page.getByRole('radio', { name: 'Not operational' }).dblclick();
  await expect(heading).toContainText('Not operational');
  await pressButton(page, 'Undo');
  await expect(heading).toHaveText(/Available.*2\sh 0\d\smin/);

  await selectOption(page, 'Deployed');
  await expect(heading).toContainText('Deployed');
  await pressButton(page, 'Backdate');
  await page.getByLabel('Since').fill('2020-01-01 12:00');
  await pressButton(page, 'Set status');
  await expect(page.getByRole('dialog')).toContainText('This is before unit #1 arrived');
  await selectOption(page, '−30 min');
  await pressButton(page, 'Set status');
  await expect(page.getByTestId('total-deployed-time')).toHaveText(/^3\d\smin$/);

  await pressButton(page, 'Rest');
  await selectOption(page, '+8 h');
  await pressButton(page, 'Set rest period');
  await expect(heading).toContainText('Rest period · until');
  await expect(page.getByTestId('timeline-row')).toHaveText([/Resting/, /Deployed/, /Resting/, /Checked in/]);
  await pressButton(page, 'Rest');
  await pressButton(page, 'End rest period');
  await expect(heading).toContainText('Available');
});

test('a unit is edited, split and voided beside the list on a tablet @req:duplicate-check', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.seedDeployment(async ({ checkInTestUnit }) => {
    await checkInTestUnit({
      org: 'THW',
      callsign: 'Heros 22/15',
      crew: 5,
      vehicle: 'GKW',
      additional_vehicles: [{ type: 'MTW' }],
    });
    await checkInTestUnit({ org: 'THW', callsign: 'Heros 22/51' });
  });
  await app.openUnlocked('/units');
  const rows = getUnitRows(page);
  await rows.filter({ hasText: '#1' }).click();

  await pressButton(page, 'Edit unit');
  await page.getByLabel('Callsign').fill('Heros 22/51');
  await page.getByRole('textbox', { name: 'Strength' }).fill('0/1/8');
  await pressButton(page, 'Save');
  await expect(getButton(page.getByRole('dialog'), 'Save')).toBeDisabled();
  await selectOption(page, 'Correction');
  await pressButton(page.getByRole('dialog'), 'Save');
  await pressButton(page, 'Save anyway');
  await expect(page.getByTestId('unit-heading')).toHaveText(/#1 Heros 22\/51.*0\/1\/8\/9/);
  await expect(page.getByTestId('timeline-row')).toHaveText([/Resting/, /Checked in.*0\/1\/8\/9/]);

  await page.getByRole('button', { name: /^Split unit/ }).click();
  await page.getByRole('checkbox', { name: 'MTW' }).click();
  await page.getByRole('textbox', { name: 'Crew' }).fill('3');
  await pressButton(page, 'Split unit');
  await expect(rows.filter({ hasText: '#3 MTW' })).toContainText('0/0/3/3');
  await expect(rows.filter({ hasText: '#1' })).toContainText('0/1/5/6');

  await pressButton(page, 'Edit unit');
  await page.getByRole('textbox', { name: 'Strength' }).fill('0/1/4');
  await pressButton(page, 'Save');
  await selectOption(page, 'Correction');
  await expect(page.getByRole('dialog')).toContainText('before the split · Strength: 0/1/8/9 → 0/1/7/8');
  await pressButton(page.getByRole('dialog'), 'Save');
  await expect(page.getByTestId('timeline-row').last()).toHaveText(/Checked in.*0\/1\/7\/8/);

  await rows.filter({ hasText: '#2' }).click();
  await page.getByRole('button', { name: /^Void check-in/ }).click();
  await pressButton(page.getByRole('dialog'), 'Void check-in');
  await expect(page.getByTestId('unit-heading')).toContainText('Voided');
  await expect(rows).toHaveCount(2);
});

test('a formation changes status together, and checks out after a preview @req:batch-checkout', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ checkInTestUnit }) => {
    await checkInTestUnit({ callsign: 'Florian 1', formation: 'Platoon North' });
    await checkInTestUnit({ callsign: 'Florian 2', formation: 'platoon north', crew: 5 });
    await checkInTestUnit({ callsign: 'Florian 3', crew: 2 });
  });
  await app.openUnlocked('/units');
  const rows = getUnitRows(page);
  async function selectFormation() {
    await pressButton(page, 'Formation');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Platoon North/ })
      .click();
  }

  await pressButton(page, 'Select several units');
  await selectFormation();
  await pressButton(page, 'Status');
  await selectOption(page.getByRole('dialog'), 'Deployed');
  await pressButton(page, 'Set status');
  await expect(rows.filter({ hasText: 'Deployed' })).toHaveCount(2);

  await openTab(page, 'More');
  await page.getByRole('button', { name: /check.?out/i }).click();
  await selectFormation();
  await pressButton(page, 'Preview (2)');
  await expect(page.getByTestId('leaving-force')).toContainText('0/2/13/15');
  await expect(page.getByTestId('remaining-force')).toContainText('0/1/2/3');
  await expect(getUnitRows(page.getByRole('dialog'))).toHaveText([/Florian 1/, /Florian 2/]);
  await pressButton(page, 'Check out 2 units');
  await openTab(page, 'Units');
  await expect(rows).toHaveText([/Florian 3/]);

  await selectOption(page, 'Checked out');
  await rows.filter({ hasText: 'Florian 2' }).click();
  await pressButton(page, 'Check in again');
  await expect(page.getByLabel('Callsign')).toHaveValue('Florian 2');
});

test('the list shows 7 rows on a phone, 9 on a tablet and 3 while selecting on a small phone, below an alert', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ context, deploymentId, clock, checkInTestUnit }) => {
    clock.advanceMinutes(-300);
    const unit_ids = [];
    while (unit_ids.length < 9)
      unit_ids.push(
        (await checkInTestUnit({ callsign: `Florian Bad Neuenahr ${unit_ids.length}/46`, vehicle: 'LF 20' }))
          .id,
      );
    await createTask(context, deploymentId, { title: 'Pump', destination: 'Norddeich', unit_ids });
  });
  await app.openUnlocked('/units?sort=number');
  const expectVisibleRows = (rowCount) =>
    expect(
      getUnitRows(page).filter({ hasText: new RegExp(`#${rowCount} .*LF 20.*Norddeich`) }),
    ).toBeInViewport({ ratio: 1 });

  await expect(page.getByTestId('alert-bar')).toBeVisible();
  await expectVisibleRows(7);
  await page.setViewportSize({ width: 1180, height: 820 });
  await expectVisibleRows(9);
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, 'Select several units');
  await expectVisibleRows(3);
});
