import { computeStatusTimeline, type TimelineStep } from '../../domain/exports/status-timeline';
import { collectStays } from '../../domain/exports/stays';
import type { CoreContext } from '../context';
import { getDeploymentState } from '../deployments/deployment-state';
import { getChainHead } from '../hash-chain/stored-entries';
import { readLogSnapshot } from './read-log-snapshot';

/** Replaying a large log takes seconds, and an archive does not change, so the last result is cached. */
const cachedTimelines = new WeakMap<CoreContext, { headHash: string; steps: Promise<TimelineStep[]> }>();

/** The same steps as in the force report of the whole deployment. */
export async function getArchiveTimeline(
  context: CoreContext,
  deploymentId: string,
): Promise<TimelineStep[]> {
  const verifiedHead = await getChainHead(context.database, deploymentId);
  const { chainBreak } = await getDeploymentState(context.database, deploymentId);
  const cachedTimeline = cachedTimelines.get(context);
  if (cachedTimeline?.headHash === verifiedHead.hash) return cachedTimeline.steps;

  const steps = readLogSnapshot(context, deploymentId, { chainBreak, verifiedHead })
    .then(collectStays)
    .then(computeStatusTimeline);
  cachedTimelines.set(context, { headHash: verifiedHead.hash, steps });
  steps.catch(() => cachedTimelines.delete(context));
  return steps;
}
