import { createProfile } from '../../src/core/profiles/profile-commands';
import { expect, test } from '../support/app-fixture';
import { captureDownload, pickFile, setPageVisibility } from '../support/browser-actions';
import { addLogEntry } from '../support/commands';
import { BACKED_UP_TABLES, createBackupBytes, PASSWORD, restoreBytes } from '../support/test-backups';
import { getButton, pressButton } from '../support/ui-steps';

const getPasswordField = (page) => page.getByLabel('Password', { exact: true });
const chooseFile = (page, file) => pickFile(page, file, () => pressButton(page, 'Choose file'));

async function fillNewPassword(page, confirmation = PASSWORD) {
  await getPasswordField(page).fill(PASSWORD);
  await page.getByLabel('Repeat password').fill(confirmation);
}

async function submitPassword(page, password = PASSWORD) {
  await getPasswordField(page).fill(password);
  await pressButton(page, 'Open');
}

function readTables(app) {
  return Promise.all(
    [...BACKED_UP_TABLES, 'activity_records'].map((table) => app.executeRawSql(`SELECT * FROM ${table}`)),
  );
}

test('acceptance 9: a wrong password gives "Password incorrect" and changes nothing @req:acceptance-9 @req:backup', async ({
  app,
  page,
}) => {
  await app.seedDeployment(({ checkInTestUnit }) => checkInTestUnit());
  await page.clock.install();
  await app.openUnlocked('/settings');
  await pressButton(page, /^Backup.*No backup yet/);
  await fillNewPassword(page, 'Mistyped-password');
  await pressButton(page, 'Create backup');
  await expect(page.getByText('The two passwords differ.')).toBeVisible();
  await fillNewPassword(page);
  const file = await captureDownload(page, () => pressButton(page, 'Create backup'));
  expect(file.name).toMatch(/_Backup\.brm$/);
  await pressButton(page, 'Back');
  await expect(getButton(page, /Created \d+\smin ago, not confirmed/)).toBeVisible();
  const expectedTables = await readTables(app);

  await pressButton(page, 'Restore or receive');
  await chooseFile(page, { name: 'report.pdf', buffer: Buffer.from('%PDF-1.7') });
  await expect(page.getByText('This is not a backup of this app.')).toBeVisible();
  await chooseFile(page, file);
  await expect(page.getByText(file.name)).toBeVisible();
  // On Android the file picker sends the app to the background.
  await setPageVisibility(page, 'hidden');
  await page.clock.fastForward(31_000);
  await setPageVisibility(page, 'visible');
  await app.enterPin();

  await submitPassword(page, 'Another-password');
  await expect(page.getByText('Password incorrect')).toBeVisible();
  expect(await readTables(app)).toEqual(expectedTables);
});

test('a transfer makes the sender read-only, and a new device takes the deployment over', async ({
  app,
  page,
  secondApp,
}) => {
  await app.seedDeployment(({ checkInTestUnit }) => checkInTestUnit({ callsign: 'Florian 1' }));
  await app.openUnlocked('/transfer');
  await fillNewPassword(page);
  await pressButton(page, 'Transfer deployment');
  const file = await captureDownload(page, () => pressButton(page, 'Transfer'));
  await expect(page.getByText('This copy is read-only.')).toBeVisible();

  const receiverPage = secondApp.page;
  await secondApp.runInCore(() => undefined);
  await secondApp.openUnlocked('/restore');
  await chooseFile(receiverPage, file);
  await submitPassword(receiverPage);
  await expect(receiverPage.getByTestId('restore-plan-added')).toContainText('Flood');
  await pressButton(receiverPage, 'Take over');
  await expect(receiverPage.getByText('Deployment taken over')).toBeVisible();
  await secondApp.openUnlocked();
  await expect(receiverPage.getByText('Nobody is on duty')).toBeVisible();
  await pressButton(receiverPage, 'Choose writer');
  await pressButton(receiverPage, /^Alex Example/);
  await expect(receiverPage).toHaveURL(/\/handover$/);
  expect(await secondApp.executeRawSql('SELECT callsign FROM units')).toEqual([{ callsign: 'Florian 1' }]);

  await pressButton(page, /^Resume on this device/);
  await expect(getButton(page, 'Resume')).toBeDisabled();
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Resume');
  await expect(getButton(page, /^Check in/)).toBeVisible();
});

test('after a dead battery the spare device carries the extra entries over', async ({
  app,
  page,
  secondApp: firstDevice,
}) => {
  const { deploymentId, earlyBytes, lateBytes } = await firstDevice.seedDeployment(
    async ({ context, deploymentId, checkInTestUnit }) => {
      const earlyBytes = await createBackupBytes(context);
      await checkInTestUnit({ callsign: 'Florian 7' });
      await addLogEntry(context, deploymentId, { subject: 'Bridge closed' });
      return { deploymentId, earlyBytes, lateBytes: await createBackupBytes(context) };
    },
  );
  await app.runInCore(async ({ context }) => {
    await createProfile(context, { name: 'Kim Spare' });
    await restoreBytes(context, earlyBytes);
    await addLogEntry(context, deploymentId, { subject: 'Spare phone in use' });
  });

  await app.openUnlocked('/restore');
  await chooseFile(page, { name: 'late.brm', buffer: lateBytes });
  await submitPassword(page);
  await expect(page.getByTestId('restore-plan-diverged')).toContainText('differ from entry 2 on');
  await pressButton(page, 'Review 2 extra entries');
  await page.getByRole('checkbox', { name: 'Bridge closed' }).click();
  await pressButton(page, 'Carry over 1 entry');
  await expect(page.getByTestId('extra-entry-2')).toContainText('Already in this logbook');
  await expect(page.getByRole('checkbox', { name: 'Bridge closed' })).not.toBeChecked();
  expect(await app.executeRawSql('SELECT callsign FROM units')).toEqual([{ callsign: 'Florian 7' }]);
});
