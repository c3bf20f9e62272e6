import { createDecipheriv, createHash, scryptSync } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { ENTITY_TABLES } from '../../src/core/database/entity-rows';
import { getSelectedDeployment } from '../../src/core/deployments/deployment-queries';
import { verifyAllChains } from '../../src/core/hash-chain/verify-chain';
import { createProfile } from '../../src/core/profiles/profile-commands';
import { logFileSchema } from '../../src/reports/json/log-file';
import { verifyLogFile } from '../../src/reports/json/verify-log-file';
import { addLogEntry } from '../support/commands';
import { restoreBytes } from '../support/test-backups';
import { createTestPorts, openTestContext } from '../support/test-context';
import { startLockController } from '../support/test-lock';
import { FIXTURE_PASSWORD, FIXTURE_PIN } from './fixture-credentials';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures/version-1');
const LOG_FILE_NAMES = ['logbook.json', 'anonymised-logbook.json'];

const readFixture = (name) => readFileSync(path.join(FIXTURE_DIRECTORY, name));

/** A later release may add columns. Both logs must verify, also after a new entry. */
async function expectFixtureData(context) {
  const expectedRows = JSON.parse(readFixture('expected-rows.json'));
  expect(expectedRows.map(({ table }) => table)).toEqual(expect.arrayContaining(ENTITY_TABLES));
  for (const { table, columns } of expectedRows)
    expect(await context.database.selectFrom(table).selectAll().execute()).toContainEqual(
      expect.objectContaining(columns),
    );
  await addLogEntry(context, (await getSelectedDeployment(context.database)).id, {
    text: 'After the update',
  });
  expect([...(await verifyAllChains(context)).values()]).toMatchObject([
    { chainBreak: null },
    { chainBreak: null },
  ]);
}

function readSchema({ database }) {
  return database.selectFrom('sqlite_master').select(['name', 'sql']).orderBy('name').execute();
}

test('the version 1 database opens with its PIN and migrates to the current schema', async () => {
  const { ports, dataDirectory } = createTestPorts();
  cpSync(path.join(FIXTURE_DIRECTORY, 'device'), dataDirectory, { recursive: true });
  const lock = await startLockController(ports);
  await lock.unlockWithPin(FIXTURE_PIN);
  const { context } = lock.getState();
  expect(await context.checkpoints.listDeploymentIds()).toHaveLength(2);
  expect(await readSchema(context)).toEqual(await readSchema(await openTestContext(createTestPorts().ports)));
  await expectFixtureData(context);
});

test('the version 1 backup restores @req:backup', async () => {
  const context = await openTestContext(createTestPorts().ports);
  await createProfile(context, { name: 'Sam Later' });
  await restoreBytes(context, readFixture('backup.brm'), FIXTURE_PASSWORD);
  await expectFixtureData(context);
});

test.each(LOG_FILE_NAMES)('the version 1 %s verifies', (name) => {
  const logFile = logFileSchema.parse(JSON.parse(readFixture(name)));
  const computeSha256 = (text) => createHash('sha256').update(text).digest('hex');
  expect(verifyLogFile(logFile, computeSha256)).toMatchObject({
    failures: [],
    head: { seq: logFile.entries.length },
    isAnonymised: name.startsWith('anonymised'),
  });
});

test('node:crypto alone decrypts the version 1 backup as docs/backup-format.md specifies @req:backup', () => {
  const bytes = readFixture('backup.brm');
  const key = scryptSync(FIXTURE_PASSWORD, bytes.subarray(12, 28), 32, {
    N: 2 ** 17,
    r: 8,
    p: 1,
    maxmem: 2 ** 28,
  });
  function decryptBytes(ciphertext, chunkIndex, nonceSuffix) {
    const nonce = Buffer.from([...Array(10).fill(0), chunkIndex, nonceSuffix]);
    const decipher = createDecipheriv('aes-256-gcm', key, nonce)
      .setAAD(bytes.subarray(0, 28))
      .setAuthTag(ciphertext.subarray(-16));
    return Buffer.concat([decipher.update(ciphertext.subarray(0, -16)), decipher.final()]).toString();
  }
  expect(bytes.toString('hex', 0, 12)).toBe('8942524d0d0a1a0a01110801');
  expect(decryptBytes(bytes.subarray(28, 44), 0, 2)).toBe('');
  expect(bytes.subarray(44, 52)).toEqual(
    createHash('sha256').update(bytes.subarray(8, 44)).digest().subarray(0, 8),
  );

  const records = [];
  for (let offset = 52, chunkIndex = 0; offset < bytes.length - 8; chunkIndex++) {
    const endOffset = offset + 4 + bytes.readUInt32BE(offset);
    records.push(
      ...JSON.parse(
        decryptBytes(
          bytes.subarray(offset + 4, endOffset),
          chunkIndex,
          Number(endOffset === bytes.length - 8),
        ),
      ),
    );
    offset = endOffset;
  }
  expect(records.filter(({ type }) => type === 'entry').map(({ value }) => value)).toEqual(
    LOG_FILE_NAMES.flatMap((name) => JSON.parse(readFixture(name)).entries),
  );
});
