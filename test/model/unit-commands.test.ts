import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createUnitScenario } from '../support/unit-scenario';
import { OPERATION_NAMES, sequenceArbitrary } from './step-arbitraries';
import { createRunState, runStep } from './step-runner';
import { getCrew, isPresent, sumDeployedMinutes, sumPersonMinutes } from './unit-model';
import { toModelTimestamp } from './unit-operations';

async function expectTotalsToMatch(scenario, { model, now }) {
  const { total, available, byStatus } = await scenario.getForceSummary();
  const countUnits = (predicate) => {
    const units = model.units.filter(predicate);
    return {
      unitCount: units.length,
      strength: { crew: units.reduce((sum, unit) => sum + getCrew(unit), 0) },
    };
  };
  expect(total).toMatchObject(countUnits(isPresent));
  expect(byStatus.deployed).toMatchObject(countUnits(({ status }) => status === 'deployed'));
  expect(available).toMatchObject(
    countUnits(({ status, restUntil }) => status === 'resting' && (restUntil ?? now) <= now),
  );
}

/** A model unit has one `taskIndex`, so equal assignments also mean that no unit is on two open tasks. */
async function expectAssignmentsToMatch(scenario, { model, unitIds, taskIds }) {
  const openTasks = await scenario.listTasks({ state: 'open' });
  const assignments = openTasks.flatMap((task) => task.unit_ids.map((unitId) => [unitId, task.id]));
  const expectedAssignments = model.units.flatMap(({ taskIndex }, index) =>
    taskIndex === null ? [] : [[unitIds[index], taskIds[taskIndex]]],
  );
  expect(assignments.sort()).toEqual(expectedAssignments.sort());
}

async function expectHistoriesToMatch(scenario, { model, unitIds, latestMinute }) {
  const now = latestMinute + 60;
  scenario.clock.setNow(toModelTimestamp(now));
  for (const [index, unit] of model.units.entries()) {
    const unitId = unitIds[index];
    expect(await scenario.getPersonHours(unitId)).toBeCloseTo(sumPersonMinutes(unit, now) / 60, 6);
    expect(await scenario.getDeployedMinutes(unitId)).toBe(sumDeployedMinutes(unit, now));
    const { statusPeriods, strengthPeriods } = await scenario.getUnitHistory(unitId);
    const negativePeriods = [...statusPeriods, ...strengthPeriods].filter(
      ({ start, end }) => Date.parse(end) < Date.parse(start),
    );
    expect(negativePeriods).toEqual([]);
  }
}

test('random command sequences agree with the model @req:task-assignment @req:strength-totals @req:hash-chain', async () => {
  const acceptedNames = new Set();
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    const scenario = await createUnitScenario();
    const state = createRunState();
    for (const step of steps.flat()) {
      const outcome = await runStep(scenario, state, step);
      if (outcome === 'accepted') acceptedNames.add(step.name);
      // Whatever the clock did, only a typed time can be refused.
      if (step.backdatingMinutes === 0) expect(outcome).not.toMatch(/^time_/);
      await expectTotalsToMatch(scenario, state);
      await expectAssignmentsToMatch(scenario, state);
    }
    await expectHistoriesToMatch(scenario, state);
    expect((await scenario.verifyChain()).chainBreak).toBeNull();
  });

  // Shrinking opens a database for each attempt and takes minutes; remove `endOnFailure` to minimize a failure.
  await fc.assert(property, { seed: 20250314, numRuns: 25, endOnFailure: true });
  expect(acceptedNames).toEqual(new Set(OPERATION_NAMES));
});
