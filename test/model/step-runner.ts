import { KEEP_START_CONFIRMATION } from '../../src/domain/time/deployment-start';
import { createDeployment } from '../support/commands';
import { bindUnitScenario } from '../support/unit-scenario';
import { SETUP_STEPS } from './step-arbitraries';
import { INPUT_BUILDERS, toModelTimestamp } from './unit-operations';

const CONFIRMATIONS = [
  KEEP_START_CONFIRMATION,
  ...[
    'unit_not_operational',
    'unit_in_rest_period',
    'unit_reserved',
    'unit_on_task',
    'join_differing_status',
    'status_before_split',
  ],
  ...[
    'unit_back:still_deployed',
    'later_changes:keep_later',
    'later_strengths:keep_later',
    'reopened_task_units:still_on_task',
    'status_since_arrival:move_arrival',
  ],
];

export function createRunState() {
  return { now: 0, unitIds: [], taskIds: [], lastSplitIds: [], lastSeqs: [] };
}

/** The receipt, or `{error}` with the code and parameters of a refusal. */
export function tryCommand(scenario, name, input) {
  return scenario.executeCommand(name, input, { confirmations: CONFIRMATIONS }).catch((error) => {
    if (
      error.name !== 'AppError' ||
      ['storage_failed', 'unexpected', 'confirmation_required'].includes(error.code)
    )
      throw error;
    return { seqs: [], entity_ids: [], error: Object.values(error.fields ?? {})[0] ?? error };
  });
}

/** Sets the clock to `now`, executes the command and records the ids that it creates. */
export async function runCommand(scenario, state, { name, input, now }) {
  state.now = now;
  scenario.clock.setNow(toModelTimestamp(now));
  const result = await tryCommand(scenario, name, input);
  if (result.seqs.length === 0) return result;
  state.lastSeqs = result.seqs;
  if (name === 'checkInUnit') state.unitIds.push(result.entity_ids[0]);
  if (name === 'createTask') state.taskIds.push(result.entity_ids[0]);
  if (name === 'splitUnit') state.unitIds.push((state.lastSplitIds = result.entity_ids.slice(0, 2))[1]);
  return result;
}

/** Picks the step's units from the most recent ones, and the task that the first of them is on. */
export async function buildCommand(scenario, state, step) {
  const { name, clockMinutes, backdatingMinutes, unitOffsets } = step;
  const now = state.now + clockMinutes;
  if (name === 'revertEntries') return { name, now, input: { seqs: state.lastSeqs } };
  const minute = now - backdatingMinutes;
  const unit_ids = unitOffsets.flatMap((offset) => state.unitIds.at(-1 - offset) ?? []);
  const unit = unit_ids[0] && (await scenario.getUnit(unit_ids[0]));
  const input = {
    ...{ unit_ids, unit_id: unit?.id, task_id: unit?.task_id ?? state.taskIds.at(-1) },
    occurred_at: backdatingMinutes ? toModelTimestamp(minute) : null,
  };
  const context = { ...step, ...input, scenario, state, unit, now, minute };
  return { name, now, input: { ...input, ...(await INPUT_BUILDERS[name](context)) } };
}

export async function runStep(scenario, state, step) {
  const command = await buildCommand(scenario, state, step);
  return { ...command, ...(await runCommand(scenario, state, command)) };
}

/** Adds a deployment with `SETUP_STEPS` to the database of `environment`, which is quicker than opening another. */
export async function createRun(environment) {
  environment.clock.setNow(toModelTimestamp(0));
  const { id } = await createDeployment(environment.context, { name: 'Model' });
  const [scenario, state] = [bindUnitScenario({ ...environment, deploymentId: id }), createRunState()];
  for (const step of SETUP_STEPS) await runStep(scenario, state, step);
  return { scenario, state };
}

/** The statuses, timers and periods of the units that count, without the ids and numbers, which differ between logs. */
export async function describeUnits(scenario, describeTask = (taskId) => taskId !== null) {
  const descriptions = [];
  for (const { id, deployment_id, unit_number, split_from_unit_id, ...unit } of (
    await scenario.listUnits({ status: 'all' })
  ).units) {
    const { statusPeriods, strengthPeriods } = await scenario.getUnitHistory(id);
    descriptions.push({
      ...unit,
      task_id: describeTask(unit.task_id),
      reserved_task_id: describeTask(unit.reserved_task_id),
      statusPeriods: statusPeriods.map((period) => ({ ...period, taskId: describeTask(period.taskId) })),
      strengthPeriods,
    });
  }
  return descriptions;
}
