import type { DeskSuggestions } from '../../domain/desk/desk-queries';
import type { DatabaseReader } from '../database/schema';
import { listRecentControlValues } from '../logbook/list-recent-control-values';
import { listRecentDestinations } from '../tasks/recent-destinations';

const RECENT_ENTRY_COUNT = 300;

export async function getDeskSuggestions(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<DeskSuggestions> {
  const entries = await listRecentControlValues(reader, deploymentId, 'manual', RECENT_ENTRY_COUNT);
  const units = await reader
    .selectFrom('units')
    .select('callsign')
    .where('deployment_id', '=', deploymentId)
    .where('status', '!=', 'checked_out')
    .execute();
  return {
    control_values: [...new Map(entries.map((entry) => [JSON.stringify(entry), entry])).values()],
    callsigns: units.flatMap(({ callsign }) => callsign ?? []),
    destinations: await listRecentDestinations(reader, deploymentId),
  };
}
