import { sql, type SelectQueryBuilder } from 'kysely';
import type { DatabaseReader, DatabaseSchema } from '../database/schema';

/** When the next rest period ends or the next unit becomes overdue, in epoch milliseconds. */
export function selectNextDeadline(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
  deployWarnMin: number,
): SelectQueryBuilder<DatabaseSchema, 'units', { nextDeadlineMs: number | null }> {
  const deadlineMs = sql<number>`1000 * iif(status = 'resting', unixepoch(rest_until), unixepoch(deployed_since) + ${deployWarnMin * 60})`;
  return reader
    .selectFrom('units')
    .select(sql<number | null>`min(${deadlineMs})`.as('nextDeadlineMs'))
    .where('deployment_id', '=', deploymentId)
    .where('status', 'in', ['resting', 'deployed'])
    .where(deadlineMs, '>', now.getTime());
}

export async function findNextDeadlineMs(
  ...queryArguments: Parameters<typeof selectNextDeadline>
): Promise<number | null> {
  return (await selectNextDeadline(...queryArguments).executeTakeFirstOrThrow()).nextDeadlineMs;
}
