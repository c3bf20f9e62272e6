import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { createSourceDevice, createTargetDevice } from '../../../test/support/backup-devices';
import {
  archiveDeployment,
  checkInUnit,
  createDeployment,
  createSuccessorDeployment,
  removeForecast,
  resumeDeployment,
  saveForecast,
} from '../../../test/support/commands';
import {
  createBackupBytes,
  dumpTables,
  getChainBreak,
  listEntries,
  NEW_PASSWORD_INPUT,
  previewBytes,
  restoreBytes,
} from '../../../test/support/test-backups';
import { executeRawSql } from '../../../test/support/test-context';
import { anonymiseDeployment } from '../anonymisation/anonymise-deployment';
import { getDeployment } from '../deployments/deployment-queries';
import { createProfile } from '../profiles/profile-commands';
import { listProfiles } from '../profiles/profile-queries';
import { getSettings, updateSettings } from '../settings/settings';
import { getForecastValue } from '../weather/weather-values';
import { getIsFilePendingValue } from './pending-file';
import { transferDeployment } from './transfer-deployment';

const READ_ONLY_ERROR = { code: 'deployment_transferred' };

async function createTransferBytes({ context, deploymentId }) {
  return readFileSync((await transferDeployment(context, deploymentId, NEW_PASSWORD_INPUT)).uri);
}

async function checkInAtOtherDeployment({ context }, org) {
  const { id } = await createDeployment(context, { name: 'Storm' });
  return checkInUnit(context, id, { org, leaders: 0, subleaders: 0, crew: 1 });
}

test('device A → B → A gives one unbroken chain with every writer', async () => {
  const deviceA = await createSourceDevice();
  const deviceB = await createTargetDevice(deviceA);
  await restoreBytes(deviceB.context, await createTransferBytes(deviceA));
  await expect(deviceA.checkInTestUnit()).rejects.toMatchObject(READ_ONLY_ERROR);
  await deviceB.checkInTestUnit();
  expect(await restoreBytes(deviceA.context, await createTransferBytes(deviceB))).toMatchObject({
    outcome: 'extended',
  });
  await expect(deviceB.checkInTestUnit()).rejects.toMatchObject(READ_ONLY_ERROR);
  expect((await deviceA.checkInTestUnit()).unit_number).toBe(5);

  const entries = (await listEntries(deviceA.context, deviceA.deploymentId)).slice(4);
  expect(
    entries.map((entry) => [JSON.parse(entry.event).type, entry.writer_name, entry.writer_number]),
  ).toEqual([
    ['deployment_transferred', 'Alex Example', 1],
    ['deployment_received', 'Kim Spare', 2],
    ['unit_checked_in', 'Kim Spare', 2],
    ['deployment_transferred', 'Kim Spare', 2],
    ['deployment_received', 'Alex Example', 1],
    ['unit_checked_in', 'Alex Example', 1],
  ]);
  for (const { context, deploymentId } of [deviceA, deviceB])
    expect(await getChainBreak(context, deploymentId)).toBeNull();
});

test('a broken log goes from A to B and back with all its units and its break', async () => {
  const deviceA = await createSourceDevice();
  const deviceB = await createTargetDevice(deviceA);
  await executeRawSql(deviceA.ports, 'DELETE FROM log_entries WHERE seq > 2');
  await restoreBytes(deviceB.context, await createTransferBytes(deviceA));
  await deviceB.checkInTestUnit();
  await restoreBytes(deviceA.context, await createTransferBytes(deviceB));
  await deviceA.checkInTestUnit();
  expect((await dumpTables(deviceA.context)).units).toHaveLength(5);
  expect(await getChainBreak(deviceA.context, deviceA.deploymentId)).toEqual({ seq: 3, cause: 'link' });
});

test('the sender stays read-only after restoring its transfer file and the receiver’s backup, until it resumes', async () => {
  const sender = await createSourceDevice();
  const receiver = await createTargetDevice(sender);
  const transferBytes = await createTransferBytes(sender);
  await restoreBytes(receiver.context, transferBytes);
  await receiver.checkInTestUnit();
  for (const bytes of [transferBytes, await createBackupBytes(receiver.context)]) {
    await restoreBytes(sender.context, bytes);
    await expect(sender.checkInTestUnit()).rejects.toMatchObject(READ_ONLY_ERROR);
  }

  await resumeDeployment(sender.context, sender.deploymentId);
  await resumeDeployment(sender.context, sender.deploymentId);
  expect((await listEntries(sender.context, sender.deploymentId)).slice(7)).toMatchObject([
    { subject: 'Continued from a backup' },
    { subject: 'Resumed on the sending device' },
  ]);
  expect((await sender.checkInTestUnit()).unit_number).toBe(5);
});

async function restoreArchive(sender, receiver) {
  await restoreBytes(sender.context, await createBackupBytes(receiver.context));
}

async function resumeAndArchive({ context, deploymentId }) {
  await resumeDeployment(context, deploymentId);
  await archiveDeployment(context, deploymentId);
}

test.each([
  ['restoring the receiver’s archive', restoreArchive, 1],
  ['resuming and archiving it', resumeAndArchive, 2],
])('the sender’s copy can be anonymised after %s', async (_description, archiveCopy, expectedHashCount) => {
  const sender = await createSourceDevice();
  const receiver = await createTargetDevice(sender);
  await restoreBytes(receiver.context, await createTransferBytes(sender));
  await archiveDeployment(receiver.context, receiver.deploymentId);
  await archiveCopy(sender, receiver);
  expect(JSON.stringify(await dumpTables(sender.context))).toContain('Mara');

  expect(await anonymiseDeployment(sender.context, sender.deploymentId)).toMatchObject({ chainBreak: null });

  expect(JSON.stringify(await dumpTables(sender.context))).not.toMatch(/mara/i);
  const archives = await Promise.all(
    [sender, receiver].map(({ context, deploymentId }) => getDeployment(context.database, deploymentId)),
  );
  expect(new Set(archives.map(({ master_hash }) => master_hash)).size).toBe(expectedHashCount);
});

test('an invalid password logs nothing, and a failed file can be created again without a second entry', async () => {
  const sender = await createSourceDevice();
  const { ports, context, deploymentId } = sender;
  await expect(
    transferDeployment(context, deploymentId, { password: '', confirmation: '' }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
  expect(await listEntries(context, deploymentId)).toHaveLength(4);
  vi.spyOn(ports.fileStore, 'createExportFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(createTransferBytes(sender)).rejects.toMatchObject({ code: 'storage_failed' });
  expect(await getIsFilePendingValue(deploymentId).read(context.database)).toBe(true);
  const { context: receiverContext } = await createTargetDevice(sender);
  expect(await restoreBytes(receiverContext, await createTransferBytes(sender))).toMatchObject({
    fileHead: { seq: 5 },
  });
  expect(await getIsFilePendingValue(deploymentId).read(context.database)).toBeNull();
});

test('the timers and the writers who have not yet written follow a transfer, but only once', async () => {
  const sender = await createSourceDevice();
  await createProfile(sender.context, { name: 'Night Shift' });
  await updateSettings(sender.context, { idle_min: 60, report_interval_min: 30 });
  const { context } = await createTargetDevice(sender);
  await updateSettings(context, { idle_min: 2, report_interval_min: 90, deploy_warn_min: 600 });
  const bytes = await createTransferBytes(sender);

  await restoreBytes(context, bytes);
  expect(await getSettings(context.database)).toMatchObject({
    idle_min: 2,
    report_interval_min: 30,
    deploy_warn_min: 240,
  });
  expect((await listProfiles(context.database)).map(({ name }) => name)).toEqual([
    'Alex Example',
    'Kim Spare',
    'Night Shift',
  ]);
  await updateSettings(context, { report_interval_min: 45 });
  await restoreBytes(context, bytes);
  expect(await getSettings(context.database)).toMatchObject({ report_interval_min: 45 });
});

test('a transfer file holds nothing of other deployments and no lock setting', async () => {
  const sender = await createSourceDevice();
  await checkInAtOtherDeployment(sender, 'Spedition Klein');
  await updateSettings(sender.context, { idle_min: 60, report_interval_min: 30 });
  await createBackupBytes(sender.context);
  const { context } = await createTargetDevice(sender);

  expect(await previewBytes(context, await createTransferBytes(sender))).toMatchObject({
    manifest: { kind: 'transfer' },
    plans: [{ name: 'Flood' }],
    deviceRecords: [
      { type: 'profile', value: { name: 'Alex Example' } },
      { type: 'settings', value: { report_interval_min: 30 } },
      { type: 'settings', value: { deploy_warn_min: 240 } },
      { type: 'settings', value: { rest_period_min: 60 } },
      { type: 'settings', value: { region: 'germany' } },
      { type: 'activity_record', value: { detail: { deployment_ids: [sender.deploymentId] } } },
    ],
  });
});

test('an organization that both devices created stays one organization in each deployment', async () => {
  const sender = await createSourceDevice();
  const receiver = await createTargetDevice(sender);
  const sentUnit = await sender.checkInTestUnit({ org: 'Spedition Klein', callsign: 'Kipper 1' });
  const receiverUnit = await checkInAtOtherDeployment(receiver, 'spedition klein');
  await restoreBytes(receiver.context, await createTransferBytes(sender));

  await expect(
    receiver.checkInTestUnit({ org: 'Spedition Klein', callsign: 'Kipper 1' }),
  ).rejects.toMatchObject({
    code: 'duplicate_unit',
  });
  expect((await receiver.checkInTestUnit({ org: 'Spedition Klein' })).org_id).toBe(sentUnit.org_id);
  expect((await checkInAtOtherDeployment(receiver, 'Spedition Klein')).org_id).toBe(receiverUnit.org_id);
  expect((await dumpTables(receiver.context, ['organizations'])).organizations).toHaveLength(1);
});

test('the successor of a received deployment keeps the id of an organization that both devices created', async () => {
  const sender = await createSourceDevice();
  const receiver = await createTargetDevice(sender);
  const { context, deploymentId } = receiver;
  const { org_id } = await sender.checkInTestUnit({ org: 'Spedition Klein' });
  await checkInAtOtherDeployment(receiver, 'Spedition Klein');
  await restoreBytes(context, await createTransferBytes(sender));
  await archiveDeployment(context, deploymentId);

  const { id } = await createSuccessorDeployment(context, deploymentId, {
    name: 'Flood 2',
    includes_units: true,
  });

  expect(
    await checkInUnit(context, id, { org: 'Spedition Klein', leaders: 0, subleaders: 0, crew: 1 }),
  ).toMatchObject({ org_id });
});

test('the forecast and its removal follow the longer log through a backup and a transfer', async () => {
  const deviceA = await createSourceDevice();
  const deviceB = await createTargetDevice(deviceA);
  const { deploymentId } = deviceA;
  const readForecast = ({ context }) => getForecastValue(deploymentId).read(context.database);
  await saveForecast(deviceA.context, deploymentId, [
    { condition: 'heavy_rain', temperature: '7,5', wind_speed: '72', precip_prob: '' },
  ]);
  const backupBytes = await createBackupBytes(deviceA.context);
  await restoreBytes(deviceB.context, backupBytes);
  expect((await readForecast(deviceB)).periods).toMatchObject([{ code: 65, temp_c: 7.5, wind_ms: 20 }]);
  expect(await readForecast(deviceB)).toEqual(await readForecast(deviceA));

  await removeForecast(deviceB.context, deploymentId);
  await restoreBytes(deviceB.context, backupBytes);
  expect(await readForecast(deviceB)).toBeNull();
  await restoreBytes(deviceA.context, await createTransferBytes(deviceB));
  expect(await readForecast(deviceA)).toBeNull();
});
