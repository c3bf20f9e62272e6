import type { Language } from '../../domain/language';
import { listSeededOrganizations, type Organization } from '../../domain/organizations/organization';
import type { DatabaseReader } from '../database/schema';

/** The seeded organizations with the user's edits, then the custom ones. */
export async function listOrganizations(reader: DatabaseReader, language: Language): Promise<Organization[]> {
  const storedOrganizations = await reader.selectFrom('organizations').selectAll().execute();
  const organizations = [...listSeededOrganizations(language), ...storedOrganizations];
  return [...new Map(organizations.map((organization) => [organization.id, organization])).values()];
}
