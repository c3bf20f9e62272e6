import type { Task } from '../entities/task';
import type { ErrorCode } from '../errors/error-codes';
import type { Timestamp } from '../time/timestamp';
import { formatStrength, sumStrengths } from '../units/strength';
import type { UnitHistory } from '../units/unit-history';
import { listAssignments } from './assignments';
import type { HistoryDraft, UnitDraft } from './history-draft';
import type { LoggedChange } from './logged-change';
import { impliesPresence, toFactKey, type UnitFact } from './unit-fact';

/** The logged statement that a change conflicts with. */
export interface Blocker {
  code: ErrorCode;
  unit: UnitDraft;
  time: Timestamp;
  /** The entry that made the statement, or the field of a task that holds it. */
  source: number | { taskId: string; field: 'created_at' | 'done_at' };
}

interface Violation extends Blocker {
  /** Equal for the same violation before and after a draft. */
  key: string;
}

/** The stored state, or that after the draft. */
interface HistoryView {
  getHistory: (unit: UnitDraft) => UnitHistory;
  findTask: (taskId: string) => Task | undefined;
  removedTaskIds: ReadonlySet<string>;
}

function createFactBlocker(code: ErrorCode, unit: UnitDraft, { seq, valid_from }: UnitFact): Blocker {
  return { code, unit, time: valid_from, source: seq };
}

/** `fact` lies beyond `bound`. Whichever of the two the draft did not move is the blocker. */
function createViolation(code: ErrorCode, unit: UnitDraft, fact: UnitFact, bound?: Blocker): Violation {
  const blocker = bound && unit.isFactMoved(fact) ? bound : createFactBlocker(code, unit, fact);
  return { ...blocker, key: `${code} ${unit.row.id} ${toFactKey(fact)}` };
}

/** Whether `fact` cannot follow a departure. Of two plain departures, the earlier one counts. */
export function blocksEarlierDeparture(fact: UnitFact): boolean {
  return impliesPresence(fact) && (fact.attribute !== 'departure' || !!fact.value.transfer);
}

/** Facts lie within the stay. */
function listStayViolations(unit: UnitDraft, view: HistoryView): Violation[] {
  const { facts, arrival, departure, transitions } = view.getHistory(unit);
  if (arrival && transitions.length === 0) return [];
  return facts
    .filter((fact) => fact !== arrival && impliesPresence(fact))
    .flatMap((fact) => {
      if (!arrival) return createViolation('revert_blocked', unit, fact);
      if (fact.timeMs < arrival.timeMs)
        return createViolation(
          'arrival_after_change',
          unit,
          fact,
          createFactBlocker('time_before_arrival', unit, arrival),
        );
      if (!departure || fact.timeMs <= departure.timeMs || !blocksEarlierDeparture(fact)) return [];
      return createViolation(
        'time_before_last_change',
        unit,
        fact,
        createFactBlocker('time_after_departure', unit, departure),
      );
    });
}

/** Assignments lie within the task's open time. */
function listTaskViolations(unit: UnitDraft, view: HistoryView): Violation[] {
  return listAssignments(view.getHistory(unit)).flatMap(({ taskId, start, end }) => {
    const task = view.findTask(taskId);
    if (!task) return [];
    if (view.removedTaskIds.has(taskId)) return createViolation('revert_blocked', unit, start.fact);
    const { created_at, done_at } = task;
    if (Date.parse(start.time) < Date.parse(created_at)) {
      const bound: Blocker = {
        code: 'time_before_task',
        unit,
        time: created_at,
        source: { taskId, field: 'created_at' },
      };
      return createViolation('task_after_assignment', unit, start.fact, bound);
    }
    if (!done_at || (end && Date.parse(end.time) <= Date.parse(done_at))) return [];
    const bound: Blocker = {
      code: 'time_after_task',
      unit,
      time: done_at,
      source: { taskId, field: 'done_at' },
    };
    const violation = createViolation('time_before_last_change', unit, start.fact);
    return done_at === unit.draft.storedTasks.get(taskId)?.done_at ? { ...violation, ...bound } : violation;
  });
}

/** Two stays of one unit do not overlap, or the force report would count the same hours twice. */
function listOverlapViolations(unit: UnitDraft, view: HistoryView): Violation[] {
  const previousUnit = unit.draft.units.get(unit.row.previous_unit_id ?? '');
  const arrival = view.getHistory(unit).transitions[0]?.fact;
  if (!previousUnit || !arrival) return [];
  const { transitions, departure } = view.getHistory(previousUnit);
  if (transitions.length === 0 || (departure && departure.timeMs <= arrival.timeMs)) return [];
  const bound = departure ? createFactBlocker('stays_overlap', previousUnit, departure) : undefined;
  return [createViolation('stays_overlap', unit, arrival, bound)];
}

/** The parts of a split or a join add up. A voided part counts as never having existed, so it is exempt. */
function listTransferViolations(unit: UnitDraft, view: HistoryView): Violation[] {
  return view.getHistory(unit).transitions.flatMap(({ fact, previousState, state }) => {
    const partUnit = fact.attribute === 'force' && unit.draft.units.get(fact.value.other_unit_id ?? '');
    if (!partUnit || !previousState) return [];
    const { transitions } = view.getHistory(partUnit);
    const part = transitions.find(
      (transition) => transition.fact.seq === fact.seq && transition.fact.value.transfer,
    );
    const [whole, remainder] =
      fact.value.transfer === 'split' ? [previousState, state] : [state, previousState];
    const isBalanced =
      !part || formatStrength(sumStrengths([remainder, part.state])) === formatStrength(whole);
    return isBalanced ? [] : createViolation('time_before_split', unit, fact);
  });
}

/** Shifting a strength along with a corrected one leaves no rank below zero. */
function listStrengthViolations(unit: UnitDraft, view: HistoryView): Violation[] {
  return view
    .getHistory(unit)
    .transitions.filter(({ state }) => Math.min(state.leaders, state.subleaders, state.crew) < 0)
    .map(({ fact }) => createViolation('strength_negative', unit, fact));
}

function listViolations(draft: HistoryDraft, view: HistoryView): Violation[] {
  const rules = [
    listStayViolations,
    listTaskViolations,
    listOverlapViolations,
    listStrengthViolations,
    listTransferViolations,
  ];
  return draft
    .listUnits()
    .flatMap((unit) => rules.flatMap((listRuleViolations) => listRuleViolations(unit, view)));
}

/** The invariants that `draft` newly violates. A time after `now` is a clock fault, and blocks nothing. */
export function listBlockers(draft: HistoryDraft, now: Timestamp): Violation[] {
  const violations = listViolations(draft, {
    getHistory: (unit) => unit.history,
    findTask: (taskId) => draft.findTask(taskId),
    removedTaskIds: draft.removedTaskIds,
  });
  if (violations.length === 0) return [];
  const storedViolations = listViolations(draft, {
    getHistory: (unit) => unit.storedHistory,
    findTask: (taskId) => draft.storedTasks.get(taskId),
    removedTaskIds: new Set(),
  });
  const storedKeys = new Set(storedViolations.map(({ key }) => key));
  return violations.filter(({ key, time }) => !storedKeys.has(key) && Date.parse(time) <= Date.parse(now));
}

/** A revert of entry `seq` may restore a violation that the log had before it, as one of 0.2.0 can. */
export function omitRestoredViolations(
  draft: HistoryDraft,
  violations: readonly Violation[],
  seq: number,
  changesByTaskId: ReadonlyMap<string, readonly LoggedChange[]>,
): Violation[] {
  const earlierViolations = listViolations(draft, {
    getHistory: (unit) => unit.getHistoryBefore(seq),
    findTask: (taskId) =>
      changesByTaskId
        .get(taskId)
        ?.reduce(
          (task, change) => (change.seq < seq ? { ...task, ...change.field_values } : task),
          {} as Task,
        ),
    removedTaskIds: new Set(),
  });
  const earlierKeys = new Set(earlierViolations.map(({ key }) => key));
  return violations.filter(({ key }) => !earlierKeys.has(key));
}
