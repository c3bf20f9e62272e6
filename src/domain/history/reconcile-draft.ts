import { pickChangedValues } from '../log/logged-fields';
import { findTransition, type UnitHistory } from '../units/unit-history';
import { pickFields, STATUS_FIELDS } from './arrival-fact';
import { listAssignments } from './assignments';
import { PENDING_SEQ, type HistoryDraft, type UnitDraft } from './history-draft';
import type { FactReference, FactValues } from './unit-fact';

// Some facts follow from others, and are logged so that a unit's history can be read from its changes alone.

function findStatusValues(history: UnitHistory, reference: FactReference): FactValues {
  const state = findTransition(history, reference)?.state;
  return state ? pickFields(state, STATUS_FIELDS) : {};
}

function hasStatusChanged({ history, storedHistory }: UnitDraft, reference: FactReference): boolean {
  const values = findStatusValues(history, reference);
  return Object.keys(pickChangedValues(findStatusValues(storedHistory, reference), values)).length > 0;
}

/** A split-off unit starts with the status, timers and task that its parent had at the split. */
function inheritParentStatus(unit: UnitDraft): void {
  const { arrival, transitions } = unit.history;
  const parent = arrival && unit.findCounterpart(arrival);
  if (!arrival || !parent?.fact || transitions.length === 0 || arrival.seq === PENDING_SEQ) return;
  if (!hasStatusChanged(parent.unit, parent.fact) && !hasStatusChanged(unit, arrival)) return;
  const parentValues = findStatusValues(parent.unit.history, parent.fact);
  const field_values = pickChangedValues(findStatusValues(unit.history, arrival), parentValues);
  if (Object.keys(field_values).length > 0) unit.correctFact(arrival, { field_values });
}

/** The releases that closing a task caused follow its `done_at`, and end when it is open again. */
function moveTaskEnds(unit: UnitDraft): void {
  const { draft } = unit;
  for (const fact of unit.history.facts) {
    const task = fact.value.is_task_end && fact.seq !== PENDING_SEQ && draft.findTask(fact.value.task_id);
    if (!task) continue;
    const storedEnd = draft.storedTasks.get(task.id)?.done_at;
    if (!task.done_at) unit.retractFact(fact);
    else if (storedEnd && task.done_at !== storedEnd && task.done_at !== fact.valid_from)
      unit.correctFact(fact, { valid_from: task.done_at });
  }
}

/** An assignment that would outlast its task ends with it, unless the draft itself moves or retracts the release. */
function addMissingTaskEnd(unit: UnitDraft): void {
  const { draft, storedHistory, history } = unit;
  const storedEndBySeq = new Map(
    listAssignments(storedHistory).map(({ start, end }) => [start.fact.seq, end]),
  );
  for (const { taskId, start, end } of listAssignments(history)) {
    const task = draft.findTask(taskId);
    if (!task?.done_at || (end && Date.parse(end.time) <= Date.parse(task.done_at))) continue;
    if (Date.parse(start.time) > Date.parse(task.done_at)) continue;
    const storedEnd = storedEndBySeq.get(start.fact.seq);
    if (task.done_at === draft.storedTasks.get(taskId)?.done_at) {
      const isUnchanged = storedEnd !== undefined && storedEnd?.time === end?.time;
      const isReleaseMoved = end?.fact.attribute === 'release' && unit.isFactMoved(end.fact);
      if (isUnchanged || isReleaseMoved || storedEnd?.fact.value.is_task_end) continue;
    }
    if (findTransition(history, { seq: PENDING_SEQ, attribute: 'release' })) return;
    const { done_at: valid_from, rest_period_min } = task;
    const field_values = { task_id: taskId, is_task_end: true, ...(rest_period_min && { rest_period_min }) };
    return unit.addFact({ attribute: 'release', valid_from, field_values });
  }
}

/** Adds the facts, corrections and retractions that follow from the draft's changes. */
export function reconcileDraft(draft: HistoryDraft): void {
  for (const unit of draft.listUnits()) {
    inheritParentStatus(unit);
    moveTaskEnds(unit);
    addMissingTaskEnd(unit);
  }
}
