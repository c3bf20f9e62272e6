import { matchOrganization, type OrganizationMatch } from '../../domain/organizations/match-organization';
import { buildOrganization } from '../../domain/organizations/organization';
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
  const organization = buildOrganization(scope.createId(), text, organizations.length);
  await scope.transaction.insertInto('organizations').values(organization).execute();
  scope.markChanged('organizations');
  return { organization, homeStation: null };
}
