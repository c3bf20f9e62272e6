import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { openPickedFile } from '../../dev/host/node-file-store';
import { createNodePorts } from '../../dev/host/node-ports';
import { anonymiseDeployment } from '../../src/core/anonymisation/anonymise-deployment';
import { previewRestore } from '../../src/core/backup/preview-restore';
import { openBackup } from '../../src/core/backup/read-backup';
import { restoreBackup } from '../../src/core/backup/restore-backup';
import { createCommandExecutor } from '../../src/core/commands/execute-command';
import { migrateDatabase, MIGRATIONS } from '../../src/core/database/migrate-database';
import { createLockController } from '../../src/core/lock/create-lock-controller';
import { checkOutUnits } from '../support/commands';
import { lowCostCryptoProvider } from '../support/low-cost-crypto';

/** The PIN at index n is valid after n changes. */
export const PINS = ['100000', '100001', '100002', '100003'];
export const BACKUP_FILE_NAME = 'other-device.brm';
export const BACKUP_PASSWORD = 'fault-injection';
export const UNIT_INPUT = { org: 'THW', leaders: 0, subleaders: 1, crew: 8, contact_name: 'Mara Test' };

/** Stands in for the next release's migration: it changes both the schema and the data. */
const FUTURE_MIGRATION = [
  'CREATE TABLE unit_copies AS SELECT * FROM units',
  'CREATE INDEX unit_copies_by_number ON unit_copies (unit_number)',
  `INSERT INTO device_values (key, value) VALUES ('is_migrated', 'true')`,
];

export function createScenarioPorts(dataDirectory) {
  return {
    ...createNodePorts(dataDirectory),
    clock: createFakeClock('2025-03-14T12:00:00+01:00'),
    cryptoProvider: lowCostCryptoProvider,
  };
}

/** True from a transaction's first write until its commit, and after a crash in between. */
export function hasJournal(dataDirectory) {
  return readdirSync(dataDirectory).some((fileName) => fileName.endsWith('-journal'));
}

/** Starts the app, and unlocks it unless it has no database yet. */
export async function startDevice(ports) {
  const lock = createLockController(ports);
  await lock.start();
  if (lock.getState().status === 'locked') await lock.unlockWithPin(PINS[0]);
  const { context } = lock.getState();
  await context?.waitUntilIdle();
  return { lock, context };
}

/**
 * Each step must be atomic. `mayFailAfterCommit` marks a step whose later phase, such as compacting the file, can fail
 * although its change is complete. `seedData` is the result of `seedDevice`.
 */
export const SCENARIOS = {
  'check-in': {
    stepCount: 3,
    runStep: ({ context, seedData }, stepIndex) =>
      createCommandExecutor(context, seedData.activeId)('checkInUnit', {
        ...UNIT_INPUT,
        org: `Haulier${stepIndex}`,
        plate: `AW-N ${stepIndex + 1}`,
      }),
  },
  'batch checkout': {
    stepCount: 2,
    runStep: ({ context, seedData }, stepIndex) =>
      checkOutUnits(context, seedData.activeId, {
        unit_ids: seedData.unitIds.filter((_, index) => index % 2 === stepIndex),
      }),
  },
  anonymisation: {
    stepCount: 1,
    mayFailAfterCommit: true,
    runStep: ({ context, seedData }) => anonymiseDeployment(context, seedData.archivedId),
  },
  restore: {
    stepCount: 1,
    async runStep({ context, dataDirectory }) {
      const file = await openPickedFile(path.join(dataDirectory, BACKUP_FILE_NAME));
      try {
        const backup = await openBackup(context.ports.cryptoProvider, file, BACKUP_PASSWORD);
        await restoreBackup(context, await previewRestore(context, backup));
      } finally {
        await file.release();
      }
    },
  },
  migration: {
    stepCount: 1,
    mayFailAfterCommit: true,
    runStep: ({ context }) => migrateDatabase(context.database, [...MIGRATIONS, FUTURE_MIGRATION]),
  },
  'PIN change': {
    stepCount: PINS.length - 1,
    runStep: ({ lock }, stepIndex) => lock.changePin(PINS[stepIndex], PINS[stepIndex + 1]),
  },
  'first start': {
    stepCount: 1,
    startsEmpty: true,
    mayFailAfterCommit: true,
    runStep: ({ lock }) => lock.setUpPin(PINS[0]),
  },
  'new database': {
    stepCount: 1,
    mayFailAfterCommit: true,
    runStep: ({ lock }) => lock.lock().then(() => lock.createNewDatabase(PINS[1])),
  },
};
