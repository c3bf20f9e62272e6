import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { copyDataDirectory, prepareScenario, readStateAfterRestart } from './device-state';
import { interceptSecureStoreWrites, interceptStatements } from './intercept-calls';
import { createScenarioPorts, SCENARIOS, startDevice } from './scenarios';

const UNIT_COUNT = 4;

const stateByFileHash = new Map();

/** Most failures leave the files unchanged byte for byte, and need no further restart. */
async function readCachedState(dataDirectory) {
  const hash = createHash('sha256');
  for (const entry of readdirSync(dataDirectory, { recursive: true, withFileTypes: true }))
    if (entry.isFile()) hash.update(entry.name).update(readFileSync(path.join(entry.parentPath, entry.name)));
  const fileHash = hash.digest('hex');
  if (!stateByFileHash.has(fileHash))
    stateByFileHash.set(fileHash, await readStateAfterRestart(dataDirectory));
  return stateByFileHash.get(fileHash);
}

/** Fails the first call of the scenario's first step, then the second, and so on. Returns the number of calls. */
async function injectFailureAtEachCall(
  scenario,
  { seedDirectory, seedData, expectedStates },
  interceptCalls,
) {
  const [initialState, finalState] = expectedStates;
  let remainingCallCount = Infinity;
  let device = null;

  async function startInterceptedDevice() {
    const dataDirectory = copyDataDirectory(seedDirectory);
    const ports = createScenarioPorts(dataDirectory);
    const interceptedPorts = interceptCalls(ports, () => {
      if (remainingCallCount-- === 0) throw new Error('Injected failure');
    });
    const { lock, context } = await startDevice({ ...ports, ...interceptedPorts });
    onTestFinished(lock.lock);
    return { lock, context, dataDirectory, seedData };
  }

  for (let callIndex = 0; ; callIndex++) {
    // A device whose step was rolled back is used again, which shows that a retry works without a restart.
    device ??= await startInterceptedDevice();
    remainingCallCount = callIndex;
    const [{ status }] = await Promise.allSettled([scenario.runStep(device, 0)]);
    await device.lock.getState().context?.waitUntilIdle();
    const wasInjected = remainingCallCount < 0;
    remainingCallCount = Infinity;

    const state = await readCachedState(device.dataDirectory);
    const statesAfterFailure = scenario.mayFailAfterCommit ? [initialState, finalState] : [initialState];
    const isAcknowledged = status === 'fulfilled';
    expect(isAcknowledged ? [finalState] : statesAfterFailure, `callIndex=${callIndex}`).toContainEqual(
      state,
    );
    if (!wasInjected) {
      expect(isAcknowledged).toBe(true);
      return callIndex;
    }
    if (JSON.stringify(state) === JSON.stringify(finalState)) device = null;
  }
}

test.each(Object.keys(SCENARIOS))(
  '%s is atomic with a failure at each SQL statement and secure-store write',
  async (name) => {
    const scenario = SCENARIOS[name];
    const preparation = await prepareScenario({ ...scenario, stepCount: 1 }, UNIT_COUNT);
    const statementCount = await injectFailureAtEachCall(scenario, preparation, interceptStatements);
    const writeCount = await injectFailureAtEachCall(scenario, preparation, interceptSecureStoreWrites);
    expect(statementCount + writeCount).toBeGreaterThan(2);
  },
);
