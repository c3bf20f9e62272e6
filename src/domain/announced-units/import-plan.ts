import type { FieldChoices } from '../identity/combine-records';
import type { ComparedField } from '../identity/compare-records';
import type { UnitRecord } from '../identity/unit-identity';

/** Of several records of one unit, the one with the earliest of these states is current. */
export const KNOWN_STATES = ['expected', 'present', 'departed', 'cancelled'] as const;

/** A unit and the announcement that it fulfilled are two items with the same `id` and `state`. */
export type KnownUnit = UnitRecord & {
  id: string;
  state: (typeof KNOWN_STATES)[number];
  /** Null for an announcement that no import created; undefined for a stay. */
  list_id?: string | null;
};

export type ListedUnit = UnitRecord & { rowNumber: number };

/** The user's answer about one row. `counterpartKey` is from `getCounterpartKey`. */
export type RowAnswer = 'another_unit' | { counterpartKey: string; choices: FieldChoices };
export type RowAnswers = Readonly<Partial<Record<number, RowAnswer>>>;

export type RowStatus =
  'new' | 'changed' | 'unchanged' | 'repeated' | 'undecided' | Exclude<KnownUnit['state'], 'expected'>;

export interface PlannedRow {
  rowNumber: number;
  status: RowStatus;
  /** The row's values, combined with those of its repetitions. */
  record: ListedUnit;
  /** The known unit or the other row that this row is, or may be if it is `undecided`. */
  counterpart?: KnownUnit | ListedUnit;
  /** For an expected or cancelled counterpart: its values after the import. */
  update?: { knownUnit: KnownUnit; updatedUnit: KnownUnit; changedFields: ComparedField[] };
}

export interface ImportPlan {
  rows: PlannedRow[];
  /** The expected units that an earlier version of this list had and this one lacks. */
  missingUnits: KnownUnit[];
  /** The `list_id` of that earlier version. */
  listId: string | null;
}

export function getCounterpartKey(counterpart: KnownUnit | ListedUnit): string {
  return 'id' in counterpart ? counterpart.id : String(counterpart.rowNumber);
}
