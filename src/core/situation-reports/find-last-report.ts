import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Timestamp } from '../../domain/time/timestamp';
import type { DatabaseReader, DatabaseSchema } from '../database/schema';

/** The time of a report in a query on `log_entries`: that of its last unreverted `times_redated` entry, or else its `occurred_at`. */
export const REPORT_TIME = sql<Timestamp>`coalesce((
  SELECT occurred_at FROM log_entries AS redating
  WHERE corrects_id = log_entries.id AND iif(json_valid(event), event ->> 'type', NULL) = 'times_redated'
    AND NOT EXISTS (
      SELECT 1 FROM log_relations AS relation
      WHERE relation_type = 'reverts_seq' AND target = CAST(redating.seq AS TEXT)
        AND relation.deployment_id = redating.deployment_id)
  ORDER BY seq DESC LIMIT 1), log_entries.occurred_at)`;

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
    (await selectLastReport(reader, deploymentId)
      .select(['seq', REPORT_TIME.as('occurred_at')])
      .executeTakeFirst()) ?? null
  );
}
