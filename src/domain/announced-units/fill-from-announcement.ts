import type { AnnouncedUnitFields } from '../entities/unit';

type InheritedFields = Pick<
  AnnouncedUnitFields,
  'callsign' | 'home_station' | 'formation' | 'contact_name' | 'contact_phone' | 'notes'
>;

/** Fills the fields that a check-in left empty. Name and phone are taken together, so they never belong to two people. */
export function fillFromAnnouncement<Fields extends InheritedFields>(
  fields: Fields,
  announcement: InheritedFields,
): Fields {
  const { contact_name, contact_phone } = fields.contact_name || fields.contact_phone ? fields : announcement;
  return {
    ...fields,
    callsign: fields.callsign ?? announcement.callsign,
    home_station: fields.home_station ?? announcement.home_station,
    formation: fields.formation ?? announcement.formation,
    notes: fields.notes ?? announcement.notes,
    contact_name,
    contact_phone,
  };
}
