import { CompiledQuery } from 'kysely';
import { splitIntoChunks } from '../../domain/collections';
import type { DatabaseTransaction } from './schema';

const MAX_PARAMETER_COUNT = 4000;

export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

/**
 * Runs one statement for each chunk of `rows`, whose `columns` form its `VALUES` clause; a missing value is null. The
 * SQL is built directly, since the query builder allocates nodes for each row.
 */
export async function executeWithValues(
  transaction: DatabaseTransaction,
  columns: readonly string[],
  rows: readonly Record<string, unknown>[],
  buildStatement: (valuesClause: string) => string,
): Promise<void> {
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const chunk of splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columns.length))) {
    const parameters: unknown[] = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column] ?? null);
    const statement = buildStatement(`VALUES ${chunk.map(() => placeholders).join()}`);
    await transaction.executeQuery(CompiledQuery.raw(statement, parameters));
  }
}
