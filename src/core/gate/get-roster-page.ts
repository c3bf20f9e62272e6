import type { RosterCursor, RosterPage } from '../../domain/lan/roster';
import type { DatabaseReader } from '../database/schema';
import { parseEvent } from '../hash-chain/json-columns';
import { getChainHead } from '../hash-chain/stored-entries';

const SNAPSHOT_PAGE_SIZE = 200;
const ENTRY_PAGE_SIZE = 50;
/** For a client that is further behind, a new snapshot costs less than the missed entries. */
const MAX_MISSED_ENTRY_COUNT = 1000;

interface IdPage {
  ids: string[];
  cursor: RosterCursor;
}

async function listSnapshotIds(
  reader: DatabaseReader,
  deploymentId: string,
  cursor: RosterCursor,
): Promise<IdPage> {
  const afterId = cursor.snapshot_id ?? '';
  const rows = await reader
    .selectFrom('units')
    .select('id')
    .where('deployment_id', '=', deploymentId)
    .where('id', '>', afterId)
    .unionAll(
      reader
        .selectFrom('announced_units')
        .select('id')
        .where('deployment_id', '=', deploymentId)
        .where('id', '>', afterId),
    )
    .unionAll(
      reader
        .selectFrom('tasks')
        .select('id')
        .where('deployment_id', '=', deploymentId)
        .where('state', '=', 'open')
        .where('id', '>', afterId),
    )
    .orderBy('id')
    .limit(SNAPSHOT_PAGE_SIZE)
    .execute();
  const ids = rows.map(({ id }) => id);
  return { ids, cursor: { ...cursor, snapshot_id: ids[SNAPSHOT_PAGE_SIZE - 1] ?? null } };
}

async function listChangedIds(
  reader: DatabaseReader,
  deploymentId: string,
  cursor: RosterCursor,
): Promise<IdPage> {
  const entries = await reader
    .selectFrom('log_entries')
    .select(['seq', 'hash', 'event'])
    .where('deployment_id', '=', deploymentId)
    .where('seq', '>', cursor.seq)
    .orderBy('seq')
    .limit(ENTRY_PAGE_SIZE)
    .execute();
  const changes = entries.flatMap(({ event }) => parseEvent(event)?.changes ?? []);
  const { seq, hash } = entries.at(-1) ?? cursor;
  return {
    ids: [...new Set(changes.map(({ entity_id }) => entity_id))],
    cursor: { seq, hash, snapshot_id: null },
  };
}

async function hasLogEntry(
  reader: DatabaseReader,
  deploymentId: string,
  { seq, hash }: RosterCursor,
): Promise<boolean> {
  const entry = await reader
    .selectFrom('log_entries')
    .select('hash')
    .where('deployment_id', '=', deploymentId)
    .where('seq', '=', seq)
    .executeTakeFirst();
  return entry?.hash === hash;
}

/** Pages through all records, and then through those that later log entries change. */
export async function getRosterPage<Item extends { id: string }>(
  reader: DatabaseReader,
  deploymentId: string,
  clientCursor: RosterCursor | null,
  listRecords: (reader: DatabaseReader, entityIds: readonly string[]) => Promise<Item[]>,
): Promise<RosterPage<Item>> {
  const head = await getChainHead(reader, deploymentId);
  const isResumable =
    clientCursor !== null &&
    head.seq - clientCursor.seq <= MAX_MISSED_ENTRY_COUNT &&
    (await hasLogEntry(reader, deploymentId, clientCursor));
  const startCursor = isResumable ? clientCursor : { seq: head.seq, hash: head.hash, snapshot_id: '' };
  const listIds = startCursor.snapshot_id === null ? listChangedIds : listSnapshotIds;
  const { ids, cursor } = await listIds(reader, deploymentId, startCursor);
  const records = ids.length > 0 ? await listRecords(reader, ids) : [];
  const recordIds = new Set(records.map(({ id }) => id));
  return {
    cursor,
    records,
    removed_ids: ids.filter((id) => !recordIds.has(id)),
    is_reset: !isResumable,
    has_more: cursor.snapshot_id !== null || cursor.seq < head.seq,
  };
}
