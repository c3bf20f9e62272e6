import type { ForceValues, PresentStatus } from '../entities/unit';
import type { Timestamp } from '../time/timestamp';

export const FACT_ATTRIBUTES = [
  'arrival',
  'departure',
  'status',
  'assignment',
  'release',
  'rest_period',
  'reservation',
  'relief',
  'crew_change',
  'force',
] as const;

export type FactAttribute = (typeof FACT_ATTRIBUTES)[number];

/** A fact has only the values that were stated. docs/log-format.md lists them by attribute. */
export interface FactValues extends Partial<ForceValues> {
  status?: PresentStatus;
  status_reason?: string | null;
  task_id?: string | null;
  rest_until?: Timestamp | null;
  /** A rest period that starts with the release. */
  rest_period_min?: number | null;
  /** The release also ends a deployment that began before the task. */
  is_back?: boolean;
  /** The release exists because the task was closed, and follows its `done_at`. */
  is_task_end?: boolean;
  /** The fact is one side of a split or a join with `other_unit_id`. */
  transfer?: 'split' | 'join';
  other_unit_id?: string;
  // An arrival inherits these from the unit that it was split from or continues.
  prev_status?: PresentStatus | null;
  status_since?: Timestamp | null;
  deployed_since?: Timestamp | null;
  reserved_task_id?: string | null;
  relieved_at?: Timestamp | null;
}

/** An item of a change's `facts`. The values are under `field_values`, where free text can be redacted. */
export interface LoggedFact {
  attribute: FactAttribute;
  /** Required, except in a correction. */
  valid_from?: Timestamp;
  field_values?: FactValues;
  /** Makes this a correction: its time and values replace those of the fact that entry `supersedes_seq` stated. */
  supersedes_seq?: number;
}

/** An entry states at most one new fact of each attribute for a unit. Corrections do not change the reference. */
export interface FactReference {
  seq: number;
  attribute: FactAttribute;
}

/** An item of a change's `retracts`. Without `attribute`, it retracts all that the entry stated about the entity. */
export type Retraction = Pick<FactReference, 'seq'> & Partial<FactReference>;

/** A surviving fact, with its surviving corrections applied. */
export interface UnitFact extends FactReference {
  valid_from: Timestamp;
  /** `valid_from` in epoch milliseconds. */
  timeMs: number;
  value: FactValues;
  /** `value` before any correction. */
  originalValue: FactValues;
  correctionSeqs: number[];
}

export function toFactKey({ seq, attribute }: Retraction): string {
  return `${seq} ${attribute}`;
}

/**
 * Whether the fact implies that the unit was present. A task can end, or a reservation be made, after an unrecorded
 * departure.
 */
export function impliesPresence({ attribute, value }: Pick<UnitFact, 'attribute' | 'value'>): boolean {
  return attribute !== 'reservation' && attribute !== 'relief' && !value.is_task_end;
}
