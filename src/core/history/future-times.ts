import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { FactReference } from '../../domain/history/unit-fact';
import { CLOCK_SKEW_TOLERANCE_MS } from '../../domain/time/event-time';
import { DAY_MS, toTimestamp, type Timestamp } from '../../domain/time/timestamp';
import type { DatabaseReader } from '../database/schema';
import { getDeployment } from '../deployments/deployment-queries';
import { REPORT_TIME } from '../situation-reports/find-last-report';
import { getUnitHistories } from '../units/unit-history-queries';
import { findLastChangeSeq } from './read-entity-changes';

/** A recorded time that lies in the future. */
export type FutureTime = { seq: number; time: Timestamp } & (
  | ({ kind: 'fact'; unitId: string } & FactReference)
  | { kind: 'task'; taskId: string; field: 'created_at' | 'done_at' }
  | { kind: 'start' }
  | { kind: 'report'; entryId: string }
);

/** An entry that was written with a wrong clock. */
export interface FutureEntry {
  seq: number;
  subject: string;
  time: Timestamp;
  /** The latest time at which it can have happened. */
  suggestedTime: Timestamp;
}

function buildLaterCondition(columns: readonly string[], limitMs: number): RawBuilder<SqlBool> {
  const conditions = columns.map((column) => sql`unixepoch(${sql.ref(column)}) > ${limitMs / 1000}`);
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

async function listFutureFacts(
  reader: DatabaseReader,
  deploymentId: string,
  limitMs: number,
): Promise<FutureTime[]> {
  const timeColumns = [
    'checked_in_at',
    'status_since',
    'strength_since',
    'deployed_since',
    'relieved_at',
    'checked_out_at',
  ];
  const rows = await reader
    .selectFrom('units')
    .select('id')
    .where('deployment_id', '=', deploymentId)
    .where('voided_at', 'is', null)
    .where(({ or }) =>
      or([buildLaterCondition(timeColumns, limitMs), buildLaterCondition(['rest_until'], limitMs + DAY_MS)]),
    )
    .execute();
  const histories = await getUnitHistories(
    reader,
    deploymentId,
    rows.map(({ id }) => id),
  );
  return [...histories].flatMap(([unitId, { facts }]) =>
    facts
      .filter(({ timeMs }) => timeMs > limitMs)
      .map(({ seq, attribute, valid_from }) => ({
        kind: 'fact' as const,
        seq,
        attribute,
        unitId,
        time: valid_from,
      })),
  );
}

async function listFutureTaskTimes(
  reader: DatabaseReader,
  deploymentId: string,
  limitMs: number,
): Promise<FutureTime[]> {
  const fields = ['created_at', 'done_at'] as const;
  const rows = await reader
    .selectFrom('tasks')
    .select(['id', ...fields])
    .where('deployment_id', '=', deploymentId)
    .where(buildLaterCondition(fields, limitMs))
    .execute();
  const times: FutureTime[] = [];
  for (const row of rows) {
    for (const field of fields) {
      const time = row[field];
      if (!time || Date.parse(time) <= limitMs) continue;
      const seq = await findLastChangeSeq(reader, deploymentId, row.id, [field]);
      times.push({ kind: 'task', seq, time, field, taskId: row.id });
    }
  }
  return times;
}

export async function listFutureTimes(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<FutureTime[]> {
  const limitMs = now.getTime() + CLOCK_SKEW_TOLERANCE_MS;
  const reports = await reader
    .selectFrom('log_entries')
    .select(['seq', 'id as entryId', REPORT_TIME.as('time')])
    .where('deployment_id', '=', deploymentId)
    .where('kind', '=', 'report')
    .where(buildLaterCondition(['time'], limitMs))
    .execute();
  const times: FutureTime[] = [
    ...(await listFutureFacts(reader, deploymentId, limitMs)),
    ...(await listFutureTaskTimes(reader, deploymentId, limitMs)),
    ...reports.map((report) => ({ ...report, kind: 'report' as const })),
  ];
  const { started_at: time } = await getDeployment(reader, deploymentId);
  if (Date.parse(time) > limitMs)
    times.push({
      kind: 'start',
      time,
      seq: await findLastChangeSeq(reader, deploymentId, deploymentId, ['started_at']),
    });
  return times.sort((first, second) => first.seq - second.seq);
}

/** The entries whose facts, task times or situation reports lie after `now`, in `seq` order. `redateEntries` corrects them. */
export async function listFutureEntries(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<FutureEntry[]> {
  const entries: FutureEntry[] = [];
  for (const { seq, time } of await listFutureTimes(reader, deploymentId, now)) {
    if (entries.at(-1)?.seq === seq) continue;
    const query = reader
      .selectFrom('log_entries')
      .select(['seq', 'subject', 'ts', 'occurred_at'])
      .where('deployment_id', '=', deploymentId)
      .where('seq', '>=', seq)
      .orderBy('seq')
      .limit(1);
    const { subject = '' } = (await query.executeTakeFirst()) ?? {};
    const datedEntry = await query
      .where(({ not }) => not(buildLaterCondition(['ts'], now.getTime())))
      .executeTakeFirst();
    const suggestedTime =
      (datedEntry?.seq === seq ? datedEntry.occurred_at : datedEntry?.ts) ?? toTimestamp(now);
    entries.push({ seq, subject, time, suggestedTime });
  }
  return entries;
}

/** The length of `listFutureEntries`, but 0 if only the deployment's start lies ahead, since that can be planned. */
export async function countMisdatedEntries(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<number> {
  const times = await listFutureTimes(reader, deploymentId, now);
  return times.some(({ kind }) => kind !== 'start') ? new Set(times.map(({ seq }) => seq)).size : 0;
}
