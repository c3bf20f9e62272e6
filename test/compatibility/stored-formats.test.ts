import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createBackup } from '../../src/core/backup/create-backup';
import { ENTITY_TABLES } from '../../src/core/database/entity-rows';
import { getSelectedDeployment } from '../../src/core/deployments/deployment-queries';
import { verifyAllChains } from '../../src/core/hash-chain/verify-chain';
import { createProfile } from '../../src/core/profiles/profile-commands';
import { logFileSchema } from '../../src/reports/json/log-file';
import { verifyLogFile } from '../../src/reports/json/verify-log-file';
import { addLogEntry } from '../support/commands';
import { lowCostCryptoProvider } from '../support/low-cost-crypto';
import { previewBytes, restoreBytes } from '../support/test-backups';
import { createTestPorts, openTestContext } from '../support/test-context';
import { startLockController } from '../support/test-lock';
import { decryptWithNodeCrypto } from './decrypt-with-node-crypto';
import { FIXTURE_PASSWORD, FIXTURE_PIN } from './fixture-credentials';
import { readStayMinutes } from './read-stay-minutes';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures');
const LOG_FILE_NAMES = ['logbook.json', 'anonymised-logbook.json'];
/** One for each directory that create-fixtures.ts has written. */
const VERSIONS = readdirSync(FIXTURE_DIRECTORY).flatMap(
  (name) => Number(/^version-(\d+)$/.exec(name)?.[1]) || [],
);
const VERSIONS_FROM_2 = VERSIONS.filter((version) => version >= 2);

const getFixturePath = (version, name) => path.join(FIXTURE_DIRECTORY, `version-${version}`, name);
const readFixture = (version, name) => readFileSync(getFixturePath(version, name));
const readExportedEntries = (version, name) => JSON.parse(readFixture(version, name)).entries;

/** A later release may add columns. Every log must verify, also after a new entry. */
async function expectFixtureData(context, expectedRows) {
  expect(expectedRows.map(({ table }) => table)).toEqual(expect.arrayContaining(ENTITY_TABLES));
  for (const { table, columns } of expectedRows)
    expect(await context.database.selectFrom(table).selectAll().execute()).toContainEqual(
      expect.objectContaining(columns),
    );
  await addLogEntry(context, (await getSelectedDeployment(context.database)).id, {
    text: 'After the update',
  });
  expect([...(await verifyAllChains(context)).values()]).toMatchObject(
    expectedRows.filter(({ table }) => table === 'deployments').map(() => ({ chainBreak: null })),
  );
}

const readExpectedRows = (version) => JSON.parse(readFixture(version, 'expected-rows.json'));

function readSchema({ database }) {
  return database.selectFrom('sqlite_master').select(['name', 'sql']).orderBy('name').execute();
}

async function unlockFixtureDevice(version) {
  const { ports, dataDirectory } = createTestPorts();
  cpSync(getFixturePath(version, 'device'), dataDirectory, { recursive: true });
  const lock = await startLockController(ports);
  await lock.unlockWithPin(FIXTURE_PIN);
  return lock.getState().context;
}

async function restoreOnEmptyDevice(bytes) {
  const context = await openTestContext(createTestPorts().ports);
  await createProfile(context, { name: 'Sam Later' });
  await restoreBytes(context, bytes, FIXTURE_PASSWORD);
  return context;
}

function decryptEntries(version, name) {
  const records = decryptWithNodeCrypto(readFixture(version, name), FIXTURE_PASSWORD, version).flat();
  return records.filter(({ type }) => type === 'entry').map(({ value }) => value);
}

test.each(VERSIONS)(
  'the version %i database opens with its PIN and migrates to the current schema',
  async (version) => {
    const context = await unlockFixtureDevice(version);
    expect(await context.checkpoints.listDeploymentIds()).toHaveLength(2);
    expect(await readSchema(context)).toEqual(
      await readSchema(await openTestContext(createTestPorts().ports)),
    );
    await expectFixtureData(context, readExpectedRows(version));
  },
);

test.each(VERSIONS_FROM_2)('the facts of version %i give the minutes that it reported', async (version) => {
  expect(await readStayMinutes(await unlockFixtureDevice(version))).toEqual(
    JSON.parse(readFixture(version, 'expected-minutes.json')),
  );
});

test.each(VERSIONS)('the version %i backup restores @req:backup', async (version) => {
  await expectFixtureData(
    await restoreOnEmptyDevice(readFixture(version, 'backup.brm')),
    readExpectedRows(version),
  );
});

test.each(VERSIONS.flatMap((version) => LOG_FILE_NAMES.map((name) => [version, name])))(
  'the version %i %s verifies',
  (version, name) => {
    const logFile = logFileSchema.parse(JSON.parse(readFixture(version, name)));
    expect(verifyLogFile(logFile, lowCostCryptoProvider.computeSha256)).toMatchObject({
      failures: [],
      head: { seq: logFile.entries.length },
      isAnonymised: name.startsWith('anonymised'),
    });
  },
);

test.each(VERSIONS)(
  'node:crypto alone decrypts the version %i backup as docs/backup-format.md specifies @req:backup',
  (version) => {
    expect(decryptEntries(version, 'backup.brm')).toEqual(
      LOG_FILE_NAMES.flatMap((name) => readExportedEntries(version, name)),
    );
  },
);

test.each(VERSIONS_FROM_2)(
  "a station's version %i file restores, and node:crypto alone decrypts it",
  async (version) => {
    const expectedEntries = readExportedEntries(version, 'logbook.json');
    const archiveId = readExportedEntries(version, 'anonymised-logbook.json')[0].header.deployment_id;
    expect(decryptEntries(version, 'station.brm')).toEqual(expectedEntries);
    await expectFixtureData(
      await restoreOnEmptyDevice(readFixture(version, 'station.brm')),
      readExpectedRows(version).filter(({ columns }) => (columns.deployment_id ?? columns.id) !== archiveId),
    );
  },
);

test.each(VERSIONS_FROM_2)('the version %i database keeps its backup password', async (version) => {
  const context = await unlockFixtureDevice(version);
  const bytes = readFileSync((await createBackup(context, null)).uri);
  expect((await previewBytes(context, bytes, FIXTURE_PASSWORD)).plans).toHaveLength(2);
});
