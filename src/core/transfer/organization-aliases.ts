import type { Organization } from '../../domain/organizations/organization';
import type { DatabaseReader, DatabaseTransaction } from '../database/schema';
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

/** For a successor, whose continued units keep their organization ids. */
export async function copyOrganizationAliases(
  transaction: DatabaseTransaction,
  sourceDeploymentId: string,
  targetDeploymentId: string,
): Promise<void> {
  const aliases = await getOrganizationAliasesValue(sourceDeploymentId).read(transaction);
  if (aliases) await getOrganizationAliasesValue(targetDeploymentId).write(transaction, aliases);
}
