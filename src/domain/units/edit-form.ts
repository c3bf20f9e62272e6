import { toVehicles } from '../check-in/check-in-schema';
import { toCheckInInput } from '../check-in/form-input';
import { readStrength } from '../check-in/form-updates';
import { createFormValues, type CheckInFormValues } from '../check-in/form-values';
import type { ForceValues, UnitFields } from '../entities/unit';
import { hasForceValues } from '../history/arrival-fact';
import { pickChangedValues } from '../log/logged-fields';
import { resolveTimestampInput, type TimestampInput } from '../time/timestamp-input';
import type { UnitEdit, UnitEditInput } from './unit-schemas';

export type CorrectableTime = 'checked_in_at' | 'checked_out_at' | 'strength_since';

/** An empty time field leaves that time unchanged. */
export interface UnitEditFormValues
  extends CheckInFormValues, Record<CorrectableTime | 'occurred_at', TimestampInput> {
  mode: NonNullable<UnitEdit['mode']>;
}

export function createEditFormValues(unit: UnitFields): UnitEditFormValues {
  return {
    ...createFormValues(unit),
    mode: 'correction',
    occurred_at: null,
    checked_in_at: null,
    checked_out_at: null,
    strength_since: null,
  };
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

/** The input of `updateUnit`. Throws `invalid_input` with the fields by form path. */
export function toUnitEditInput(unit: UnitFields, values: UnitEditFormValues): UnitEditInput {
  const mode = hasForceChange(unit, values) ? values.mode : 'correction';
  return {
    ...toCheckInInput(values),
    mode,
    occurred_at: mode === 'change' ? resolveTimestampInput(values.occurred_at) : null,
    checked_in_at: resolveTimestampInput(values.checked_in_at, 'checked_in_at'),
    checked_out_at: resolveTimestampInput(values.checked_out_at, 'checked_out_at'),
    strength_since: resolveTimestampInput(values.strength_since, 'strength_since'),
  };
}
