import type { Task } from '../../domain/entities/task';
import { getDashboard, type Dashboard } from '../dashboard/get-dashboard';
import type { DatabaseReader } from '../database/schema';
import { getSettings } from '../settings/settings';
import { listTasks } from '../tasks/task-queries';

const MAX_LISTED_TASK_COUNT = 8;

/** What a new writer or the command post must know. Its size does not grow with the deployment. */
export interface Briefing extends Dashboard {
  openTaskCount: number;
  /** The most urgent of the open tasks. */
  urgentTasks: Task[];
}

export async function getBriefing(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<Briefing> {
  const { deploy_warn_min } = await getSettings(reader);
  const { openTaskCount } = await reader
    .selectFrom('tasks')
    .select(({ fn }) => fn.countAll<number>().as('openTaskCount'))
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return {
    ...(await getDashboard(reader, deploymentId, now, deploy_warn_min)),
    openTaskCount,
    urgentTasks: await listTasks(reader, deploymentId, { state: 'open', limit: MAX_LISTED_TASK_COUNT }),
  };
}
