import type { Expression, SelectQueryBuilder } from 'kysely';
import type { Timestamp } from '../../domain/time/timestamp';
import type { DatabaseReader, DatabaseSchema } from '../database/schema';

/** A correction of a report has another kind, so it never resets the timer. */
export function selectLastReport(
  reader: DatabaseReader,
  deploymentId: string | Expression<string>,
): SelectQueryBuilder<DatabaseSchema, 'log_entries', object> {
  return reader
    .selectFrom('log_entries')
    .where('deployment_id', '=', deploymentId)
    .where('kind', '=', 'report')
    .orderBy('seq', 'desc')
    .limit(1);
}

export async function findLastReport(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<{ seq: number; occurred_at: Timestamp } | null> {
  return (
    (await selectLastReport(reader, deploymentId).select(['seq', 'occurred_at']).executeTakeFirst()) ?? null
  );
}
