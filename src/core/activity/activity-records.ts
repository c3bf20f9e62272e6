import { sql } from 'kysely';
import type { ActivityRecord, ActivityType } from '../../domain/activity/activity-record';
import { getNow, type CoreContext } from '../context';
import type { DatabaseReader, DatabaseTransaction } from '../database/schema';

type NewActivityRecord = Omit<ActivityRecord, 'id' | 'ts'>;

export async function insertActivityRecord(
  context: CoreContext,
  transaction: DatabaseTransaction,
  record: NewActivityRecord,
): Promise<void> {
  const row = {
    ...record,
    id: context.ports.cryptoProvider.createUuid(),
    ts: getNow(context),
    detail: JSON.stringify(record.detail),
  };
  await transaction.insertInto('activity_records').values(row).execute();
}

export function recordActivity(context: CoreContext, record: NewActivityRecord): Promise<void> {
  return context.runTransaction(['activity_records'], (transaction) =>
    insertActivityRecord(context, transaction, record),
  );
}

/** Newest first. */
export async function listActivityRecords(
  reader: DatabaseReader,
  types?: readonly ActivityType[],
): Promise<ActivityRecord[]> {
  const query = reader
    .selectFrom('activity_records')
    .selectAll()
    .orderBy(sql`unixepoch(ts)`, 'desc')
    .orderBy(sql`rowid`, 'desc');
  const rows = await (types ? query.where('type', 'in', types) : query).execute();
  return rows.map((row) => ({ ...row, detail: JSON.parse(row.detail) }));
}
