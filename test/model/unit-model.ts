// A reference model of units and tasks that shares no code with src/. Times are whole minutes. Instead of periods, a
// unit has lists of writes, each of which overwrites a value from its minute on; totals are summed minute by minute.

/** Thrown where the real command must be refused with `code`. */
export class Refusal extends Error {}

export function refuseIf(condition, code) {
  if (condition) throw new Refusal(code);
}

export function createModelUnit(crew, arrival) {
  return {
    status: 'resting',
    previousStatus: null,
    taskIndex: null,
    restUntil: null,
    arrival,
    departure: null,
    isVoided: false,
    parentIndex: null,
    statusWrites: [{ minute: arrival, value: 'resting' }],
    crewWrites: [{ minute: arrival, value: crew }],
  };
}

export const isPresent = (unit) => unit.status !== 'checked_out';
export const getCrew = (unit) => unit.crewWrites.at(-1).value;
const getStatusStart = (unit) => unit.statusWrites.at(-1).minute;

/** A bound that lies in the future never refuses. */
export function refuseIfBefore({ minute, now }, bound, code) {
  refuseIf(bound <= now && minute < bound, code);
}

export function checkStatusTime(unit, time) {
  refuseIfBefore(time, unit.arrival, 'time_before_arrival');
  refuseIfBefore(time, getStatusStart(unit), 'time_before_last_change');
}

export function writeStatus(unit, status, time) {
  checkStatusTime(unit, time);
  const minute = time.minute < unit.arrival ? Math.max(unit.arrival, getStatusStart(unit)) : time.minute;
  unit.statusWrites.push({ minute, value: status });
  Object.assign(unit, { status, taskIndex: null });
}

export function assignModelUnit(unit, taskIndex, time) {
  refuseIf(unit.taskIndex !== null, 'unit_already_assigned');
  unit.previousStatus = unit.status;
  writeStatus(unit, 'deployed', time);
  unit.taskIndex = taskIndex;
}

export function releaseModelUnit(unit, time, restMinutes) {
  const startsRest = restMinutes && unit.previousStatus !== 'not_operational';
  writeStatus(unit, startsRest ? 'resting' : unit.previousStatus, time);
  if (startsRest) unit.restUntil = Math.max(unit.restUntil ?? -Infinity, time.minute + restMinutes);
}

export function checkOutModelUnit(unit, { minute }) {
  const lastChange = Math.max(unit.arrival, getStatusStart(unit), unit.crewWrites.at(-1).minute);
  Object.assign(unit, {
    status: 'checked_out',
    taskIndex: null,
    departure: minute < unit.arrival ? lastChange : minute,
  });
}

/** Where the parent of the unit at `childIndex` recorded its split; null if a backdated change superseded that write. */
function findSplitWrite({ units }, childIndex) {
  const { crewWrites } = units[units[childIndex].parentIndex];
  const writes = crewWrites.filter(
    (write, index) => index === 0 || crewWrites.slice(index).every(({ minute }) => minute >= write.minute),
  );
  const index = writes.findIndex((write) => write.childIndex === childIndex);
  return index < 0 ? null : { write: writes[index], previousWrite: writes[index - 1] };
}

/** A split conserves the crew: the write before it is the sum of its parts, in which a voided unit counts 0. */
export function conserveCrew(model, childIndex) {
  const split = childIndex !== undefined && findSplitWrite(model, childIndex);
  if (!split) return;
  const child = model.units[childIndex];
  const crew = split.write.value + (child.isVoided ? 0 : child.crewWrites[0].value);
  if (crew === split.previousWrite.value) return;
  split.previousWrite.value = crew;
  conserveCrew(model, split.previousWrite.childIndex);
}

export function hasReturnedCrew(model, childIndex) {
  const split = model.units[childIndex].parentIndex !== null && findSplitWrite(model, childIndex);
  return Boolean(split) && split.write.value > split.write.remainder;
}

function sumOverStay(unit, writes, now, getWeight) {
  if (unit.isVoided) return 0;
  let sum = 0;
  for (let minute = unit.arrival; minute < (unit.departure ?? now); minute++) {
    sum += getWeight((writes.findLast((write) => write.minute <= minute) ?? writes[0]).value);
  }
  return sum;
}

export const sumPersonMinutes = (unit, now) => sumOverStay(unit, unit.crewWrites, now, (crew) => crew);
export const sumDeployedMinutes = (unit, now) =>
  sumOverStay(unit, unit.statusWrites, now, (status) => Number(status === 'deployed'));
