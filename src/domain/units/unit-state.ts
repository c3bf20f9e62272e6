import type { UnitFields } from '../entities/unit';
import { getDurationMs, MINUTE_MS } from '../time/timestamp';

export function isUnitAvailable(
  unit: Pick<UnitFields, 'status' | 'rest_until' | 'reserved_task_id'>,
  now: Date,
): boolean {
  return unit.status === 'resting' && !isInRestPeriod(unit, now) && !unit.reserved_task_id;
}

export function isUnitOverdue(
  unit: Pick<UnitFields, 'deployed_since'>,
  now: Date,
  deployWarnMin: number,
): boolean {
  return unit.deployed_since !== null && getDurationMs(unit.deployed_since, now) >= deployWarnMin * MINUTE_MS;
}

export function isInRestPeriod(unit: Pick<UnitFields, 'status' | 'rest_until'>, now: Date): boolean {
  return unit.status === 'resting' && unit.rest_until !== null && Date.parse(unit.rest_until) > now.getTime();
}

/** A deployment counts from `deployed_since`, which a change of task does not reset. */
export function getTimeInStatusMs(
  unit: Pick<UnitFields, 'status_since' | 'deployed_since'>,
  now: Date,
): number {
  return getDurationMs(unit.deployed_since ?? unit.status_since, now);
}
