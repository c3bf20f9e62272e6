import { ANONYMISED_PLACEHOLDER, type LogEntryKind } from '../../domain/log/log-entry';
import { FREE_TEXT_FIELDS } from '../../domain/log/logged-fields';
import type { ProgressOptions } from '../../domain/progress';
import type { DatabaseReader } from '../database/schema';
import { parseJsonColumn } from '../hash-chain/json-columns';
import { scanEntries } from '../hash-chain/scan-entries';
import type { PartialEntry } from '../hash-chain/stored-entries';

/** One free-text value of an entry. */
export interface EntryValue {
  field: string;
  value: string;
  /** It is in the entry's personal data, which anonymisation deletes whole. */
  isPersonalData: boolean;
  /** `value` is a message template with interpolated values. */
  isGenerated?: boolean;
  /** For `contact_phone` and `notes`: the unit's contact at this entry, which an earlier entry may have set. */
  contactName?: string;
}

const TYPED_COLUMNS = ['medium', 'control_mark', 'writer_role'] as const;
const PROSE_COLUMNS = ['subject', 'text'] as const;
const PERSONAL_COLUMNS = ['writer_name', 'sender', 'recipient'] as const;
const SCANNED_COLUMNS = [
  ...PROSE_COLUMNS,
  ...TYPED_COLUMNS,
  ...PERSONAL_COLUMNS,
  'kind',
  'occurred_at',
  'event',
  'flagged_names',
  'changes',
] as const;
const CONTACT_FIELDS = new Set(['contact_phone', 'notes']);

type ScannedEntry = PartialEntry<(typeof SCANNED_COLUMNS)[number]>;

export function hasGeneratedText(kind: LogEntryKind): boolean {
  return kind !== 'manual' && kind !== 'correction';
}

function listEntryValues(entry: ScannedEntry, contactNameByEntityId: Map<unknown, string>): EntryValue[] {
  const values: EntryValue[] = [];

  function addValue(field: string, value: unknown, attributes: Omit<EntryValue, 'field' | 'value'>): void {
    if (typeof value === 'string' && value && value !== ANONYMISED_PLACEHOLDER)
      values.push({ field, value, ...attributes });
  }

  /** Visits what `redactContent` may redact: the free-text keys within any `field_values`, at any depth. */
  function addMembers(
    node: unknown,
    isPersonalData: boolean,
    key = '',
    isInFieldValues = false,
    entityId?: unknown,
  ): void {
    if (Array.isArray(node)) {
      for (const item of node) addMembers(item, isPersonalData, key, isInFieldValues, entityId);
    } else if (typeof node === 'object' && node !== null) {
      const members = node as Record<string, unknown>;
      for (const childKey in members)
        addMembers(
          members[childKey],
          isPersonalData,
          childKey,
          isInFieldValues || key === 'field_values',
          members.entity_id ?? entityId,
        );
    } else if (isInFieldValues && FREE_TEXT_FIELDS.has(key)) {
      // Keys are in canonical order, so `contact_name` precedes the contact's other fields.
      if (key === 'contact_name') contactNameByEntityId.set(entityId, typeof node === 'string' ? node : '');
      const contactName = CONTACT_FIELDS.has(key) ? contactNameByEntityId.get(entityId) : undefined;
      addValue(key, node, { isPersonalData, contactName });
    }
  }

  const isGenerated = hasGeneratedText(entry.kind);
  for (const column of PROSE_COLUMNS) addValue(column, entry[column], { isPersonalData: false, isGenerated });
  for (const column of TYPED_COLUMNS) addValue(column, entry[column], { isPersonalData: false });
  for (const column of PERSONAL_COLUMNS) addValue(column, entry[column], { isPersonalData: true });
  if (entry.flagged_names)
    for (const name of [parseJsonColumn(entry.flagged_names)].flat())
      addValue('flagged_names', name, { isPersonalData: true });
  if (entry.event) addMembers(parseJsonColumn(entry.event), false);
  if (entry.changes) addMembers(parseJsonColumn(entry.changes), true);
  return values;
}

/** Calls `visitEntry` for each entry of a log, in order and in time slices. */
export function scanEntryValues(
  reader: DatabaseReader,
  deploymentId: string,
  options: ProgressOptions,
  visitEntry: (values: EntryValue[], entry: ScannedEntry) => void,
): Promise<void> {
  const contactNameByEntityId = new Map<unknown, string>();
  return scanEntries(reader, deploymentId, options, {
    columns: SCANNED_COLUMNS,
    visitEntry: (entry) => visitEntry(listEntryValues(entry, contactNameByEntityId), entry),
  });
}
