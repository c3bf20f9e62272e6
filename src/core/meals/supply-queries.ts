import { sql } from 'kysely';
import { PRESENT_STATUSES, type Unit } from '../../domain/entities/unit';
import type { Language } from '../../domain/language';
import { NEED_FIELDS, type HeadCounts, type NeedField } from '../../domain/meals/supply-needs';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { HEAD_COUNT_COLUMNS, PERSON_COUNT, selectHeadCount, sumNeed } from './meal-queries';

export async function getHeadCounts(reader: DatabaseReader, deploymentId: string): Promise<HeadCounts> {
  const { unknownStrengthUnitCount, ...expected } = await reader
    .selectFrom('announced_units')
    .select(HEAD_COUNT_COLUMNS)
    .select(sql<number>`total(${PERSON_COUNT} = 0)`.as('unknownStrengthUnitCount'))
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', 'expected')
    .executeTakeFirstOrThrow();
  return {
    on_site: await selectHeadCount(reader, deploymentId, [
      'resting',
      'not_operational',
    ]).executeTakeFirstOrThrow(),
    out: await selectHeadCount(reader, deploymentId, ['deployed']).executeTakeFirstOrThrow(),
    expected,
    unknownStrengthUnitCount,
  };
}

export interface OpenNeed {
  field: NeedField;
  quantity: number;
  unitCount: number;
}

/** The needs that at least one present unit has. */
export async function listOpenNeeds(
  reader: DatabaseReader,
  deploymentId: string,
  language?: Language,
): Promise<OpenNeed[]> {
  const needs: OpenNeed[] = [];
  for (const field of NEED_FIELDS) {
    const totals = await reader
      .selectFrom('units')
      .select([sumNeed(field, language).as('quantity'), sql<number>`count(*)`.as('unitCount')])
      .where('deployment_id', '=', deploymentId)
      .where('status', 'in', PRESENT_STATUSES)
      .where(field, '>', 0)
      .executeTakeFirstOrThrow();
    if (totals.unitCount > 0) needs.push({ field, ...totals });
  }
  return needs;
}

/** In order of check-in. */
export async function listUnitsWithNeed(
  reader: DatabaseReader,
  deploymentId: string,
  field: NeedField,
): Promise<Unit[]> {
  const rows = await reader
    .selectFrom('units')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .where('status', 'in', PRESENT_STATUSES)
    .where(field, '>', 0)
    .orderBy('unit_number')
    .execute();
  return rows.map(toUnit);
}
