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

/** The descriptive fields that `getUnitName` omits. Example: `GKW, 2 × MTW · Bergungsgruppe · Sinzig`. */
export function formatUnitSummary({
  callsign,
  vehicles,
  unit_type,
  formation,
  home_station,
}: UnitFields): string {
  const types = vehicles.slice(callsign ? 0 : 1).map(({ type, plate }) => type || plate);
  const typeTexts = [...new Set(types)].map((type) => {
    const vehicleCount = types.filter((otherType) => otherType === type).length;
    return vehicleCount > 1 ? `${vehicleCount} × ${type}` : type;
  });
  const prefix = !callsign && types.length > 0 ? '+ ' : '';
  return joinTextParts([prefix + typeTexts.join(', '), unit_type, formation, home_station]);
}
