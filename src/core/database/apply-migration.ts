import { sql, type Kysely } from 'kysely';
import { hasErrorCode } from '../../domain/errors/app-error';
import type { DatabaseSchema, DatabaseTransaction } from './schema';

type MigrationStep = (transaction: DatabaseTransaction) => Promise<unknown>;

/** Matches from the end of the last column definition of a `CREATE TABLE` statement. */
const COLUMN_LIST_END_PATTERN = /(,\s*PRIMARY KEY \([^)]*\)\s*)?\)[^)]*$/;

/** Edits the schema as `ADD COLUMN` does, without its check of every row of a STRICT table. */
async function addColumnUnchecked(
  transaction: DatabaseTransaction,
  table: string,
  definition: string,
): Promise<void> {
  const { rows } = await sql<{ sql: string }>`SELECT sql FROM sqlite_master WHERE name = ${table}`.execute(
    transaction,
  );
  const statement = rows[0]?.sql.replace(COLUMN_LIST_END_PATTERN, (suffix) => `, ${definition}${suffix}`);
  await sql`PRAGMA writable_schema = ON`.execute(transaction);
  await sql`UPDATE sqlite_master SET sql = ${statement} WHERE name = ${table}`.execute(transaction);
  await sql`PRAGMA writable_schema = RESET`.execute(transaction);
}

/** The fallback for `statement` on a table with an unreadable page or an altered row; null if there is none. */
function findFallbackStep(statement: string, error: unknown): MigrationStep | null {
  const [, table, definition] = /^ALTER TABLE (\w+) ADD COLUMN (.+)$/.exec(statement) ?? [];
  if (table && definition) return (transaction) => addColumnUnchecked(transaction, table, definition);
  const isIndexUnreadable =
    /^(CREATE|DROP) INDEX /.test(statement) && hasErrorCode(error, 'database_corrupt');
  return isIndexUnreadable ? () => Promise.resolve() : null;
}

/** Runs `statements` in one transaction. A damaged database must still open, so that its readable data can be backed up. */
export async function applyMigration(
  database: Kysely<DatabaseSchema>,
  statements: readonly string[],
): Promise<void> {
  const fallbackSteps = new Map<string, MigrationStep>();
  for (;;) {
    let currentStatement = '';
    try {
      return await database.transaction().execute(async (transaction) => {
        for (currentStatement of statements)
          await (fallbackSteps.get(currentStatement)?.(transaction) ??
            sql.raw(currentStatement).execute(transaction));
      });
    } catch (error) {
      const fallbackStep = findFallbackStep(currentStatement, error);
      if (!fallbackStep || fallbackSteps.has(currentStatement)) throw error;
      fallbackSteps.set(currentStatement, fallbackStep);
    }
  }
}
