import { createProfile } from '../../src/core/profiles/profile-commands';
import { expect, test } from '../support/app-fixture';
import { captureDownload, pickFile, setPageVisibility } from '../support/browser-actions';
import { createDeployment, updateUnit } from '../support/commands';
import { bindCheckIn } from '../support/core-access';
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

test('the spare device merges the extra entries of a diverged backup', async ({
  app,
  page,
  secondApp: firstDevice,
}) => {
  const { deploymentId, unitId, earlyBytes, lateBytes } = await firstDevice.seedDeployment(
    async ({ context, deploymentId, checkInTestUnit }) => {
      const unitId = (await checkInTestUnit({ callsign: 'Heros 1' })).id;
      const earlyBytes = await createBackupBytes(context);
      await checkInTestUnit({ callsign: 'Florian 7', contact_name: 'Jo Driver' });
      await updateUnit(context, deploymentId, unitId, { parking_area: 'A1' });
      return { deploymentId, unitId, earlyBytes, lateBytes: await createBackupBytes(context) };
    },
  );
  await app.runInCore(async ({ context }) => {
    await createProfile(context, { name: 'Kim Spare' });
    await restoreBytes(context, earlyBytes);
    await updateUnit(context, deploymentId, unitId, { parking_area: 'B3' });
    await bindCheckIn(context, deploymentId, { org: 'Feuerwehr', leaders: 0, subleaders: 1, crew: 5 })({
      callsign: 'florian 7',
    });
    await createDeployment(context, { name: 'Exercise' });
  });

  await app.openUnlocked('/restore');
  await chooseFile(page, { name: 'late.brm', buffer: lateBytes });
  await submitPassword(page);
  await expect(page.getByTestId('restore-plan-diverged')).toContainText('differ from entry 3 on');
  await pressButton(page, 'Review extra entries');
  await pressButton(page, 'Compare 1 unit');
  await pressButton(page, 'Same unit');
  await page.getByRole('radio', { name: '0/1/8/9, File' }).click();
  await pressButton(page, 'Apply');
  await expect(page.getByTestId('merge-conflict')).toContainText(/#1 Heros 1.*B3.*A1/);
  const readNewUnits = () => app.executeRawSql('SELECT crew, contact_name FROM units WHERE unit_number > 1');
  expect(await readNewUnits()).toEqual([{ crew: 5, contact_name: null }]);

  await pressButton(page, 'Carry over 2 entries');
  await expect(page.getByText('choose “Make read-only”')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getButton(page, /^Check in/)).toBeVisible();
  await expect(page.getByText('Exercise', { exact: true })).toBeHidden();
  expect(await readNewUnits()).toEqual([{ crew: 8, contact_name: 'Jo Driver' }]);
});

test('the first device’s copy can be made read-only', async ({ app, page }) => {
  await app.seedDeployment();
  await app.openUnlocked('/transfer');
  await pressButton(page, /^Make read-only/);
  await pressButton(page.getByRole('dialog'), 'Make read-only');
  await expect(page.getByText(/read-only/i).first()).toBeVisible();
  await expect
    .poll(() => app.executeRawSql('SELECT 1 FROM deployment_states WHERE transferred_at NOTNULL'))
    .toHaveLength(1);
});
