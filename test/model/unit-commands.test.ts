import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPeriods } from '../compatibility/read-periods';
import { createUnitScenario } from '../support/unit-scenario';
import { COMMAND_NAMES, createSequenceArbitrary } from './step-arbitraries';
import { createRun, runStep } from './step-runner';

const RETROACTIVE_NAMES = [
  'voidUnit',
  'correctFacts',
  'correctStatusStarts',
  'reopenTask',
  'correctTaskTimes',
  'revertEntries',
];

async function sumOverUnits({ state }, getValue) {
  return (await Promise.all(state.unitIds.map(getValue))).reduce((sum, value) => sum + value, 0);
}

test('the hours of the histories are the integral of the displayed totals @req:strength-totals', async () => {
  const environment = await createUnitScenario();
  const names = COMMAND_NAMES.filter((name) => !RETROACTIVE_NAMES.includes(name));
  const arbitrary = createSequenceArbitrary(names, 50, { backdatingMinutes: fc.constant(0) });
  for (const steps of fc.sample(arbitrary, { seed: 20250314, numRuns: 4 })) {
    const run = await createRun(environment);
    const { scenario, state } = run;
    let expectedPersonHours = await sumOverUnits(run, scenario.getPersonHours);
    let expectedDeployedMinutes = await sumOverUnits(run, scenario.getDeployedMinutes);
    for (const step of steps) {
      const { total, byStatus } = await scenario.getForceSummary();
      expectedPersonHours += (total.strength.crew * step.clockMinutes) / 60;
      expectedDeployedMinutes += byStatus.deployed.unitCount * step.clockMinutes;
      await runStep(scenario, state, step);
    }
    expect(await sumOverUnits(run, scenario.getPersonHours)).toBeCloseTo(expectedPersonHours, 6);
    expect(await sumOverUnits(run, scenario.getDeployedMinutes)).toBe(expectedDeployedMinutes);
  }
});

async function expectConsistentRows(scenario) {
  const { units } = await scenario.listUnits();
  const openTasks = await scenario.listTasks({ state: 'open' });
  expect(openTasks.flatMap((task) => task.unit_ids.map((unitId) => [unitId, task.id])).sort()).toEqual(
    units.flatMap(({ id, task_id }) => (task_id ? [[id, task_id]] : [])).sort(),
  );
  for (const { id, status, task_id, crew, reserved_task_id } of units) {
    const { statusPeriods, strengthPeriods } = await scenario.getUnitHistory(id);
    expect(statusPeriods.at(-1)).toMatchObject({ status, taskId: task_id, end: null });
    expect(strengthPeriods.at(-1).strength.crew).toBe(crew);
    expect([null, ...openTasks.map((task) => task.id)]).toContain(reserved_task_id);
  }
}

async function expectDocumentedHours({ context, deploymentId, clock, ...scenario }, unitIds) {
  const rows = await context.database
    .selectFrom('log_entries')
    .select(['seq', 'event'])
    .where('deployment_id', '=', deploymentId)
    .orderBy('seq')
    .execute();
  const events = rows.map(({ seq, event }) => ({ seq, ...JSON.parse(event) }));
  // Beyond every time that a clock jump left in the future.
  clock.advanceMinutes(10_000);
  for (const unitId of unitIds) {
    const periods = readPeriods(events, unitId, clock.getNow().getTime());
    const sumHours = (getWeight) =>
      periods.reduce((sum, period) => sum + getWeight(period) * period.durationMs, 0) / 3_600_000;
    expect(sumHours(({ personCount }) => personCount)).toBeCloseTo(await scenario.getPersonHours(unitId), 6);
    expect(sumHours(({ status }) => Number(status === 'deployed')) * 60).toBeCloseTo(
      await scenario.getDeployedMinutes(unitId),
      6,
    );
  }
}

test('backdating, reverts and clock jumps keep rows and histories consistent @req:task-assignment @req:hash-chain', async () => {
  const environment = await createUnitScenario();
  const clockMinutes = fc.oneof(
    { weight: 9, arbitrary: fc.nat(90) },
    { weight: 1, arbitrary: fc.integer({ min: -300, max: -1 }) },
  );
  const arbitrary = createSequenceArbitrary([...COMMAND_NAMES, 'revertEntries', 'revertEntries'], 50, {
    clockMinutes,
  });
  for (const steps of fc.sample(arbitrary, { seed: 20250314, numRuns: 6 })) {
    const { scenario, state } = await createRun(environment);
    for (const step of steps) {
      const { error } = await runStep(scenario, state, step);
      // After any clock change, only a typed time can be refused.
      if (step.backdatingMinutes === 0 && !RETROACTIVE_NAMES.includes(step.name))
        expect(error?.parameters.seq, `${step.name} ${error?.code}`).toBeUndefined();
      if (!error) await expectConsistentRows(scenario);
    }
    expect((await scenario.verifyChain()).chainBreak).toBeNull();
    await expectDocumentedHours(scenario, state.unitIds);
  }
});
