import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeAndListConflicts, setUpSpareDevice } from '../support/diverged-devices';
import { sequenceArbitrary } from './step-arbitraries';
import { createRunState, runStep } from './step-runner';

/** The units that count, with their histories, and without the ids and numbers, which differ between devices. */
async function describeUnits(device) {
  const descriptions = [];
  for (const { id, status, prev_status, deployed_since, rest_until, task_id } of (
    await device.listUnits({ status: 'all' })
  ).units) {
    const { statusPeriods, strengthPeriods } = await device.getUnitHistory(id);
    descriptions.push({
      ...{ status, prev_status, deployed_since, rest_until },
      taskUnitCount: task_id && (await device.getTask(task_id)).unit_ids.length,
      statusPeriods: statusPeriods.map((period) => ({ ...period, taskId: period.taskId !== null })),
      strengthPeriods: strengthPeriods.map(({ start, end, strength }) => ({ start, end, strength })),
    });
  }
  return descriptions;
}

test('merging a random command sequence reproduces it on a device that changed nothing', async () => {
  const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
    const state = createRunState();
    const steps = sequence.flat().map((step) => ({ ...step, clockMinutes: Math.abs(step.clockMinutes) }));
    const commonSteps = steps.splice(0, Math.floor(steps.length / 3));
    const { first, spare } = await setUpSpareDevice(async (device) => {
      for (const step of commonSteps) await runStep(device, state, step);
    });
    // Undo is offered for seconds only, so it does not reach back before a backup.
    state.changes = [];
    for (const step of steps) await runStep(first, state, step);

    expect(await mergeAndListConflicts(first, spare)).toEqual([]);
    expect(await describeUnits(spare)).toEqual(await describeUnits(first));
    expect(await spare.listTasks({ state: 'open' })).toHaveLength(
      (await first.listTasks({ state: 'open' })).length,
    );
    expect((await spare.verifyChain()).chainBreak).toBeNull();
  });
  await fc.assert(property, { seed: 20250314, numRuns: 4, endOnFailure: true });
});
