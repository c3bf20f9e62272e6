import { START_TIME } from '../support/test-context';
import {
  assignModelUnit,
  checkOutModelUnit,
  checkStatusTime,
  conserveCrew,
  createModelUnit,
  getCrew,
  hasReturnedCrew,
  isPresent,
  refuseIf,
  refuseIfBefore,
  releaseModelUnit,
  writeStatus,
} from './unit-model';

export function toModelTimestamp(minute) {
  return new Date(Date.parse(START_TIME) + minute * 60_000).toISOString();
}

const toStrength = (crew) => ({ leaders: 0, subleaders: 0, crew });

function checkPresent(units) {
  refuseIf(!units.every(isPresent), 'unit_checked_out');
}

function checkOpenTask({ model, taskIndex, time }) {
  refuseIf(!model.tasks[taskIndex].isOpen, 'task_closed');
  refuseIfBefore(time, model.tasks[taskIndex].createdAt, 'time_before_task');
}

function closeModelTask(step, restMinutes) {
  const { model, taskIndex, time } = step;
  checkOpenTask(step);
  for (const unit of model.units) if (unit.taskIndex === taskIndex) releaseModelUnit(unit, time, restMinutes);
  model.tasks[taskIndex].isOpen = false;
}

/**
 * Each operation has `updateModel`, which mutates the model or throws a `Refusal`, and `runCommand`, which calls the
 * core. `selection` holds `unit_ids` and `occurred_at`. `isUndoable` marks a command that returns a receipt.
 */
export const OPERATIONS = {
  checkIn: {
    updateModel: ({ model, crew, time }) => model.units.push(createModelUnit(crew, time.minute)),
    runCommand: (scenario, { crew, selection }) =>
      scenario.checkInTestUnit({ ...toStrength(crew), ...selection }),
  },
  changeStatus: {
    isUndoable: true,
    updateModel({ units, status, time }) {
      checkPresent(units);
      for (const unit of units.filter((candidate) => candidate.status !== status)) {
        writeStatus(unit, status, time);
        unit.restUntil = null;
      }
    },
    runCommand: (scenario, { selection, status }) => scenario.changeUnitStatus({ ...selection, status }),
  },
  startRest: {
    isUndoable: true,
    updateModel({ units, time }) {
      checkPresent(units);
      for (const unit of units.filter(
        ({ status, restUntil }) => status !== 'resting' || restUntil !== time.now + 90,
      )) {
        checkStatusTime(unit, time);
        if (unit.status !== 'resting') writeStatus(unit, 'resting', time);
        unit.restUntil = time.now + 90;
      }
    },
    runCommand: (scenario, { selection, time }) =>
      scenario.setRestPeriod({ ...selection, rest_until: toModelTimestamp(time.now + 90) }),
  },
  checkOut: {
    isUndoable: true,
    updateModel({ units, time }) {
      checkPresent(units);
      for (const unit of units) {
        refuseIfBefore(time, unit.arrival, 'time_before_arrival');
        checkOutModelUnit(unit, time);
      }
    },
    runCommand: (scenario, { selection }) => scenario.checkOutUnits(selection),
  },
  voidUnit: {
    isUndoable: true,
    updateModel({ model, units: [unit], time }) {
      if (unit.isVoided) return;
      if (isPresent(unit)) checkOutModelUnit(unit, time);
      unit.isVoided = true;
      const unitIndex = model.units.indexOf(unit);
      if (hasReturnedCrew(model, unitIndex)) conserveCrew(model, unitIndex);
    },
    runCommand: (scenario, { unitId, selection }) => scenario.voidUnit(unitId, selection),
  },
  correctStrength: {
    isUndoable: true,
    updateModel({ model, units: [unit], crew }) {
      refuseIf(unit.isVoided, 'unit_voided');
      if (crew === getCrew(unit)) return;
      unit.crewWrites.at(-1).value = crew;
      conserveCrew(model, unit.crewWrites.at(-1).childIndex);
    },
    runCommand: (scenario, { unitId, crew }) => scenario.updateUnit(unitId, { crew }),
  },
  changeStrength: {
    isUndoable: true,
    updateModel({ model, units: [unit], crew, time }) {
      refuseIf(unit.isVoided, 'unit_voided');
      if (crew === getCrew(unit)) return;
      const lastChild = model.units.findLast(
        (child) => model.units[child.parentIndex] === unit && !child.isVoided,
      );
      const earliestMinute = (lastChild ?? unit).arrival;
      refuseIfBefore(time, unit.arrival, 'time_before_arrival');
      refuseIfBefore(time, earliestMinute, 'time_before_split');
      const minute = earliestMinute > time.now ? unit.crewWrites.at(-1).minute : time.minute;
      unit.crewWrites.push({ minute, value: crew });
    },
    runCommand: (scenario, { unitId, crew, selection }) =>
      scenario.updateUnit(unitId, { ...selection, crew, mode: 'change' }),
  },
  splitUnit: {
    isUndoable: true,
    updateModel({ model, units: [unit], time }) {
      checkPresent([unit]);
      checkStatusTime(unit, time);
      refuseIfBefore(time, unit.crewWrites.at(-1).minute, 'time_before_last_change');
      refuseIf(getCrew(unit) <= 2, getCrew(unit) < 2 ? 'number_out_of_range' : 'split_remainder_empty');
      const minute = Math.max(time.minute, unit.crewWrites.at(-1).minute);
      const [childIndex, remainder] = [model.units.length, getCrew(unit) - 2];
      unit.crewWrites.push({ minute, value: remainder, remainder, childIndex });
      const writes = {
        statusWrites: unit.statusWrites.slice(-1),
        crewWrites: [{ minute, value: 2, childIndex }],
      };
      model.units.push({ ...unit, ...writes, arrival: minute, parentIndex: model.units.indexOf(unit) });
    },
    runCommand: (scenario, { unitId, selection }) =>
      scenario.splitUnit(unitId, { ...selection, ...toStrength(2) }),
  },
  createTask: {
    isUndoable: true,
    updateModel({ model, units, time }) {
      checkPresent(units);
      for (const unit of units) assignModelUnit(unit, model.tasks.length, time);
      model.tasks.push({ isOpen: true, createdAt: time.minute });
    },
    runCommand: (scenario, { selection }) => scenario.createTask({ ...selection, title: 'Task' }),
  },
  assignUnits: {
    isUndoable: true,
    updateModel(step) {
      checkOpenTask(step);
      checkPresent(step.units);
      for (const unit of step.units) assignModelUnit(unit, step.taskIndex, step.time);
    },
    runCommand: (scenario, { taskId, selection }) => scenario.assignUnits(taskId, selection),
  },
  releaseUnit: {
    isUndoable: true,
    updateModel(step) {
      checkOpenTask(step);
      refuseIf(step.units[0].taskIndex !== step.taskIndex, 'unit_not_assigned');
      releaseModelUnit(step.units[0], step.time, step.restMinutes);
    },
    runCommand: (scenario, { taskId, unitId, selection, restMinutes }) =>
      scenario.releaseUnits(taskId, { ...selection, unit_ids: [unitId], rest_period_min: restMinutes }),
  },
  completeTask: {
    isUndoable: true,
    updateModel: (step) => closeModelTask(step, step.restMinutes),
    runCommand: (scenario, { taskId, selection, restMinutes }) =>
      scenario.completeTask(taskId, { ...selection, rest_period_min: restMinutes }),
  },
  cancelTask: {
    isUndoable: true,
    updateModel: (step) => closeModelTask(step, null),
    runCommand: (scenario, { taskId, selection }) => scenario.cancelTask(taskId, selection),
  },
};
