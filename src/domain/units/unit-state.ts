import type { UnitFields } from '../entities/unit';
import { getDurationMs, MINUTE_MS } from '../time/timestamp';

/** The display states of a present unit. The first three divide the status `resting`. */
export const PRESENT_STATES = [
  'available',
  'reserved',
  'rest_period',
  'deployed',
  'not_operational',
] as const;
export type PresentState = (typeof PRESENT_STATES)[number];
export type UnitState = PresentState | 'checked_out';

type StatedUnit = Pick<UnitFields, 'status' | 'rest_until' | 'reserved_task_id'>;

/** A reservation takes precedence over a rest period, but not over another status. */
export function getUnitState(unit: StatedUnit, now: Date): UnitState {
  if (unit.status !== 'resting') return unit.status;
  if (unit.reserved_task_id) return 'reserved';
  return isInRestPeriod(unit, now) ? 'rest_period' : 'available';
}

export function isUnitAvailable(unit: StatedUnit, now: Date): boolean {
  return getUnitState(unit, now) === 'available';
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

/** The end of tomorrow. */
export function getLeavingThreshold(now: Date): Date {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 2);
}

/** Whether a present unit must leave by the end of tomorrow, or should have left already. */
export function isLeavingSoon(unit: Pick<UnitFields, 'status' | 'available_until'>, now: Date): boolean {
  return (
    unit.status !== 'checked_out' &&
    Date.parse(unit.available_until ?? '') <= getLeavingThreshold(now).getTime()
  );
}
