import type { Insertable } from 'kysely';
import type { DatabaseSchema, DatabaseTransaction, TableName } from './schema';
import { executeWithValues, quoteIdentifier } from './values-statement';

/** Inserts any number of rows. */
export async function insertRows<Table extends TableName>(
  transaction: DatabaseTransaction,
  table: Table,
  rows: readonly Insertable<DatabaseSchema[Table]>[],
  conflictAction: 'ABORT' | 'IGNORE' | 'REPLACE' = 'ABORT',
): Promise<void> {
  if (rows.length === 0) return;
  const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const target = `${table} (${columns.map(quoteIdentifier).join()})`;
  await executeWithValues(
    transaction,
    columns,
    rows as Record<string, unknown>[],
    (valuesClause) => `INSERT OR ${conflictAction} INTO ${target} ${valuesClause}`,
  );
}
