import type { ArrivalValuesById } from '../../domain/gate/arrival-values';
import {
  buildGateCommand,
  getGateAction,
  getGateUnitLabel,
  type GateTarget,
} from '../../domain/gate/gate-actions';
import type { GateUnit } from '../../domain/gate/gate-roster';
import { describeCheckIn, type GateView } from '../../domain/gate/gate-view';
import type { GateCheckIn } from '../../domain/gate/resolve-identity';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { getUnitName } from '../../domain/units/unit-labels';
import { getUnitState } from '../../domain/units/unit-state';
import { gateMessages } from '../../i18n/gate-messages';
import { unitStateMessages } from '../../i18n/status-messages';
import { createRandomId, type CommandDraft } from '../station/queue/queue-entry';

export function getTargetLabel({ units, formation }: GateTarget, language: Language): string {
  return formation ? gateMessages[language].formation(formation, units.length) : getGateUnitLabel(units[0]);
}

/** Example: `Deployed · Sinzig, Ahr bridge`. */
export function formatUnitState(view: GateView, unit: GateUnit, now: Date, language: Language): string {
  const messages = gateMessages[language];
  if (unit.state === 'expected') return messages.filters.expected;
  const task = unit.state === 'deployed' ? view.findTask(unit) : undefined;
  const { state: status, rest_until = null, reserved_task_id = null } = unit;
  return joinTextParts([
    unitStateMessages[language][getUnitState({ status, rest_until, reserved_task_id }, now)],
    task && (task.destination ?? messages.task(task.task_number)),
  ]);
}

/** The destination, task and radio channel of a departure, or the parking areas of an arrival. */
export function formatDirections(view: GateView, { units }: GateTarget, language: Language): string {
  const messages = gateMessages[language];
  const [unit] = units;
  const action = getGateAction(unit);
  const task = view.findTask(unit);
  if (action === 'depart' && task) {
    return joinTextParts([
      task.destination && messages.destination(task.destination),
      messages.task(task.task_number),
      task.radio_channel && messages.radioChannel(task.radio_channel),
    ]);
  }
  const parkingAreas = [...new Set(units.flatMap(({ parking_area }) => parking_area ?? []))];
  const isArriving = action === 'return' || unit.state === 'expected';
  return isArriving && parkingAreas.length > 0 ? messages.parkingArea(parkingAreas.join(', ')) : '';
}

function describeAction(
  view: GateView,
  target: GateTarget,
  language: Language,
): Omit<CommandDraft, 'commandName' | 'input'> {
  return {
    label: `${gateMessages[language].events[getGateAction(target.units[0])]}: ${getTargetLabel(target, language)}`,
    detail: formatDirections(view, target, language),
    orderingKeys: target.units.flatMap(view.listUnitKeys),
    hasEventTime: true,
  };
}

/** Null if the target needs the check-in form. */
export function buildActionDraft(
  view: GateView,
  target: GateTarget,
  language: Language,
): CommandDraft | null {
  const command = buildGateCommand(target);
  return command && { ...command, ...describeAction(view, target, language) };
}

/** Null if `overrides` has no unit of the formation. */
export function buildArrivalDraft(
  view: GateView,
  { formation, units }: GateTarget,
  overrides: ArrivalValuesById,
  language: Language,
): CommandDraft | null {
  const [firstUnit, ...otherUnits] = units.filter(({ id }) => id in overrides);
  if (!firstUnit) return null;
  const target: GateTarget = { formation, units: [firstUnit, ...otherUnits] };
  return {
    commandName: 'checkInAnnouncedUnits',
    input: { announced_unit_ids: Object.keys(overrides), overrides },
    ...describeAction(view, target, language),
  };
}

/** The command's id is also the unit's `idempotency_key`, by which later commands name it. */
export function buildCheckInDraft(
  view: GateView,
  input: GateCheckIn,
  language: Language,
  commandId = createRandomId(),
): CommandDraft {
  const description = describeCheckIn(input);
  const previousUnit = view.findUnit(input.previous_unit_id);
  return {
    commandId,
    commandName: 'checkInUnit',
    input: { ...input, idempotency_key: commandId },
    label: `${gateMessages[language].events.checkIn}: ${description ? getUnitName(description) : input.org}`,
    orderingKeys: previousUnit ? view.listUnitKeys(previousUnit) : [],
    hasEventTime: true,
  };
}

/** For a check-in that the operator has identified as the present `unit`. That of a deployed unit is its return. */
export function buildSameUnitDraft(
  view: GateView,
  input: GateCheckIn,
  unit: GateUnit,
  language: Language,
): CommandDraft {
  const is_back = unit.state === 'deployed';
  return {
    commandName: 'repeatCheckIn',
    input: { ...input, unit_id: unit.id, is_back },
    ...describeAction(view, { units: [unit] }, language),
    ...(!is_back && { label: gateMessages[language].alreadyCheckedIn(getGateUnitLabel(unit)), detail: '' }),
  };
}
