import type { Unit } from '../../domain/entities/unit';
import { findInsertedTaskId } from '../../domain/history/legacy-changes';
import { countMissingResources } from '../../domain/tasks/task-requests';
import type { Period } from '../../domain/units/unit-history';
import type { DatabaseReader } from '../database/schema';
import { listEntityEvents } from '../units/entity-events';
import { getUnits } from '../units/get-unit';
import { getUnitHistories } from '../units/unit-history-queries';
import type { PendingTask } from './pending-tasks';
import { getTask } from './task-queries';

export interface TaskSummary extends PendingTask {
  /** The units of `task.unit_ids`. */
  units: Unit[];
}

export interface TaskDetail extends TaskSummary {
  /** The assignments that have ended, by release, status change, checkout or the end of the task. */
  pastAssignments: { unit: Unit; period: Period }[];
}

/** The units that were ever on the task or reserved for it, also by a fact that was reverted. */
export async function listTaskUnitIds(
  reader: DatabaseReader,
  deploymentId: string,
  taskId: string,
): Promise<string[]> {
  const changes = (await listEntityEvents(reader, deploymentId, [taskId])).flatMap((event) => event.changes);
  const unitIds = changes.flatMap((change) => {
    const values = [
      change.field_values,
      ...(change.facts ?? []).map(({ field_values }) => field_values ?? {}),
    ];
    const referencesTask =
      findInsertedTaskId(change) === taskId || values.some((item) => Object.values(item).includes(taskId));
    return change.entity_type === 'unit' && referencesTask ? change.entity_id : [];
  });
  return [...new Set(unitIds)];
}

export async function getTaskDetail(
  reader: DatabaseReader,
  deploymentId: string,
  taskId: string,
): Promise<TaskDetail> {
  const task = await getTask(reader, deploymentId, taskId);
  const loggedUnitIds = await listTaskUnitIds(reader, deploymentId, taskId);
  const currentUnitIds = new Set(task.unit_ids);
  const unitIds = [...new Set([...loggedUnitIds, ...currentUnitIds])];
  const units = await getUnits(reader, deploymentId, unitIds);
  const histories = await getUnitHistories(reader, deploymentId, unitIds);
  const pastAssignments = units.flatMap((unit) =>
    (histories.get(unit.id)?.statusPeriods ?? [])
      .filter((period) => period.taskId === taskId && period.end !== null)
      .map((period) => ({ unit, period })),
  );
  const reservedUnits = units.filter(({ reserved_task_id }) => reserved_task_id === taskId);
  const suppliedUnits = units.filter(
    (unit) => unit.reserved_task_id === taskId || task.dispatched_unit_ids.includes(unit.id),
  );
  return {
    task,
    units: units.filter(({ id }) => currentUnitIds.has(id)),
    pastAssignments,
    reservedUnits,
    missingCount: task.state === 'open' ? countMissingResources(task, suppliedUnits) : 0,
  };
}
