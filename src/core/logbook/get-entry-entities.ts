import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import type { DatabaseReader } from '../database/schema';
import { parseEvent } from '../hash-chain/json-columns';
import { getTasks } from '../tasks/task-queries';
import { getUnits } from '../units/get-unit';

/** The tasks and units that entry `seq` changed, in their current state. */
export async function getEntryEntities(
  reader: DatabaseReader,
  deploymentId: string,
  seq: number,
): Promise<{ tasks: Task[]; units: Unit[] }> {
  const row = await reader
    .selectFrom('log_entries')
    .select('event')
    .where('deployment_id', '=', deploymentId)
    .where('seq', '=', seq)
    .executeTakeFirst();
  const changes = parseEvent(row?.event ?? null)?.changes ?? [];
  const listIds = (entityType: 'task' | 'unit'): string[] => [
    ...new Set(
      changes.filter(({ entity_type }) => entity_type === entityType).map(({ entity_id }) => entity_id),
    ),
  ];
  return {
    tasks: await getTasks(reader, deploymentId, listIds('task')),
    units: await getUnits(reader, deploymentId, listIds('unit')),
  };
}
