import type { Task } from '../../domain/entities/task';
import type { DatabaseReader } from '../database/schema';
import { countOpenTasks, listTasks } from '../tasks/task-queries';

const MAX_LISTED_TASK_COUNT = 8;

/** For a briefing or a report, whose length must not grow with the deployment. */
export interface OpenTasks {
  openTaskCount: number;
  /** The most urgent ones. */
  urgentTasks: Task[];
}

export async function getOpenTasks(reader: DatabaseReader, deploymentId: string): Promise<OpenTasks> {
  const openTaskCount = await countOpenTasks(reader, deploymentId);
  const urgentTasks = await listTasks(reader, deploymentId, { state: 'open', limit: MAX_LISTED_TASK_COUNT });
  return { openTaskCount, urgentTasks };
}
