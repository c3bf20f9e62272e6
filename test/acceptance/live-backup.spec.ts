import { setBackupPassword } from '../../src/core/backup/backup-password';
import { endLiveBackup, startLiveBackup } from '../../src/core/live-backup/live-backup-commands';
import { listLiveBackups } from '../../src/core/live-backup/live-backup-rows';
import { resolveShareSecrets } from '../../src/core/share/share-settings';
import { saveStoredSession } from '../../src/core/share/stored-session';
import { buildPageUrl } from '../../src/domain/share/share-state';
import { captureDownload } from '../support/browser-actions';
import { expect, signIn, test } from '../support/lan-fixture';
import { NEW_PASSWORD_INPUT, PASSWORD, previewBytes, restoreBytes } from '../support/test-backups';
import { createStablePort } from '../support/test-phone';
import { getButton, pressButton } from '../support/ui-steps';

/** Starts a poll immediately. */
const triggerPoll = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
const saveFile = (page) => captureDownload(page, () => pressButton(page, 'Save backup'));

test('with the phone unreachable and the tab closed, the station saves a file that an empty phone restores @req:backup', async ({
  app,
  page,
  secondApp,
  openLanPage,
}) => {
  const session = await app.seedDeployment(async ({ context, deploymentId }) => {
    const port = createStablePort();
    await saveStoredSession(context, { deploymentId, port, manualAddress: null });
    return { address: '127.0.0.1', port, ...(await resolveShareSecrets(context, deploymentId)) };
  });
  const gateUrl = buildPageUrl('terminal', session);
  await app.openUnlocked('/dashboard');
  await pressButton(page, /^Backup.*No backup yet/);
  await expect(() => fetch(gateUrl)).toPass();
  const gate = await signIn(await openLanPage(gateUrl), { stationName: 'North gate' });
  await page.getByRole('checkbox', { name: 'North gate' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await dialog.getByLabel('Repeat password').fill(PASSWORD);
  await pressButton(dialog, 'Save password');
  await expect(page.getByText(/^Confirmed up to entry 1/)).toBeVisible();
  expect((await captureDownload(page, () => pressButton(page, 'Create backup'))).name).toMatch(
    /_Backup\.brm$/,
  );
  await pressButton(page, 'Back');
  await expect(getButton(page, /Up to date, confirmed by North gate/)).toBeVisible();

  await fetch(`http://127.0.0.1:${session.port}/api/checkin?t=${session.tokens.terminal}`, {
    method: 'POST',
    body: JSON.stringify({ org: 'THW', callsign: 'Heros 22/51', leaders: 0, subleaders: 1, crew: 8 }),
  });
  await expect(gate.getByText('Up to date, up to entry 2')).toBeVisible({ timeout: 10_000 });
  await app.restartDevice();
  await gate.close();
  const reopenedGate = await openLanPage(gateUrl);
  await expect(reopenedGate.getByText(/^As of .*, up to entry 2$/)).toBeVisible();
  const file = await saveFile(reopenedGate);

  await secondApp.runInCore(({ context }) => restoreBytes(context, file.buffer));
  expect(await secondApp.executeRawSql('SELECT callsign FROM units')).toEqual([{ callsign: 'Heros 22/51' }]);
});

test('a cleared or full IndexedDB is reported, and a new address gets its own copy', async ({
  phone,
  openLanPage,
}) => {
  const { deploymentId, share } = phone;
  const context = phone.getContext();
  await setBackupPassword(context, NEW_PASSWORD_INPUT);

  async function openBackupDesk(stationCount) {
    const desk = await openLanPage(phone.getPageUrl('desk'));
    await expect.poll(() => share.getState().stations).toHaveLength(stationCount);
    const { id } = share.getState().stations.at(-1);
    await startLiveBackup(context, deploymentId, { id, name: null });
    await triggerPoll(desk);
    return { desk, id };
  }

  const { desk } = await openBackupDesk(1);
  await expect(desk.getByText('Up to date, up to entry 1')).toBeVisible();
  const devTools = await desk.context().newCDPSession(desk);
  const { origin } = new URL(desk.url());
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  await phone.checkInTestUnit();
  await triggerPoll(desk);
  await expect(desk.getByText('The live backup cannot be stored')).toBeVisible();
  await triggerPoll(desk);
  await expect
    .poll(() => listLiveBackups(context.database, {}))
    .toMatchObject([{ status: 'storage_failed', confirmed_seq: 0 }]);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await triggerPoll(desk);
  await expect
    .poll(() => listLiveBackups(context.database, {}))
    .toMatchObject([{ status: 'active', confirmed_seq: 2 }]);

  // Another port is another origin, as another IP address is.
  await share.startSharing(deploymentId, 0);
  const { desk: newDesk, id: newId } = await openBackupDesk(2);
  for (const page of [desk, newDesk])
    expect((await previewBytes(context, (await saveFile(page)).buffer)).plans).toMatchObject([
      { outcome: 'equal' },
    ]);

  await pressButton(desk, 'Delete copy');
  await pressButton(desk.getByRole('dialog'), 'Delete copy');
  await endLiveBackup(context, deploymentId, newId);
  await triggerPoll(newDesk);
  for (const page of [desk, newDesk]) await expect(page.getByText('Backup copy · Flood')).toBeHidden();
});
