import { toVehicles } from '../check-in/check-in-schema';
import { OPTIONAL_COUNT_FIELDS, type VehicleFormValues } from '../check-in/form-values';
import { UNIT_FIELD_DEFINITIONS } from '../check-in/unit-field-definitions';
import type { UnitRecord } from '../identity/unit-identity';
import { toCompactKey } from '../input/text';
import { toTimestamp, type Timestamp } from '../time/timestamp';
import { expandUnitType, isCodedTrailerType } from './code-tables';
import type { EebReport } from './eeb-report';

const OTHER_ORGANIZATION_CODE = 255;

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

/** The end of the sheet's period, or null for a template and for an end before `modified_at`. */
function getAvailabilityEnd({ is_template, modified_at, mission }: EebReport): Timestamp | null {
  const endMs = Date.parse(mission.period_ends_at ?? `${mission.period_end}T23:59`);
  return is_template || endMs < Date.parse(modified_at) ? null : toTimestamp(endMs);
}

/** The format has no field for these two, so they are read from a remark such as "Stellplatz: B3". */
function findLabeledRemark(
  { notes }: EebReport,
  field: 'request_number' | 'parking_area',
): string | undefined {
  const labelKeys = UNIT_FIELD_DEFINITIONS[field].importHeaders.split(', ').map(toCompactKey);
  return (notes ?? '')
    .split(/[\n;]/)
    .map((remark) => /^([^:]+):(.{1,60})$/.exec(remark) ?? [])
    .find(([, label = '']) => labelKeys.includes(toCompactKey(label)))?.[2]
    ?.trim();
}

/** A count that the sheet states as 0 is null, and a part that it omits is undefined. */
export function toScannedUnit(report: EebReport): UnitRecord {
  const { total, ...strength } = report.strength;
  const { callsign, needs, diet, contact } = report;
  return {
    callsign,
    org_name: getOrganizationName(report.organization),
    vehicles: toVehicles(listSheetVehicles(report)),
    home_station: report.location,
    unit_type: expandUnitType(report.unit_type, report.organization.code),
    available_until: getAvailabilityEnd(report),
    request_number: findLabeledRemark(report, 'request_number'),
    parking_area: findLabeledRemark(report, 'parking_area'),
    contact_name: contact?.name,
    contact_phone: contact?.phone,
    notes: buildNotes(report),
    ...(total > 0 && {
      ...strength,
      vegetarian_count: diet.vegetarian || null,
      vegan_count: diet.vegan || null,
    }),
    ...(needs && {
      bed_count: needs.accommodation_required ? total : null,
      diesel_liters: needs.diesel_liters || null,
      petrol_liters: needs.petrol_liters || null,
      two_stroke_mix_liters: needs.two_stroke_mix_liters || null,
    }),
  };
}

/** `scannedUnit` with an explicit 0 for each count of `knownUnit` that the sheet withdraws, so that the two differ. */
export function addWithdrawnCounts(scannedUnit: UnitRecord, knownUnit: UnitRecord): UnitRecord {
  const fields = OPTIONAL_COUNT_FIELDS.filter((field) => scannedUnit[field] === null && knownUnit[field]);
  return { ...scannedUnit, ...Object.fromEntries(fields.map((field) => [field, 0])) };
}
