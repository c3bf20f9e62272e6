import { buildDesignatorKeys } from '../../domain/check-in/callsign-designators';
import { toSearchText } from '../../domain/input/text';
import { isOpenMark } from '../../domain/logbook/open-items';
import { insertRows } from '../database/insert-rows';
import type { DatabaseSchema, DatabaseTransaction, LogEntryRow } from '../database/schema';
import { indexOpenEntries } from '../logbook/index-open-entries';
import { parseEvent } from './json-columns';
import type { PartialEntry, StoredEntry } from './stored-entries';

/** The lookup tables that are derived from the log's entries. */
export const LOG_LOOKUP_TABLES = [
  'log_search',
  'log_entry_entities',
  'log_relations',
  'open_entries',
] as const;

const SEARCHED_COLUMNS = [
  'subject',
  'text',
  'sender',
  'recipient',
  'medium',
  'control_mark',
  'writer_name',
] as const;

/** The sources of `LOG_LOOKUP_TABLES`. */
export const INDEXED_COLUMNS = ['deployment_id', ...SEARCHED_COLUMNS, 'corrects_id', 'event'] as const;

type IndexedEntry = PartialEntry<(typeof INDEXED_COLUMNS)[number]>;

/** Writes the rows of `log_search`. */
export async function indexEntryTexts(
  transaction: DatabaseTransaction,
  entries: readonly IndexedEntry[],
): Promise<void> {
  const searchRows = entries.map((entry) => {
    const search_text = toSearchText(SEARCHED_COLUMNS.flatMap((column) => entry[column] || []).join('\n'));
    const { deployment_id, seq } = entry;
    return { deployment_id, seq, search_text, designator_keys: buildDesignatorKeys(search_text) };
  });
  await insertRows(transaction, 'log_search', searchRows, 'IGNORE');
}

/** Writes the rows of `LOG_LOOKUP_TABLES` for one page of one log's stored entries. */
export async function indexEntries(
  transaction: DatabaseTransaction,
  entries: readonly IndexedEntry[],
): Promise<void> {
  const entityRows: DatabaseSchema['log_entry_entities'][] = [];
  const relationRows: DatabaseSchema['log_relations'][] = [];
  const itemSeqs: number[] = [];
  for (const entry of entries) {
    const { deployment_id, seq } = entry;
    const event = parseEvent(entry.event);
    if (entry.corrects_id || event?.resolves_seq || isOpenMark(entry.control_mark))
      itemSeqs.push(Number(event?.resolves_seq) || seq);
    if (!event) continue;
    for (const { entity_id } of event.changes) entityRows.push({ deployment_id, seq, entity_id });
    const relations = [
      ['command_id', event.command_id],
      ['resolves_seq', event.resolves_seq],
      ['reverts_seq', event.type === 'entry_reverted' && event.reverts_seq],
      ['origin', event.origin?.hash],
      ['event_type', event.type === 'writer_renamed' && event.type],
      ...Object.keys(event.linked_ids ?? {}).map((id) => ['linked_id', id] as const),
    ] as const;
    for (const [relation_type, target] of relations)
      if (target) relationRows.push({ deployment_id, seq, relation_type, target: String(target) });
  }
  await indexEntryTexts(transaction, entries);
  await insertRows(transaction, 'log_entry_entities', entityRows, 'IGNORE');
  await insertRows(transaction, 'log_relations', relationRows, 'IGNORE');
  if (entries[0]) await indexOpenEntries(transaction, entries[0].deployment_id, itemSeqs);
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
