import { REGIONS, type Region } from '../../domain/region/region';
import type { DatabaseReader } from '../database/schema';

/** Undefined while the region follows the device. */
export async function readStoredRegion(reader: DatabaseReader): Promise<Region | undefined> {
  const row = await reader
    .selectFrom('settings')
    .select('value')
    .where('key', '=', 'region')
    .executeTakeFirst();
  return REGIONS.find((region) => JSON.stringify(region) === row?.value);
}
