import { PRESENT_STATUSES, type AnnouncedUnit, type Unit } from '../../domain/entities/unit';
import { listIndexKeys, parseUnitIdentity } from '../../domain/identity/unit-identity';
import { countResources } from '../../domain/units/resource-counts';
import {
  buildDescriptionSearchText,
  buildUnitSearchText,
  CATEGORY_KEY_PREFIX,
  listUnitKeys,
} from '../../domain/units/unit-index';
import type { SqlRow } from '../ports/sql-driver';
import { insertRows } from './insert-rows';
import { toAnnouncedUnit, toUnit } from './row-mappers';
import type { DatabaseTransaction, Row, TableName } from './schema';

export const ROW_LOOKUP_TABLES = ['unit_keys', 'unit_search', 'announced_unit_search'] as const;

async function getDestinationsByTaskId(
  transaction: DatabaseTransaction,
  units: readonly Unit[],
): Promise<Map<string | null, string | null>> {
  const taskIds = units.flatMap((unit) => unit.task_id ?? unit.reserved_task_id ?? []);
  if (taskIds.length === 0) return new Map();
  const tasks = await transaction
    .selectFrom('tasks')
    .select(['id', 'destination'])
    .where('id', 'in', taskIds)
    .execute();
  return new Map(tasks.map(({ id, destination }) => [id, destination]));
}

async function indexUnits(
  transaction: DatabaseTransaction,
  deployment_id: string,
  units: readonly Unit[],
): Promise<void> {
  const keyRows = units.flatMap((unit) =>
    listUnitKeys(unit).map((key) => ({
      deployment_id,
      key,
      unit_id: unit.id,
      resource_count: key.startsWith(CATEGORY_KEY_PREFIX)
        ? countResources(unit, key.slice(CATEGORY_KEY_PREFIX.length))
        : null,
    })),
  );
  const destinationsByTaskId = await getDestinationsByTaskId(transaction, units);
  const searchRows = units.map((unit) => ({
    deployment_id,
    unit_id: unit.id,
    search_text: buildUnitSearchText(unit, destinationsByTaskId.get(unit.task_id ?? unit.reserved_task_id)),
  }));
  const unitIds = units.map(({ id }) => id);
  await transaction.deleteFrom('unit_keys').where('unit_id', 'in', unitIds).execute();
  await insertRows(transaction, 'unit_keys', keyRows);
  await insertRows(transaction, 'unit_search', searchRows, 'REPLACE');
}

async function indexAnnouncedUnits(
  transaction: DatabaseTransaction,
  deployment_id: string,
  units: readonly AnnouncedUnit[],
): Promise<void> {
  const expectedUnits = units.filter(({ state }) => state === 'expected');
  const keyRows = expectedUnits.flatMap((unit) =>
    listIndexKeys(parseUnitIdentity(unit)).map((key) => ({ deployment_id, key, unit_id: unit.id })),
  );
  const searchRows = expectedUnits.map((unit) => ({
    deployment_id,
    announced_unit_id: unit.id,
    search_text: buildDescriptionSearchText(unit),
  }));
  const unitIds = units.map(({ id }) => id);
  await transaction
    .deleteFrom('announced_unit_search')
    .where('deployment_id', '=', deployment_id)
    .where('announced_unit_id', 'in', unitIds)
    .execute();
  await insertRows(transaction, 'announced_unit_search', searchRows);
  await transaction.deleteFrom('unit_keys').where('unit_id', 'in', unitIds).execute();
  await insertRows(transaction, 'unit_keys', keyRows);
}

/** A unit's search text contains its task's destination, so a changed destination requires this call. */
export async function indexUnitsOfTasks(
  transaction: DatabaseTransaction,
  deploymentId: string,
  taskIds: readonly string[],
): Promise<void> {
  const rows = await transaction
    .selectFrom('units')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .where('status', 'in', PRESENT_STATUSES)
    .where(({ or, eb }) => or([eb('task_id', 'in', taskIds), eb('reserved_task_id', 'in', taskIds)]))
    .execute();
  if (rows.length > 0) await indexUnits(transaction, deploymentId, rows.map(toUnit));
}

/** Replaces the lookup rows of one page of `rows`, in which a null column may be absent. */
export async function indexRows(
  transaction: DatabaseTransaction,
  table: TableName,
  deploymentId: string,
  rows: readonly SqlRow[],
): Promise<void> {
  if (table === 'units') await indexUnits(transaction, deploymentId, (rows as Row<Unit>[]).map(toUnit));
  if (table === 'announced_units')
    await indexAnnouncedUnits(transaction, deploymentId, (rows as Row<AnnouncedUnit>[]).map(toAnnouncedUnit));
}
