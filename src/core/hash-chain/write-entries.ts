import { foldText } from '../../domain/input/text';
import { insertRows } from '../database/insert-rows';
import type { DatabaseTransaction, LogEntryRow } from '../database/schema';
import { parseEvent } from './json-columns';
import type { PartialEntry, StoredEntry } from './stored-entries';

/** The sources of `log_search` and `log_entry_entities`. */
export const INDEXED_COLUMNS = [
  'deployment_id',
  'subject',
  'text',
  'sender',
  'recipient',
  'medium',
  'control_mark',
  'event',
] as const;

type IndexedEntry = PartialEntry<(typeof INDEXED_COLUMNS)[number]>;

/** Writes the rows of `log_search`. */
export async function indexEntryTexts(
  transaction: DatabaseTransaction,
  entries: readonly IndexedEntry[],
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
  await insertRows(transaction, 'log_search', searchRows, 'IGNORE');
}

/** Writes the rows of `log_search` and `log_entry_entities`. */
export async function indexEntries(
  transaction: DatabaseTransaction,
  entries: readonly IndexedEntry[],
): Promise<void> {
  const entityRows = entries.flatMap(({ deployment_id, seq, event }) =>
    (parseEvent(event)?.changes ?? []).map(({ entity_id }) => ({ deployment_id, seq, entity_id })),
  );
  await indexEntryTexts(transaction, entries);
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
