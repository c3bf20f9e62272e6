import type { AnnouncedUnit } from '../entities/unit';
import type { TimestampInput } from '../time/timestamp-input';
import type { ArrivalValues } from './formation-arrival';

type ArrivingUnit = { id: string; crew?: number | null };

export interface ArrivalCandidate<Unit extends ArrivingUnit = AnnouncedUnit> {
  unit: Unit;
  suggestedValues: ArrivalValues;
}

export interface ArrivalFormValues {
  selectedIds: string[];
  /** The values that the user entered, by announced unit id. */
  overrides: Record<string, Partial<ArrivalValues>>;
  /** The units whose suggested strength the user has confirmed. */
  confirmedIds: string[];
  occurred_at: TimestampInput;
}

export interface ArrivalRow<Unit extends ArrivingUnit = AnnouncedUnit> extends ArrivalValues {
  unit: Unit;
  isSelected: boolean;
  /** `unconfirmed`: the strength is the usual one of its vehicles. `incomplete`: a value is empty. */
  status: 'ready' | 'unconfirmed' | 'incomplete';
}

export function listArrivalRows<Unit extends ArrivingUnit>(
  candidates: readonly ArrivalCandidate<Unit>[],
  { selectedIds, overrides }: Pick<ArrivalFormValues, 'selectedIds' | 'overrides'>,
): ArrivalRow<Unit>[] {
  return candidates.map(({ unit, suggestedValues }) => {
    const values = { ...suggestedValues, ...overrides[unit.id] };
    const isStrengthStated = typeof unit.crew === 'number' || Boolean(overrides[unit.id]?.strength);
    const completeStatus = isStrengthStated ? 'ready' : 'unconfirmed';
    const status = values.org && values.strength ? completeStatus : 'incomplete';
    return { ...values, unit, isSelected: selectedIds.includes(unit.id), status };
  });
}

/** `overrides` with the result of `getValues` added for each of `rows`. */
export function extendOverrides(
  overrides: ArrivalFormValues['overrides'],
  rows: readonly ArrivalRow<ArrivingUnit>[],
  getValues: (row: ArrivalValues) => Partial<ArrivalValues>,
): ArrivalFormValues['overrides'] {
  const entries = rows.map((row) => [row.unit.id, { ...overrides[row.unit.id], ...getValues(row) }]);
  return { ...overrides, ...Object.fromEntries(entries) };
}

/** The members of `values` that `row` lacks. */
export function pickMissingValues(
  row: ArrivalValues,
  { org, strength }: Partial<ArrivalValues>,
): Partial<ArrivalValues> {
  return { ...(!row.org && { org }), ...(!row.strength && { strength }) };
}
