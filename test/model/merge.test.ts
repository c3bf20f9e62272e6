import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeAndListConflicts, setUpSpareDevice } from '../support/diverged-devices';
import { COMMAND_NAMES, createSequenceArbitrary, SETUP_STEPS } from './step-arbitraries';
import { createRunState, describeUnits, runStep } from './step-runner';

/** A merge lists their entries as conflicts. */
const UNMERGED_NAME_PATTERN = /^correct|joinUnits|changeCrew|relieveUnit|reopenTask/;

test('merging a random command sequence reproduces it on a device that changed nothing', async () => {
  const names = [...COMMAND_NAMES.filter((name) => !UNMERGED_NAME_PATTERN.test(name)), 'revertEntries'];
  for (const steps of fc.sample(createSequenceArbitrary(names, 50), { seed: 20250314, numRuns: 4 })) {
    const state = createRunState();
    const { first, spare } = await setUpSpareDevice(async (device) => {
      for (const step of SETUP_STEPS) await runStep(device, state, step);
    });
    state.lastSeqs = [];
    for (const step of steps) await runStep(first, state, step);

    expect(await mergeAndListConflicts(first, spare)).toEqual([]);
    expect(await describeUnits(spare)).toEqual(await describeUnits(first));
    expect(await spare.listTasks({ state: 'open' })).toHaveLength(
      (await first.listTasks({ state: 'open' })).length,
    );
    expect((await spare.verifyChain()).chainBreak).toBeNull();
  }
});
