import { requireConfirmation } from '../../domain/commands/confirmations';
import type { PresentStatus } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { correctFactTime, correctStrength, correctVehicles } from '../../domain/history/fact-corrections';
import type { UnitDraft } from '../../domain/history/history-draft';
import {
  factCorrectionSchema,
  statusStartSchema,
  type FactCorrection,
} from '../../domain/history/history-schemas';
import { roundUpWithinMinute } from '../../domain/history/resolve-backdated-change';
import type { FactReference, UnitFact } from '../../domain/history/unit-fact';
import { createFieldError } from '../../domain/input/parse-input';
import { resolveEventTime } from '../../domain/time/event-time';
import type { Timestamp } from '../../domain/time/timestamp';
import { findTransition, startsStatusPeriod } from '../../domain/units/unit-history';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { listCorrectableFields } from '../../domain/units/unit-timeline';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { getTasks } from '../tasks/task-queries';
import { addDatedFact, getDatedUnit, resolveLaterFacts } from '../units/dated-units';
import { assertUnitPresent } from '../units/get-unit';
import { appendUnitEntries } from '../units/unit-entries';

/** Moves `fact` to the typed `time`. A unit that returned before its task ended no longer follows that end. */
export async function correctTypedTime(
  scope: CommandScope,
  unit: UnitDraft,
  fact: UnitFact,
  time: Timestamp,
): Promise<void> {
  const tasks = await getTasks(
    scope.transaction,
    scope.deploymentId,
    fact.value.task_id ? [fact.value.task_id] : [],
  );
  const earlierFacts = unit.history.facts.filter(({ timeMs }) => timeMs <= fact.timeMs);
  const earlierTimes = [
    ...earlierFacts.map(({ valid_from }) => valid_from),
    ...tasks.map(({ created_at }) => created_at),
  ];
  const validFrom = roundUpWithinMinute(time, earlierTimes);
  correctFactTime(unit, fact, validFrom);
  if (fact.value.is_task_end && Date.parse(validFrom) < fact.timeMs)
    unit.correctFact(fact, { field_values: { is_task_end: false } });
}

/** The fact that began the current status of a present unit. */
export function getStatusStartFact({ row, history }: UnitDraft): UnitFact {
  assertUnitPresent(row);
  const transition = history.transitions.findLast(startsStatusPeriod);
  if (!transition) throw new AppError('not_found', `unit_number=${row.unit_number} has no arrival`);
  return transition.fact;
}

async function correctFact(
  scope: CommandScope,
  unit: UnitDraft,
  reference: FactReference,
  correction: Omit<FactCorrection, 'facts'>,
): Promise<void> {
  const { valid_from, status, strength, vehicles } = correction;
  const { fact, state } = findTransition(unit.history, reference) ?? {};
  if (!fact || !state)
    throw new AppError(
      'entry_already_reverted',
      `No fact with seq=${reference.seq} and attribute=${reference.attribute}`,
    );
  for (const field of ['status', 'strength', 'vehicles'] as const)
    if (correction[field] && !listCorrectableFields(fact).includes(field))
      throw createFieldError(field, 'value_invalid');

  const status_reason = status === 'not_operational' ? correction.status_reason : null;
  if (status && (status !== state.status || status_reason !== state.status_reason))
    unit.correctFact(fact, { field_values: { status, status_reason } });
  const shouldShift = (): boolean =>
    requireConfirmation(scope, 'later_strengths', { units: getUnitLabel(unit.row) }) === 'shift_later';
  if (strength) correctStrength(unit, fact, strength, shouldShift);
  const shouldCarryOver = (): boolean =>
    requireConfirmation(scope, 'later_vehicles', { units: getUnitLabel(unit.row) }) === 'correct_later';
  if (vehicles) correctVehicles(unit, fact, vehicles, shouldCarryOver);
  if (valid_from)
    await correctTypedTime(scope, unit, fact, resolveEventTime(valid_from, scope.now, 'valid_from'));
}

/** Corrects the time, status, strength or vehicles of timeline rows, at any age. */
export const correctFacts = defineCommand({
  inputSchema: factCorrectionSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand(scope, { facts, ...correction }) {
    const unitIds = [...new Set(facts.map(({ unit_id }) => unit_id))];
    const entry = { type: 'facts_corrected', fieldPath: correction.valid_from && 'valid_from' } as const;
    return appendUnitEntries(scope, unitIds, entry, async (units) => {
      for (const unit of units)
        for (const reference of facts.filter(({ unit_id }) => unit_id === unit.row.id))
          await correctFact(scope, unit, reference, correction);
    });
  },
});

/** Moving the fact before another status change would end the current status, so such a time is a backdated change. */
async function correctStatusStart(scope: CommandScope, unit: UnitDraft, time: Timestamp): Promise<void> {
  const fact = getStatusStartFact(unit);
  const previousStart = unit.history.transitions.filter(startsStatusPeriod).at(-2);
  const isBeforeOtherChange =
    previousStart?.previousState &&
    Date.parse(roundUpWithinMinute(time, [previousStart.time])) < previousStart.fact.timeMs;
  if (!isBeforeOtherChange) return correctTypedTime(scope, unit, fact, time);
  const status = unit.row.status as PresentStatus;
  const datedUnit = getDatedUnit(unit, { occurredAt: time, now: scope.now });
  if (datedUnit.state.status !== status) addDatedFact(datedUnit, 'status', { status });
  resolveLaterFacts(scope, datedUnit, (state) => state.status === status);
}

/** Moves the start of each unit's current status to the same time. */
export const correctStatusStarts = defineCommand({
  inputSchema: statusStartSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand(scope, { unit_ids, status_since }) {
    const time = resolveEventTime(status_since, scope.now, 'status_since');
    return appendUnitEntries(
      scope,
      unit_ids,
      { type: 'facts_corrected', fieldPath: 'status_since' },
      async (units) => {
        for (const unit of units) await correctStatusStart(scope, unit, time);
      },
    );
  },
});
