import { sql } from 'kysely';
import { splitIntoChunks } from '../../domain/collections';
import { toValidRecords, type BackupRecord } from '../backup/backup-records';
import { CHUNK_TARGET_LENGTH } from '../backup/encrypt-chunks';
import { narrowActivityRecords } from '../backup/read-device-records';
import { ENTITY_TABLES, ROW_PAGE_SIZE, withUntypedRows } from '../database/entity-rows';
import { ignoreCorruption } from '../database/ignore-corruption';
import type { DatabaseReader } from '../database/schema';
import { parseEvent } from '../hash-chain/json-columns';
import { recoverEntryPages } from '../hash-chain/recover-entries';
import type { StoredEntry } from '../hash-chain/stored-entries';

/** The approximate length of an exported entry's hashes, ids and keys. */
const ENTRY_OVERHEAD_LENGTH = 900;

/** The entries after `afterSeq` that fit into one chunk. `isComplete` is false if more may follow. */
export async function readNextEntries(
  reader: DatabaseReader,
  deploymentId: string,
  afterSeq: number,
  headSeq: number,
): Promise<{ entries: StoredEntry[]; isComplete: boolean }> {
  const entries: StoredEntry[] = [];
  let chunkLength = 0;
  for await (const page of recoverEntryPages(reader, deploymentId, headSeq, afterSeq)) {
    for (const entry of page) {
      if (chunkLength >= CHUNK_TARGET_LENGTH) return { entries, isComplete: false };
      entries.push(entry);
      chunkLength +=
        ENTRY_OVERHEAD_LENGTH + entry.text.length + (entry.event?.length ?? 0) + (entry.changes?.length ?? 0);
    }
  }
  return { entries, isComplete: true };
}

/** The current rows of the entities that `entries` change. */
export async function readChangedRows(
  reader: DatabaseReader,
  entries: readonly StoredEntry[],
): Promise<BackupRecord[]> {
  const changes = entries.flatMap(({ event }) => parseEvent(event)?.changes ?? []);
  const records: BackupRecord[] = [];
  for (const ids of splitIntoChunks([...new Set(changes.map(({ entity_id }) => entity_id))], ROW_PAGE_SIZE)) {
    for (const table of ENTITY_TABLES) {
      const query = withUntypedRows(reader).selectFrom(table).selectAll().where('id', 'in', ids);
      for (const columns of (await query.execute().catch(ignoreCorruption)) ?? [])
        records.push({ type: 'row', value: { table, columns } });
    }
  }
  return records;
}

export async function readNewActivityRecords(
  reader: DatabaseReader,
  deploymentId: string,
  afterRowid: number,
): Promise<{ records: BackupRecord[]; lastRowid: number }> {
  const rowid = sql<number>`rowid`;
  const query = reader.selectFrom('activity_records').selectAll().select(rowid.as('rowid'));
  const rows =
    (await query.where(rowid, '>', afterRowid).orderBy(rowid).execute().catch(ignoreCorruption)) ?? [];
  const values = narrowActivityRecords(
    rows.map((row) => ({ ...row, detail: JSON.parse(row.detail) })),
    deploymentId,
  );
  return { records: toValidRecords('activity_record', values), lastRowid: rows.at(-1)?.rowid ?? afterRowid };
}
