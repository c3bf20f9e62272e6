import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import type { DatabaseReader } from '../database/schema';
import { listTasks } from '../tasks/task-queries';
import { listUnits } from '../units/list-units';

export interface ArchivePreview {
  presentUnits: Unit[];
  openTasks: Task[];
}

/** The units and tasks that `archiveDeployment` would close. */
export async function previewArchive(
  reader: DatabaseReader,
  deploymentId: string,
  now: Date,
): Promise<ArchivePreview> {
  const { units } = await listUnits(reader, deploymentId, now);
  return { presentUnits: units, openTasks: await listTasks(reader, deploymentId, { state: 'open' }) };
}
