import { getUnitLabel } from '../../domain/units/unit-labels';

type TitledUnit = Parameters<typeof getUnitLabel>[0] & { contact_name?: string | null };

/**
 * `getUnitLabel`, with the contact's name if no callsign or plate identifies the unit. For the phone's screens only: log
 * texts and the LAN pages hold no contact.
 */
export function getUnitTitle(unit: TitledUnit): string {
  const { unit_number, callsign, vehicles, contact_name } = unit;
  if (!contact_name || callsign || vehicles[0]?.plate) return getUnitLabel(unit);
  return vehicles.length > 0 ? `${getUnitLabel(unit)}, ${contact_name}` : `#${unit_number} ${contact_name}`;
}
