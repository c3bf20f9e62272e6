import { sql } from 'kysely';
import type { Organization } from '../../domain/organizations/organization';
import { CATEGORY_KEY_PREFIX, FORMATION_KEY_PREFIX } from '../../domain/units/unit-index';
import type { DatabaseReader } from '../database/schema';

interface Formation {
  name: string;
  unitCount: number;
}

/** The formations of the present units, the last to arrive first, each as its first unit spelled it. */
export function listFormations(reader: DatabaseReader, deploymentId: string): Promise<Formation[]> {
  return reader
    .selectFrom('unit_keys')
    .innerJoin('units', 'units.id', 'unit_keys.unit_id')
    .select(({ fn }) => [
      // With one min(), SQLite takes the bare column from that row.
      fn.min('unit_number').as('firstUnitNumber'),
      sql<string>`formation`.as('name'),
      fn.countAll<number>().as('unitCount'),
    ])
    .where('unit_keys.deployment_id', '=', deploymentId)
    .where('key', 'like', `${FORMATION_KEY_PREFIX}%`)
    .groupBy('key')
    .orderBy('firstUnitNumber', 'desc')
    .execute();
}

/** The organizations that have or had a unit in the deployment, with the name that their last unit recorded. */
export function listUnitOrganizations(reader: DatabaseReader, deploymentId: string): Promise<Organization[]> {
  return reader
    .selectFrom('units')
    .select(({ fn }) => [
      fn.max('unit_number').as('lastUnitNumber'),
      'org_id as id',
      'org_name as name',
      'org_abbreviation as abbreviation',
      'org_color as color',
    ])
    .where('deployment_id', '=', deploymentId)
    .where('voided_at', 'is', null)
    .groupBy('org_id')
    .orderBy('name')
    .execute();
}

/** The vehicle category ids of the present units. */
export async function listUnitCategories(reader: DatabaseReader, deploymentId: string): Promise<string[]> {
  const rows = await reader
    .selectFrom('unit_keys')
    .select('key')
    .distinct()
    .where('deployment_id', '=', deploymentId)
    .where('key', 'like', `${CATEGORY_KEY_PREFIX}%`)
    .execute();
  return rows.map(({ key }) => key.slice(CATEGORY_KEY_PREFIX.length));
}
