import type { AnnouncedUnit } from '../entities/unit';
import type { TimestampInput } from '../time/timestamp-input';
import type { ArrivalValues } from './formation-arrival';

export interface ArrivalCandidate {
  unit: AnnouncedUnit;
  suggestedValues: ArrivalValues;
}

export interface ArrivalFormValues {
  selectedIds: string[];
  /** By announced unit id: what the user typed or confirmed. */
  overrides: Record<string, Partial<ArrivalValues>>;
  occurred_at: TimestampInput;
}

export interface ArrivalRow extends ArrivalValues {
  unit: AnnouncedUnit;
  isSelected: boolean;
  /** `unconfirmed`: the strength is the usual one of its vehicles. `incomplete`: a value is empty. */
  status: 'ready' | 'unconfirmed' | 'incomplete';
}

export function listArrivalRows(
  candidates: readonly ArrivalCandidate[],
  { selectedIds, overrides }: Omit<ArrivalFormValues, 'occurred_at'>,
): ArrivalRow[] {
  return candidates.map(({ unit, suggestedValues }) => {
    const values = { ...suggestedValues, ...overrides[unit.id] };
    const isStrengthStated = unit.crew !== null || Boolean(overrides[unit.id]?.strength);
    const completeStatus = isStrengthStated ? 'ready' : 'unconfirmed';
    const status = values.org && values.strength ? completeStatus : 'incomplete';
    return { ...values, unit, isSelected: selectedIds.includes(unit.id), status };
  });
}

/** `overrides` with the result of `getValues` added for each of `rows`. */
export function extendOverrides(
  overrides: ArrivalFormValues['overrides'],
  rows: readonly ArrivalRow[],
  getValues: (row: ArrivalRow) => Partial<ArrivalValues>,
): ArrivalFormValues['overrides'] {
  const entries = rows.map((row) => [row.unit.id, { ...overrides[row.unit.id], ...getValues(row) }]);
  return { ...overrides, ...Object.fromEntries(entries) };
}

/** The members of `values` that `row` lacks. */
export function pickMissingValues(
  row: ArrivalValues,
  { org, strength }: ArrivalValues,
): Partial<ArrivalValues> {
  return { ...(!row.org && { org }), ...(!row.strength && { strength }) };
}
