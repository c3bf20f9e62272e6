import type { UnitDraft } from '../../domain/history/history-draft';
import { statusStartSchema } from '../../domain/history/history-schemas';
import { roundUpWithinMinute } from '../../domain/history/resolve-backdated-change';
import { resolveEventTime } from '../../domain/time/event-time';
import { getLaterTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { startsStatusPeriod, type Transition } from '../../domain/units/unit-history';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { addDatedFact, confirmForUnits, getDatedUnit, resolveLaterFacts } from '../units/dated-units';
import { assertUnitPresent } from '../units/get-unit';
import { appendUnitEntries } from '../units/unit-entries';
import { correctTypedTime } from './correct-typed-time';

const FIELD_PATH = 'status_since';

interface StatusOrigin {
  unit: UnitDraft;
  start: Transition;
  previousStart: Transition | undefined;
}

/** Where the status after `transitions` began. A split-off unit inherits its first status, which began in its parent. */
function findStatusOrigin(unit: UnitDraft, transitions = unit.storedHistory.transitions): StatusOrigin {
  const starts = transitions.filter(startsStatusPeriod);
  const start = starts.at(-1) as Transition;
  const parent = unit.findCounterpart(start.fact)?.unit;
  const parentTransitions = parent?.storedHistory.transitions ?? [];
  const splitIndex = parentTransitions.findIndex(({ fact }) => fact.seq === start.fact.seq);
  return parent && splitIndex > 0
    ? findStatusOrigin(parent, parentTransitions.slice(0, splitIndex))
    : { unit, start, previousStart: starts.at(-2) };
}

/** False also for a status that a successor deployment continues. */
function isCheckInStatus({ start: { fact } }: StatusOrigin): boolean {
  return fact.attribute === 'arrival' && !fact.originalValue.status_since;
}

/** Keeps the arrival's time. Until a later `time`, the unit was resting. */
function correctInitialStatusStart(origin: StatusOrigin, time: Timestamp): void {
  const { unit } = origin;
  const { fact, state } = origin.start;
  const { status, status_reason } = state;
  if (status !== 'resting' && Date.parse(time) > fact.timeMs) {
    unit.correctFact(fact, { field_values: { status: 'resting', status_since: null } });
    return unit.addFact({ attribute: 'status', valid_from: time, field_values: { status, status_reason } });
  }
  const status_since = isCheckInStatus(origin) ? getLaterTimestamp(time, fact.valid_from) : time;
  if (status_since !== state.status_since)
    unit.correctFact(fact, { field_values: { status_since, deployed_since: null } });
}

/** Moving the fact before another status change would end the current status, so such a time is a backdated change. */
async function correctStatusStart(
  scope: CommandScope,
  { unit, start, previousStart }: StatusOrigin,
  time: Timestamp,
): Promise<void> {
  const isBeforeOtherChange =
    previousStart?.previousState &&
    Date.parse(roundUpWithinMinute(time, [previousStart.time])) < previousStart.fact.timeMs;
  if (start.fact.value.status_since) unit.correctFact(start.fact, { field_values: { status_since: null } });
  if (!isBeforeOtherChange) return correctTypedTime(scope, unit, start.fact, time, FIELD_PATH);
  const { status } = start.state;
  const datedUnit = getDatedUnit(unit, { occurredAt: time, now: scope.now });
  if (datedUnit.state.status !== status) addDatedFact(datedUnit, 'status', { status });
  resolveLaterFacts(scope, datedUnit, (state) => state.status === status);
}

/** A part that was split off before `time` no longer inherits the status, so it gets a separate fact. */
function restateInheritedStatus(part: UnitDraft, { state, fact }: Transition, time: Timestamp): void {
  if (Date.parse(time) <= Date.parse(part.row.checked_in_at)) return;
  if (fact.attribute !== 'arrival')
    part.addFact({ attribute: fact.attribute, valid_from: time, field_values: fact.value });
  else if (state.status !== 'resting')
    part.addFact({ attribute: 'status', valid_from: time, field_values: { status: state.status } });
}

/** Moves the start of each unit's current status to the same time. */
export const correctStatusStarts = defineCommand({
  inputSchema: statusStartSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  handleCommand(scope, { unit_ids, status_since }) {
    const time = resolveEventTime(status_since, scope.now, FIELD_PATH);
    const selectedIds = new Set(unit_ids);
    return appendUnitEntries(
      scope,
      unit_ids,
      { type: 'facts_corrected', fieldPath: FIELD_PATH },
      async (units) => {
        for (const { row } of units) assertUnitPresent(row);
        const originByStart = new Map(
          units.map((unit) => findStatusOrigin(unit)).map((origin) => [origin.start, origin]),
        );
        const origins = [...originByStart.values()];
        const parts = (units[0]?.draft.listUnits() ?? [])
          .filter(({ row }) => row.split_from_unit_id && row.status !== 'checked_out')
          .map((unit) => ({ unit, origin: findStatusOrigin(unit) }))
          .filter(({ unit, origin }) => origin.unit !== unit && originByStart.has(origin.start));
        confirmForUnits(
          scope,
          'status_before_split',
          origins.filter(({ unit }) => !selectedIds.has(unit.row.id)),
        );
        const movesArrival =
          confirmForUnits(scope, 'status_since_arrival', origins.filter(isCheckInStatus)) === 'move_arrival';
        for (const origin of origins) {
          if (origin.start.previousState || (movesArrival && isCheckInStatus(origin)))
            await correctStatusStart(scope, origin, time);
          else correctInitialStatusStart(origin, time);
        }
        for (const { unit, origin } of parts) restateInheritedStatus(unit, origin.start, time);
      },
    );
  },
});
