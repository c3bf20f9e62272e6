import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Unit } from '../../domain/entities/unit';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/input/field-schemas';
import { listTermSpellings, type UnitFilter, type UnitSortOrder } from '../../domain/units/unit-filter';
import { CATEGORY_KEY_PREFIX, toFormationKey } from '../../domain/units/unit-index';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader, DatabaseSchema } from '../database/schema';
import { buildSpellingsCondition } from '../database/search-conditions';
import { getSettings } from '../settings/settings';
import { buildAvailableCondition, buildLeavingCondition, buildOverdueCondition } from './unit-conditions';

type UnitQuery = SelectQueryBuilder<DatabaseSchema, 'units', object>;

export interface UnitListOptions extends UnitFilter {
  offset?: number;
  /** Defaults to no limit. */
  limit?: number;
}

export interface UnitPage {
  units: Unit[];
  /** The units that match, on all pages. */
  totalCount: number;
}

export function buildStatusCondition(
  { status = 'present' }: UnitFilter,
  now: Date,
  deployWarnMin: number,
): RawBuilder<SqlBool> {
  switch (status) {
    case 'present':
      return sql`status != 'checked_out'`;
    case 'unassigned':
      return sql`(status != 'checked_out' AND task_id IS NULL)`;
    case 'available':
      return buildAvailableCondition(now);
    case 'reserved':
      return sql`(status = 'resting' AND reserved_task_id IS NOT NULL)`;
    case 'rest_period':
      return sql`(status = 'resting' AND reserved_task_id IS NULL AND unixepoch(rest_until) > ${now.getTime() / 1000})`;
    case 'leaving':
      return buildLeavingCondition(now);
    case 'overdue':
      return buildOverdueCondition(now, deployWarnMin);
    case 'voided':
      return sql`voided_at IS NOT NULL`;
    case 'all':
      return sql`voided_at IS NULL`;
    case 'checked_out':
      return sql`(status = 'checked_out' AND voided_at IS NULL)`;
    default:
      return sql`status = ${status}`;
  }
}

function buildSearchCondition(deploymentId: string, spellingsByTerm: string[][]): RawBuilder<SqlBool> {
  return sql`id IN (
    SELECT unit_id FROM unit_search WHERE deployment_id = ${deploymentId} AND ${buildSpellingsCondition(spellingsByTerm)})`;
}

export function selectUnitsOfAnyStatus(
  reader: DatabaseReader,
  deploymentId: string,
  filter: UnitFilter,
): UnitQuery {
  const { search = '', orgId, category, formation } = filter;
  let query = reader.selectFrom('units').where('deployment_id', '=', deploymentId);
  if (orgId) query = query.where('org_id', '=', orgId);
  for (const key of [category && CATEGORY_KEY_PREFIX + category, formation && toFormationKey(formation)]) {
    if (!key) continue;
    query = query.where(
      sql<SqlBool>`id IN (SELECT unit_id FROM unit_keys WHERE deployment_id = ${deploymentId} AND key = ${key})`,
    );
  }
  const spellingsByTerm = listTermSpellings(search.slice(0, MAX_SHORT_TEXT_LENGTH));
  return spellingsByTerm.length > 0
    ? query.where(buildSearchCondition(deploymentId, spellingsByTerm))
    : query;
}

export function selectMatchingUnits(
  reader: DatabaseReader,
  deploymentId: string,
  filter: UnitFilter,
  now: Date,
  deployWarnMin: number,
): UnitQuery {
  return selectUnitsOfAnyStatus(reader, deploymentId, filter).where(
    buildStatusCondition(filter, now, deployWarnMin),
  );
}

function buildSortExpression(sort: UnitSortOrder, now: Date): RawBuilder<unknown> {
  const waitingTimeOrder = sql`unixepoch(coalesce(deployed_since, status_since)), unit_number`;
  return {
    number: sql`unit_number`,
    newest: sql`unit_number DESC`,
    longest_wait: waitingTimeOrder,
    first_to_leave: sql`unixepoch(available_until) NULLS LAST, unit_number`,
    availability: sql`${buildAvailableCondition(now)} DESC, status != 'resting', status != 'deployed', ${waitingTimeOrder}`,
  }[sort];
}

export async function getWarningMinutes(reader: DatabaseReader, { status }: UnitFilter): Promise<number> {
  return status === 'overdue' ? (await getSettings(reader)).deploy_warn_min : 0;
}

/** `category` and `formation` match present units only. */
export async function listUnits(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  options: UnitListOptions = {},
): Promise<UnitPage> {
  const { sort = 'number', offset = 0, limit = -1 } = options;
  const query = selectMatchingUnits(
    reader,
    deploymentId,
    options,
    now,
    await getWarningMinutes(reader, options),
  );
  const rows = await query
    .selectAll()
    .orderBy(buildSortExpression(sort, now))
    .limit(limit)
    .offset(offset)
    .execute();
  const units = rows.map(toUnit);
  if (offset === 0 && rows.length !== limit) return { units, totalCount: rows.length };
  const { totalCount } = await query
    .select(({ fn }) => fn.countAll<number>().as('totalCount'))
    .executeTakeFirstOrThrow();
  return { units, totalCount };
}

/** The ids of all units that match, for selecting more than the loaded pages. */
export async function listUnitIds(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  filter: UnitFilter,
): Promise<string[]> {
  const query = selectMatchingUnits(
    reader,
    deploymentId,
    filter,
    now,
    await getWarningMinutes(reader, filter),
  );
  return (await query.select('id').execute()).map(({ id }) => id);
}
