import { toVehicles } from '../check-in/check-in-schema';
import type { FormSource, VehicleFormValues } from '../check-in/form-values';
import type { UnitFields } from '../entities/unit';
import { toCompactKey } from '../input/text';
import { isCodedTrailerType } from './code-tables';
import type { EebReport } from './eeb-report';
import { computeChecksum } from './segments';

const OTHER_ORGANIZATION_CODE = 255;

/** Equal for two sheets of the same unit: the same organization, unit type and location. */
export function getSheetKey({ organization, unit_type, location }: EebReport): string {
  const identity = [organization.label, organization.name ?? '', unit_type, location]
    .map(toCompactKey)
    .join();
  return computeChecksum(new TextEncoder().encode(identity)).toString(16);
}

function getOrganizationName({ code, label, name }: EebReport['organization']): string | null {
  if (label.startsWith('#')) return name;
  return (code === OTHER_ORGANIZATION_CODE && name?.trim()) || label;
}

function buildNotes({ unit_name, vehicles, notes }: EebReport): string {
  const equipmentLines = vehicles.map(
    ({ type, special_equipment }) => special_equipment && `${type}: ${special_equipment}`,
  );
  return [unit_name, ...equipmentLines, notes].filter(Boolean).join('\n');
}

function listSheetVehicles({ vehicles }: EebReport): VehicleFormValues[] {
  return vehicles.map(({ type, plate, seat_count }) =>
    seat_count === 0 || isCodedTrailerType(type) ? { type, plate, is_trailer: true } : { type, plate },
  );
}

/** What a second sheet changes in a unit. A part that the sheet leaves out keeps its recorded values. */
export function toSheetUpdate(report: EebReport): Partial<UnitFields> {
  const { total, ...strength } = report.strength;
  const { callsign, needs, diet, contact } = report;
  const vehicles = toVehicles(listSheetVehicles(report));
  return {
    ...(callsign && { callsign }),
    ...(vehicles.length > 0 && { vehicles }),
    ...(total > 0 && {
      ...strength,
      vegetarian_count: diet.vegetarian || null,
      vegan_count: diet.vegan || null,
    }),
    ...(contact && { contact_name: contact.name || null, contact_phone: contact.phone }),
    ...(needs && {
      bed_count: needs.accommodation_required ? total : null,
      diesel_liters: needs.diesel_liters || null,
      petrol_liters: needs.petrol_liters || null,
      two_stroke_mix_liters: needs.two_stroke_mix_liters || null,
    }),
  };
}

/** The part of a sheet that prefills the check-in form. */
export function toScannedUnit(report: EebReport): FormSource {
  return {
    ...toSheetUpdate(report),
    org_name: getOrganizationName(report.organization),
    home_station: report.location,
    notes: buildNotes(report),
  };
}
