import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import { checkOutModelUnit, Refusal, refuseIf } from './unit-model';
import { OPERATIONS, toModelTimestamp } from './unit-operations';

/** Counts from the end, so that recent entities, which are more often present or open, are chosen more often. */
const pickIndex = (list, offset) => list.length - 1 - (offset % list.length);

/** The units that differ, and the tasks that differ or whose units do, as `[list name, index]`. */
function listChangedEntities(before, after) {
  const describeTask = (model, index) => [
    model.tasks[index],
    [...model.units.keys()].filter((unitIndex) => model.units[unitIndex].taskIndex === index),
  ];
  return [
    ...after.units.flatMap((unit, index) =>
      isDeepStrictEqual(unit, before.units[index]) ? [] : [['units', index]],
    ),
    ...after.tasks.flatMap((_task, index) =>
      isDeepStrictEqual(describeTask(before, index), describeTask(after, index)) ? [] : [['tasks', index]],
    ),
  ];
}

/** Restores the snapshot of the entities that `change` touched, unless one of `laterChanges` touched them too. */
function createUndoOperation(change, laterChanges) {
  const laterKeys = laterChanges.flatMap(({ entities }) => entities.map(String));
  return {
    updateModel({ model, time }) {
      refuseIf(
        change.entities.some((entity) => laterKeys.includes(String(entity))),
        'undo_conflict',
      );
      for (const [listName, index] of change.entities) {
        const snapshot = change.before[listName][index];
        if (snapshot) model[listName][index] = structuredClone(snapshot);
        else if (listName === 'tasks') model.tasks[index].isOpen = false;
        else checkOutModelUnit(Object.assign(model.units[index], { isVoided: true }), time);
      }
    },
    runCommand: (scenario) => scenario.undoChange(change.receipt),
  };
}

function findOperation({ changes }, { name, unitOffsets }) {
  if (name !== 'undo') return OPERATIONS[name];
  const undoableChanges = changes.filter(({ receipt }) => receipt).slice(-2);
  const change = undoableChanges[pickIndex(undoableChanges, unitOffsets[0])];
  return change
    ? createUndoOperation(change, changes.slice(changes.indexOf(change) + 1))
    : OPERATIONS.checkIn;
}

function resolveStep(state, randomStep) {
  const model = structuredClone(state.model);
  const unitIndexes = [...model.units.keys()].filter((index) =>
    randomStep.unitOffsets.some((offset) => pickIndex(model.units, offset) === index),
  );
  const units = unitIndexes.map((index) => model.units[index]);
  const unit_ids = unitIndexes.map((index) => state.unitIds[index]);
  const taskIndex = units[0]?.taskIndex ?? model.tasks.length - 1;
  const time = { now: state.now, minute: state.now - randomStep.backdatingMinutes };
  const selection = {
    unit_ids,
    occurred_at: randomStep.backdatingMinutes ? toModelTimestamp(time.minute) : null,
  };
  return {
    ...randomStep,
    model,
    units,
    unitId: unit_ids[0],
    taskIndex,
    taskId: state.taskIds[taskIndex],
    time,
    selection,
  };
}

function predictOutcome(operation, step) {
  try {
    operation.updateModel(step);
    return 'accepted';
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}

export function createRunState() {
  return { model: { units: [], tasks: [] }, now: 0, latestMinute: 0, unitIds: [], taskIds: [], changes: [] };
}

/** Moves the clock, applies one step to the model and to the core, and returns the outcome on which both agree. */
export async function runStep(scenario, state, randomStep) {
  state.now += randomStep.clockMinutes;
  state.latestMinute = Math.max(state.latestMinute, state.now);
  scenario.clock.setNow(toModelTimestamp(state.now));
  const operation = findOperation(state, randomStep);
  const step = resolveStep(state, randomStep);
  const expectedOutcome = predictOutcome(operation, step);
  const [outcome, result] = await operation.runCommand(scenario, step).then(
    (value) => ['accepted', value],
    (error) => [(Object.values(error.fields ?? {})[0] ?? error).code ?? error],
  );
  expect(outcome, randomStep.name).toBe(expectedOutcome);
  if (outcome !== 'accepted') return outcome;

  const before = state.model;
  state.model = step.model;
  if (step.model.units.length > before.units.length) state.unitIds.push((result.newUnit ?? result).id);
  if (step.model.tasks.length > before.tasks.length) state.taskIds.push(result.id);
  state.changes.push({
    before,
    entities: listChangedEntities(before, step.model),
    receipt: operation.isUndoable && result,
  });
  return outcome;
}
