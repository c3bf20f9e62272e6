import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { CLOCK_SKEW_TOLERANCE_MS } from '../../domain/time/event-time';

// For a query on `units LEFT JOIN tasks`.

export const AWAITS_RELIEF = sql<SqlBool>`units.status = 'deployed' AND deployed_since NOTNULL AND relieved_at ISNULL`;

/** In epoch seconds. For a timer start after `now`, its lower bound is used. */
export function buildReliefDeadline(now: Date, deployWarnMin: number): RawBuilder<number> {
  const limitSeconds = (now.getTime() + CLOCK_SKEW_TOLERANCE_MS) / 1000;
  const timerStart = sql`iif(unixepoch(deployed_since) <= ${limitSeconds}, unixepoch(deployed_since), coalesce((
    SELECT unixepoch(ts) FROM log_entries
    WHERE deployment_id = units.deployment_id AND unixepoch(ts) <= ${limitSeconds}
      AND seq <= (SELECT max(seq) FROM log_entry_entities WHERE deployment_id = units.deployment_id AND entity_id = units.id)
    ORDER BY seq DESC LIMIT 1), 0))`;
  // A planned end that had already passed when the unit left, or its crew changed, is ignored.
  return sql`iif(planned_end_at NOTNULL AND unixepoch(planned_end_at) > ${timerStart},
    unixepoch(planned_end_at), ${timerStart} + ${deployWarnMin * 60})`;
}
