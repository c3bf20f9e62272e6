import type { WrittenOrder } from '../../domain/tasks/written-order';
import type { DatabaseReader } from '../database/schema';
import { getDeployment } from '../deployments/deployment-queries';
import { getLogEntry } from '../logbook/entry-queries';
import { listEntityEvents } from '../units/entity-events';
import { getUnits } from '../units/get-unit';
import { getTask } from './task-queries';

export async function getWrittenOrder(
  reader: DatabaseReader,
  deploymentId: string,
  taskId: string,
): Promise<WrittenOrder> {
  const task = await getTask(reader, deploymentId, taskId);
  const [creation] = await listEntityEvents(reader, deploymentId, [taskId]);
  const reservedUnits = await reader
    .selectFrom('units')
    .select('id')
    .where('deployment_id', '=', deploymentId)
    .where('reserved_task_id', '=', taskId)
    .execute();
  const units = await getUnits(reader, deploymentId, [
    ...new Set([...task.unit_ids, ...reservedUnits.map(({ id }) => id)]),
  ]);
  return {
    deployment: await getDeployment(reader, deploymentId),
    task,
    issuer: creation ? await getLogEntry(reader, deploymentId, creation.seq) : null,
    units: units.sort((first, second) => first.unit_number - second.unit_number),
  };
}
