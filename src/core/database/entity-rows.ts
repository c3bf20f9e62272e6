import type { Insertable, Transaction } from 'kysely';
import { splitIntoChunks } from '../../domain/collections';
import type { EntityChange, EntityType } from '../../domain/log/log-entry';
import { affectsUnitIndex } from '../../domain/units/unit-index';
import type { SqlRow } from '../ports/sql-driver';
import { insertRows } from './insert-rows';
import { indexRows, indexUnitsOfTasks } from './lookup-tables';
import { toSqlValue } from './row-mappers';
import type { DatabaseReader, DatabaseSchema, DatabaseTransaction, TableName } from './schema';

export const ROW_PAGE_SIZE = 200;

export const TABLE_BY_ENTITY_TYPE = {
  deployment: 'deployments',
  unit: 'units',
  announced_unit: 'announced_units',
  task: 'tasks',
  meal_plan: 'meal_plans',
} as const satisfies Record<EntityType, TableName>;

export type EntityTable = (typeof TABLE_BY_ENTITY_TYPE)[EntityType];

export const ENTITY_TABLES: readonly EntityTable[] = Object.values(TABLE_BY_ENTITY_TYPE);

/** Replay is a shallow merge, so it addresses the entity tables without their column types. */
export function withUntypedRows(reader: DatabaseReader): Transaction<Record<EntityTable, SqlRow>> {
  return reader as unknown as Transaction<Record<EntityTable, SqlRow>>;
}

export function getDeploymentColumn(table: EntityTable): 'id' | 'deployment_id' {
  return table === 'deployments' ? 'id' : 'deployment_id';
}

export function toEntityRow(
  table: EntityTable,
  deploymentId: string,
  entityId: string,
  fieldValues: object,
): SqlRow {
  const row: SqlRow = {};
  for (const [field, value] of Object.entries(fieldValues)) row[field] = toSqlValue(value);
  row.id = entityId;
  row[getDeploymentColumn(table)] = deploymentId;
  return row;
}

function needsReindex(table: EntityTable, storedRow: SqlRow | undefined, changedRow: SqlRow): boolean {
  if (!storedRow || table !== 'units') return true;
  return Object.entries(changedRow).some(([column, value]) =>
    affectsUnitIndex(column, storedRow[column], value),
  );
}

async function mergeRows(
  transaction: DatabaseTransaction,
  table: EntityTable,
  deploymentId: string,
  changedRows: readonly SqlRow[],
): Promise<void> {
  const rowsToIndex: SqlRow[] = [];
  const newRows: SqlRow[] = [];
  const redirectedTaskIds: string[] = [];
  const tables = withUntypedRows(transaction);
  const storedRows = await tables
    .selectFrom(table)
    .selectAll()
    .where(
      'id',
      'in',
      changedRows.map(({ id }) => String(id)),
    )
    .execute();
  for (const row of changedRows) {
    const { id, deployment_id, ...changedValues } = row;
    // A row of another deployment counts as missing, so its id fails the insert.
    const storedRow = storedRows.find(
      (candidate) => candidate.id === id && candidate.deployment_id === deployment_id,
    );
    if (storedRow) await tables.updateTable(table).set(changedValues).where('id', '=', String(id)).execute();
    else newRows.push(row);
    if (needsReindex(table, storedRow, row)) rowsToIndex.push({ ...storedRow, ...row });
    if ('destination' in row && row.destination !== (storedRow?.destination ?? null))
      redirectedTaskIds.push(String(id));
  }
  await insertRows(transaction, table, newRows as Insertable<DatabaseSchema[EntityTable]>[]);
  if (rowsToIndex.length > 0) await indexRows(transaction, table, deploymentId, rowsToIndex);
  if (redirectedTaskIds.length > 0) await indexUnitsOfTasks(transaction, deploymentId, redirectedTaskIds);
}

/** Merges `changes` into the entity rows, and creates the rows that do not exist. */
export async function applyChanges(
  transaction: DatabaseTransaction,
  deploymentId: string,
  changes: readonly EntityChange[],
): Promise<void> {
  for (const entityType of new Set(changes.map(({ entity_type }) => entity_type))) {
    const table = TABLE_BY_ENTITY_TYPE[entityType];
    const rowsById = new Map<string, SqlRow>();
    for (const { entity_type, entity_id, field_values } of changes) {
      if (entity_type !== entityType || Object.keys(field_values).length === 0) continue;
      rowsById.set(entity_id, {
        ...rowsById.get(entity_id),
        ...toEntityRow(table, deploymentId, entity_id, field_values),
      });
    }
    for (const rows of splitIntoChunks([...rowsById.values()], ROW_PAGE_SIZE))
      await mergeRows(transaction, table, deploymentId, rows);
  }
}
