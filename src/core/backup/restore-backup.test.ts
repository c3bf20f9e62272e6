import { expect, onTestFinished, test } from 'vitest';
import { createSourceDevice, createTargetDevice } from '../../../test/support/backup-devices';
import { addLogEntry, archiveDeployment, createDeployment } from '../../../test/support/commands';
import {
  BACKED_UP_TABLES,
  createBackupBytes,
  dumpTables,
  getChainBreak,
  listEntries,
  previewBytes,
  restoreBytes,
} from '../../../test/support/test-backups';
import { formatShortHash } from '../../domain/log/short-hash';
import { listActivityRecords } from '../activity/activity-records';
import { anonymiseDeployment } from '../anonymisation/anonymise-deployment';
import { openContext } from '../context';
import { getSelectedDeployment } from '../deployments/deployment-queries';
import { createProfile } from '../profiles/profile-commands';
import { listProfiles } from '../profiles/profile-queries';
import { getSettings, updateSettings } from '../settings/settings';
import { restoreBackup } from './restore-backup';

test('adds deployments that are not on the device, with the device data @req:backup', async () => {
  const source = await createSourceDevice();
  await source.checkInTestUnit({ org: 'Spedition Klein', notes: 'Größe 🚒 "quoted"\u2028\nsecond line' });
  for (let index = 0; index < 30; index++)
    await addLogEntry(source.context, source.deploymentId, { text: 'ü'.repeat(10_000) });
  await archiveDeployment(source.context, source.deploymentId, {});
  const { id: activeId } = await createDeployment(source.context, { name: 'Storm' });
  await updateSettings(source.context, { deploy_warn_min: 90 });
  const bytes = await createBackupBytes(source.context);
  expect(['Flood', 'Mara', 'manifest'].filter((text) => bytes.includes(text))).toEqual([]);

  const { context } = await createTargetDevice(source, null);
  const preview = await previewBytes(context, bytes);
  expect(preview.plans).toMatchObject([
    { name: 'Storm', outcome: 'added' },
    { name: 'Flood', outcome: 'added' },
  ]);
  const fractions = [];
  await restoreBackup(context, preview, { onProgress: (fraction) => fractions.push(fraction) });

  expect(await dumpTables(context, BACKED_UP_TABLES)).toEqual(
    await dumpTables(source.context, BACKED_UP_TABLES),
  );
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
  expect((await getSelectedDeployment(context.database)).id).toBe(activeId);
  const detail = { deployment_ids: [activeId, source.deploymentId] };
  expect(await listActivityRecords(source.context.database)).toMatchObject([{ type: 'backup', detail }]);
  expect(await listActivityRecords(context.database)).toMatchObject([{ type: 'restore', detail }]);
});

test('a new database with an older backup reports no chain break, and its first write logs the restore', async () => {
  const source = await createSourceDevice();
  const bytes = await createBackupBytes(source.context);
  await source.checkInTestUnit();
  await source.context.close();

  const context = await openContext(source.ports, { fileName: 'new.db', keyHex: 'a5'.repeat(32) });
  onTestFinished(() => context.close());
  await createProfile(context, { name: 'Kim Spare' });
  const { fileHead } = await restoreBytes(context, bytes);
  expect(await listEntries(context, source.deploymentId)).toHaveLength(4);
  for (const text of ['First', 'Second']) await addLogEntry(context, source.deploymentId, { text });

  expect((await listEntries(context, source.deploymentId)).slice(4)).toMatchObject([
    { subject: 'Continued from a backup', text: expect.stringContaining(formatShortHash(fileHead.hash)) },
    { text: 'First' },
    { text: 'Second' },
  ]);
  expect(await getChainBreak(context, source.deploymentId)).toBeNull();
  expect(await listActivityRecords(context.database, ['tamper_detected'])).toEqual([]);
});

test('appends the entries of a newer file, and ignores an equal or older one', async () => {
  const source = await createSourceDevice();
  const olderBytes = await createBackupBytes(source.context);
  await source.checkInTestUnit();
  const newerBytes = await createBackupBytes(source.context);
  const { context } = await createTargetDevice(source);
  await restoreBytes(context, olderBytes);

  for (const [bytes, outcome] of [
    [newerBytes, 'extended'],
    [newerBytes, 'equal'],
    [olderBytes, 'older'],
  ]) {
    expect(await restoreBytes(context, bytes)).toMatchObject({ outcome });
    expect(await dumpTables(context)).toEqual(await dumpTables(source.context));
    expect((await context.checkpoints.get(source.deploymentId)).seq).toBe(5);
  }
});

test('leaves a diverged deployment unchanged, and names the first differing entry', async () => {
  const source = await createSourceDevice();
  const target = await createTargetDevice(source);
  await restoreBytes(target.context, await createBackupBytes(source.context));
  await target.checkInTestUnit();
  for (const text of ['First', 'Second', 'Third'])
    await addLogEntry(source.context, source.deploymentId, { text });
  const expectedDump = await dumpTables(target.context);

  expect(await restoreBytes(target.context, await createBackupBytes(source.context))).toMatchObject({
    outcome: 'diverged',
    firstDifferingSeq: 5,
  });
  expect(await dumpTables(target.context)).toEqual(expectedDump);
});

test('changes nothing if either copy is anonymised, and restores no name', async () => {
  const source = await createSourceDevice();
  await source.checkInTestUnit({ org: 'Spedition Mara Test' });
  await archiveDeployment(source.context, source.deploymentId, {});
  const originalBytes = await createBackupBytes(source.context);
  const target = await createTargetDevice(source);
  await restoreBytes(target.context, originalBytes);
  const { earlierCopies } = await anonymiseDeployment(source.context, source.deploymentId);
  expect(earlierCopies).toMatchObject([{ type: 'backup' }]);
  const anonymisedBytes = await createBackupBytes(source.context);

  for (const [{ context }, bytes] of [
    [source, originalBytes],
    [target, anonymisedBytes],
  ]) {
    const expectedDump = await dumpTables(context, BACKED_UP_TABLES);
    expect(await restoreBytes(context, bytes)).toMatchObject({ outcome: 'anonymised' });
    expect(await dumpTables(context, BACKED_UP_TABLES)).toEqual(expectedDump);
  }

  const { context } = await createTargetDevice(source);
  await restoreBytes(context, anonymisedBytes);
  expect(await dumpTables(context)).toEqual(await dumpTables(source.context));
  expect(await getChainBreak(context, source.deploymentId)).toBeNull();
});

test('keeps the settings of the device, and adds no second profile for the same writer', async () => {
  const source = await createSourceDevice();
  await updateSettings(source.context, { idle_min: 60, deploy_warn_min: 90 });
  const { context } = await createTargetDevice(source, 'alex example');
  await updateSettings(context, { idle_min: 2 });
  await restoreBytes(context, await createBackupBytes(source.context));
  expect(await getSettings(context.database)).toMatchObject({ idle_min: 2, deploy_warn_min: 90 });
  expect(await listProfiles(context.database)).toHaveLength(1);
});

test('refuses a preview that a later command has outdated, and rolls back a cancelled restore', async () => {
  const source = await createSourceDevice();
  const target = await createTargetDevice(source);
  await restoreBytes(target.context, await createBackupBytes(source.context));
  await source.checkInTestUnit();
  const preview = await previewBytes(target.context, await createBackupBytes(source.context));
  const expectedDump = await dumpTables(target.context);

  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(restoreBackup(target.context, preview, options)).rejects.toMatchObject({ code: 'cancelled' });
  expect(await dumpTables(target.context)).toEqual(expectedDump);

  await target.checkInTestUnit();
  await expect(restoreBackup(target.context, preview)).rejects.toMatchObject({
    code: 'restore_preview_outdated',
  });
  expect(await getChainBreak(target.context, source.deploymentId)).toBeNull();
});
