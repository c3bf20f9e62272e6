import { toDestinationKey } from '../../domain/tasks/group-by-destination';
import type { DatabaseReader } from '../database/schema';

const MAX_TASK_COUNT = 200;

/** The destinations of the newest tasks, newest first, each once regardless of spelling. */
export async function listRecentDestinations(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<string[]> {
  const rows = await reader
    .selectFrom('tasks')
    .select('destination')
    .where('deployment_id', '=', deploymentId)
    .where('destination', 'is not', null)
    .orderBy('task_number', 'desc')
    .limit(MAX_TASK_COUNT)
    .execute();
  // The oldest spelling replaces the newer ones and keeps their position.
  const destinations = [...new Set(rows.flatMap(({ destination }) => destination ?? []))];
  return [...new Map(destinations.map((name) => [toDestinationKey(name), name])).values()];
}
