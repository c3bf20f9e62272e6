import { sql } from 'kysely';
import type { Deployment } from '../../domain/entities/deployment';
import { AppError } from '../../domain/errors/app-error';
import { resolveEventTime } from '../../domain/time/event-time';
import { getLaterTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { assertNotBefore } from '../../domain/units/change-times';
import type { DatabaseReader } from '../database/schema';
import { listFutureTimes } from '../history/future-times';
import { findLastChangeSeq } from '../history/read-entity-changes';

interface RecordedTime {
  id: string;
  field: string;
  time: Timestamp;
}

const TIME_COLUMNS = [
  ['units', 'checked_in_at'],
  ['units', 'status_since'],
  ['units', 'strength_since'],
  ['tasks', 'created_at'],
  ['tasks', 'done_at'],
] as const;

async function findLatestTime(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<RecordedTime | undefined> {
  const selections = TIME_COLUMNS.map(
    ([table, column]) => sql`
      SELECT id, ${column} AS field, ${sql.ref(column)} AS time FROM ${sql.table(table)}
      WHERE deployment_id = ${deploymentId} AND time IS NOT NULL AND ${table === 'units' ? sql`voided_at IS NULL` : sql`TRUE`}`,
  );
  const query = sql<RecordedTime>`SELECT * FROM (${sql.join(selections, sql` UNION ALL `)}) ORDER BY unixepoch(time) DESC LIMIT 1`;
  return (await query.execute(reader)).rows[0];
}

/**
 * Every stay and task must lie before the end, or the force report would claim hours outside the deployment. Throws
 * `future_times_exist` while a time awaits `redateEntries`, since a sealed log cannot be corrected.
 */
export async function resolveEndTime(
  reader: DatabaseReader,
  deployment: Deployment,
  statedTime: Timestamp | null | undefined,
  now: Timestamp,
): Promise<Timestamp> {
  const [futureTime] = await listFutureTimes(reader, deployment.id, new Date(now));
  if (futureTime) {
    const { seq, time } = futureTime;
    throw new AppError('future_times_exist', `Entry seq=${seq} has time=${time}, after now=${now}`, {
      parameters: { seq, time },
    });
  }
  const time = { occurredAt: resolveEventTime(statedTime, now, 'ended_at'), now };
  assertNotBefore(time, { time: deployment.started_at, code: 'end_before_start' }, 'ended_at');
  const endedAt = getLaterTimestamp(time.occurredAt, deployment.started_at);
  const latestRecord = await findLatestTime(reader, deployment.id);
  if (!latestRecord) return endedAt;
  const seq = await findLastChangeSeq(reader, deployment.id, latestRecord.id, [latestRecord.field]);
  assertNotBefore(
    time,
    { time: latestRecord.time, code: 'end_before_entry', parameters: { seq } },
    'ended_at',
  );
  return getLaterTimestamp(endedAt, latestRecord.time);
}
