import { toCompactKey } from '../input/text';
import { compareCallsigns, parseCallsign } from './callsign-identity';
import { pairVehicles } from './combine-vehicles';
import { compareOrganizations, type UnitRecord } from './unit-identity';

/** In display order. The columns of one field are compared and taken together, so a name never gets another person's phone. */
const COLUMNS_BY_FIELD = {
  callsign: ['callsign'],
  org_name: ['org_name', 'org_id', 'org_abbreviation', 'org_color'],
  vehicles: ['vehicles'],
  strength: ['leaders', 'subleaders', 'crew'],
  unit_type: ['unit_type'],
  home_station: ['home_station'],
  formation: ['formation'],
  contact: ['contact_name', 'contact_phone'],
  expected_at: ['expected_at'],
  available_until: ['available_until'],
  request_number: ['request_number'],
  parking_area: ['parking_area'],
  vegetarian_count: ['vegetarian_count'],
  vegan_count: ['vegan_count'],
  bed_count: ['bed_count'],
  diesel_liters: ['diesel_liters'],
  petrol_liters: ['petrol_liters'],
  two_stroke_mix_liters: ['two_stroke_mix_liters'],
  notes: ['notes'],
} as const satisfies Record<string, readonly (keyof UnitRecord)[]>;

export type ComparedField = keyof typeof COLUMNS_BY_FIELD;
export const COMPARED_FIELDS = Object.keys(COLUMNS_BY_FIELD) as ComparedField[];

/** A field that only one record states is in neither list. */
export interface RecordComparison {
  agreeingFields: ComparedField[];
  differingFields: ComparedField[];
}

export function listFieldColumns(field: ComparedField): readonly (keyof UnitRecord)[] {
  return COLUMNS_BY_FIELD[field];
}

function isStatedValue(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : (value ?? '') !== '';
}

export function hasFieldValue(record: UnitRecord, field: ComparedField): boolean {
  return listFieldColumns(field).some((column) => isStatedValue(record[column]));
}

function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || toCompactKey(String(first)) === toCompactKey(String(second));
}

function isFieldAgreeing(first: UnitRecord, second: UnitRecord, field: ComparedField): boolean {
  switch (field) {
    case 'org_name':
      return compareOrganizations(first, second) === 'equal';
    case 'callsign':
      return (
        first.callsign === second.callsign ||
        compareCallsigns(parseCallsign(first.callsign ?? ''), parseCallsign(second.callsign ?? '')) ===
          'equal'
      );
    case 'vehicles':
      return (
        first.vehicles.length === second.vehicles.length &&
        pairVehicles(first.vehicles, second.vehicles).unpairedVehicles.length === 0
      );
    case 'expected_at':
    case 'available_until':
      return Date.parse(first[field] ?? '') === Date.parse(second[field] ?? '');
    default: {
      const columns = listFieldColumns(field).filter(
        (column) => isStatedValue(first[column]) && isStatedValue(second[column]),
      );
      return columns.length > 0 && columns.every((column) => isSameValue(first[column], second[column]));
    }
  }
}

/** Sorts the fields that both records state into those that agree in any spelling and those that differ. */
export function compareRecords(first: UnitRecord, second: UnitRecord): RecordComparison {
  const comparison: RecordComparison = { agreeingFields: [], differingFields: [] };
  for (const field of COMPARED_FIELDS) {
    if (!hasFieldValue(first, field) || !hasFieldValue(second, field)) continue;
    comparison[isFieldAgreeing(first, second, field) ? 'agreeingFields' : 'differingFields'].push(field);
  }
  return comparison;
}
