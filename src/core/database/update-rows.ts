import type { SqlRow } from '../ports/sql-driver';
import type { DatabaseTransaction, TableName } from './schema';
import { executeWithValues, quoteIdentifier } from './values-statement';

/**
 * Updates any number of rows, which `keyColumns` identify. All of `rows` have the same columns. For `runLogRewrite`
 * only, because the append-only plugin cannot inspect raw SQL.
 */
export async function updateRows(
  transaction: DatabaseTransaction,
  table: TableName,
  keyColumns: readonly string[],
  rows: readonly SqlRow[],
): Promise<void> {
  if (!rows[0]) return;
  const valueColumns = Object.keys(rows[0]).filter((column) => !keyColumns.includes(column));
  const columns = [...keyColumns, ...valueColumns];
  const equations = columns.map((column, index) => `${quoteIdentifier(column)} = source.column${index + 1}`);
  const condition = equations.slice(0, keyColumns.length).join(' AND ');
  const assignments = equations.slice(keyColumns.length).join();
  await executeWithValues(
    transaction,
    columns,
    rows,
    (valuesClause) =>
      `UPDATE ${table} SET ${assignments} FROM (${valuesClause}) AS source WHERE ${condition}`,
  );
}
