import { splitKeyTokens } from '../input/text';
import { compareKeyLists } from './agreement';
import {
  compareNames,
  compareOrganizations,
  toVehicleTypeKey,
  type UnitIdentity,
  type UnitRecord,
} from './unit-identity';

// Compares records that have neither two callsigns nor two plates.

const NAME_FIELDS = ['contact_name', 'home_station', 'unit_type'] as const;

function listVehicleTypeKeys({ vehicles }: UnitRecord): string[] {
  return vehicles.map(({ type }) => toVehicleTypeKey(type)).filter(Boolean);
}

function countPersons({ leaders, subleaders, crew }: UnitRecord): number {
  return (leaders ?? 0) + (subleaders ?? 0) + (crew ?? 0);
}

/** Whether no descriptive field contradicts, and one of them besides the organization, or the head count, agrees. */
export function hasSimilarDescription(first: UnitRecord, second: UnitRecord): boolean {
  const agreements = NAME_FIELDS.map((field) => compareNames(first[field], second[field]));
  if (agreements.includes('different') || compareOrganizations(first, second) === 'different') return false;
  const typeAgreement = compareKeyLists(listVehicleTypeKeys(first), listVehicleTypeKeys(second));
  if (typeAgreement !== 'unknown') return typeAgreement === 'equal';
  return (
    agreements.some((agreement) => agreement !== 'unknown') || countPersons(first) === countPersons(second)
  );
}

/** The whole description first, then each value alone. */
function listDescriptionKeys(record: UnitRecord): string[] {
  const keys = [
    ...NAME_FIELDS.flatMap((field) =>
      splitKeyTokens(record[field] ?? '').map((token) => `${field}:${token}`),
    ),
    ...listVehicleTypeKeys(record).map((key) => `type:${key}`),
    `persons:${countPersons(record)}`,
  ];
  return [`${record.org_name ?? ''}:${keys.join()}`, ...keys];
}

const IDENTIFIER_MASKS = [0b00, 0b01, 0b10, 0b11];

/** One bit for a callsign and one for a plate. Records whose masks share a bit can be compared by that identifier. */
function getIdentifierMask({ callsign, plates }: UnitIdentity): number {
  return (callsign ? 0b01 : 0) | (plates.length > 0 ? 0b10 : 0);
}

export function listDescriptionIndexKeys(identity: UnitIdentity): string[] {
  const mask = getIdentifierMask(identity);
  return listDescriptionKeys(identity.record).map((key) => `${mask}:${key}`);
}

export function listDescriptionQueryKeys(identity: UnitIdentity): string[] {
  const masks = IDENTIFIER_MASKS.filter((mask) => (mask & getIdentifierMask(identity)) === 0);
  return listDescriptionKeys(identity.record).flatMap((key) => masks.map((mask) => `${mask}:${key}`));
}
