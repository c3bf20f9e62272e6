import { expect, test } from 'vitest';
import { createSourceDevice, createTargetDevice } from '../../../test/support/backup-devices';
import { changeUnitStatus } from '../../../test/support/commands';
import {
  createBackupBytes,
  dumpTables,
  getChainBreak,
  restoreBytes,
} from '../../../test/support/test-backups';
import { executeRawSql } from '../../../test/support/test-context';
import { listActivityRecords } from '../activity/activity-records';

const ALTER_TEXT = "UPDATE log_entries SET text = 'Altered' WHERE seq = 2";
const REMOVE_LAST_ENTRIES = 'DELETE FROM log_entries WHERE seq > 2';
const ALTERATIONS = [
  ALTER_TEXT,
  REMOVE_LAST_ENTRIES,
  'DELETE FROM log_entries WHERE seq = 3',
  'DELETE FROM log_entries',
  "UPDATE log_entries SET hash = 'altered' WHERE seq = 4",
  `UPDATE log_entries SET event = replace(event, '"crew"', '"crew_size"') WHERE seq = 2`,
  'DELETE FROM log_personal_data WHERE seq = 3',
  'UPDATE units SET crew = 99 WHERE unit_number = 2',
  'DELETE FROM units WHERE unit_number = 2',
];

test.each(ALTERATIONS)(
  'an intact backup repairs the log and keeps later entries after: %s',
  async (statement) => {
    const { ports, context, deploymentId, checkInTestUnit } = await createSourceDevice();
    const bytes = await createBackupBytes(context);
    const originalDump = await dumpTables(context);
    await executeRawSql(ports, statement);
    await checkInTestUnit({ plate: 'AW-4' });

    expect(await restoreBytes(context, bytes)).toMatchObject({ outcome: 'repaired' });
    expect(await getChainBreak(context, deploymentId)).toBeNull();
    const dump = await dumpTables(context);
    for (const table in dump) expect(dump[table]).toEqual(expect.arrayContaining(originalDump[table]));
    expect([dump.log_entries.length, dump.units.length]).toEqual([5, 4]);
    expect(await listActivityRecords(context.database, ['tamper_detected'])).toHaveLength(1);
  },
);

test.each([...ALTERATIONS, 'DELETE FROM deployments'])(
  'a backup keeps all rows and the break, which an intact backup then repairs, after: %s',
  async (statement) => {
    const source = await createSourceDevice();
    const intactBytes = await createBackupBytes(source.context);
    const originalDump = await dumpTables(source.context);
    await executeRawSql(source.ports, statement);
    const expectedBreak = await getChainBreak(source.context, source.deploymentId);

    const { context } = await createTargetDevice(source);
    expect(await restoreBytes(context, await createBackupBytes(source.context))).toMatchObject({
      outcome: 'added',
      fileBreak: expectedBreak,
    });
    const tables = ['log_entries', 'deployments', 'units'];
    expect(await dumpTables(context, tables)).toEqual(await dumpTables(source.context, tables));
    expect(await getChainBreak(context, source.deploymentId)).toEqual(expectedBreak);

    await restoreBytes(context, intactBytes);
    expect(await dumpTables(context)).toEqual(originalDump);
    expect(await getChainBreak(context, source.deploymentId)).toBeNull();
  },
);

test('neither the same file nor an older one hides an inherited break', async () => {
  const source = await createSourceDevice();
  const olderBytes = await createBackupBytes(source.context);
  await source.checkInTestUnit();
  await executeRawSql(source.ports, 'DELETE FROM log_entries WHERE seq = 5');
  const brokenBytes = await createBackupBytes(source.context);
  const target = await createTargetDevice(source);

  for (const { context } of [source, target]) {
    for (const bytes of [brokenBytes, brokenBytes, olderBytes]) await restoreBytes(context, bytes);
    expect(await getChainBreak(context, source.deploymentId)).toEqual({ seq: 5, cause: 'checkpoint' });
    expect((await dumpTables(context)).units).toHaveLength(4);
  }
});

test('a file that returns only some removed entries does not revert the rows', async () => {
  const { ports, context, deploymentId, checkInTestUnit } = await createSourceDevice();
  const unit = await checkInTestUnit();
  const bytes = await createBackupBytes(context);
  await changeUnitStatus(context, deploymentId, { unit_ids: [unit.id], status: 'deployed' });
  await checkInTestUnit();
  const expectedDump = await dumpTables(context, ['units', 'unit_keys']);
  await executeRawSql(ports, REMOVE_LAST_ENTRIES);

  expect(await restoreBytes(context, bytes)).toMatchObject({ outcome: 'extended' });
  expect(await dumpTables(context, ['units', 'unit_keys'])).toEqual(expectedDump);
  expect(await getChainBreak(context, deploymentId)).toEqual({ seq: 6, cause: 'checkpoint' });
});

test('a diverged file does not replace the intact entries of a broken log that has no checkpoint', async () => {
  const source = await createSourceDevice();
  const spare = await createTargetDevice(source);
  await restoreBytes(spare.context, await createBackupBytes(source.context));
  await spare.checkInTestUnit();
  await source.checkInTestUnit();
  await executeRawSql(source.ports, ALTER_TEXT);
  const { context } = await createTargetDevice(source);
  await restoreBytes(context, await createBackupBytes(source.context));
  const expectedDump = await dumpTables(context);

  expect(await restoreBytes(context, await createBackupBytes(spare.context))).toMatchObject({
    outcome: 'diverged',
  });
  expect(await dumpTables(context)).toEqual(expectedDump);
});

test('a newer file that is altered only where the device is intact propagates no break', async () => {
  const source = await createSourceDevice();
  const { context } = await createTargetDevice(source);
  await restoreBytes(context, await createBackupBytes(source.context));
  await source.checkInTestUnit();
  const expectedDump = await dumpTables(source.context);
  await executeRawSql(source.ports, ALTER_TEXT);

  expect(await restoreBytes(context, await createBackupBytes(source.context))).toMatchObject({
    outcome: 'extended',
  });
  expect(await dumpTables(context)).toEqual(expectedDump);
  expect(await getChainBreak(context, source.deploymentId)).toBeNull();
});
