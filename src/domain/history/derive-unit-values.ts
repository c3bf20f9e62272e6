import type { Unit, UnitValues } from '../entities/unit';
import { getLaterTimestamp, type Timestamp } from '../time/timestamp';
import type { UnitHistory } from '../units/unit-history';
import { FORCE_FIELDS, pickFields, STATUS_FIELDS } from './arrival-fact';

/** The fields that follow from facts. An entry logs their resulting values, but does not state them. */
export const DERIVED_FIELDS: Readonly<Record<string, readonly string[]>> = {
  unit: [...FORCE_FIELDS, ...STATUS_FIELDS, 'strength_since', 'checked_in_at', 'checked_out_at'],
  task: ['unit_ids', 'dispatched_unit_ids'],
};

function buildDepartureValues(time: Timestamp): UnitValues {
  return {
    ...Object.fromEntries(STATUS_FIELDS.map((field) => [field, null])),
    ...{ status: 'checked_out', status_since: time, checked_out_at: time },
  };
}

/** A start in the future would suppress the deployment-time warning, so `storedStart` or else `now` replaces it. */
function getTimerStart(
  start: Timestamp | null,
  storedStart: Timestamp | null,
  now: Timestamp,
): Timestamp | null {
  return start && ([start, storedStart].find((time) => time && Date.parse(time) <= Date.parse(now)) ?? now);
}

/** The `DERIVED_FIELDS` of the row `unit` according to `history`. */
export function deriveUnitValues(unit: Unit, history: UnitHistory, now: Timestamp): UnitValues {
  const { transitions, arrival, departure } = history;
  const lastTransition = transitions.at(-1);
  if (!lastTransition || !arrival) {
    const voidedAt = history.unit.voided_at ?? now;
    return buildDepartureValues(unit.checked_out_at ?? getLaterTimestamp(voidedAt, unit.checked_in_at));
  }
  const { state } = lastTransition;
  return {
    ...pickFields(state, [...FORCE_FIELDS, ...STATUS_FIELDS, 'strength_since']),
    status_reason: state.status === 'not_operational' ? state.status_reason : null,
    deployed_since: getTimerStart(state.deployed_since, unit.deployed_since, now),
    checked_in_at: arrival.valid_from,
    checked_out_at: null,
    ...(departure && buildDepartureValues(lastTransition.time)),
  };
}
