import { AppError } from '../../domain/errors/app-error';
import { parseInput } from '../../domain/input/parse-input';
import { unitReleaseSchema, type UnitReleaseInput } from '../../domain/tasks/task-schemas';
import { assertNotBeforeStatusStart } from '../../domain/units/change-times';
import { unitSelectionSchema, type UnitSelectionInput } from '../../domain/units/unit-schemas';
import type { CoreContext } from '../context';
import { runCommand } from '../database/run-command';
import { getPresentUnits, getUnits } from '../units/get-unit';
import type { ChangeReceipt } from '../units/unit-entries';
import { appendTaskEntry, getOpenTask, resolveTaskChangeTime } from './task-entries';
import { buildAssignmentUpdates, buildReleaseUpdates } from './task-unit-updates';

/** Adds units to an open task and sets them to Deployed. */
export function assignUnits(
  context: CoreContext,
  deploymentId: string,
  taskId: string,
  input: UnitSelectionInput,
): Promise<ChangeReceipt> {
  return runCommand(context, deploymentId, async (scope) => {
    const { unit_ids, occurred_at } = parseInput(unitSelectionSchema, input);
    const task = await getOpenTask(scope, taskId);
    const time = resolveTaskChangeTime(scope, task, occurred_at);
    const units = await getPresentUnits(scope.transaction, deploymentId, unit_ids);
    return appendTaskEntry(scope, {
      eventType: 'task_units_assigned',
      task,
      values: { unit_ids: [...task.unit_ids, ...unit_ids] },
      occurredAt: time.occurredAt,
      unitUpdates: buildAssignmentUpdates(units, taskId, time),
    });
  });
}

/** Returns units to their previous status. The task stays open, also with no unit left. */
export function releaseUnits(
  context: CoreContext,
  deploymentId: string,
  taskId: string,
  input: UnitReleaseInput,
): Promise<ChangeReceipt> {
  return runCommand(context, deploymentId, async (scope) => {
    const { unit_ids, occurred_at, rest_period_min } = parseInput(unitReleaseSchema, input);
    const task = await getOpenTask(scope, taskId);
    const time = resolveTaskChangeTime(scope, task, occurred_at);
    const units = await getUnits(scope.transaction, deploymentId, unit_ids);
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
  });
}
