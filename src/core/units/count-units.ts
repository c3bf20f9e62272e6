import { sql, type SelectQueryBuilder } from 'kysely';
import { UNIT_STATUS_FILTERS, type UnitFilter, type UnitStatusFilter } from '../../domain/units/unit-filter';
import type { DatabaseReader, DatabaseSchema } from '../database/schema';
import {
  buildStatusCondition,
  getWarningMinutes,
  selectMatchingUnits,
  selectUnitsOfAnyStatus,
} from './list-units';

export type StatusCounts = Record<UnitStatusFilter, number>;

/** For each status filter, the number of units that match `filter` with that `status`. */
export function selectStatusCounts(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  filter: UnitFilter,
  deployWarnMin: number,
): SelectQueryBuilder<DatabaseSchema, 'units', StatusCounts> {
  const columns = UNIT_STATUS_FILTERS.map((status) =>
    sql<number>`count(*) FILTER (WHERE ${buildStatusCondition({ status }, now, deployWarnMin)})`.as(status),
  );
  return selectUnitsOfAnyStatus(reader, deploymentId, filter).select(columns);
}

/** The number of units that match `filter` with another value of `group`: by organization id, or by key of `unit_keys`. */
export async function countUnitsByGroup(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  filter: UnitFilter,
  group: 'orgId' | 'category' | 'formation',
): Promise<Map<string, number>> {
  const deployWarnMin = await getWarningMinutes(reader, filter);
  const units = selectMatchingUnits(
    reader,
    deploymentId,
    { ...filter, [group]: undefined },
    now,
    deployWarnMin,
  );
  const unitCount = sql<number>`count(*)`.as('unitCount');
  const query =
    group === 'orgId'
      ? units.select(['org_id as key', unitCount]).groupBy('org_id')
      : reader
          .selectFrom('unit_keys')
          .select(['key', unitCount])
          .where('unit_id', 'in', units.select('id'))
          .where('key', 'like', `${group}:%`)
          .groupBy('key');
  return new Map((await query.execute()).map((row) => [row.key, row.unitCount]));
}
