import {
  findOrganizationByAnyName,
  matchOrganization,
  type OrganizationMatch,
} from '../../domain/organizations/match-organization';
import { buildOrganization, listAllSeededOrganizations } from '../../domain/organizations/organization';
import type { CommandScope } from '../commands/command-transaction';
import { listDeploymentOrganizations } from './organization-queries';

/** Finds the organization that `text` names, or creates it. */
export async function resolveOrganization(scope: CommandScope, text: string): Promise<OrganizationMatch> {
  const organizations = await listDeploymentOrganizations(
    scope.transaction,
    scope.deploymentId,
    scope.language,
  );
  const match = matchOrganization(text, organizations);
  if (match) return match;
  const otherRegionOrganizations = listAllSeededOrganizations(scope.language).filter((seed) =>
    organizations.every(({ id, name }) => id !== seed.id && name !== seed.name),
  );
  // Units that were checked in before a change of the region have the seeded id.
  const organization =
    findOrganizationByAnyName(text, otherRegionOrganizations) ??
    buildOrganization(scope.createId(), text, organizations.length);
  await scope.transaction.insertInto('organizations').values(organization).execute();
  scope.markChanged('organizations');
  return { organization, homeStation: null };
}
