import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as taskCommands from '../../src/core/tasks/task-command-registry';
import * as unitCommands from '../../src/core/units/unit-command-registry';
import { createUnitScenario } from '../support/unit-scenario';
import { COMMAND_NAMES, createSequenceArbitrary, createStepArbitrary } from './step-arbitraries';
import { buildCommand, createRun, describeUnits, runCommand, runStep, tryCommand } from './step-runner';
import { toModelTimestamp, toStrength } from './unit-operations';

// Each case runs two deployments. One gets a mistake, further commands, and then its revert or correction. The control never
// gets the mistake, and repeats what those further commands stated.

const CASE_COUNT = 3;
/** A correction addresses whichever fact is the last, so it would not state the same in both deployments. */
const LATER_COMMAND_NAMES = COMMAND_NAMES.filter((name) => !name.startsWith('correct'));

function sampleCases(name, overrides) {
  const arbitrary = fc.tuple(
    createStepArbitrary([name], overrides),
    createSequenceArbitrary(LATER_COMMAND_NAMES, 6, overrides),
  );
  return fc.sample(arbitrary, { seed: 20250314 + COMMAND_NAMES.indexOf(name), numRuns: 20 * CASE_COUNT });
}

async function createRunPair(environment) {
  const [run, control] = [await createRun(environment), await createRun(environment)];
  const listIds = ({ state }) => [...state.unitIds, ...state.taskIds];
  return {
    run,
    control,
    controlIdById: new Map(listIds(run).map((id, index) => [id, listIds(control)[index]])),
  };
}

/** Repeats `command` for the units that it changed. False if the control does not change as many entities in the same way. */
async function repeatOnControl({ control, controlIdById }, command) {
  const { name, now, entity_ids } = command;
  const unit_ids = command.input.unit_ids.filter((id) => entity_ids.includes(id));
  const input = JSON.parse(
    JSON.stringify({ ...command.input, unit_ids }),
    (_key, value) => controlIdById.get(value) ?? value,
  );
  const result = await runCommand(control.scenario, control.state, { name, now, input });
  const index = { checkInUnit: 0, createTask: 0, splitUnit: 1 }[name];
  if (index !== undefined) controlIdById.set(entity_ids[index], result.entity_ids[index]);
  return !result.error;
}

/** `isIndependent` is false if a command was possible only because of the mistake. */
async function runLaterSteps(runs, steps) {
  const commands = [];
  let isIndependent = true;
  for (const step of steps) {
    const command = await runStep(runs.run.scenario, runs.run.state, step);
    if (command.seqs.length === 0) continue;
    commands.push(command);
    isIndependent &&= await repeatOnControl(runs, command);
  }
  return { commands, isIndependent };
}

async function expectSameRecords({ run, control, controlIdById }, commands) {
  const message = commands
    .map(({ name, now, input }) => `${now} ${name} ${JSON.stringify(input)}`)
    .join('\n');
  const toControlId = (id) => controlIdById.get(id) ?? id;
  expect(await describeUnits(run.scenario, toControlId), message).toEqual(
    await describeUnits(control.scenario, toControlId),
  );
  const describeTask = ({ title, state, created_at, done_at, unit_ids, dispatched_unit_ids }) => ({
    ...{ title, state, created_at, done_at },
    unitIds: [unit_ids, dispatched_unit_ids].map((ids) => ids.map(toControlId).sort()),
  });
  for (const task of await run.scenario.listTasks({ state: 'all' })) {
    const controlTask = controlIdById.has(task.id) && (await control.scenario.getTask(toControlId(task.id)));
    expect(describeTask(task), message).toMatchObject(
      controlTask ? describeTask(controlTask) : { state: 'cancelled', unitIds: [[], []] },
    );
  }
}

test('the model covers every command of units and tasks', () => {
  expect([...COMMAND_NAMES, 'revertEntries', 'redateEntries'].sort()).toEqual(
    ['checkInUnit', ...Object.keys({ ...unitCommands, ...taskCommands })].sort(),
  );
});

test.each([...COMMAND_NAMES, 'revertEntries'])(
  'reverting %s after further commands equals never having run it',
  async (name) => {
    const environment = await createUnitScenario();
    let comparedCount = 0;
    let runs = await createRunPair(environment);
    for (const [mistakeStep, laterSteps] of sampleCases(name)) {
      const { scenario, state } = runs.run;
      const mistake = await runStep(scenario, state, mistakeStep);
      if (mistake.seqs.length === 0) continue;
      const { commands, isIndependent } = await runLaterSteps(runs, laterSteps);
      const { error } = await tryCommand(scenario, 'revertEntries', { seqs: mistake.seqs });
      if (error) {
        // Without the mistake, the blocking command is impossible, or a split or join of other persons.
        const blockingCommand = commands.find(({ seqs }) => seqs.includes(error.parameters.seq));
        expect(error.code).toBe('revert_blocked');
        if (isIndependent)
          expect(blockingCommand?.name, JSON.stringify([error.message, mistake, commands])).toMatch(
            /splitUnit|joinUnits/,
          );
      } else if (isIndependent) {
        await expectSameRecords(runs, [mistake, ...commands]);
        if (++comparedCount === CASE_COUNT) break;
      }
      runs = await createRunPair(environment);
    }
    expect(comparedCount).toBe(CASE_COUNT);
  },
);

/** By corrected field: the wrong part of the input, and the input of `correctFacts`. */
const MISTAKES = {
  time: ({ now }) => [{ occurred_at: toModelTimestamp(now - 4) }, { valid_from: toModelTimestamp(now) }],
  status: ({ input: { status } }) => [
    { status: status === 'resting' ? 'not_operational' : 'resting' },
    { status },
  ],
  strength: ({ input: { crew } }) => [toStrength(crew + 100), { strength: toStrength(crew) }],
};

async function correctMistake({ scenario, state }, { seqs: [seq], entity_ids }, target, correction) {
  if (target.endsWith('_at'))
    return tryCommand(scenario, 'correctTaskTimes', {
      task_id: entity_ids[0],
      [target]: correction.valid_from,
    });
  const facts = [];
  for (const unit_id of entity_ids.filter((id) => state.unitIds.includes(id))) {
    const { transitions } = await scenario.getUnitHistory(unit_id);
    if (transitions.some(({ fact }) => fact.seq === seq && fact.attribute === target))
      facts.push({ unit_id, seq, attribute: target });
  }
  return facts.length > 0 ? tryCommand(scenario, 'correctFacts', { ...correction, facts }) : {};
}

test.each([
  ['time', 'checkInUnit', 'arrival'],
  ['strength', 'checkInUnit', 'arrival'],
  ['time', 'changeUnitStatus', 'status'],
  ['status', 'changeUnitStatus', 'status'],
  ['time', 'setRestPeriod', 'rest_period'],
  ['time', 'updateUnit', 'force'],
  ['strength', 'updateUnit', 'force'],
  ['time', 'splitUnit', 'force'],
  ['time', 'joinUnits', 'force'],
  ['time', 'checkOutUnits', 'departure'],
  ['time', 'dispatchUnits', 'assignment'],
  ['time', 'releaseUnits', 'release'],
  ['time', 'createTask', 'created_at'],
  ['time', 'completeTask', 'done_at'],
])('correcting the %s of %s after further commands equals having entered it', async (field, name, target) => {
  const environment = await createUnitScenario();
  let comparedCount = 0;
  const overrides = { backdatingMinutes: fc.constant(0), clockMinutes: fc.integer({ min: 5, max: 90 }) };
  let runs = await createRunPair(environment);
  for (const [step, laterSteps] of sampleCases(name, overrides)) {
    const { scenario, state } = runs.run;
    const command = await buildCommand(scenario, state, step);
    const [wrongInput, correction] = MISTAKES[field](command);
    const receipt = await runCommand(scenario, state, {
      ...command,
      input: { ...command.input, ...wrongInput },
    });
    if (receipt.seqs.length === 0) continue;
    await repeatOnControl(runs, { ...command, ...receipt });
    const { commands, isIndependent } = await runLaterSteps(
      runs,
      laterSteps.filter((item) => !['reopenTask', 'voidUnit'].includes(item.name)),
    );
    if (isIndependent) {
      expect((await correctMistake(runs.run, receipt, target, correction)).error).toBeUndefined();
      await expectSameRecords(runs, [command, ...commands]);
      if (++comparedCount === CASE_COUNT) break;
    }
    runs = await createRunPair(environment);
  }
  expect(comparedCount).toBe(CASE_COUNT);
});
