import { sql } from 'kysely';
import type { DatabaseReader } from '../database/schema';
import { getSettings } from '../settings/settings';
import { buildAvailableCondition, buildOverdueCondition } from '../units/unit-conditions';

/** When the next unit becomes available or overdue, in epoch milliseconds; `Infinity` if none will. */
export async function getNextTransitionMs(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<number> {
  const { deploy_warn_min } = await getSettings(reader);
  const transitionSeconds = sql<number | null>`min(CASE
    WHEN status = 'resting' AND NOT ${buildAvailableCondition(now)} THEN unixepoch(rest_until)
    WHEN status = 'deployed' AND NOT ${buildOverdueCondition(now, deploy_warn_min)}
      THEN unixepoch(deployed_since) + ${deploy_warn_min * 60}
  END)`;
  const { seconds } = await reader
    .selectFrom('units')
    .select(transitionSeconds.as('seconds'))
    .where('deployment_id', '=', deploymentId)
    .where('status', 'in', ['resting', 'deployed'])
    .executeTakeFirstOrThrow();
  return (seconds ?? Infinity) * 1000;
}
