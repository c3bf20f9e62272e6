import { sql } from 'kysely';
import type { DatabaseReader } from '../database/schema';

/** When the next rest period ends or the next unit becomes overdue, in epoch milliseconds. */
export async function findNextDeadlineMs(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  deployWarnMin: number,
): Promise<number | null> {
  const deadlineMs = sql<number>`1000 * iif(status = 'resting', unixepoch(rest_until), unixepoch(deployed_since) + ${deployWarnMin * 60})`;
  const row = await reader
    .selectFrom('units')
    .select(sql<number | null>`min(${deadlineMs})`.as('nextDeadlineMs'))
    .where('deployment_id', '=', deploymentId)
    .where('status', 'in', ['resting', 'deployed'])
    .where(deadlineMs, '>', now.getTime())
    .executeTakeFirstOrThrow();
  return row.nextDeadlineMs;
}
