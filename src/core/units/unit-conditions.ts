import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { getLeavingThreshold } from '../../domain/units/unit-state';

// The SQL forms of the rules in unit-state.ts, for a query on the table `units`.

export function buildAvailableCondition(now: Date): RawBuilder<SqlBool> {
  return sql`(units.status = 'resting' AND units.reserved_task_id IS NULL AND (units.rest_until IS NULL OR unixepoch(units.rest_until) <= ${now.getTime() / 1000}))`;
}

export function buildOverdueCondition(now: Date, deployWarnMin: number): RawBuilder<SqlBool> {
  return sql`(units.status = 'deployed' AND unixepoch(units.deployed_since) <= ${now.getTime() / 1000 - deployWarnMin * 60})`;
}

export function buildLeavingCondition(now: Date): RawBuilder<SqlBool> {
  return sql`(units.status != 'checked_out' AND unixepoch(units.available_until) <= ${getLeavingThreshold(now).getTime() / 1000})`;
}
