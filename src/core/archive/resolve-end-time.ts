import { sql } from 'kysely';
import type { Deployment } from '../../domain/entities/deployment';
import { resolveEventTime } from '../../domain/time/event-time';
import { getLaterTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore } from '../../domain/units/change-times';
import type { DatabaseReader } from '../database/schema';

/** Every stay must lie before the end, or the force report would claim hours outside the deployment. */
export async function resolveEndTime(
  reader: DatabaseReader,
  deployment: Deployment,
  statedTime: Timestamp | null | undefined,
  now: Timestamp,
): Promise<Timestamp> {
  const time = { occurredAt: resolveEventTime(statedTime, now, 'ended_at'), now };
  assertNotBefore(time, { time: deployment.started_at, code: 'end_before_start' }, 'ended_at');
  const endedAt = getLaterTimestamp(time.occurredAt, deployment.started_at);
  const lastMovement = await reader
    .selectFrom('units')
    .select(({ fn }) => ['unit_number', fn.coalesce('checked_out_at', 'checked_in_at').as('time')])
    .where('deployment_id', '=', deployment.id)
    .where('voided_at', 'is', null)
    .orderBy(sql`unixepoch(time)`, 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!lastMovement) return endedAt;
  const bound = { time: lastMovement.time, code: 'end_before_movement', parameters: lastMovement } as const;
  assertNotBefore(time, bound, 'ended_at');
  return getLaterTimestamp(endedAt, lastMovement.time);
}
