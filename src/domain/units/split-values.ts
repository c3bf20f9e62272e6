import { RANKS } from '../check-in/parse-strength';
import type { Strength, Unit } from '../entities/unit';
import { createFieldError } from '../input/parse-input';
import { getLaterTimestamp } from '../time/timestamp';
import { assertNotBefore, assertNotBeforeStatusStart, type ChangeTime } from './change-times';
import type { UnitValues } from './status-transitions';
import { getStrengthTotal, subtractStrength } from './strength';
import type { Split } from './unit-schemas';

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
 * The new unit's stay starts when the parent's strength drops, so no person-hour counts twice. It shares the parent's
 * status and timers. Diets, beds, fuel and the contact stay with the parent.
 */
export function buildSplitValues(
  unit: Unit,
  split: Split,
  time: ChangeTime,
): { parentValues: UnitValues; childValues: UnitValues } {
  if (split.vehicle_indexes.some((index) => index >= unit.vehicles.length)) {
    throw createFieldError('vehicle_indexes', 'value_invalid');
  }
  assertNotBeforeStatusStart(unit, time);
  const parameters = { unit_number: unit.unit_number };
  assertNotBefore(time, { time: unit.strength_since, code: 'time_before_last_change', parameters });
  const splitAt = [unit.checked_in_at, unit.strength_since].reduce(getLaterTimestamp, time.occurredAt);
  const { org_id, org_name, org_abbreviation, org_color, home_station, formation, parking_area } = unit;
  const { status, prev_status, status_since, deployed_since, rest_until, task_id } = unit;
  const { callsign, leaders, subleaders, crew } = split;
  return {
    parentValues: {
      ...getRemainingStrength(unit, split),
      vehicles: unit.vehicles.filter((_vehicle, index) => !split.vehicle_indexes.includes(index)),
      strength_since: splitAt,
    },
    childValues: {
      ...{ org_id, org_name, org_abbreviation, org_color, home_station, formation, parking_area },
      ...{ status, prev_status, status_since, deployed_since, rest_until, task_id },
      ...{ callsign, leaders, subleaders, crew },
      vehicles: unit.vehicles.filter((_vehicle, index) => split.vehicle_indexes.includes(index)),
      strength_since: splitAt,
      checked_in_at: splitAt,
      split_from_unit_id: unit.id,
    },
  };
}
