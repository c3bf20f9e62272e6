import type { Vehicle } from '../entities/unit';
import { comparePlates, parsePlates } from './plate-identity';
import { toVehicleTypeKey } from './unit-identity';

type VehiclePredicate = (first: Vehicle, second: Vehicle) => boolean;

const hasSamePlate: VehiclePredicate = (first, second) =>
  comparePlates(parsePlates(first.plate), parsePlates(second.plate)) === 'equal';
const hasMissingPlate: VehiclePredicate = (first, second) =>
  parsePlates(first.plate).length === 0 || parsePlates(second.plate).length === 0;
const hasSameType: VehiclePredicate = (first, second) =>
  toVehicleTypeKey(first.type) === toVehicleTypeKey(second.type);
const hasCompatibleType: VehiclePredicate = (first, second) =>
  !first.type || !second.type || hasSameType(first, second);

/** The strongest evidence first, so that a vehicle without a plate takes no other vehicle's counterpart. */
const PAIRING_RULES: VehiclePredicate[] = [
  (first, second) => first.type === second.type && first.plate === second.plate,
  (first, second) => hasCompatibleType(first, second) && hasSamePlate(first, second),
  (first, second) => hasSameType(first, second) && hasMissingPlate(first, second),
  (first, second) => hasCompatibleType(first, second) && hasMissingPlate(first, second),
];

function fillVehicle(vehicle: Vehicle, counterpart: Vehicle = vehicle): Vehicle {
  const { type, is_trailer } = vehicle.type ? vehicle : counterpart;
  const hasFewerPlates =
    vehicle.plate !== counterpart.plate &&
    parsePlates(vehicle.plate).length < parsePlates(counterpart.plate).length;
  return { type, plate: hasFewerPlates ? counterpart.plate : vehicle.plate, is_trailer };
}

/** `vehicles` with missing types and plates filled from `otherVehicles`, and the others that have no counterpart. */
export function pairVehicles(
  vehicles: readonly Vehicle[],
  otherVehicles: readonly Vehicle[],
): { filledVehicles: Vehicle[]; unpairedVehicles: Vehicle[] } {
  const unpairedVehicles = [...otherVehicles];
  const counterparts: (Vehicle | undefined)[] = [];
  for (const isCounterpart of PAIRING_RULES) {
    vehicles.forEach((vehicle, index) => {
      if (counterparts[index]) return;
      const otherIndex = unpairedVehicles.findIndex((otherVehicle) => isCounterpart(vehicle, otherVehicle));
      if (otherIndex >= 0) [counterparts[index]] = unpairedVehicles.splice(otherIndex, 1);
    });
  }
  const filledVehicles = vehicles.map((vehicle, index) => fillVehicle(vehicle, counterparts[index]));
  return { filledVehicles, unpairedVehicles };
}
