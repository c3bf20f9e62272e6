import { sql } from 'kysely';
import { copyFileSync, cpSync } from 'node:fs';
import path from 'node:path';
import { expect } from 'vitest';
import { createBackup } from '../../src/core/backup/create-backup';
import { MIGRATIONS } from '../../src/core/database/migrate-database';
import { verifyAllChains } from '../../src/core/hash-chain/verify-chain';
import { createLockController } from '../../src/core/lock/create-lock-controller';
import { readActiveCredentials } from '../../src/core/lock/database-files';
import { createProfile } from '../../src/core/profiles/profile-commands';
import { addLogEntry, archiveDeployment, checkInUnit, createDeployment } from '../support/commands';
import { BACKED_UP_TABLES } from '../support/test-backups';
import { createTemporaryDirectory, executeRawSql } from '../support/test-context';
import {
  BACKUP_FILE_NAME,
  BACKUP_PASSWORD,
  createScenarioPorts,
  PINS,
  startDevice,
  UNIT_INPUT,
} from './scenarios';

const COUNTED_TABLES = [...BACKED_UP_TABLES, 'activity_records', 'device_values', 'sqlite_master'];

/** Their results contain no random id, salt or hash, so that separate runs can be compared. */
const STATE_QUERIES = [
  'PRAGMA integrity_check',
  `SELECT ${COUNTED_TABLES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`).join()}`,
  'SELECT name, status, anonymised FROM deployments ORDER BY 1',
  'SELECT seq, subject, text FROM log_entries ORDER BY 1, 2, 3',
  'SELECT unit_number, status, contact_name FROM units ORDER BY 1, 2, 3',
];

export function copyDataDirectory(sourceDirectory) {
  const dataDirectory = createTemporaryDirectory();
  cpSync(sourceDirectory, dataDirectory, { recursive: true });
  return dataDirectory;
}

async function seedDeployment(context, name, unitCount) {
  const { id } = await createDeployment(context, { name });
  const unitIds = [];
  while (unitIds.length < unitCount) unitIds.push((await checkInUnit(context, id, UNIT_INPUT)).id);
  await addLogEntry(context, id, { text: 'Mara Test asks for diesel' });
  return { id, unitIds };
}

/** Creates an archived and an active deployment, and a backup that extends the latter and adds a third. */
async function seedDevice(dataDirectory, unitCount) {
  const { lock } = await startDevice(createScenarioPorts(dataDirectory));
  await lock.setUpPin(PINS[0]);
  const { context } = lock.getState();
  await createProfile(context, { name: 'Alex Example' });
  const { id: archivedId } = await seedDeployment(context, 'Storm', unitCount);
  await archiveDeployment(context, archivedId, {});
  const { id: activeId, unitIds } = await seedDeployment(context, 'Flood', unitCount);
  await lock.lock();

  const otherDevice = await startDevice(createScenarioPorts(copyDataDirectory(dataDirectory)));
  await checkInUnit(otherDevice.context, activeId, UNIT_INPUT);
  await createDeployment(otherDevice.context, { name: 'Wildfire' });
  const file = await createBackup(otherDevice.context, {
    password: BACKUP_PASSWORD,
    confirmation: BACKUP_PASSWORD,
  });
  await otherDevice.lock.lock();
  copyFileSync(file.uri, path.join(dataDirectory, BACKUP_FILE_NAME));
  return { archivedId, activeId, unitIds };
}

async function unlockWithAnyPin(ports, lock) {
  for (const pin of PINS) {
    const error = await lock.unlockWithPin(pin).catch((cause) => cause);
    if (error?.code === 'pin_incorrect') continue;
    if (!error) return { pin, isMigrated: false };
    // This release refuses the result of the future migration until the version number is reset.
    expect(error.code).toBe('database_too_new');
    await executeRawSql(
      ports,
      `PRAGMA user_version = ${MIGRATIONS.length}`,
      [],
      await readActiveCredentials(ports, pin),
    );
    await lock.unlockWithPin(pin);
    return { pin, isMigrated: true };
  }
  throw new Error(`None of the ${PINS.length} PINs unlocks the database`);
}

/** Starts the app on a copy of `dataDirectory`, asserts that every log verifies, and describes the data. */
export async function readStateAfterRestart(dataDirectory) {
  const ports = createScenarioPorts(copyDataDirectory(dataDirectory));
  const lock = createLockController(ports);
  await lock.start();
  if (lock.getState().status === 'setup') return { pin: null };
  try {
    const state = { ...(await unlockWithAnyPin(ports, lock)), queryResults: [] };
    const { context } = lock.getState();
    for (const { chainBreak } of (await verifyAllChains(context)).values()) expect(chainBreak).toBeNull();
    for (const query of STATE_QUERIES)
      state.queryResults.push((await sql.raw(query).execute(context.database)).rows);
    return state;
  } finally {
    await lock.lock();
  }
}

/** Seeds a data directory and runs `scenario` on a copy without faults. `expectedStates[n]` is the state after n steps. */
export async function prepareScenario(scenario, unitCount) {
  const seedDirectory = createTemporaryDirectory();
  const seedData = scenario.startsEmpty ? null : await seedDevice(seedDirectory, unitCount);
  const dataDirectory = copyDataDirectory(seedDirectory);
  const device = await startDevice(createScenarioPorts(dataDirectory));
  const expectedStates = [await readStateAfterRestart(dataDirectory)];
  for (let stepIndex = 0; stepIndex < scenario.stepCount; stepIndex++) {
    await scenario.runStep({ ...device, dataDirectory, seedData }, stepIndex);
    expectedStates.push(await readStateAfterRestart(dataDirectory));
    expect(expectedStates.at(-1)).not.toEqual(expectedStates.at(-2));
  }
  await device.lock.lock();
  return { seedDirectory, seedData, expectedStates };
}
