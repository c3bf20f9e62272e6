import { sql } from 'kysely';
import { sortByCategory, type CategoryCount } from '../../domain/units/resource-counts';
import { CATEGORY_KEY_PREFIX } from '../../domain/units/unit-index';
import type { DatabaseReader } from '../database/schema';
import { buildAvailableCondition } from '../units/unit-conditions';

/** `resourceCount` and `unitCount` are those of the available units. */
export interface CategoryAvailability extends CategoryCount {
  presentResourceCount: number;
}

/** Every category of a present unit, in the order of `sortByCategory`. */
export async function countCategories(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<CategoryAvailability[]> {
  const availableFilter = sql`FILTER (WHERE ${buildAvailableCondition(now)})`;
  const rows = await reader
    .selectFrom('unit_keys')
    .innerJoin('units', 'units.id', 'unit_keys.unit_id')
    .select([
      'key',
      sql<number>`total(resource_count) ${availableFilter}`.as('resourceCount'),
      sql<number>`count(*) ${availableFilter}`.as('unitCount'),
      sql<number>`total(resource_count)`.as('presentResourceCount'),
    ])
    .where('unit_keys.deployment_id', '=', deploymentId)
    .where('key', '>', CATEGORY_KEY_PREFIX)
    .where('key', '<', `${CATEGORY_KEY_PREFIX}~`)
    .groupBy('key')
    .execute();
  return sortByCategory(
    rows.map(({ key, ...counts }) => ({ categoryId: key.slice(CATEGORY_KEY_PREFIX.length), ...counts })),
  );
}
