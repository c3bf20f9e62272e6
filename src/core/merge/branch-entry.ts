import type { LoggedChange } from '../../domain/history/logged-change';
import type { EventType } from '../../domain/log/event-type';
import type { EntityChange, EntityType } from '../../domain/log/log-entry';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import { parseUnmaskedEvent } from '../hash-chain/json-columns';
import type { PartialEntry, StoredEntry } from '../hash-chain/stored-entries';

// A branch is the part of a log, on this device or in a file, that follows the last entry that both have.

export const BRANCH_COLUMNS = [
  'id',
  'corrects_id',
  'hash',
  'ts',
  'occurred_at',
  'text',
  'event',
  'changes',
] as const;

/** The event of a text copy whose original's changes could not all be applied. */
export const CONFLICT_EVENT_TYPE = 'merge_conflicted';

export interface BranchEntry extends Pick<
  StoredEntry,
  'id' | 'corrects_id' | 'seq' | 'hash' | 'ts' | 'occurred_at'
> {
  /** The hash of a merged entry's original. Empty for another entry. */
  citedHash: string;
  revertsSeq: number | undefined;
  /** Empty without an event. */
  eventType: string;
  /** With the real personal values. */
  changes: EntityChange[];
}

export type ChangeOf<Type extends EntityType> = Extract<EntityChange, { entity_type: Type }>;

/** A hash alone is no citation: a handover ends with one too. */
function findCitedHash(text: string): string {
  const [, seq, hash = ''] = / (\d+) \D+ ([0-9a-f]{64})$/.exec(text) ?? [];
  const isCitation = Object.values(transferLogMessages).some(({ citation }) =>
    text.endsWith(`${citation(Number(seq))} ${hash}`),
  );
  return isCitation ? hash : '';
}

export function toBranchEntry(entry: PartialEntry<(typeof BRANCH_COLUMNS)[number]>): BranchEntry {
  const { id, corrects_id, seq, hash, ts, occurred_at } = entry;
  const event = parseUnmaskedEvent(entry);
  return {
    ...{ id, corrects_id, seq, hash, ts, occurred_at },
    revertsSeq: event?.reverts_seq,
    citedHash: event?.origin?.hash ?? (event?.command_id ? '' : findCitedHash(entry.text)),
    eventType: event?.type ?? '',
    changes: event?.changes ?? [],
  };
}

export function listChanges<Type extends EntityType>(
  { changes }: BranchEntry,
  entityType: Type,
): ChangeOf<Type>[] {
  return changes.filter((change): change is ChangeOf<Type> => change.entity_type === entityType);
}

export function toLoggedChanges({ seq, eventType, changes }: BranchEntry): LoggedChange[] {
  return changes.map((change) => ({ ...change, seq, event: { type: eventType as EventType, changes } }));
}

/** The id of the unit or task that `changes` create. */
export function findCreatedId(changes: readonly EntityChange[] = []): string | undefined {
  return changes.find(({ field_values }) => 'unit_number' in field_values || 'task_number' in field_values)
    ?.entity_id;
}

/** Adds the units that `entry` lists for a task. */
export function collectTaskUnitIds(unitIdsByTaskId: Map<string, string[]>, entry: BranchEntry): void {
  for (const { entity_id, field_values } of listChanges(entry, 'task'))
    unitIdsByTaskId.set(entity_id, [
      ...new Set([...(unitIdsByTaskId.get(entity_id) ?? []), ...(field_values.unit_ids ?? [])]),
    ]);
}
