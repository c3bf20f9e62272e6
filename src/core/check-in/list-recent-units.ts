import type { Unit } from '../../domain/entities/unit';
import { sql } from 'kysely';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';

const RECENT_UNIT_COUNT = 30;

/** The device's latest check-ins outside anonymised deployments, newest first: the source of recent values. */
export async function listRecentUnits(reader: DatabaseReader): Promise<Unit[]> {
  const rows = await reader
    .selectFrom('units')
    .selectAll()
    .where('voided_at', 'is', null)
    .where('deployment_id', 'not in', (eb) =>
      eb.selectFrom('deployments').select('deployments.id').where('anonymised', '=', 1),
    )
    .orderBy(sql`rowid`, 'desc')
    .limit(RECENT_UNIT_COUNT)
    .execute();
  return rows.map(toUnit);
}
