import { createFieldError, parseInput } from '../../domain/input/parse-input';
import { findOrganizationByAnyName } from '../../domain/organizations/match-organization';
import { abbreviateOrganizationName, type Organization } from '../../domain/organizations/organization';
import { organizationSchema, type OrganizationInput } from '../../domain/organizations/organization-schema';
import { getLanguage, type CoreContext } from '../context';
import { listOrganizations } from './organization-queries';

/** Adds an organization, or changes the one with `organizationId`. Units keep the name and color they were recorded with. */
export async function saveOrganization(
  context: CoreContext,
  input: OrganizationInput,
  organizationId?: string,
): Promise<Organization> {
  const { name, abbreviation, color } = parseInput(organizationSchema, input);
  const id = organizationId ?? context.ports.cryptoProvider.createUuid();
  const organization = { id, name, abbreviation: abbreviation || abbreviateOrganizationName(name), color };
  await context.runTransaction(['organizations'], async (transaction) => {
    const organizations = await listOrganizations(transaction, getLanguage(context));
    const isNameUnchanged = organizations.some((other) => other.id === id && other.name === name);
    const conflict =
      !isNameUnchanged &&
      findOrganizationByAnyName(
        name,
        organizations.filter((other) => other.id !== id),
      );
    if (conflict) throw createFieldError('name', 'organization_name_taken', { name: conflict.name });
    await transaction
      .insertInto('organizations')
      .values(organization)
      .onConflict((builder) => builder.column('id').doUpdateSet(organization))
      .execute();
  });
  return organization;
}
