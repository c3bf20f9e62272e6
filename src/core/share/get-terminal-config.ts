import type { TerminalConfig } from '../../domain/lan/lan-api';
import { listTerminalSuggestions } from '../check-in/list-unit-suggestions';
import { getLanguage, type CoreContext } from '../context';
import { listOrganizations } from '../organizations/organization-queries';
import { getLanDeployment } from './get-lan-deployment';

export async function getTerminalConfig(context: CoreContext, deploymentId: string): Promise<TerminalConfig> {
  return {
    deployment_id: deploymentId,
    deployment: await getLanDeployment(context.database, deploymentId),
    organizations: await listOrganizations(context.database, getLanguage(context)),
    unit_suggestions: await listTerminalSuggestions(context.database, deploymentId),
  };
}
