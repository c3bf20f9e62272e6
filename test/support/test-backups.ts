import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { createBackup } from '../../src/core/backup/create-backup';
import { previewRestore } from '../../src/core/backup/preview-restore';
import { openBackup } from '../../src/core/backup/read-backup';
import { restoreBackup } from '../../src/core/backup/restore-backup';
import { ENTITY_TABLES } from '../../src/core/database/entity-rows';
import { ROW_LOOKUP_TABLES } from '../../src/core/database/lookup-tables';
import { selectStoredEntries } from '../../src/core/hash-chain/stored-entries';
import { verifyChain } from '../../src/core/hash-chain/verify-chain';
import { LOG_LOOKUP_TABLES } from '../../src/core/hash-chain/write-entries';

export const PASSWORD = 'Sandsäcke-4711';
export const NEW_PASSWORD_INPUT = { password: PASSWORD, confirmation: PASSWORD };

/** The logs and everything that is derived from them. */
const DEPLOYMENT_TABLES = [
  'log_entries',
  'log_personal_data',
  ...LOG_LOOKUP_TABLES,
  ...ENTITY_TABLES,
  ...ROW_LOOKUP_TABLES,
];
export const BACKED_UP_TABLES = [...DEPLOYMENT_TABLES, 'writer_profiles', 'organizations', 'settings'];

export function toPickedFile(bytes) {
  return {
    name: 'test.brm',
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    release: async () => undefined,
  };
}

export async function createBackupBytes(context) {
  return readFileSync((await createBackup(context, NEW_PASSWORD_INPUT)).uri);
}

export async function previewBytes(context, bytes, password = PASSWORD) {
  return previewRestore(
    context,
    await openBackup(context.ports.cryptoProvider, toPickedFile(bytes), password),
  );
}

/** Returns the plan of the file's first deployment. */
export async function restoreBytes(context, bytes, password = PASSWORD) {
  const preview = await previewBytes(context, bytes, password);
  await restoreBackup(context, preview);
  return preview.plans[0];
}

/** The rows of each table as sorted JSON texts. */
export async function dumpTables(context, tables = DEPLOYMENT_TABLES) {
  const dump = {};
  for (const table of tables) {
    const { rows } = await sql`SELECT * FROM ${sql.table(table)}`.execute(context.database);
    dump[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}

export function listEntries(context, deploymentId) {
  return selectStoredEntries(context.database, deploymentId).orderBy('entry.seq').execute();
}

export async function getChainBreak(context, deploymentId) {
  return (await verifyChain(context, deploymentId)).chainBreak;
}
