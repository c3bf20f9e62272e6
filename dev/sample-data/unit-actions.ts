import { getEntityId } from '../../src/domain/commands/command-request';
import { TASK_PRIORITIES } from '../../src/domain/entities/task';
import type { PresentStatus } from '../../src/domain/entities/unit';
import { HOUR_MS } from '../../src/domain/time/timestamp';
import { buildCheckInInput, getTaskKind } from './sample-units';
import { countUnits, pickUnits, type SimulatedUnit, type Simulation } from './simulation';

// The highest fraction of the arrived units in each status.
const MAX_DEPLOYED_FRACTION = 0.4;
const MAX_NOT_OPERATIONAL_FRACTION = 0.04;
const MAX_CHECKED_OUT_FRACTION = 0.12;
/** Leaves room for the final entries, which take up to an hour. */
const MAX_TASK_DURATION_MS = 2.75 * HOUR_MS;

export async function checkInNextUnit(simulation: Simulation): Promise<void> {
  const { executeCommand, units } = simulation;
  const input = buildCheckInInput(simulation, units.length);
  const id = getEntityId(await executeCommand('checkInUnit', input));
  units.push({ id, status: 'resting', crew: Number(input.crew), taskKind: getTaskKind(units.length) });
}

async function createTaskForUnits(simulation: Simulation, units: SimulatedUnit[]): Promise<void> {
  const { context, executeCommand, random, texts } = simulation;
  const destination = random.pickItem(texts.placeNames);
  const receipt = await executeCommand(
    'createTask',
    {
      title: texts.taskTitles[(units[0] as SimulatedUnit).taskKind],
      priority: random.pickItem(TASK_PRIORITIES),
      destination,
      reporting_contact: texts.reportingContact,
      radio_channel: `DMO ${307 + texts.placeNames.indexOf(destination)}`,
      requester: random.pickItem(texts.commandPosts),
      unit_ids: units.map((unit) => unit.id),
    },
    { confirmations: ['unit_in_rest_period'] },
  );
  for (const unit of units) unit.status = 'deployed';
  simulation.openTasks.push({
    id: getEntityId(receipt),
    units,
    startMs: context.ports.clock.getNow().getTime(),
  });
}

/** Picks resting units for `status`, unless it has reached `maxFraction`. One unit always stays resting. */
function pickRestingUnits(
  simulation: Simulation,
  status: SimulatedUnit['status'],
  maxFraction: number,
  maxCount = 1,
): SimulatedUnit[] {
  const remainingCapacity =
    Math.max(1, Math.floor(maxFraction * simulation.units.length)) - countUnits(simulation, status);
  return pickUnits(
    simulation,
    'resting',
    Math.min(maxCount, remainingCapacity, countUnits(simulation, 'resting') - 1),
  );
}

export async function dispatchUnits(simulation: Simulation): Promise<false | void> {
  const units = pickRestingUnits(
    simulation,
    'deployed',
    MAX_DEPLOYED_FRACTION,
    simulation.random.generateInteger(1, 3),
  );
  return units.length > 0 && createTaskForUnits(simulation, units);
}

/** True if the oldest task would soon cause a relief alert, which is after 4 hours by default. */
export function isReliefDue({ context, openTasks: [task] }: Simulation): boolean {
  return task !== undefined && context.ports.clock.getNow().getTime() - task.startMs > MAX_TASK_DURATION_MS;
}

export async function completeOpenTask(
  simulation: Simulation,
  restPeriodMin = simulation.random.generateBoolean(0.3) ? 30 : null,
): Promise<false | void> {
  const { executeCommand, random, openTasks } = simulation;
  const [task] = openTasks.splice(
    isReliefDue(simulation) ? 0 : random.generateInteger(0, Math.floor(openTasks.length / 2)),
    1,
  );
  if (!task) return false;
  await executeCommand('completeTask', {
    rest_period_min: restPeriodMin,
    task_id: task.id,
  });
  for (const unit of task.units) unit.status = 'resting';
}

async function setStatus(
  { executeCommand, random, texts }: Simulation,
  [unit]: SimulatedUnit[],
  status: PresentStatus,
): Promise<false | void> {
  if (!unit) return false;
  await executeCommand('changeUnitStatus', {
    unit_ids: [unit.id],
    status,
    status_reason: status === 'not_operational' ? random.pickItem(texts.defects) : null,
  });
  unit.status = status;
}

export function reportDefect(simulation: Simulation): Promise<false | void> {
  const units = pickRestingUnits(simulation, 'not_operational', MAX_NOT_OPERATIONAL_FRACTION);
  return setStatus(simulation, units, 'not_operational');
}

export function reportRepair(simulation: Simulation): Promise<false | void> {
  return setStatus(simulation, pickUnits(simulation, 'not_operational'), 'resting');
}

export async function checkOutRestingUnit(simulation: Simulation): Promise<false | void> {
  const [unit] = pickRestingUnits(simulation, 'checked_out', MAX_CHECKED_OUT_FRACTION);
  if (!unit) return false;
  await simulation.executeCommand('checkOutUnits', {
    unit_ids: [unit.id],
  });
  unit.status = 'checked_out';
}

export async function changeStrength(simulation: Simulation): Promise<false | void> {
  const { executeCommand, random } = simulation;
  const [unit] = pickUnits(simulation, 'resting');
  if (!unit) return false;
  unit.crew += unit.crew > 1 && random.generateBoolean(0.5) ? -1 : 1;
  const mode = random.generateBoolean(0.7) ? 'change' : 'correction';
  await executeCommand('updateUnit', {
    crew: unit.crew,
    mode,
    unit_id: unit.id,
  });
}
