import type { UnitFields } from '../entities/unit';
import type { ErrorParameters } from '../errors/app-error';
import type { ErrorCode } from '../errors/error-codes';
import { createFieldError } from '../input/parse-input';
import { getLaterTimestamp, MINUTE_MS, type Timestamp } from '../time/timestamp';

/** When a change occurred, and when it is recorded. */
export interface ChangeTime {
  occurredAt: Timestamp;
  now: Timestamp;
}

interface LowerBound {
  time: Timestamp;
  code: ErrorCode;
  parameters?: ErrorParameters;
}

/**
 * Throws a field error if `occurredAt` lies before the minute of `bound.time`, since typed times have no seconds.
 * A bound in the future is ignored: the clock has jumped back, and that must not block a command.
 */
export function assertNotBefore(
  { occurredAt, now }: ChangeTime,
  bound: LowerBound,
  fieldPath = 'occurred_at',
): void {
  const boundMs = Date.parse(bound.time);
  if (boundMs > Date.parse(now) || Date.parse(occurredAt) >= boundMs - (boundMs % MINUTE_MS)) return;
  throw createFieldError(fieldPath, bound.code, { ...bound.parameters, time: bound.time });
}

export function assertNotBeforeArrival(unit: UnitFields, time: ChangeTime, fieldPath?: string): void {
  const parameters = { unit_number: unit.unit_number };
  assertNotBefore(time, { time: unit.checked_in_at, code: 'time_before_arrival', parameters }, fieldPath);
}

export function assertNotBeforeStatusStart(unit: UnitFields, time: ChangeTime): void {
  const parameters = { unit_number: unit.unit_number };
  assertNotBeforeArrival(unit, time);
  assertNotBefore(time, { time: unit.status_since, code: 'time_before_last_change', parameters });
}

/** The `status_since` of a new status; never before the arrival. */
export function getStatusStart(unit: UnitFields, { occurredAt, now }: ChangeTime): Timestamp {
  const currentStart = getLaterTimestamp(unit.status_since, unit.checked_in_at);
  // After a jump back the new clock is trusted, so that timers keep running, unless it predates the unit's arrival.
  const hasClockJumpedBack = Date.parse(currentStart) > Date.parse(now);
  if (hasClockJumpedBack && Date.parse(occurredAt) >= Date.parse(unit.checked_in_at)) return occurredAt;
  return getLaterTimestamp(occurredAt, currentStart);
}

/** Never before the arrival. If the clock itself predates the arrival, the stay ends with its last recorded change. */
export function getDepartureTime(unit: UnitFields, { occurredAt, now }: ChangeTime): Timestamp {
  const hasClockJumpedBack = Date.parse(unit.checked_in_at) > Date.parse(now);
  const candidates = hasClockJumpedBack ? [unit.status_since, unit.strength_since] : [occurredAt];
  return candidates.reduce(getLaterTimestamp, unit.checked_in_at);
}
