import type { LoggedChange } from '../history/logged-change';
import type { EntityType, LogEvent, LogHeader } from '../log/log-entry';
import type { ConflictReason, UnitPair } from './merge-review';

// A branch is the part of a log, on this device or in a file, that follows the last entry that both have.

export type FieldValues = Record<string, unknown>;

export interface BranchEntry extends Pick<LogHeader, 'id' | 'seq' | 'ts' | 'corrects_id'> {
  hash: string;
  /** With the real personal values. */
  event: LogEvent;
}

/** An entity that the file's branch changes. */
export interface FileEntity {
  entityType: EntityType;
  /** Its whole history in the file, from `translateLegacyChanges`. */
  changes: LoggedChange[];
  /** Its row at the end of the file. */
  finalValues: FieldValues;
}

export interface UnitCombination extends Pick<UnitPair, 'fileUnit' | 'choices'> {
  /** The file's entry that has already combined the two units on its device. */
  combinedSeq?: number;
}

export interface MergeState {
  fileEntities: Map<string, FileEntity>;
  /** By the `seq` of each entry in the file's branch: its copy or original on this device, or null. */
  counterpartBySeq: Map<number, Pick<LogHeader, 'id' | 'seq'> | null>;
  /** An entity keeps its id unless it was also entered on this device. */
  deviceIdByFileId: Map<string, string>;
  /** The file's entities that this device does not have yet. */
  missingIds: Set<string>;
  /** The entities that this device created, and that the file does not have. */
  deviceOnlyIds: Set<string>;
  /** By file id, the units whose check-in is to be combined with a unit of this device. */
  pairByFileId: Map<string, UnitCombination>;
  /** By file id, the fields that combining has given their final values. The file's later edits of them are skipped. */
  combinedFieldsById: Map<string, readonly string[]>;
}

/** A part of a file's change that this device does not take. */
export interface Rejection {
  reason: ConflictReason;
  change: LoggedChange;
  /** This device's entry that contradicts the change. */
  blockingSeq?: number;
  deviceValues?: FieldValues;
  fileValues?: FieldValues;
}

const CREATION_FIELDS: Record<EntityType, readonly string[]> = {
  deployment: ['name', 'status'],
  unit: ['unit_number'],
  task: ['task_number'],
  announced_unit: ['state', 'vehicles'],
  meal_plan: ['saved_at'],
};

export function isCreation({ entity_type, field_values }: Omit<LoggedChange, 'seq' | 'event'>): boolean {
  return CREATION_FIELDS[entity_type].every((field) => field in field_values);
}

export function replayValues(changes: readonly Pick<LoggedChange, 'field_values'>[]): FieldValues {
  return changes.reduce((values, { field_values }) => Object.assign(values, field_values), {});
}

/** The units that `event` changes, or names as an announcement's arrival. */
export function listEventUnitIds({ changes }: LogEvent): string[] {
  const unitIds = changes.flatMap((change) => {
    if (change.entity_type === 'announced_unit') return change.field_values.unit_id ?? [];
    return change.entity_type === 'unit' ? change.entity_id : [];
  });
  return [...new Set(unitIds)];
}

export function getFileEntity({ fileEntities }: MergeState, fileId: string): FileEntity {
  return fileEntities.get(fileId) as FileEntity;
}

/** The file's changes of the same entity that precede `change`. */
export function listEarlierChanges(state: MergeState, change: LoggedChange): LoggedChange[] {
  return getFileEntity(state, change.entity_id).changes.filter(({ seq }) => seq < change.seq);
}

export function toDeviceId({ deviceIdByFileId }: MergeState, fileId: string): string {
  return deviceIdByFileId.get(fileId) ?? fileId;
}

/** Undefined for an entry that this device lacks. */
export function toDeviceSeq({ counterpartBySeq }: MergeState, fileSeq: number): number | undefined {
  return counterpartBySeq.has(fileSeq) ? counterpartBySeq.get(fileSeq)?.seq : fileSeq;
}

/** A deep copy of `value` with this device's ids. A key that ends with `_id` holds an id. */
export function mapIds<Value extends object>(state: MergeState, value: Value): Value {
  return JSON.parse(JSON.stringify(value), (key, item: unknown) =>
    key.endsWith('_id') && typeof item === 'string' ? toDeviceId(state, item) : item,
  );
}

/** The `seq` on this device of each entry that changed the entity in the file. */
export function listSharedSeqs(state: MergeState, fileId: string): Set<number | undefined> {
  return new Set(getFileEntity(state, fileId).changes.map(({ seq }) => toDeviceSeq(state, seq)));
}

/** The entries of this device's branch of which the file has a copy or the original. */
export function listCounterpartSeqs({ counterpartBySeq }: MergeState): Set<number | undefined> {
  return new Set([...counterpartBySeq.values()].map((entry) => entry?.seq));
}
