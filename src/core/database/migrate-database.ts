import { sql, type Kysely } from 'kysely';
import { AppError } from '../../domain/errors/app-error';
import type { ProgressOptions } from '../../domain/progress';
import { applyMigration } from './apply-migration';
import { CREATE_TABLES } from './migrations/001-create-tables';
import { ADD_DISPATCH_AND_RELATIONS } from './migrations/002-add-dispatch-and-relations';
import { runPendingReindex, SCHEDULE_REINDEX } from './pending-reindex';
import type { DatabaseSchema } from './schema';

/** The statements at index n upgrade `user_version` n to n + 1. A released migration never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [CREATE_TABLES, ADD_DISPATCH_AND_RELATIONS];

/**
 * Calls `onProgress` only while it upgrades existing data. `kysely/migration` is not used because its dynamic import
 * does not compile to Hermes bytecode.
 */
export async function migrateDatabase(
  database: Kysely<DatabaseSchema>,
  migrations = MIGRATIONS,
  onProgress?: ProgressOptions['onProgress'],
): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new AppError(
      'database_too_new',
      `user_version is ${storedVersion}, expected at most ${migrations.length}`,
    );
  }
  // A release can derive the lookup tables differently, and its code needs the last schema.
  const reindexStatements = storedVersion > 0 ? [SCHEDULE_REINDEX] : [];
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await applyMigration(database, [
      ...statements,
      ...reindexStatements,
      `PRAGMA user_version = ${index + 1}`,
    ]);
  }
  await runPendingReindex(database, onProgress);
}
