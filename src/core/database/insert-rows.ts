import { CompiledQuery, type Insertable } from 'kysely';
import { splitIntoChunks } from '../../domain/collections';
import type { DatabaseSchema, DatabaseTransaction, TableName } from './schema';

const MAX_PARAMETER_COUNT = 4000;

/** Inserts any number of rows. The SQL is built directly, since the query builder allocates nodes for each row. */
export async function insertRows<Table extends TableName>(
  transaction: DatabaseTransaction,
  table: Table,
  rows: readonly Insertable<DatabaseSchema[Table]>[],
  conflictAction: 'ABORT' | 'IGNORE' | 'REPLACE' = 'ABORT',
): Promise<void> {
  if (rows.length === 0) return;
  const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const columnList = columns.map((column) => `"${column.replaceAll('"', '""')}"`).join();
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const chunk of splitIntoChunks(
    rows as Record<string, unknown>[],
    Math.floor(MAX_PARAMETER_COUNT / columns.length),
  )) {
    const parameters: unknown[] = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column] ?? null);
    const statement = `INSERT OR ${conflictAction} INTO ${table} (${columnList}) VALUES ${chunk.map(() => placeholders).join()}`;
    await transaction.executeQuery(CompiledQuery.raw(statement, parameters));
  }
}
