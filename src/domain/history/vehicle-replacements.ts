import type { Vehicle } from '../entities/unit';
import { pickChangedValues } from '../log/logged-fields';

/** Without `oldVehicle` it is an addition, and without `newVehicle` a removal. */
export interface VehicleReplacement {
  oldVehicle?: Vehicle;
  newVehicle?: Vehicle;
}

export function findVehicleIndex(vehicles: readonly Vehicle[], vehicle: Vehicle): number {
  return vehicles.findIndex((other) => Object.keys(pickChangedValues(vehicle, other)).length === 0);
}

function subtractVehicles(vehicles: readonly Vehicle[], removedVehicles: readonly Vehicle[]): Vehicle[] {
  return applyReplacements(
    vehicles,
    removedVehicles.map((oldVehicle) => ({ oldVehicle })),
  ).vehicles;
}

/** Pairs each removed vehicle with an added one: of the same plate, else of the same type, else in their order. */
export function listReplacements(
  oldVehicles: readonly Vehicle[],
  newVehicles: readonly Vehicle[],
): VehicleReplacement[] {
  const addedVehicles = subtractVehicles(newVehicles, oldVehicles);
  const replacements: VehicleReplacement[] = subtractVehicles(oldVehicles, newVehicles).map((oldVehicle) => ({
    oldVehicle,
  }));
  for (const field of ['plate', 'type', null] as const) {
    for (const replacement of replacements.filter(({ newVehicle }) => !newVehicle)) {
      const index = addedVehicles.findIndex(
        (vehicle) => !field || (vehicle[field] && vehicle[field] === replacement.oldVehicle?.[field]),
      );
      if (index >= 0) [replacement.newVehicle] = addedVehicles.splice(index, 1);
    }
  }
  return [...replacements, ...addedVehicles.map((newVehicle) => ({ newVehicle }))];
}

/** Skips a replacement whose old vehicle is missing. */
export function applyReplacements(
  oldVehicles: readonly Vehicle[],
  replacements: readonly VehicleReplacement[],
): { vehicles: Vehicle[]; applied: VehicleReplacement[]; skipped: VehicleReplacement[] } {
  const vehicles = [...oldVehicles];
  const applied: VehicleReplacement[] = [];
  const skipped: VehicleReplacement[] = [];
  for (const replacement of replacements) {
    const { oldVehicle, newVehicle } = replacement;
    const index = oldVehicle ? findVehicleIndex(vehicles, oldVehicle) : vehicles.length;
    (index < 0 ? skipped : applied).push(replacement);
    if (index >= 0) vehicles.splice(index, 1, ...(newVehicle ? [newVehicle] : []));
  }
  return { vehicles, applied, skipped };
}
