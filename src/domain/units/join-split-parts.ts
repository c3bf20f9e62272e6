import type { ForceValues, Vehicle } from '../entities/unit';
import { pickChangedValues } from '../log/logged-fields';
import { sumStrengths } from './strength';
import type { StrengthPeriod } from './unit-history';

/** Which values of the period before a split are recalculated. */
export interface CorrectionScope {
  includesStrength: boolean;
  includesVehicles: boolean;
}

/** An unchanged vehicle keeps its index in `previousVehicles`, and a corrected one takes the first vacant index. */
function restoreVehicleOrder(vehicles: readonly Vehicle[], previousVehicles: readonly Vehicle[]): Vehicle[] {
  const remainingVehicles = [...vehicles];
  const unchangedVehicles = previousVehicles.map((previousVehicle) => {
    const index = remainingVehicles.findIndex(
      (vehicle) => Object.keys(pickChangedValues(previousVehicle, vehicle)).length === 0,
    );
    return index < 0 ? undefined : remainingVehicles.splice(index, 1)[0];
  });
  return unchangedVehicles
    .flatMap((vehicle) => vehicle ?? remainingVehicles.shift() ?? [])
    .concat(remainingVehicles);
}

export function toForceValues({ strength, vehicles }: StrengthPeriod): ForceValues {
  return { ...strength, vehicles };
}

/** The values in which the sum of a split's `parts` differs from `period`, the one before the split. */
export function joinSplitParts(
  period: StrengthPeriod,
  parts: readonly StrengthPeriod[],
  { includesStrength, includesVehicles }: CorrectionScope,
): Partial<ForceValues> {
  const vehicles = parts.flatMap((part) => part.vehicles);
  return pickChangedValues<Partial<ForceValues>>(toForceValues(period), {
    ...(includesStrength && sumStrengths(parts.map(({ strength }) => strength))),
    ...(includesVehicles && { vehicles: restoreVehicleOrder(vehicles, period.vehicles) }),
  });
}
