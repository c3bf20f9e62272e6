import { RANKS } from '../check-in/parse-strength';
import type { ForceValues, Strength, Unit, UnitValues } from '../entities/unit';
import type { UnitHistoryState } from '../history/apply-fact';
import { pickFields, STATUS_FIELDS } from '../history/arrival-fact';
import { createFieldError } from '../input/parse-input';
import type { Timestamp } from '../time/timestamp';
import { getStrengthTotal, subtractStrength } from './strength';
import type { Split } from './unit-schemas';

const SHARED_FIELDS = [
  'org_id',
  'org_name',
  'org_abbreviation',
  'org_color',
  'home_station',
  'formation',
  'parking_area',
  'available_until',
  'request_number',
] as const;

function getRemainingStrength(unit: Strength, movedStrength: Strength): Strength {
  const remainingStrength = subtractStrength(unit, movedStrength);
  for (const rank of RANKS) {
    if (remainingStrength[rank] < 0)
      throw createFieldError(rank, 'number_out_of_range', { min: 0, max: unit[rank] });
  }
  if (getStrengthTotal(movedStrength) === 0) throw createFieldError('strength', 'strength_empty');
  if (getStrengthTotal(remainingStrength) === 0) throw createFieldError('strength', 'split_remainder_empty');
  return remainingStrength;
}

/**
 * `state` is that of `unit` at `splitAt`. The new unit's stay starts when the parent's strength decreases, so no
 * person-hour counts twice. It shares the parent's status and timers. Diets, beds, fuel and the contact stay with the parent.
 */
export function buildSplitValues(
  unit: Unit,
  state: UnitHistoryState,
  split: Split,
  splitAt: Timestamp,
): { remainder: ForceValues; childValues: UnitValues } {
  if (split.vehicle_indexes.some((index) => index >= state.vehicles.length)) {
    throw createFieldError('vehicle_indexes', 'value_invalid');
  }
  return {
    remainder: {
      ...getRemainingStrength(state, split),
      vehicles: state.vehicles.filter((_vehicle, index) => !split.vehicle_indexes.includes(index)),
    },
    childValues: {
      ...pickFields(unit, SHARED_FIELDS),
      ...pickFields(state, STATUS_FIELDS),
      ...pickFields(split, ['callsign', ...RANKS]),
      vehicles: state.vehicles.filter((_vehicle, index) => split.vehicle_indexes.includes(index)),
      strength_since: splitAt,
      checked_in_at: splitAt,
      split_from_unit_id: unit.id,
    },
  };
}
