import {
  requireConfirmation,
  type ConfirmationAnswer,
  type ConfirmationReason,
} from '../../domain/commands/confirmations';
import type { Task } from '../../domain/entities/task';
import type { AppError } from '../../domain/errors/app-error';
import type { UnitHistoryState } from '../../domain/history/apply-fact';
import type { UnitDraft } from '../../domain/history/history-draft';
import { resolveBackdatedChange } from '../../domain/history/resolve-backdated-change';
import type { FactAttribute, FactValues, UnitFact } from '../../domain/history/unit-fact';
import { createFieldError } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import { formatDateTime } from '../../domain/time/format-time';
import type { Timestamp } from '../../domain/time/timestamp';
import type { ChangeTime } from '../../domain/units/change-times';
import { findStateAt } from '../../domain/units/unit-history';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { isInRestPeriod } from '../../domain/units/unit-state';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { createCheckedOutError } from './get-unit';

/** A unit at the time of a change, which can lie in the past. */
export interface DatedUnit {
  unit: UnitDraft;
  time: Timestamp;
  state: UnitHistoryState;
}

const MAX_LISTED_UNIT_COUNT = 8;

/** Null if the unit is voided or had left by then. */
export function findDatedUnit(unit: UnitDraft, changeTime: ChangeTime, task?: Task): DatedUnit | null {
  const hasDeparted = (time: Timestamp): boolean =>
    (unit.history.departure?.timeMs ?? Infinity) <= Date.parse(time);
  if (changeTime.occurredAt === changeTime.now ? unit.history.departure : hasDeparted(changeTime.occurredAt))
    return null;
  const time = resolveBackdatedChange(unit, changeTime, task && [task.created_at]);
  const state = findStateAt(unit.history, time);
  return state && !hasDeparted(time) ? { unit, time, state } : null;
}

/** Throws unless `unit` was present at `changeTime`. */
export function getDatedUnit(unit: UnitDraft, changeTime: ChangeTime, task?: Task): DatedUnit {
  const datedUnit = findDatedUnit(unit, changeTime, task);
  if (!datedUnit) throw createCheckedOutError(unit.row);
  const { arrival } = unit.history;
  if (arrival && Date.parse(datedUnit.time) < arrival.timeMs) {
    const parameters = { seq: arrival.seq, time: arrival.valid_from, unit_number: unit.row.unit_number };
    throw createFieldError('occurred_at', 'time_before_arrival', parameters);
  }
  return datedUnit;
}

export function addDatedFact(
  { unit, time }: DatedUnit,
  attribute: FactAttribute,
  field_values?: FactValues,
): void {
  unit.addFact({ attribute, valid_from: time, field_values });
}

/** Requires one confirmation for all `units`. Null if there are none. */
export function confirmForUnits<Reason extends ConfirmationReason, Item extends { unit: UnitDraft }>(
  scope: CommandScope,
  reason: Reason,
  units: readonly Item[],
  getDetail?: (item: Item) => string,
): ConfirmationAnswer<Reason> | null {
  if (units.length === 0) return null;
  const lines = units
    .slice(0, MAX_LISTED_UNIT_COUNT)
    .map((item) => joinTextParts([getUnitLabel(item.unit.row), getDetail?.(item)]));
  if (units.length > lines.length) lines.push('…');
  return requireConfirmation(scope, reason, { units: lines.join('\n') });
}

/**
 * For a command that a station can have queued before the units changed. Throws if `findError` refuses all `units`, or
 * they had left. If that concerns only some, it requires a confirmation to skip them.
 */
export function selectApplicableUnits(
  scope: CommandScope,
  units: readonly UnitDraft[],
  { time, task }: { time: ChangeTime; task?: Task },
  findError: (unit: DatedUnit) => AppError | null,
): DatedUnit[] {
  const failures: { unit: UnitDraft; error: AppError }[] = [];
  const datedUnits: DatedUnit[] = [];
  for (const unit of units) {
    const datedUnit = findDatedUnit(unit, time, task);
    const error = datedUnit ? findError(datedUnit) : createCheckedOutError(unit.row);
    if (error) failures.push({ unit, error });
    else if (datedUnit) datedUnits.push(datedUnit);
  }
  if (failures[0] && datedUnits.length === 0) throw failures[0].error;
  confirmForUnits(scope, 'skip_changed_units', failures);
  return datedUnits;
}

/** Requires a confirmation for the `units` that are unavailable for `task` at their dispatch or at `plannedStart`. */
export function confirmAvailability(
  scope: CommandScope,
  units: readonly DatedUnit[],
  task?: Task,
  plannedStart?: Timestamp | null,
): void {
  const messages = unitLogMessages[scope.language];
  const formatTime = (time: Timestamp | null): string => formatDateTime(time ?? '', scope.language);
  const getStartMs = ({ time }: DatedUnit): number =>
    Math.max(Date.parse(time), Date.parse(plannedStart ?? time));
  const exceedsAvailability = (item: DatedUnit): boolean =>
    Date.parse(item.unit.row.available_until ?? '') <
    Math.max(getStartMs(item), Date.parse(task?.planned_end_at ?? item.time));

  confirmForUnits(
    scope,
    'unit_not_operational',
    units.filter(({ state }) => state.status === 'not_operational'),
  );
  const restingUnits = units.filter((item) => isInRestPeriod(item.state, new Date(getStartMs(item))));
  confirmForUnits(scope, 'unit_in_rest_period', restingUnits, ({ state }) =>
    messages.restUntil(formatTime(state.rest_until)),
  );
  // A unit that is reserved for this task was asked about when it was reserved.
  const otherUnits = units.filter(({ unit }) => unit.row.reserved_task_id !== task?.id);
  confirmForUnits(
    scope,
    'unit_reserved',
    otherUnits.filter(
      ({ unit, state }) => unit.row.reserved_task_id && state.reserved_task_id === unit.row.reserved_task_id,
    ),
  );
  confirmForUnits(scope, 'task_outlasts_availability', otherUnits.filter(exceedsAvailability), ({ unit }) =>
    messages.availableUntil(formatTime(unit.row.available_until)),
  );
}

/**
 * A backdated change lasts until the next recorded one, unless the user is correcting that one.
 * After a confirmation, retracts the later facts after which `isStatedResult` no longer holds.
 */
export function resolveLaterFacts(
  scope: CommandScope,
  { unit, time }: DatedUnit,
  isStatedResult: (state: UnitHistoryState) => boolean,
): void {
  const findLaterFact = (): UnitFact | undefined =>
    unit.history.transitions.find(
      ({ fact, previousState, state }) =>
        fact.timeMs > Date.parse(time) &&
        previousState &&
        isStatedResult(previousState) &&
        !isStatedResult(state),
    )?.fact;
  for (let fact = findLaterFact(); fact; fact = findLaterFact()) {
    const parameters = { units: getUnitLabel(unit.row), seq: fact.seq, time: fact.valid_from };
    if (requireConfirmation(scope, 'later_changes', parameters) === 'keep_later') return;
    unit.retractFact(fact);
  }
}
