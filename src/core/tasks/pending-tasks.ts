import { sql, type SqlBool } from 'kysely';
import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { countMissingResources } from '../../domain/tasks/task-requests';
import { toTask, toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { findUnits } from '../units/get-unit';

export interface PendingTask {
  task: Task;
  /** In the measure of `required_category`. Above 0 for a request. */
  missingCount: number;
  reservedUnits: Unit[];
}

/** The open tasks that lack units or have reserved ones: the earliest `due_at` first, then by priority and age. */
export async function listPendingTasks(reader: DatabaseReader, deploymentId: string): Promise<PendingTask[]> {
  const reservedUnitQuery = reader
    .selectFrom('units')
    .where('deployment_id', '=', deploymentId)
    .where('reserved_task_id', 'is not', null);
  const taskRows = await reader
    .selectFrom('tasks')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', 'open')
    // Each unit supplies at least 1, so the other tasks lack nothing.
    .where(
      sql<SqlBool>`(json_array_length(coalesce(dispatched_unit_ids, unit_ids)) < coalesce(required_count, 1)
        OR id IN ${reservedUnitQuery.select('reserved_task_id')})`,
    )
    .orderBy(sql`unixepoch(due_at) NULLS LAST, priority != 'high', priority != 'medium', task_number`)
    .execute();
  if (taskRows.length === 0) return [];
  const tasks = taskRows.map(toTask);
  const reservedRows = await reservedUnitQuery.selectAll().orderBy('unit_number').execute();
  const dispatchedIds = [...new Set(tasks.flatMap((task) => task.dispatched_unit_ids))];
  const dispatchedUnits = await findUnits(reader, deploymentId, dispatchedIds);
  const dispatchedUnitsById = new Map(dispatchedUnits.map((unit) => [unit.id, unit]));
  return tasks.flatMap((task) => {
    const reservedUnits = reservedRows.filter((row) => row.reserved_task_id === task.id).map(toUnit);
    const otherUnits = task.dispatched_unit_ids
      .flatMap((unitId) => dispatchedUnitsById.get(unitId) ?? [])
      .filter((unit) => unit.reserved_task_id !== task.id);
    const missingCount = countMissingResources(task, [...reservedUnits, ...otherUnits]);
    return missingCount > 0 || reservedUnits.length > 0 ? { task, missingCount, reservedUnits } : [];
  });
}

/** The open tasks that lack units, in the order of `listPendingTasks`. */
export async function listOpenRequests(reader: DatabaseReader, deploymentId: string): Promise<PendingTask[]> {
  return (await listPendingTasks(reader, deploymentId)).filter(({ missingCount }) => missingCount > 0);
}
