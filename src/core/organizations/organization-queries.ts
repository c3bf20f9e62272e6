import type { Language } from '../../domain/language';
import { listSeededOrganizations, type Organization } from '../../domain/organizations/organization';
import type { DatabaseReader } from '../database/schema';
import { applyOrganizationAliases } from '../transfer/organization-aliases';

/** The seeded organizations with the user's edits, then the custom ones. */
export async function listOrganizations(reader: DatabaseReader, language: Language): Promise<Organization[]> {
  const storedOrganizations = await reader.selectFrom('organizations').selectAll().execute();
  const organizations = [...listSeededOrganizations(language), ...storedOrganizations];
  return [...new Map(organizations.map((organization) => [organization.id, organization])).values()];
}

/** With the ids that the units of a deployment from another device use. */
export async function listDeploymentOrganizations(
  reader: DatabaseReader,
  deploymentId: string,
  language: Language,
): Promise<Organization[]> {
  return applyOrganizationAliases(reader, deploymentId, await listOrganizations(reader, language));
}
