import { ANONYMISED_PLACEHOLDER, type EntityChange } from '../../domain/log/log-entry';
import { FREE_TEXT_FIELDS } from '../../domain/log/logged-fields';
import type { ProgressOptions } from '../../domain/progress';
import type { DatabaseReader } from '../database/schema';
import { parseEvent, parseJsonColumn, parsePersonalChanges } from '../hash-chain/json-columns';
import { scanEntries } from '../hash-chain/scan-entries';
import type { PartialEntry } from '../hash-chain/stored-entries';

/** One free-text value of an entry. */
export interface EntryValue {
  field: string;
  value: string;
  /** It is in the entry's personal data, which anonymisation deletes whole. */
  isPersonalData: boolean;
  /** The unit, task or other entity whose field it is. */
  entityId: string | null;
}

const CONTENT_COLUMNS = ['subject', 'text', 'medium', 'control_mark', 'writer_role'] as const;
const PERSONAL_COLUMNS = ['writer_name', 'sender', 'recipient'] as const;
const SCANNED_COLUMNS = [
  ...CONTENT_COLUMNS,
  ...PERSONAL_COLUMNS,
  'occurred_at',
  'event',
  'flagged_names',
  'changes',
] as const;

type ScannedEntry = PartialEntry<(typeof SCANNED_COLUMNS)[number]>;

function listEntryValues(entry: ScannedEntry): EntryValue[] {
  const values: EntryValue[] = [];

  function addValue(
    field: string,
    value: unknown,
    isPersonalData: boolean,
    entityId: string | null = null,
  ): void {
    if (typeof value === 'string' && value && value !== ANONYMISED_PLACEHOLDER)
      values.push({ field, value, isPersonalData, entityId });
  }

  function addFields(fields: object, isPersonalData: boolean, entityId: string): void {
    for (const field in fields) {
      const value: unknown = fields[field as keyof object];
      if (typeof value === 'object' && value !== null) addFields(value, isPersonalData, entityId);
      else if (FREE_TEXT_FIELDS.has(field)) addValue(field, value, isPersonalData, entityId);
    }
  }

  function addChanges(changes: readonly EntityChange[] | null | undefined, isPersonalData: boolean): void {
    changes?.forEach((change) => addFields(change.field_values, isPersonalData, change.entity_id));
  }

  for (const column of CONTENT_COLUMNS) addValue(column, entry[column], false);
  for (const column of PERSONAL_COLUMNS) addValue(column, entry[column], true);
  if (entry.flagged_names)
    for (const name of [parseJsonColumn(entry.flagged_names)].flat()) addValue('flagged_names', name, true);
  addChanges(parseEvent(entry.event)?.changes, false);
  addChanges(parsePersonalChanges(entry.changes), true);
  return values;
}

/** Calls `visitEntry` for each entry of a log, in order and in time slices. */
export function scanEntryValues(
  reader: DatabaseReader,
  deploymentId: string,
  options: ProgressOptions,
  visitEntry: (values: EntryValue[], entry: ScannedEntry) => void,
): Promise<void> {
  return scanEntries(reader, deploymentId, options, {
    columns: SCANNED_COLUMNS,
    visitEntry: (entry) => visitEntry(listEntryValues(entry), entry),
  });
}
