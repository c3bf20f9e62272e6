import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createProfile } from '../../src/core/profiles/profile-commands';
import { addLogEntry, checkInUnit, createDeployment } from '../support/commands';
import { createBackupBytes, dumpTables, getChainBreak, restoreBytes } from '../support/test-backups';
import { PIN, setUpTestLock, startLockController } from '../support/test-lock';
import { copyDataDirectory } from './device-state';
import { createScenarioPorts, UNIT_INPUT } from './scenarios';

const PAGE_BYTE_COUNT = 4096;
const PAGE_STEP = Number(process.env.CORRUPT_PAGE_STEP ?? 9);

async function seedDatabase() {
  const { lock, context, dataDirectory } = await setUpTestLock();
  await createProfile(context, { name: 'Alex Example' });
  const { id: deploymentId } = await createDeployment(context, { name: 'Flood' });
  for (let index = 0; index < 6; index++) await checkInUnit(context, deploymentId, UNIT_INPUT);
  for (let index = 0; index < 6; index++)
    await addLogEntry(context, deploymentId, { text: `Message ${index}` });
  const seed = {
    deploymentId,
    backupBytes: await createBackupBytes(context),
    expectedDump: await dumpTables(context),
  };
  await lock.lock();
  const fileBytes = readFileSync(path.join(dataDirectory, context.fileName));

  function startWithFlippedBit(pageIndex) {
    const damagedDirectory = copyDataDirectory(dataDirectory);
    const damagedBytes = Buffer.from(fileBytes);
    damagedBytes[pageIndex * PAGE_BYTE_COUNT + 100] ^= 1;
    writeFileSync(path.join(damagedDirectory, context.fileName), damagedBytes);
    return startLockController(createScenarioPorts(damagedDirectory));
  }
  return { ...seed, pageCount: fileBytes.length / PAGE_BYTE_COUNT, startWithFlippedBit };
}

/** Null if the database does not open. */
async function backUpReadableData(lock) {
  await lock.unlockWithPin(PIN).catch(() => undefined);
  const { context } = lock.getState();
  return context ? createBackupBytes(context) : null;
}

test('a flipped bit in the database file leads to recovery @req:database-unavailable', async () => {
  const { deploymentId, backupBytes, expectedDump, pageCount, startWithFlippedBit } = await seedDatabase();
  const causes = new Set();
  // Page 0 holds the schema, page 1 the root of the log, and the last pages its entries.
  const pageIndexes = [...Array(pageCount).keys()].filter(
    (index) => index < 2 || (pageCount - 1 - index) % PAGE_STEP === 0,
  );

  for (const pageIndex of pageIndexes) {
    const lock = await startWithFlippedBit(pageIndex);
    const recoveredBytes = await backUpReadableData(lock);
    causes.add(lock.getState().cause);
    await lock.lock();
    await lock.createNewDatabase(PIN);
    const { context } = lock.getState();

    if (recoveredBytes) {
      await restoreBytes(context, recoveredBytes);
      const dump = await dumpTables(context);
      expect(dump.units, `pageIndex=${pageIndex}`).toEqual(expectedDump.units);
      const isComplete = dump.log_entries.length === expectedDump.log_entries.length;
      expect((await getChainBreak(context, deploymentId)) === null, `pageIndex=${pageIndex}`).toBe(
        isComplete,
      );
    }
    await restoreBytes(context, backupBytes);
    expect(await dumpTables(context), `pageIndex=${pageIndex}`).toEqual(expectedDump);
    expect(await getChainBreak(context, deploymentId)).toBeNull();
    await lock.lock();
  }
  expect([...causes]).toEqual(expect.arrayContaining(['database_unavailable', 'database_corrupt']));
});

test('an unreadable page blocks the app once, after which the readable data can be used', async () => {
  const { deploymentId, expectedDump, startWithFlippedBit } = await seedDatabase();
  const lock = await startWithFlippedBit(1);
  for (const expectedStatus of ['unavailable', 'unlocked']) {
    await lock.start();
    await lock.unlockWithPin(PIN);
    expect(await getChainBreak(lock.getState().context, deploymentId)).toEqual({
      seq: 1,
      cause: 'unreadable_page',
    });
    expect(lock.getState().status).toBe(expectedStatus);
  }
  expect(await dumpTables(lock.getState().context, ['units'])).toEqual({ units: expectedDump.units });
});
