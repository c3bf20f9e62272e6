import { expect, test, vi } from 'vitest';
import { createSourceDevice, createTargetDevice } from '../../../test/support/backup-devices';
import {
  BACKUP_STATION,
  chooseBackupStation,
  createBackupStation,
} from '../../../test/support/backup-station';
import { addLogEntry, archiveDeployment } from '../../../test/support/commands';
import { mergeEntries } from '../../../test/support/diverged-devices';
import {
  BACKED_UP_TABLES,
  createBackupBytes,
  dumpTables,
  getChainBreak,
  PASSWORD,
  previewBytes,
  restoreBytes,
} from '../../../test/support/test-backups';
import { executeRawSql } from '../../../test/support/test-context';
import { MAGIC_BYTES } from '../../domain/backup/backup-file';
import { findBackupFault, getBackupAge } from '../../domain/live-backup/backup-status';
import { anonymiseDeployment } from '../anonymisation/anonymise-deployment';
import { setBackupPassword } from '../backup/backup-password';
import { executeCommand } from '../commands/execute-command';
import { getNow } from '../context';
import { createProfile } from '../profiles/profile-commands';
import { updateSettings } from '../settings/settings';
import { getForecastValue, writeForecast } from '../weather/weather-values';
import { getBackupOverview } from './get-backup-overview';
import { endLiveBackup, startLiveBackup } from './live-backup-commands';
import { listLiveBackups } from './live-backup-rows';

async function setUpLiveBackup() {
  const phone = await createSourceDevice();
  await chooseBackupStation(phone, PASSWORD);
  const station = createBackupStation(phone);
  await station.synchronize();
  async function getStatus() {
    const overview = await getBackupOverview(phone.context.database, phone.deploymentId);
    const now = phone.clock.getNow();
    return { ...getBackupAge(overview, now), fault: findBackupFault(overview, now) };
  }
  return { ...phone, phone, station, getStatus };
}

/** More than two chunks. */
async function addLongEntries({ context, deploymentId }) {
  for (let index = 0; index < 30; index++)
    await addLogEntry(context, deploymentId, { text: 'x'.repeat(9000) });
}

async function expectRestorable(phone, bytes, password = PASSWORD) {
  const { context } = await createTargetDevice(phone, null);
  await restoreBytes(context, bytes, password);
  expect(await dumpTables(context, BACKED_UP_TABLES)).toEqual(
    await dumpTables(phone.context, BACKED_UP_TABLES),
  );
  return context;
}

/** Makes the station's second next write fail. */
function failSecondAppend({ store }) {
  const { appendSegment } = store;
  vi.spyOn(store, 'appendSegment')
    .mockImplementationOnce(appendSegment)
    .mockRejectedValueOnce(new Error('QuotaExceededError'));
}

test('a station that was not chosen receives nothing, and none can be chosen without a password', async () => {
  const phone = await createSourceDevice();
  await expect(startLiveBackup(phone.context, phone.deploymentId, BACKUP_STATION)).rejects.toMatchObject({
    code: 'backup_password_required',
  });
  await createBackupBytes(phone.context);
  await startLiveBackup(phone.context, phone.deploymentId, { id: 'desk', name: null });
  const station = createBackupStation(phone);
  await station.synchronize();
  expect(station.listCopies()).toEqual([]);
});

test('the file restores the log, forecast, writers, organizations and settings as they last were', async () => {
  const { phone, context, deploymentId, clock, ports, station, checkInTestUnit } = await setUpLiveBackup();
  await createProfile(context, { name: 'Removed Later' });
  await updateSettings(context, { report_interval_min: 30 });
  await addLongEntries(phone);
  await station.synchronize();
  clock.advanceMinutes(90);
  const forecast = { entered_at: getNow(context), periods: [] };
  await context.runTransaction([], (transaction) => writeForecast(transaction, deploymentId, forecast));
  await checkInTestUnit({ org: 'Spedition Klein' });
  await station.synchronize();
  await executeRawSql(ports, `DELETE FROM writer_profiles WHERE name = 'Removed Later'`);
  await updateSettings(context, { report_interval_min: 45 });
  await station.synchronize();
  const bytes = await station.readFileBytes();

  const restoredContext = await expectRestorable(phone, bytes);
  expect(await getForecastValue(deploymentId).read(restoredContext.database)).toEqual(forecast);
  expect(await getChainBreak(restoredContext, deploymentId)).toBeNull();
  expect((await previewBytes(context, bytes)).manifest.created_at).toBe(getNow(context));
  expect(bytes.includes('Mara Test')).toBe(false);
  await station.synchronize();
  expect((await station.readFileBytes()).length).toBe(bytes.length);
});

test('a failed write is reported, confirms nothing, and leaves the last complete file', async () => {
  const { phone, context, station, getStatus } = await setUpLiveBackup();
  await addLongEntries(phone);
  failSecondAppend(station);
  await station.synchronize();
  station.store.appendSegment.mockRejectedValueOnce(new Error('QuotaExceededError'));
  await station.synchronize();

  expect(await getStatus()).toMatchObject({ fault: 'storage_failed', liveBackup: { confirmed_seq: 4 } });
  expect((await previewBytes(context, await station.readFileBytes())).plans).toMatchObject([
    { fileHead: { seq: 4 } },
  ]);
  const [{ cursor, segment_count }] = station.listCopies();
  const incompleteBytes = Buffer.concat([
    ...(await station.store.readSegments(cursor.copy_id, segment_count)),
    MAGIC_BYTES,
  ]);
  await expect(previewBytes(context, incompleteBytes)).rejects.toMatchObject({ code: 'backup_damaged' });

  await station.synchronize();
  expect(await getStatus()).toMatchObject({ fault: null, liveBackup: { confirmed_seq: 34 } });
  await expectRestorable(phone, await station.readFileBytes());
  const nonces = station.store.appendSegment.mock.calls.map(([{ base64 }]) =>
    Buffer.from(base64, 'base64').toString('hex', 5, 17),
  );
  expect(new Set(nonces).size).toBe(nonces.length);
});

test('two tabs that share one store end with one valid copy', async () => {
  const phone = await createSourceDevice();
  await addLongEntries(phone);
  await chooseBackupStation(phone, PASSWORD);
  const firstTab = createBackupStation(phone);
  const secondTab = createBackupStation(phone, firstTab.store);
  for (let index = 0; index < 3; index++)
    await Promise.all([firstTab.synchronize(), phone.checkInTestUnit(), secondTab.synchronize()]);
  await firstTab.synchronize();
  expect(firstTab.listCopies()).toHaveLength(1);
  await expectRestorable(phone, await firstTab.readFileBytes());
});

test('after a new password the old copy stays until the new one is complete', async () => {
  const { phone, context, station } = await setUpLiveBackup();
  await addLongEntries(phone);
  await station.synchronize();
  await setBackupPassword(context, { password: 'Another-password', confirmation: 'Another-password' });
  failSecondAppend(station);
  await station.synchronize();
  expect(station.listCopies()).toMatchObject([{ cursor: { complete_seq: 34 } }, { file: null }]);
  await expectRestorable(phone, await station.readFileBytes());

  await station.synchronize();
  expect(station.listCopies()).toHaveLength(1);
  await expectRestorable(phone, await station.readFileBytes(), 'Another-password');
});

test('a spare phone replaces a copy that its log contains, and never one with entries that it lacks', async () => {
  const { phone, station, checkInTestUnit } = await setUpLiveBackup();
  const earlyBytes = await station.readFileBytes();
  await checkInTestUnit();
  await station.synchronize();

  for (const [bytes, expectedSeqs] of [
    [await station.readFileBytes(), [7]],
    [earlyBytes, [7, 6]],
  ]) {
    station.phone = await createTargetDevice(phone);
    await restoreBytes(station.phone.context, bytes);
    await station.phone.checkInTestUnit();
    await chooseBackupStation(station.phone, PASSWORD);
    await station.synchronize();
    expect(station.listCopies().map(({ cursor }) => cursor.seq)).toEqual(expectedSeqs);
  }
  await endLiveBackup(station.phone.context, phone.deploymentId, BACKUP_STATION.id);
  await station.synchronize();
  expect((await previewBytes(station.phone.context, await station.readFileBytes())).plans).toMatchObject([
    { outcome: 'diverged' },
  ]);
});

test("the old phone's unconfirmed entries can be merged into the spare phone", async () => {
  const { phone, station, checkInTestUnit } = await setUpLiveBackup();
  await checkInTestUnit({ plate: 'AW-4' });
  const spare = await createTargetDevice(phone);
  await restoreBytes(spare.context, await station.readFileBytes());
  await spare.checkInTestUnit({ plate: 'AW-5' });

  await mergeEntries(phone, spare);
  expect((await dumpTables(spare.context, ['units'])).units).toHaveLength(5);
});

test('a broken log is copied with its rows and its break, and the intact copy stays to repair it', async () => {
  const { phone, context, ports, deploymentId, station, checkInTestUnit } = await setUpLiveBackup();
  await executeRawSql(ports, 'DELETE FROM log_entries WHERE seq = 2');
  await getChainBreak(context, deploymentId);
  await station.synchronize();
  await checkInTestUnit();
  await station.synchronize();
  const [intactCopy, brokenCopy] = station.listCopies();

  const spare = await createTargetDevice(phone);
  await restoreBytes(spare.context, await station.readFileBytes(brokenCopy));
  expect(await dumpTables(spare.context, ['units'])).toEqual(await dumpTables(context, ['units']));
  expect(await getChainBreak(spare.context, deploymentId)).toMatchObject({ seq: 2 });

  expect(await restoreBytes(context, await station.readFileBytes(intactCopy))).toMatchObject({
    outcome: 'repaired',
  });
  await station.synchronize();
  expect(station.listCopies()).toHaveLength(1);
  await expectRestorable(phone, await station.readFileBytes());
});

test('the age counts from the first unconfirmed entry, and a newer file is only created', async () => {
  const { context, clock, station, checkInTestUnit, getStatus } = await setUpLiveBackup();
  clock.advanceMinutes(60);
  await checkInTestUnit();
  expect(await getStatus()).toMatchObject({ kind: 'confirmed', ageMs: 0, fault: null });
  clock.advanceMinutes(2);
  expect(await getStatus()).toMatchObject({ kind: 'confirmed', ageMs: 120_000, fault: 'lagging' });
  await createBackupBytes(context);
  expect(await getStatus()).toEqual({ kind: 'created', ageMs: 0, fault: 'lagging' });
  await station.synchronize();
  expect(await getStatus()).toMatchObject({ kind: 'confirmed', ageMs: 0, fault: null });
});

test('a copy that the operator deletes stays deleted until the leader chooses the station again', async () => {
  const { context, deploymentId, station, getStatus } = await setUpLiveBackup();
  await station.deleteCopy(station.listCopies()[0]);
  await station.synchronize();
  expect(station.listCopies()).toEqual([]);
  expect(await getStatus()).toEqual({ kind: 'none', fault: 'deleted' });

  await startLiveBackup(context, deploymentId, BACKUP_STATION);
  expect(await getStatus()).toEqual({ kind: 'none', fault: 'starting' });
  await station.synchronize();
  expect(station.listCopies()).toHaveLength(1);
});

test('a successor inherits the station, which deletes only the copy whose live backup has ended', async () => {
  const { context, deploymentId, station } = await setUpLiveBackup();
  await archiveDeployment(context, deploymentId, {});
  const { entity_ids } = await executeCommand(context, {
    command_name: 'createSuccessorDeployment',
    input: { predecessor_id: deploymentId, name: 'Flood, day 2' },
  });
  station.phone = { context, deploymentId: entity_ids[0] };
  await station.synchronize();
  expect(station.listCopies()).toHaveLength(2);

  await endLiveBackup(context, deploymentId, BACKUP_STATION.id);
  expect(await listLiveBackups(context.database, { deployment_id: deploymentId })).toMatchObject([
    { status: 'ended' },
  ]);
  await station.synchronize();
  expect(station.listCopies()).toMatchObject([{ deployment_name: 'Flood, day 2' }]);
  expect(await listLiveBackups(context.database, { deployment_id: deploymentId })).toEqual([]);
  const { deviceRecords } = await previewBytes(context, await station.readFileBytes());
  expect(JSON.stringify(deviceRecords)).not.toContain(deploymentId);
});

test('anonymisation lists the station, deletes its name and makes it delete the copy', async () => {
  const { context, deploymentId, station } = await setUpLiveBackup();
  await archiveDeployment(context, deploymentId, {});
  expect((await anonymiseDeployment(context, deploymentId)).stationCopies).toMatchObject([
    { station_name: 'North gate', confirmed_seq: 4 },
  ]);
  expect(await listLiveBackups(context.database, {})).toMatchObject([
    { station_name: null, status: 'ended' },
  ]);
  await station.synchronize();
  expect(station.listCopies()).toEqual([]);
});
