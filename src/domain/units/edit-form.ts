import { toVehicles } from '../check-in/check-in-schema';
import { toCheckInInput } from '../check-in/form-input';
import { readStrength } from '../check-in/form-updates';
import { createFormValues, type CheckInFormValues } from '../check-in/form-values';
import { isSameFormValue } from '../drafts/edit-draft';
import type { ForceValues, UnitFields } from '../entities/unit';
import { hasForceValues } from '../history/arrival-fact';
import { pickChangedValues } from '../log/logged-fields';
import { resolveTimestampInput, type TimestampInput } from '../time/timestamp-input';
import type { UnitEdit, UnitEditInput } from './unit-schemas';

export interface UnitEditFormValues extends CheckInFormValues {
  /** Null until the user has chosen. */
  mode: NonNullable<UnitEdit['mode']> | null;
  occurred_at: TimestampInput;
}

export function createEditFormValues(unit: UnitFields): UnitEditFormValues {
  return { ...createFormValues(unit), mode: null, occurred_at: null };
}

export function pickChangedForceValues(unit: UnitFields, values: CheckInFormValues): Partial<ForceValues> {
  return pickChangedValues<ForceValues>(unit, {
    ...readStrength(values.strength),
    vehicles: toVehicles(values.vehicles),
  });
}

export function hasForceChange(unit: UnitFields, values: CheckInFormValues): boolean {
  return hasForceValues(pickChangedForceValues(unit, values));
}

function getValueAt(values: object, formPath: string): unknown {
  return formPath.split('.').reduce<unknown>((value, key) => Object(value)[key], values);
}

/** The input of `updateUnit`. Throws `invalid_input` by form path, for the edited fields only. */
export function toUnitEditInput(unit: UnitFields, values: UnitEditFormValues): UnitEditInput {
  const storedValues = createFormValues(unit);
  const mode = hasForceChange(unit, values) ? (values.mode ?? undefined) : 'correction';
  return {
    ...toCheckInInput(
      values,
      (path) => !isSameFormValue(getValueAt(values, path), getValueAt(storedValues, path)),
    ),
    mode,
    occurred_at: mode === 'change' ? resolveTimestampInput(values.occurred_at) : null,
  };
}
