import { expect, test } from '../support/app-fixture';
import { captureDownload } from '../support/browser-actions';
import { addLogEntry, changeUnitStatus, createTask } from '../support/commands';
import { readPdfText } from '../support/read-pdf';
import { pressButton } from '../support/ui-steps';

test('acceptance 7: adding a unit to an archived deployment shows "Deployment sealed" @req:sealed-archive', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ context, deploymentId, checkInTestUnit }) => {
    const unit = await checkInTestUnit({ callsign: 'Florian 1' });
    await createTask(context, deploymentId, { title: 'Fill sandbags', unit_ids: [unit.id] });
    await changeUnitStatus(context, deploymentId, { unit_ids: [unit.id], status: 'resting' });
    await addLogEntry(context, deploymentId, { text: 'Order diesel', control_mark: 'Open' });
  });
  await app.openUnlocked('/archive');
  await expect(page.getByText('Open entries: 1')).toBeVisible();
  await expect(page.getByText('Fill sandbags')).toBeVisible();
  await expect(page.getByText(/1\sunit · counts as completed/)).toBeVisible();
  await expect(page.getByText('#1 Florian 1')).toBeVisible();
  await expect(page.getByText('0/1/8/9 · Available')).toBeVisible();

  const archiveButton = page.getByRole('button', { name: 'Archive', exact: true });
  await page.getByLabel('End of the deployment').fill('2020-01-01 12:00');
  await archiveButton.click();
  await expect(page.getByText('The deployment started later')).toBeVisible();
  await page.getByLabel('End of the deployment').clear();
  await archiveButton.click();
  const confirmButton = page.getByRole('button', { name: 'Archive and seal' });
  await expect(confirmButton).toBeDisabled();
  await page.getByRole('checkbox').click();
  await confirmButton.click();
  await expect(page.getByText('Archived and sealed', { exact: true })).toBeVisible();
  const [{ master_hash }] = await app.executeRawSql('SELECT master_hash FROM deployments');
  await expect(page.getByText(master_hash)).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Check in');
  await expect(page.getByText('Deployment sealed')).toBeVisible();
  expect(await app.executeRawSql('SELECT status FROM units')).toEqual([{ status: 'checked_out' }]);

  await pressButton(page, 'Successor deployment');
  await page.getByRole('switch', { name: 'Carry over 1 unit' }).click();
  await page.getByRole('button', { name: 'Start successor deployment' }).click();
  await expect(page).toHaveURL(/\/dashboard$/);
  await expect(page.getByText('Flood (continued)').first()).toBeVisible();
  await expect(page.getByText('0/1/8/9').first()).toBeVisible();
});

test('the force report of one organization reaches the share sheet in the chosen language @req:share-sheet @req:force-report-pdf', async ({
  app,
  page,
}) => {
  await app.seedDeployment(async ({ checkInTestUnit }) => {
    await checkInTestUnit({ callsign: 'Florian 1' });
    await checkInTestUnit({ org: 'THW', callsign: 'Heros 22/51' });
  });
  await app.openUnlocked('/exports');
  await page.getByRole('button', { name: 'Force verification report' }).click();
  await page.getByRole('button', { name: 'Organization: All' }).click();
  await page.getByRole('button', { name: 'Technical Relief' }).click();
  await page.getByText('Deutsch', { exact: true }).click();

  const { name, buffer } = await captureDownload(page, () =>
    page.getByRole('button', { name: 'Create and share' }).click(),
  );

  expect(name).toMatch(/^Flood_[\d-]{10}_\d{4}_Kräftenachweis-THW\.pdf$/);
  const text = await readPdfText(buffer);
  expect(text).toContain('Stärkeübersicht');
  expect(text).toContain('Heros 22/51');
  expect(text).not.toContain('Florian 1');
  expect(await app.executeRawSql('SELECT type FROM activity_records')).toEqual([{ type: 'export' }]);
});
