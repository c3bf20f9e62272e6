import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { openContext } from '../../src/core/context';
import { verifyAllChains } from '../../src/core/hash-chain/verify-chain';
import { readActiveCredentials } from '../../src/core/lock/database-files';
import { lowCostCryptoProvider } from '../support/low-cost-crypto';
import { createBackupBytes, dumpTables } from '../support/test-backups';
import { createTestPorts, executeRawSql } from '../support/test-context';
import { startLockController } from '../support/test-lock';
import { FIXTURE_PIN } from './fixture-credentials';

const PAGE_BYTE_COUNT = 4096;
const PAGE_STEP = Number(process.env.CORRUPT_PAGE_STEP ?? 9);

async function copyVersion1Database() {
  const { ports, dataDirectory } = createTestPorts();
  cpSync(path.join(import.meta.dirname, '../fixtures/version-1/device'), dataDirectory, { recursive: true });
  const credentials = await readActiveCredentials(ports, FIXTURE_PIN);
  const filePath = path.join(dataDirectory, credentials.fileName);
  const executeSql = (statement) => executeRawSql(ports, statement, [], credentials);

  async function runUpgraded(handler) {
    const context = await openContext({ ...ports, cryptoProvider: lowCostCryptoProvider }, credentials);
    return handler(context).finally(context.close);
  }
  return { ports, filePath, fileBytes: readFileSync(filePath), executeSql, runUpgraded };
}

function readTableDefinitions({ database }) {
  return database
    .selectFrom('sqlite_master')
    .select('sql')
    .where('type', '=', 'table')
    .orderBy('name')
    .execute();
}

test(
  'a version 1 database with an unreadable page is upgraded and can be backed up',
  { timeout: 120_000 },
  async () => {
    const { filePath, fileBytes, executeSql, runUpgraded } = await copyVersion1Database();
    const tables = await executeSql(
      `SELECT rootpage FROM sqlite_master WHERE name IN ('units', 'tasks', 'deployments', 'log_entries', 'log_search')`,
    );
    const expectedDefinitions = await runUpgraded(readTableDefinitions);
    let upgradedCount = 0;
    for (let pageNumber = 2; pageNumber <= fileBytes.length / PAGE_BYTE_COUNT; pageNumber++) {
      if (pageNumber % PAGE_STEP > 0 && !tables.some(({ rootpage }) => rootpage === pageNumber)) continue;
      const damagedBytes = Buffer.from(fileBytes);
      damagedBytes[pageNumber * PAGE_BYTE_COUNT - 100] ^= 1;
      writeFileSync(filePath, damagedBytes);
      // No release opens a file whose schema is unreadable.
      if (!(await executeSql('SELECT count(*) FROM sqlite_master').catch(() => null))) continue;
      await runUpgraded(async (context) => {
        expect(await readTableDefinitions(context), `pageNumber=${pageNumber}`).toEqual(expectedDefinitions);
        await createBackupBytes(context);
      });
      upgradedCount++;
    }
    expect(upgradedCount).toBeGreaterThan(tables.length);
  },
);

test.each([
  `UPDATE units SET vehicles = '[null]' WHERE unit_number = 1`,
  `UPDATE announced_units SET vehicles = '[{"type": 5}]'`,
  `UPDATE log_entries SET event = '{' WHERE seq = 3`,
  `UPDATE log_entries SET event = '{"type":"x","changes":[],"command_id":{"toString":1}}' WHERE seq = 3`,
  'DELETE FROM log_entries WHERE seq = 1',
])('a version 1 database is upgraded and reported as broken after: %s', async (statement) => {
  const { executeSql, runUpgraded } = await copyVersion1Database();
  await executeSql(statement);
  await executeSql('DELETE FROM unit_search');
  await runUpgraded(async (context) => {
    for (const { chainBreak } of (await verifyAllChains(context)).values()) expect(chainBreak).not.toBeNull();
    const dump = await dumpTables(context);
    expect(dump.log_search.length).toBeGreaterThanOrEqual(dump.log_entries.length - 2);
    expect(dump.unit_search.length).toBeGreaterThanOrEqual(dump.units.length - 2);
  });
});

test('an upgrade that a full disk interrupts resumes with progress at the next unlock', async () => {
  const { ports, filePath, fileBytes, runUpgraded } = await copyVersion1Database();
  const expectedDump = await runUpgraded(dumpTables);
  writeFileSync(filePath, fileBytes);
  const { openConnection } = ports.sqlDriver;
  vi.spyOn(ports.sqlDriver, 'openConnection').mockImplementationOnce(async (fileName) => {
    const connection = await openConnection(fileName);
    const executeQuery = (statement, parameters) =>
      statement.includes('INTO log_search')
        ? Promise.reject(new Error('database or disk is full'))
        : connection.executeQuery(statement, parameters);
    return { ...connection, executeQuery };
  });
  const lock = await startLockController(ports);
  await expect(lock.unlockWithPin(FIXTURE_PIN)).rejects.toMatchObject({ code: 'storage_failed' });
  expect(lock.getState()).toEqual({ status: 'unavailable', cause: 'storage_failed' });

  await lock.start();
  const states = [];
  lock.subscribe(() => states.push(lock.getState()));
  await lock.unlockWithPin(FIXTURE_PIN);
  expect(states.map(({ status, upgradeFraction }) => upgradeFraction ?? status)).toEqual([
    0,
    expect.closeTo(0.5, 0),
    1,
    'unlocked',
  ]);
  expect(await dumpTables(lock.getState().context)).toEqual(expectedDump);
});
