import type { LanUnitPage } from '../../domain/lan/lan-api';
import { toLanUnit } from '../../domain/lan/lan-mappers';
import type { UnitsQuery } from '../../domain/lan/request-schemas';
import type { DatabaseReader } from '../database/schema';
import { getSettings } from '../settings/settings';
import { listUnits } from '../units/list-units';

export async function listLanUnits(
  reader: DatabaseReader,
  deploymentId: string,
  query: UnitsQuery,
  now: Date,
): Promise<LanUnitPage> {
  const { units, totalCount } = await listUnits(reader, deploymentId, now, query);
  const { deploy_warn_min } = await getSettings(reader);
  return { units: units.map((unit) => toLanUnit(unit, now, deploy_warn_min)), total_count: totalCount };
}
