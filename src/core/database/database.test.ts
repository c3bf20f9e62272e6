import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runInCommandScope } from '../../../test/support/commands';
import {
  createTestDeployment,
  createTestPorts,
  executeRawSql,
  openTestContext,
  TEST_CREDENTIALS,
} from '../../../test/support/test-context';
import { openContext } from '../context';
import { getChainHead } from '../hash-chain/stored-entries';
import { insertRows } from './insert-rows';
import { migrateDatabase, MIGRATIONS } from './migrate-database';
import { runWithLargePageCache } from './page-cache';
import { updateRows } from './update-rows';

test.each(['log_entries', 'log_personal_data'])(
  'updates and deletes of %s are refused @req:immutable-log',
  async (table) => {
    const { context, deploymentId } = await createTestDeployment();
    const queryBuilders = [
      (transaction) => transaction.updateTable(table).set({ salt: '' }),
      (transaction) => transaction.updateTable(`${table} as alias`).set({ salt: '' }),
      (transaction) => transaction.deleteFrom(table),
      (transaction) => transaction.replaceInto(table).values({ salt: '' }),
    ];
    for (const buildQuery of queryBuilders) {
      await expect(
        runInCommandScope(context, deploymentId, ({ transaction }) => buildQuery(transaction).execute()),
      ).rejects.toMatchObject({ code: 'log_immutable' });
    }
  },
);

test('a failed command leaves no entry, checkpoint or change event', async () => {
  const { context, deploymentId } = await createTestDeployment();
  const changeEvents = [];
  context.changes.subscribe((tables) => changeEvents.push(tables));

  const command = runInCommandScope(context, deploymentId, async (scope) => {
    await scope.appendLogEntry({ subject: 'First', text: '', event: { type: 'entry_added', changes: [] } });
    throw new Error('handler failed');
  });

  await expect(command).rejects.toThrow('handler failed');
  expect((await getChainHead(context.database, deploymentId)).seq).toBe(1);
  expect((await context.checkpoints.get(deploymentId)).seq).toBe(1);
  expect(changeEvents).toEqual([]);
});

test('closing waits for running commands and refuses later ones', async () => {
  const { context, checkInTestUnit } = await createTestDeployment();
  const runningCheckIn = checkInTestUnit();
  await context.close();

  expect(await runningCheckIn).toMatchObject({ unit_number: 1 });
  await expect(checkInTestUnit()).rejects.toMatchObject({ code: 'app_locked' });
});

test('a wrong key, a short key and a newer schema block opening @req:database-unavailable', async () => {
  const { context, ports } = await createTestDeployment();
  await context.close();

  for (const keyHex of ['00'.repeat(32), '5a']) {
    await expect(openContext(ports, { ...TEST_CREDENTIALS, keyHex })).rejects.toMatchObject({
      code: 'database_unavailable',
    });
  }
  await executeRawSql(ports, `PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await expect(openTestContext(ports)).rejects.toMatchObject({ code: 'database_too_new' });
});

test('a SQLite build without SQLCipher is refused before the first write @req:database-encryption', async () => {
  const statements = [];
  const unencryptedConnection = {
    executeQuery: async (sql) => {
      statements.push(sql);
      return [];
    },
    close: async () => undefined,
  };
  const { ports } = createTestPorts({ sqlDriver: { openConnection: async () => unencryptedConnection } });

  await expect(openTestContext(ports)).rejects.toMatchObject({ code: 'database_unavailable' });
  expect(statements.filter((sql) => !sql.startsWith('PRAGMA'))).toEqual([]);
});

test('a failed migration is rolled back whole', async () => {
  const { context, ports } = await createTestDeployment();
  const migrations = [...MIGRATIONS, ['CREATE TABLE added (id TEXT)', 'INVALID STATEMENT']];

  await expect(migrateDatabase(context.database, migrations)).rejects.toMatchObject({
    code: 'storage_failed',
  });
  expect(await executeRawSql(ports, "SELECT name FROM sqlite_master WHERE name = 'added'")).toEqual([]);
  expect(await executeRawSql(ports, 'PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('updateRows changes only the rows whose whole key matches, across several statements', async () => {
  const { context } = await createTestDeployment();
  const createDrafts = (deployment_id, prefix) =>
    Array.from({ length: 1500 }, (_, index) => ({
      deployment_id,
      key: String(index),
      value: prefix + index,
    }));
  await context.runTransaction([], async (transaction) => {
    await insertRows(transaction, 'drafts', [...createDrafts('a', 'old'), ...createDrafts('b', 'old')]);
    await updateRows(transaction, 'drafts', ['key', 'deployment_id'], createDrafts('a', 'new'));
  });
  expect(await context.database.selectFrom('drafts').selectAll().execute()).toEqual([
    ...createDrafts('a', 'new'),
    ...createDrafts('b', 'old'),
  ]);
});

test('runWithLargePageCache restores cache_size after a failure', async () => {
  const { database } = (await createTestDeployment()).context;
  const getCacheKib = async () => -(await sql`PRAGMA cache_size`.execute(database)).rows[0].cache_size;
  const defaultKib = await getCacheKib();
  let enlargedKib;
  const promise = runWithLargePageCache(database, async () => {
    enlargedKib = await getCacheKib();
    throw new Error('work failed');
  });
  await expect(promise).rejects.toThrow('work failed');
  expect(enlargedKib).toBeGreaterThan(defaultKib);
  expect(await getCacheKib()).toBe(defaultKib);
});
