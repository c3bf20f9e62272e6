import type { Unit, UnitFields } from '../entities/unit';
import type { UnitHistoryState } from '../history/apply-fact';
import { pickFields } from '../history/arrival-fact';
import { ANONYMISED_PLACEHOLDER } from '../log/log-entry';
import { PERSONAL_FIELDS } from '../log/logged-fields';
import type { Timestamp } from '../time/timestamp';
import type { UnitHistory } from '../units/unit-history';

/** Clears the personal fields that anonymisation has replaced. */
export function omitPlaceholders<Values extends object>(values: Values): Values {
  const hiddenFields = [...PERSONAL_FIELDS].filter(
    (field) => values[field as keyof Values] === ANONYMISED_PLACEHOLDER,
  );
  return { ...values, ...Object.fromEntries(hiddenFields.map((field) => [field, null])) };
}

/** The unit's state before archiving checked it out and closed the tasks with `interruptedTaskIds`. */
export function findStateBeforeArchiving(
  history: UnitHistory | undefined,
  interruptedTaskIds: ReadonlySet<string>,
): UnitHistoryState | undefined {
  return history?.transitions.findLast(
    ({ fact: { attribute, value } }) =>
      attribute !== 'departure' && !(value.is_task_end && interruptedTaskIds.has(value.task_id ?? '')),
  )?.state;
}

/**
 * The stay that continues `previousUnit` in a successor deployment. It keeps the status and the timers of `state`; hours
 * are counted from `checked_in_at`. After a gap between the two stays the timers restart, and a deployed unit is resting.
 */
export function buildContinuedUnit(
  previousUnit: Unit,
  state: UnitHistoryState | undefined,
  startedAt: Timestamp,
): UnitFields {
  const { id, deployment_id, ...fields } = omitPlaceholders(previousUnit);
  const hasGap = Date.parse(startedAt) > Date.parse(previousUnit.checked_out_at ?? startedAt);
  const isOperational = state?.status !== 'not_operational';
  return {
    ...fields,
    status: isOperational ? 'resting' : 'not_operational',
    status_reason: isOperational ? null : state.status_reason,
    status_since: startedAt,
    rest_until: state?.rest_until ?? null,
    ...(state && !hasGap && pickFields(state, ['status', 'status_since', 'deployed_since', 'relieved_at'])),
    strength_since: startedAt,
    checked_in_at: startedAt,
    checked_out_at: null,
    idempotency_key: null,
    previous_unit_id: id,
    split_from_unit_id: null,
  };
}
