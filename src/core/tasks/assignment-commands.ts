import { AppError } from '../../domain/errors/app-error';
import { assignmentSchema, unitReleaseSchema } from '../../domain/tasks/task-schemas';
import { assertNotBeforeStatusStart } from '../../domain/units/change-times';
import { defineCommand } from '../commands/define-command';
import { getPresentUnits, getUnits } from '../units/get-unit';
import { appendTaskEntry, getOpenTask, resolveTaskChangeTime } from './task-entries';
import { buildAssignmentUpdates, buildReleaseUpdates } from './task-unit-updates';

/** Adds units to an open task and sets them to Deployed. */
export const assignUnits = defineCommand({
  inputSchema: assignmentSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { task_id: taskId, unit_ids, occurred_at }) {
    const task = await getOpenTask(scope, taskId);
    const time = resolveTaskChangeTime(scope, task, occurred_at);
    const units = await getPresentUnits(scope.transaction, scope.deploymentId, unit_ids);
    return appendTaskEntry(scope, {
      eventType: 'task_units_assigned',
      task,
      values: { unit_ids: [...task.unit_ids, ...unit_ids] },
      occurredAt: time.occurredAt,
      unitUpdates: buildAssignmentUpdates(units, taskId, time),
    });
  },
});

/** Returns units to their previous status. The task stays open, also with no unit left. */
export const releaseUnits = defineCommand({
  inputSchema: unitReleaseSchema,
  scope: 'deployment',
  accessLevel: 'terminal',
  async handleCommand(scope, { task_id: taskId, unit_ids, occurred_at, rest_period_min }) {
    const task = await getOpenTask(scope, taskId);
    const time = resolveTaskChangeTime(scope, task, occurred_at);
    const units = await getUnits(scope.transaction, scope.deploymentId, unit_ids);
    for (const unit of units) {
      const { unit_number, task_id } = unit;
      if (task_id !== taskId) {
        throw new AppError(
          'unit_not_assigned',
          `unit_number=${unit_number} has task_id=${task_id}, expected ${taskId}`,
          {
            parameters: { unit_number },
          },
        );
      }
      assertNotBeforeStatusStart(unit, time);
    }
    return appendTaskEntry(scope, {
      eventType: 'task_units_released',
      task,
      values: { unit_ids: task.unit_ids.filter((unitId) => !unit_ids.includes(unitId)) },
      occurredAt: time.occurredAt,
      unitUpdates: buildReleaseUpdates(units, time, rest_period_min),
    });
  },
});
