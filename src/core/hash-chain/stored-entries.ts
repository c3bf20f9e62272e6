import type { Nullable, SelectQueryBuilder } from 'kysely';
import { GENESIS_HASH, type ChainHead, type EntityChange, type LogEvent } from '../../domain/log/log-entry';
import { foldText } from '../../domain/input/text';
import { TABLE_BY_ENTITY_TYPE } from '../database/entity-rows';
import { insertRows } from '../database/insert-rows';
import type {
  DatabaseReader,
  DatabaseSchema,
  DatabaseTransaction,
  LogEntryRow,
  PersonalDataColumns,
} from '../database/schema';

/** An entry joined with its personal data, which is absent if `personal_salt` is null. */
export type StoredEntry = LogEntryRow & {
  [Column in Exclude<keyof PersonalDataColumns, 'salt'> | 'personal_salt']: string | null;
};

const PAGE_SIZE = 200;

type JoinedSchema = DatabaseSchema & {
  entry: LogEntryRow;
  personal: Nullable<DatabaseSchema['log_personal_data']>;
};

/** Selects a deployment's entries as `entry`, joined with their personal data as `personal`. */
export function selectStoredEntries(
  reader: DatabaseReader,
  deploymentId: string,
): SelectQueryBuilder<JoinedSchema, 'entry' | 'personal', StoredEntry> {
  return reader
    .selectFrom('log_entries as entry')
    .leftJoin('log_personal_data as personal', (join) =>
      join
        .onRef('personal.deployment_id', '=', 'entry.deployment_id')
        .onRef('personal.seq', '=', 'entry.seq'),
    )
    .selectAll('entry')
    .select([
      'personal.salt as personal_salt',
      'writer_id',
      'writer_name',
      'sender',
      'recipient',
      'flagged_names',
      'changes',
    ])
    .where('entry.deployment_id', '=', deploymentId);
}

/** Yields the entries after `afterSeq` in order, one page at a time. */
export async function* readEntryPages(
  reader: DatabaseReader,
  deploymentId: string,
  afterSeq = 0,
): AsyncGenerator<StoredEntry[]> {
  const query = selectStoredEntries(reader, deploymentId).orderBy('entry.seq').limit(PAGE_SIZE);
  for (let lastSeq: number | undefined = afterSeq; lastSeq !== undefined;) {
    const page: StoredEntry[] = await query.where('entry.seq', '>', lastSeq).execute();
    lastSeq = page[PAGE_SIZE - 1]?.seq;
    if (page.length > 0) yield page;
  }
}

export async function getChainHead(reader: DatabaseReader, deploymentId: string): Promise<ChainHead> {
  const head = await reader
    .selectFrom('log_entries')
    .select(['seq', 'hash'])
    .where('deployment_id', '=', deploymentId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return head ?? { seq: 0, hash: GENESIS_HASH };
}

/** Undefined for malformed JSON, which an altered file can hold. */
export function parseJsonColumn(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function isEntityChange(change: Partial<EntityChange> | null): boolean {
  return (
    typeof change?.entity_id === 'string' &&
    Object.hasOwn(TABLE_BY_ENTITY_TYPE, String(change.entity_type)) &&
    typeof change.field_values === 'object' &&
    change.field_values !== null
  );
}

function isChangeList(value: unknown): value is EntityChange[] {
  return Array.isArray(value) && value.every(isEntityChange);
}

/** Null if the column is null or malformed. */
export function parseEvent(json: string | null): LogEvent | null {
  const event = json === null ? null : (parseJsonColumn(json) as LogEvent | null | undefined);
  return event && typeof event.type === 'string' && isChangeList(event.changes) ? event : null;
}

/** Null if the column is null or malformed. */
export function parsePersonalChanges(json: string | null): EntityChange[] | null {
  const changes = json === null ? null : parseJsonColumn(json);
  return isChangeList(changes) ? changes : null;
}

/** Writes the rows of `log_search` and `log_entry_entities`. */
export async function indexEntries(
  transaction: DatabaseTransaction,
  entries: readonly StoredEntry[],
): Promise<void> {
  const searchRows = entries.map(
    ({ deployment_id, seq, subject, text, sender, recipient, medium, control_mark }) => ({
      deployment_id,
      seq,
      search_text: foldText(
        [subject, text, sender, recipient, medium, control_mark].filter(Boolean).join('\n'),
      ),
    }),
  );
  const entityRows = entries.flatMap(({ deployment_id, seq, event }) =>
    (parseEvent(event)?.changes ?? []).map(({ entity_id }) => ({ deployment_id, seq, entity_id })),
  );
  await insertRows(transaction, 'log_search', searchRows, 'IGNORE');
  await insertRows(transaction, 'log_entry_entities', entityRows, 'IGNORE');
}

/** Stores `entries` as they are. The caller indexes them and applies their changes. */
export async function insertEntries(
  transaction: DatabaseTransaction,
  entries: readonly StoredEntry[],
): Promise<void> {
  const entryRows: LogEntryRow[] = [];
  const personalRows = [];
  for (const {
    personal_salt,
    writer_id,
    writer_name,
    sender,
    recipient,
    flagged_names,
    changes,
    ...row
  } of entries) {
    entryRows.push(row);
    if (personal_salt === null) continue;
    personalRows.push({
      deployment_id: row.deployment_id,
      seq: row.seq,
      salt: personal_salt,
      writer_id: writer_id ?? '',
      writer_name: writer_name ?? '',
      sender,
      recipient,
      flagged_names,
      changes,
    });
  }
  await insertRows(transaction, 'log_entries', entryRows);
  await insertRows(transaction, 'log_personal_data', personalRows);
}
