import type { Organization } from '../../domain/organizations/organization';
import type { DatabaseReader } from '../database/schema';
import { defineDeviceValue, type DeviceValue } from '../device-values/device-values';

/**
 * Maps the id of one of this device's organizations to the id that a restored deployment uses for the same name.
 * Two devices create different ids, and a logged id cannot be changed.
 */
export function getOrganizationAliasesValue(deploymentId: string): DeviceValue<Record<string, string>> {
  return defineDeviceValue(`organization_aliases.${deploymentId}`);
}

/** `organizations` with the ids that the deployment's units use, so that their totals and duplicate keys agree. */
export async function applyOrganizationAliases(
  reader: DatabaseReader,
  deploymentId: string,
  organizations: readonly Organization[],
): Promise<Organization[]> {
  const aliases = await getOrganizationAliasesValue(deploymentId).read(reader);
  return organizations.map((organization) => ({
    ...organization,
    id: aliases?.[organization.id] ?? organization.id,
  }));
}
