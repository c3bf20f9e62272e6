import type { UnitFields } from '../entities/unit';
import { createFieldError } from '../input/parse-input';
import { resolveEventTime } from '../time/event-time';
import { getLaterTimestamp, type Timestamp } from '../time/timestamp';
import { assertNotBefore, assertNotBeforeArrival, type ChangeTime } from './change-times';
import type { UnitValues } from './status-transitions';

export function isTimeEdited(
  statedTime: Timestamp | null | undefined,
  storedTime: Timestamp | null,
): statedTime is Timestamp {
  return !!statedTime && Date.parse(statedTime) !== Date.parse(storedTime ?? '');
}

/** The waiting time and the strength follow the arrival as long as they are those of the check-in. */
export function buildArrivalValues(
  unit: UnitFields,
  statedTime: Timestamp,
  now: Timestamp,
  hasInitialStrength: boolean,
): UnitValues {
  if (unit.split_from_unit_id) throw createFieldError('checked_in_at', 'time_fixed_by_split');
  const arrival = resolveEventTime(statedTime, now, 'checked_in_at');
  const isWaitingSinceArrival =
    unit.status === 'resting' && Date.parse(unit.status_since) === Date.parse(unit.checked_in_at);
  for (const time of [
    !isWaitingSinceArrival && unit.status_since,
    !hasInitialStrength && unit.strength_since,
  ]) {
    if (time && Date.parse(arrival) > Date.parse(time)) {
      throw createFieldError('checked_in_at', 'arrival_after_change', { time });
    }
  }
  return {
    checked_in_at: arrival,
    ...(isWaitingSinceArrival && { status_since: arrival }),
    ...(hasInitialStrength && { strength_since: arrival }),
  };
}

export function buildDepartureValues(unit: UnitFields, statedTime: Timestamp, now: Timestamp): UnitValues {
  if (unit.status !== 'checked_out') throw createFieldError('checked_out_at', 'unit_not_checked_out');
  const occurredAt = resolveEventTime(statedTime, now, 'checked_out_at');
  assertNotBeforeArrival(unit, { occurredAt, now }, 'checked_out_at');
  const departure = getLaterTimestamp(occurredAt, unit.checked_in_at);
  return { checked_out_at: departure, status_since: departure };
}

/** Moves the start of the current status, at most back to `previousStart`, the start of the status before it. */
export function buildStatusStartValues(
  unit: UnitFields,
  time: ChangeTime,
  previousStart: Timestamp,
): UnitValues {
  const parameters = { unit_number: unit.unit_number };
  assertNotBeforeArrival(unit, time, 'status_since');
  assertNotBefore(time, { time: previousStart, code: 'time_before_last_change', parameters }, 'status_since');
  const start = getLaterTimestamp(time.occurredAt, previousStart);
  return { status_since: start, ...(unit.deployed_since === unit.status_since && { deployed_since: start }) };
}

/**
 * The `strength_since` of a change. It can precede earlier changes and then supersedes them, but not a split: the
 * persons that moved would count twice or not at all.
 */
export function getStrengthStart(
  unit: UnitFields,
  time: ChangeTime,
  lastSplitAt: Timestamp | null,
  fieldPath?: string,
): Timestamp {
  assertNotBeforeArrival(unit, time, fieldPath);
  if (lastSplitAt) assertNotBefore(time, { time: lastSplitAt, code: 'time_before_split' }, fieldPath);
  const earliestStart = getLaterTimestamp(unit.checked_in_at, lastSplitAt ?? unit.checked_in_at);
  // A clock that jumped back this far must not supersede the recorded changes.
  if (Date.parse(earliestStart) > Date.parse(time.now))
    return getLaterTimestamp(earliestStart, unit.strength_since);
  return getLaterTimestamp(time.occurredAt, earliestStart);
}
