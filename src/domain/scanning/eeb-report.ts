import { formatCallsign, getOrganizationLabel, getUnitType, getVehicleType } from './code-tables';
import type { EebRecord, Mission, EebUnitRecord } from './read-record';
import { CONTACT_KIND, type Needs, type VehicleRecord } from './record-parts';
import { summarizePersonnel, type PersonnelSummary } from './summarize-personnel';

/** The content of an Einheiten-Erfassungsbogen, the registration sheet of a German unit. */
export interface EebReport extends PersonnelSummary {
  schema_version: number;
  /** A standing roster, not an arrival. */
  is_template: boolean;
  is_exercise: boolean;
  is_individual: boolean;
  is_counts_only: boolean;
  /** The sender's local time, with no UTC offset. */
  modified_at: string;
  unit_name: string;
  organization: { code: number; label: string; name: string | null };
  unit_type: string;
  location: string;
  site_reference: number | null;
  callsign: string;
  vehicles: (Omit<VehicleRecord, 'type' | 'callsign'> & { type: string; callsign: string })[];
  needs: Needs | null;
  mission: Mission;
  notes: string | null;
}

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

function containsPhrase(text: string, phrase: string): boolean {
  const substrings = text.toLowerCase().split(phrase.toLowerCase());
  return substrings
    .slice(1)
    .some(
      (after, index) => !WORD_CHARACTER_PATTERN.test(`${substrings[index]?.slice(-1)}${after.slice(0, 1)}`),
    );
}

function buildSheetUnitName(unit: EebUnitRecord): string {
  const { short, name = short } = getUnitType(unit);
  const parts = [
    unit.organizationName?.trim() || getOrganizationLabel(unit),
    unit.homeLevel.name.trim(),
    name.trim(),
  ];
  let distinctParts: string[] = [];
  for (const part of parts) {
    if (!part || distinctParts.some((earlierPart) => containsPhrase(earlierPart, part))) continue;
    distinctParts = [...distinctParts.filter((earlierPart) => !containsPhrase(part, earlierPart)), part];
  }
  return distinctParts.join(' ');
}

export function buildEebReport(record: EebRecord, isTemplate: boolean): EebReport {
  const { unit, personnel } = record;
  const vehicles = record.vehicles.map((vehicle) => ({
    ...vehicle,
    type: getVehicleType(vehicle.type, unit),
    callsign: vehicle.callsign ? formatCallsign(vehicle.callsign, unit) : '',
  }));
  const radioContacts = personnel.persons
    .flatMap(({ contacts }) => contacts)
    .filter(({ kind }) => kind === CONTACT_KIND.radio);
  const callsigns = [
    ...vehicles.map(({ callsign }) => callsign),
    ...radioContacts.map(({ value }) => value.trim()),
  ];
  return {
    schema_version: record.version,
    is_template: isTemplate,
    is_exercise: personnel.isExercise,
    is_individual: unit.isIndividual,
    is_counts_only: personnel.isCountsOnly,
    modified_at: record.modifiedAt,
    unit_name: buildSheetUnitName(unit),
    organization: {
      code: unit.organizationCode,
      label: getOrganizationLabel(unit),
      name: unit.organizationName,
    },
    unit_type: getUnitType(unit).short,
    location: unit.homeLevel.name.trim(),
    site_reference: unit.siteReference,
    callsign: callsigns.find(Boolean) ?? '',
    vehicles,
    ...summarizePersonnel(personnel),
    needs: record.needs,
    mission: record.mission,
    notes: record.notes,
  };
}
