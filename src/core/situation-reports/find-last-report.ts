import type { Timestamp } from '../../domain/time/timestamp';
import type { DatabaseReader } from '../database/schema';

/** A correction of a report has another kind, so it never resets the timer. */
export async function findLastReport(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<{ seq: number; occurred_at: Timestamp } | null> {
  const report = await reader
    .selectFrom('log_entries')
    .select(['seq', 'occurred_at'])
    .where('deployment_id', '=', deploymentId)
    .where('kind', '=', 'report')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return report ?? null;
}
