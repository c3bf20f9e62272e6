import type { Unit } from '../entities/unit';
import type { FieldChoices } from '../identity/combine-records';
import type { Timestamp } from '../time/timestamp';

/** By `UnitPair.key`: the choices for "Same unit", or null for "Another unit". */
export type MergeAnswers = Readonly<Record<string, FieldChoices | null>>;

/** Two units that were entered separately on the two devices, and are or may be one. */
export interface UnitPair {
  key: string;
  deviceUnit: Unit;
  fileUnit: Unit;
  /** Null for "Another unit". Undefined while the user has to answer. */
  choices: FieldChoices | null | undefined;
}

export type ConflictReason =
  // The file's change is rejected.
  | 'value_differs'
  | 'change_blocked'
  | 'target_missing'
  | 'unit_voided'
  // Both devices' changes apply, and the result needs a check.
  | 'assignments_overlap'
  | 'unit_duplicated'
  | 'departure_unclear'
  | 'parts_unclear';

export interface MergeEntrySummary {
  seq: number;
  occurred_at: Timestamp;
  subject: string;
  text: string;
}

/** All texts use this device's unit and task numbers. */
export interface MergeConflict {
  /** Equal in the review and in the merge. */
  key: string;
  reason: ConflictReason;
  /** The labels of the units and tasks. */
  title: string;
  fileEntry?: MergeEntrySummary;
  /** The entry that contradicts `fileEntry`. */
  deviceEntry?: MergeEntrySummary;
  /** Can hold personal values, so they are never logged. */
  values?: { label: string; deviceText: string | null; fileText: string | null }[];
}

/** The preview of merging a diverged file. */
export interface MergeReview {
  deploymentId: string;
  answers: MergeAnswers;
  /** False for an archived or transferred deployment, whose review only lists the entries. */
  isWritable: boolean;
  pairs: UnitPair[];
  /** The file's entries that this device lacks. This and the following lists are empty while a pair is unanswered. */
  entries: MergeEntrySummary[];
  addedUnits: Unit[];
  conflicts: MergeConflict[];
  /** The file's entries that do not match their stored hashes, and are never merged. */
  alteredSeqs: number[];
}

export function listUnansweredPairs(pairs: readonly UnitPair[]): UnitPair[] {
  return pairs.filter(({ choices }) => choices === undefined);
}
