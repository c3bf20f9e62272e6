import type { Transaction } from 'kysely';
import { splitIntoChunks } from '../../domain/collections';
import type { Unit } from '../../domain/entities/unit';
import type { EntityChange, EntityType } from '../../domain/log/log-entry';
import { buildUnitSearchText, listUnitKeys } from '../../domain/units/unit-index';
import type { SqlRow } from '../ports/sql-driver';
import { insertRows } from './insert-rows';
import { toSqlValue, toUnit } from './row-mappers';
import type { DatabaseReader, DatabaseTransaction, Row, TableName } from './schema';

export const TABLE_BY_ENTITY_TYPE = {
  deployment: 'deployments',
  unit: 'units',
  announced_unit: 'announced_units',
  task: 'tasks',
  meal_plan: 'meal_plans',
} as const satisfies Record<EntityType, TableName>;

export type EntityTable = (typeof TABLE_BY_ENTITY_TYPE)[EntityType];

export const ENTITY_TABLES: readonly EntityTable[] = Object.values(TABLE_BY_ENTITY_TYPE);

/** Replay is a plain merge, so it addresses the entity tables without their column types. */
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

/** Replaces the rows of `unit_keys` and `unit_search` that belong to `unitRows`. */
export async function indexUnits(
  transaction: DatabaseTransaction,
  deploymentId: string,
  unitRows: readonly Row<Unit>[],
): Promise<void> {
  for (const units of splitIntoChunks(unitRows.map(toUnit), 200)) {
    const unitIds = units.map(({ id }) => id);
    await transaction.deleteFrom('unit_keys').where('unit_id', 'in', unitIds).execute();
    await insertRows(
      transaction,
      'unit_keys',
      units.flatMap((unit) =>
        listUnitKeys(unit).map((key) => ({ deployment_id: deploymentId, key, unit_id: unit.id })),
      ),
    );
    await transaction
      .replaceInto('unit_search')
      .values(
        units.map((unit) => ({
          deployment_id: deploymentId,
          unit_id: unit.id,
          search_text: buildUnitSearchText(unit),
        })),
      )
      .execute();
  }
}

/** Merges `changes` into the entity rows, and creates the rows that do not exist. */
export async function applyChanges(
  transaction: DatabaseTransaction,
  deploymentId: string,
  changes: readonly EntityChange[],
): Promise<void> {
  const tables = withUntypedRows(transaction);
  const unitRowsById = new Map<string, Row<Unit>>();
  for (const { entity_type, entity_id, field_values } of changes) {
    const table = TABLE_BY_ENTITY_TYPE[entity_type];
    const values = toEntityRow(table, deploymentId, entity_id, field_values);
    const { id, deployment_id, ...changedValues } = values;
    if (Object.keys(changedValues).length === 0) continue;
    const row =
      (await tables
        .updateTable(table)
        .set(changedValues)
        .where('id', '=', entity_id)
        .where(getDeploymentColumn(table), '=', deploymentId)
        .returningAll()
        .executeTakeFirst()) ??
      (await tables.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow());
    if (entity_type === 'unit') unitRowsById.set(entity_id, row as Row<Unit>);
  }
  await indexUnits(transaction, deploymentId, [...unitRowsById.values()]);
}
