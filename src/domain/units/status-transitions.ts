import type { PresentStatus, UnitFields } from '../entities/unit';
import { pickChangedValues } from '../log/logged-fields';
import { getLaterTimestamp, type Timestamp } from '../time/timestamp';
import { getDepartureTime, getStatusStart, type ChangeTime } from './change-times';

export type UnitValues = Partial<UnitFields>;

const CLEARED_STATUS_VALUES = { prev_status: null, task_id: null, deployed_since: null, rest_until: null };

/** `status_since` is logged even if it is unchanged, because it starts a period of the history. */
export function buildStatusValues(
  unit: UnitFields,
  status: PresentStatus,
  time: ChangeTime,
  overrides: UnitValues = {},
): UnitValues {
  const start = getStatusStart(unit, time);
  // A start in the future would postpone the deployment-time warning.
  const timerStart = Date.parse(start) > Date.parse(time.now) ? time.occurredAt : start;
  const deployed_since = status === 'deployed' ? (unit.deployed_since ?? timerStart) : null;
  return {
    ...pickChangedValues<UnitValues>(unit, { ...CLEARED_STATUS_VALUES, deployed_since, ...overrides }),
    status,
    status_since: start,
  };
}

/** A unit that is already resting keeps its waiting time. */
export function buildRestValues(unit: UnitFields, restUntil: Timestamp | null, time: ChangeTime): UnitValues {
  if (unit.status === 'resting' || restUntil === null) return { rest_until: restUntil };
  return buildStatusValues(unit, 'resting', time, { rest_until: restUntil });
}

/** Keeps `rest_until`, so that an interrupted rest period resumes after the task. */
export function buildAssignmentValues(unit: UnitFields, taskId: string, time: ChangeTime): UnitValues {
  return buildStatusValues(unit, 'deployed', time, {
    task_id: taskId,
    prev_status: unit.status as PresentStatus,
    rest_until: unit.rest_until,
  });
}

/** Restores the status from before the task. `restUntil` applies to every unit that is operational. */
export function buildReleaseValues(
  unit: UnitFields,
  time: ChangeTime,
  restUntil: Timestamp | null,
): UnitValues {
  const status = unit.prev_status ?? 'resting';
  if (!restUntil || status === 'not_operational') {
    return buildStatusValues(unit, status, time, { rest_until: unit.rest_until });
  }
  return buildStatusValues(unit, 'resting', time, {
    rest_until: getLaterTimestamp(restUntil, unit.rest_until ?? restUntil),
  });
}

export function buildCheckoutValues(unit: UnitFields, time: ChangeTime): UnitValues {
  const departure = getDepartureTime(unit, time);
  return {
    ...pickChangedValues<UnitValues>(unit, CLEARED_STATUS_VALUES),
    status: 'checked_out',
    status_since: departure,
    checked_out_at: departure,
  };
}

export function buildVoidValues(unit: UnitFields, time: ChangeTime): UnitValues {
  return {
    ...(unit.status !== 'checked_out' && buildCheckoutValues(unit, time)),
    voided_at: time.occurredAt,
  };
}
