import type { Unit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { MINUTE_MS, toTimestamp } from '../../domain/time/timestamp';
import { assertNotBeforeStatusStart, type ChangeTime } from '../../domain/units/change-times';
import { buildAssignmentValues, buildReleaseValues } from '../../domain/units/status-transitions';
import type { UnitUpdate } from '../units/unit-entries';

/** Throws `unit_already_assigned` if one of `units` is on an open task. */
export function buildAssignmentUpdates(
  units: readonly Unit[],
  taskId: string,
  time: ChangeTime,
): UnitUpdate[] {
  return units.map((unit) => {
    const { unit_number, task_id } = unit;
    if (task_id) {
      throw new AppError('unit_already_assigned', `unit_number=${unit_number} has task_id=${task_id}`, {
        parameters: { unit_number },
      });
    }
    assertNotBeforeStatusStart(unit, time);
    return { unit, values: buildAssignmentValues(unit, taskId, time) };
  });
}

export function buildReleaseUpdates(
  units: readonly Unit[],
  time: ChangeTime,
  restPeriodMin?: number | null,
): UnitUpdate[] {
  const restUntil = restPeriodMin
    ? toTimestamp(Date.parse(time.occurredAt) + restPeriodMin * MINUTE_MS)
    : null;
  return units.map((unit) => ({ unit, values: buildReleaseValues(unit, time, restUntil) }));
}
