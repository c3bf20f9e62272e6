import { expect, test } from '../support/app-fixture';
import { createDeployment } from '../support/commands';
import { lockByIdleTimeout, unlockDevice } from '../support/device-steps';
import {
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressButtons,
  toggleCheckbox,
} from '../support/ui-steps';

async function lockAndUnlock(page) {
  await lockByIdleTimeout(page);
  await unlockDevice(page);
}

test('an alert switches to its deployment visibly, and each deployment keeps its own draft', async ({
  app,
  page,
}) => {
  await app.seedDeployment(({ context }) => createDeployment(context, { name: 'Storm' }));
  await app.openUnlocked('/logbook');
  const nameStrip = page.getByTestId('deployment-name');
  await expect(nameStrip).toHaveText('Storm');
  await pressButton(page, 'New entry');
  await fillFields(page, { Subject: 'Roof torn off' });

  await pressButtons(page, 'Back', 'Situation report due Flood', 'File report', 'Done');
  await expect(nameStrip).toHaveText('Flood');
  await pressButton(page, 'New entry');
  await fillFields(page, { Text: 'Dike holds' });
  await pressButton(page, 'Save entry');
  await expect(getButton(page, /Dike holds/)).not.toContainText('Roof');

  await app.openUnlocked('/deployments');
  await pressButtons(page, /^Storm/);
  await openTab(page, 'Logbook');
  await pressButtons(page, 'New entry');
  await expect(getField(page, 'Subject')).toHaveValue('Roof torn off');
});

test('a selection, its dialog and an edited import preview survive a lock', async ({ app, page }) => {
  await app.seedDeployment(async ({ checkInTestUnit }) => {
    for (const callsign of ['Florian 1', 'Florian 2']) await checkInTestUnit({ callsign });
  });
  await page.clock.install();
  await app.openUnlocked('/units');
  await pressButton(page, 'Select several units');
  await toggleCheckbox(page, 'Florian 2');
  await pressButton(page, 'Check out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await lockAndUnlock(page);
  await pressButton(page, 'Check out 1 unit');
  await expect(getText(page, '#2 Florian 2: Checked out')).toBeVisible();

  await pressButtons(page, 'Announced', 'Import list');
  await fillFields(page, { 'Or paste cells': 'Callsign\tVehicle\nHeros 22/51\tGKW\nHeros 24/55\tMzKW' });
  await pressButton(page, 'Show preview');
  await toggleCheckbox(page, 'Heros 22/51');
  await lockAndUnlock(page);
  await pressButton(page, 'Import 1 unit');
  await expect
    .poll(() => app.executeRawSql('SELECT callsign FROM announced_units'))
    .toEqual([{ callsign: 'Heros 24/55' }]);
});
