import { listDeploymentOverviews, type DeploymentOverview } from '../../core/deployments/get-selection';
import { useCoreQuery, type QueryResult } from '../application';

export function useDeploymentOverviews(): QueryResult<DeploymentOverview[]> {
  return useCoreQuery(
    ['deployment-overviews'],
    ['deployments', 'deployment_states'],
    listDeploymentOverviews,
  );
}
