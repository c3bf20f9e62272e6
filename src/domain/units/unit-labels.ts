import type { UnitFields, Vehicle } from '../entities/unit';
import { joinTextParts } from '../join-text-parts';

/** Example: `LF 20 (ABC123), Anh`. */
export function formatVehicles(vehicles: readonly Vehicle[]): string {
  return vehicles.map(({ type, plate }) => (type && plate ? `${type} (${plate})` : type || plate)).join(', ');
}

type NamedUnit = Pick<UnitFields, 'callsign' | 'vehicles' | 'org_name'>;

/** The callsign, else the first vehicle, else the organization. */
export function getUnitName(unit: NamedUnit): string {
  return unit.callsign || formatVehicles(unit.vehicles.slice(0, 1)) || unit.org_name;
}

/** Identifies a unit in log texts. Example: `#12 Heros 22/51`. */
export function getUnitLabel(unit: NamedUnit & Pick<UnitFields, 'unit_number'>): string {
  return `#${unit.unit_number} ${getUnitName(unit)}`;
}

/** What the unit's name leaves out. Example: `LF 20 (ABC123) +2 · Sinzig`. */
export function formatUnitSummary(unit: UnitFields): string {
  const { callsign, vehicles, formation, home_station } = unit;
  const firstVehicle = callsign ? formatVehicles(vehicles.slice(0, 1)) : '';
  const vehicleText = vehicles.length > 1 ? `${firstVehicle} +${vehicles.length - 1}`.trim() : firstVehicle;
  return joinTextParts([vehicleText, formation, home_station]);
}
