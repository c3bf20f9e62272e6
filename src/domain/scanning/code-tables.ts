import codeTables from '../../../assets/data/eeb-code-tables.json';
import { toCompactKey } from '../input/text';
import type { CodedValue } from './byte-reader';
import type { EebUnitRecord } from './read-record';
import type { CallsignRecord } from './record-parts';

const THW_ORGANIZATION_CODE = 1;

interface CodeLabel {
  short: string;
  name?: string;
}

function resolveCodedValue(value: CodedValue, table: Record<string, CodeLabel>): CodeLabel {
  return typeof value === 'string' ? { short: value } : (table[value] ?? { short: `#${value}` });
}

export function getOrganizationLabel({ organizationCode }: EebUnitRecord): string {
  const labels: Record<string, string> = codeTables.organizations;
  return labels[organizationCode] ?? `#${organizationCode}`;
}

export function getUnitType({ type, organizationCode }: EebUnitRecord): CodeLabel {
  return resolveCodedValue(type, organizationCode === THW_ORGANIZATION_CODE ? codeTables.thw_unit_types : {});
}

/** "Bergungsgruppe" for the THW's "B". Null for an empty type or an unknown code. */
export function expandUnitType(unitType: string, organizationCode: number): string | null {
  const labels: CodeLabel[] =
    organizationCode === THW_ORGANIZATION_CODE ? Object.values(codeTables.thw_unit_types) : [];
  return labels.find(({ short }) => short === unitType)?.name ?? (unitType.replace(/^#\d+$/, '') || null);
}

export function getVehicleType(type: CodedValue, { organizationCode }: EebUnitRecord): string {
  return resolveCodedValue(
    type,
    organizationCode === THW_ORGANIZATION_CODE ? codeTables.thw_vehicle_types : {},
  ).short;
}

export function isCodedTrailerType(type: string): boolean {
  return Object.values(codeTables.thw_vehicle_types).some(
    ({ short, is_trailer }) => is_trailer && short === type,
  );
}

/** The THW sections of Berlin, Hamburg and Cologne use the city's name and a section number. */
function listCityCallsignParts(
  numbers: readonly number[],
  { organizationCode, homeLevel }: EebUnitRecord,
): string[] | null {
  const sections = organizationCode === THW_ORGANIZATION_CODE ? codeTables.thw_city_callsigns : [];
  const section =
    sections.find(({ abbreviation }) => abbreviation === homeLevel.abbreviation.trim().toUpperCase()) ??
    sections.find(({ name }) => toCompactKey(name) === toCompactKey(homeLevel.name));
  if (!section) return null;
  const allNumbers = numbers.length === 1 || numbers.length === 2 ? [section.number, ...numbers] : numbers;
  const paddedNumbers = allNumbers.map((number, index) =>
    String(number).padStart(index === 0 ? section.digit_count : 2, '0'),
  );
  return [section.city, paddedNumbers.join('/')];
}

export function formatCallsign({ prefix, location, numbers }: CallsignRecord, unit: EebUnitRecord): string {
  const cityParts = location === null ? listCityCallsignParts(numbers, unit) : null;
  const parts = cityParts ?? [
    location ?? unit.homeLevel.name.trim().replace(/\([^()]*\)$/, ''),
    numbers.join('/'),
  ];
  return [resolveCodedValue(prefix, codeTables.callsign_prefixes).short, ...parts]
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}
