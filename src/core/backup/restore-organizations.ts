import { changesDeployment, type DeploymentPlan } from '../../domain/backup/restore-plan';
import type { Unit } from '../../domain/entities/unit';
import type { Language } from '../../domain/language';
import { findOrganizationByName } from '../../domain/organizations/match-organization';
import { SEEDED_ORGANIZATIONS, type Organization } from '../../domain/organizations/organization';
import { visitInTimeSlices } from '../../domain/visit-in-time-slices';
import { insertRows } from '../database/insert-rows';
import type { DatabaseTransaction } from '../database/schema';
import { findDeployment } from '../deployments/deployment-queries';
import type { Replay } from '../hash-chain/replay';
import { listOrganizations } from '../organizations/organization-queries';
import { getOrganizationAliasesValue } from '../transfer/organization-aliases';
import { storedOrganizationSchema, type BackupRow } from './backup-records';

export function toRecordedOrganizations(units: readonly Partial<Unit>[]): Organization[] {
  return [...new Map(units.map((unit) => [unit.org_id, unit])).values()].flatMap(
    ({ org_id: id, org_name: name, org_abbreviation: abbreviation, org_color: color }) =>
      storedOrganizationSchema.safeParse({ id, name, abbreviation, color }).data ?? [],
  );
}

/** The organizations as the units of a log, and of its rows if it is broken, recorded them. */
export function listRecordedOrganizations(replay: Replay, rows: readonly BackupRow[]): Organization[] {
  return toRecordedOrganizations([
    ...[...replay.entities.units.values()].map(({ fieldValues }) => fieldValues),
    ...rows.filter(({ table }) => table === 'units').map(({ columns }) => columns),
  ]);
}

/** Anonymisation deletes an organization that is named after a person; an older backup must not restore it. */
function isOnlyInAnonymisedDeployments(organizationId: string, plans: readonly DeploymentPlan[]): boolean {
  const usingPlans = plans.filter(({ organizations }) =>
    organizations.some(({ id }) => id === organizationId),
  );
  return usingPlans.length > 0 && usingPlans.every(({ outcome }) => outcome === 'anonymised');
}

/** Makes each organization of an active deployment available for check-ins, under the id that its units have. */
async function linkOrganizations(
  transaction: DatabaseTransaction,
  plan: DeploymentPlan,
  language: Language,
): Promise<void> {
  if ((await findDeployment(transaction, plan.deploymentId))?.status !== 'active') return;
  const deviceOrganizations = await listOrganizations(transaction, language);
  const aliases: Record<string, string> = {};
  for (const organization of plan.organizations) {
    if (deviceOrganizations.some(({ id }) => id === organization.id)) continue;
    const deviceOrganization = findOrganizationByName(organization.name, deviceOrganizations);
    if (deviceOrganization) aliases[deviceOrganization.id] = organization.id;
    else await insertRows(transaction, 'organizations', [organization]);
  }
  await getOrganizationAliasesValue(plan.deploymentId).write(transaction, aliases);
}

/** Adds the file's organizations, except those whose id or name the device already has. */
export async function restoreOrganizations(
  transaction: DatabaseTransaction,
  fileOrganizations: readonly Organization[],
  plans: readonly DeploymentPlan[],
  language: Language,
): Promise<void> {
  const deviceOrganizations = await listOrganizations(transaction, language);
  const newOrganizations = fileOrganizations.filter(({ id, name }) => {
    const isEditedSeed = SEEDED_ORGANIZATIONS.some((seededOrganization) => seededOrganization.id === id);
    return (
      (isEditedSeed || !findOrganizationByName(name, deviceOrganizations)) &&
      !isOnlyInAnonymisedDeployments(id, plans)
    );
  });
  await insertRows(transaction, 'organizations', newOrganizations, 'IGNORE');
  await visitInTimeSlices(plans.filter(changesDeployment), (plan) =>
    linkOrganizations(transaction, plan, language),
  );
}
