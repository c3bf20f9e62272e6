import { listVehicles, type UnitDetails } from '../../domain/check-in/check-in-schema';
import type { UnitFields } from '../../domain/entities/unit';
import { mergeHomeStations } from '../../domain/organizations/merge-home-stations';
import type { CommandScope } from '../commands/command-transaction';
import { resolveOrganization } from '../organizations/resolve-organization';

export type UnitDetailFields = Pick<
  UnitFields,
  | (keyof UnitDetails & keyof UnitFields)
  | 'vehicles'
  | 'org_id'
  | 'org_name'
  | 'org_abbreviation'
  | 'org_color'
>;

/** Maps validated form values to unit fields, and creates an unknown organization. */
export async function resolveUnitDetails(
  scope: CommandScope,
  details: UnitDetails,
): Promise<UnitDetailFields> {
  const { org, vehicle, plate, is_trailer, additional_vehicles, ...fields } = details;
  const { organization, homeStation } = await resolveOrganization(scope, org);
  return {
    ...fields,
    org_id: organization.id,
    org_name: organization.name,
    org_abbreviation: organization.abbreviation,
    org_color: organization.color,
    home_station: mergeHomeStations(homeStation, fields.home_station),
    vehicles: listVehicles(details),
  };
}
