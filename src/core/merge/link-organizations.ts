import type { UnitValues } from '../../domain/entities/unit';
import type { MergeState } from '../../domain/merge/merge-state';
import { findOrganizationByName } from '../../domain/organizations/match-organization';
import { toRecordedOrganizations } from '../backup/restore-organizations';
import type { CommandScope } from '../commands/command-transaction';
import { insertRows } from '../database/insert-rows';
import { listOrganizations } from '../organizations/organization-queries';
import { applyOrganizationAliases } from '../transfer/organization-aliases';

/** Two devices give a new organization different ids. The file's units take this device's, so that their totals agree. */
export async function linkOrganizations(scope: CommandScope, state: MergeState): Promise<void> {
  const { transaction, deploymentId, language } = scope;
  const organizations = await applyOrganizationAliases(
    transaction,
    deploymentId,
    await listOrganizations(transaction, language),
  );
  const fileValues = [...state.fileEntities.values()].flatMap(({ changes }) =>
    changes.flatMap(({ seq, field_values }) =>
      state.counterpartBySeq.has(seq) && 'org_id' in field_values ? (field_values as UnitValues) : [],
    ),
  );
  for (const organization of toRecordedOrganizations(fileValues)) {
    if (organizations.some(({ id }) => id === organization.id)) continue;
    const deviceOrganization = findOrganizationByName(organization.name, organizations);
    if (deviceOrganization) state.deviceIdByFileId.set(organization.id, deviceOrganization.id);
    else await insertRows(transaction, 'organizations', [organization], 'IGNORE');
  }
  scope.markChanged('organizations');
}
