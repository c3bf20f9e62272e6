import { changesDeployment, type DeploymentPlan } from '../../domain/backup/restore-plan';
import type { CoreContext } from '../context';
import { selectDeployment } from '../deployments/deployment-commands';

/** Selects one of the file's deployments. It prefers a changed or diverged one, then an active one, then the latest. */
export async function selectRestoredDeployment(
  context: CoreContext,
  plans: readonly DeploymentPlan[],
): Promise<void> {
  const changedPlans = plans.filter((plan) => plan.outcome === 'diverged' || changesDeployment(plan));
  const deploymentIds = (changedPlans.length > 0 ? changedPlans : plans).map(
    ({ deploymentId }) => deploymentId,
  );
  const deployment = await context.database
    .selectFrom('deployments')
    .select('id')
    .where('id', 'in', deploymentIds)
    .orderBy('status')
    .orderBy('started_at', 'desc')
    .executeTakeFirst();
  if (deployment) await selectDeployment(context, deployment.id);
}
