import type { AnnouncedUnitFields, Strength } from '../entities/unit';
import { COMPARED_FIELDS, listFieldColumns, type ComparedField } from '../identity/compare-records';
import type { UnitRecord } from '../identity/unit-identity';
import { pickChangedValues } from '../log/logged-fields';
import { getUnitName } from '../units/unit-labels';
import { DETAIL_FIELDS, type Announcement } from './announcement-schema';

/** The stored fields that a form or a list states. */
export type AnnouncedDetails = Omit<AnnouncedUnitFields, 'state' | 'unit_id' | 'list_id'>;

export function getAnnouncedUnitName({ callsign, vehicles, org_name }: UnitRecord): string {
  return getUnitName({ callsign: callsign ?? null, vehicles: [...vehicles], org_name: org_name ?? '' });
}

export function getAnnouncedStrength({ leaders, subleaders, crew }: UnitRecord): Strength | null {
  return typeof crew === 'number' ? { leaders: leaders ?? 0, subleaders: subleaders ?? 0, crew } : null;
}

export function toAnnouncedDetails({ org, strength, ...fields }: Announcement): AnnouncedDetails {
  return { ...fields, org_name: org, leaders: null, subleaders: null, crew: null, ...strength };
}

/** The keys have a fixed order, so equal records give equal JSON. */
export function toAnnouncement(record: UnitRecord): Announcement {
  return {
    ...Object.fromEntries(DETAIL_FIELDS.map((field) => [field, record[field] ?? null])),
    org: record.org_name ?? null,
    vehicles: record.vehicles.map(({ type, plate, is_trailer }) => ({ type, plate, is_trailer })),
    strength: getAnnouncedStrength(record),
    expected_at: record.expected_at ?? null,
  } as Announcement;
}

export function listChangedFields(oldRecord: UnitRecord, newRecord: UnitRecord): ComparedField[] {
  const changedValues = pickChangedValues(oldRecord, newRecord);
  return COMPARED_FIELDS.filter((field) => listFieldColumns(field).some((column) => column in changedValues));
}

export function buildAnnouncementPatch(oldRecord: UnitRecord, newRecord: UnitRecord): Partial<Announcement> {
  return pickChangedValues(toAnnouncement(oldRecord), toAnnouncement(newRecord));
}
