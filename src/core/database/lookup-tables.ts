import { buildSuggestionSearchText } from '../../domain/check-in/unit-suggestions';
import type { AnnouncedUnit, Unit } from '../../domain/entities/unit';
import { listIndexKeys, parseUnitIdentity } from '../../domain/identity/unit-identity';
import { buildUnitSearchText, listUnitKeys } from '../../domain/units/unit-index';
import type { SqlRow } from '../ports/sql-driver';
import { insertRows } from './insert-rows';
import { toAnnouncedUnit, toUnit } from './row-mappers';
import type { DatabaseTransaction, Row, TableName } from './schema';

export const ROW_LOOKUP_TABLES = ['unit_keys', 'unit_search', 'announced_unit_search'] as const;

async function indexUnits(
  transaction: DatabaseTransaction,
  deployment_id: string,
  units: readonly Unit[],
): Promise<void> {
  const keyRows = units.flatMap((unit) =>
    listUnitKeys(unit).map((key) => ({ deployment_id, key, unit_id: unit.id })),
  );
  const searchRows = units.map((unit) => ({
    deployment_id,
    unit_id: unit.id,
    search_text: buildUnitSearchText(unit),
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
    search_text: buildSuggestionSearchText(unit),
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
