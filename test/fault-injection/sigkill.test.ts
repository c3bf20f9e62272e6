import { build } from 'esbuild';
import fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { copyDataDirectory, prepareScenario, readStateAfterRestart } from './device-state';
import { hasJournal, SCENARIOS } from './scenarios';

const SCENARIO_NAMES = Object.keys(SCENARIOS);
const TIMED_KILL_COUNT = Math.ceil(Number(process.env.SIGKILL_COUNT ?? 0) / SCENARIO_NAMES.length);
/** With more than 100 units, each batch checkout writes several entries. */
const UNIT_COUNT = TIMED_KILL_COUNT > 0 ? 120 : 4;
const SEED = Number(process.env.SIGKILL_SEED ?? 20250314);
const BUNDLE_PATH = path.resolve('.cache/fault-injection/scenario-process.cjs');

// One bundle starts several times faster than the TypeScript sources.
beforeAll(() =>
  build({
    entryPoints: [path.join(import.meta.dirname, 'scenario-process.ts')],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    external: ['@signalapp/sqlcipher', 'playwright-core'],
  }).then(() => undefined),
);

/** Kills the process `delayMs` after its first step starts, or after its last step if that comes first. */
async function runAndKill(parameters, delayMs) {
  const { stepCount } = SCENARIOS[parameters.name];
  const child = spawn(process.execPath, [BUNDLE_PATH, JSON.stringify(parameters)], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const run = { events: [], acknowledgedCount: 0, durationMs: 0 };
  let startMs;
  let timer;
  child.stdout.on('data', (bytes) => {
    startMs ??= performance.now();
    run.durationMs = performance.now() - startMs;
    run.events.push(...bytes.toString());
    run.acknowledgedCount = run.events.filter((event) => event === '.').length - 1;
    if (run.acknowledgedCount === stepCount) child.kill('SIGKILL');
    else if (delayMs !== undefined) timer ??= setTimeout(() => child.kill('SIGKILL'), delayMs);
  });
  const [, signal] = await once(child, 'close');
  clearTimeout(timer);
  expect(signal).toBe('SIGKILL');
  return { ...run, isInterrupted: run.acknowledgedCount < stepCount };
}

/** Returns a function that runs the scenario on a fresh copy, kills it, and checks the state after a restart. */
async function createScenarioRunner(name) {
  const { seedDirectory, seedData, expectedStates } = await prepareScenario(SCENARIOS[name], UNIT_COUNT);
  return async ({ killPoint, delayMs } = {}) => {
    const dataDirectory = copyDataDirectory(seedDirectory);
    const run = await runAndKill({ name, dataDirectory, seedData, killPoint }, delayMs);
    const allowedStates = expectedStates.slice(run.acknowledgedCount, run.acknowledgedCount + 2);
    expect(allowedStates).toContainEqual(await readStateAfterRestart(dataDirectory));
    return { ...run, hasJournal: hasJournal(dataDirectory) };
  };
}

function sampleValues(arbitrary, name, numRuns) {
  return fc.sample(fc.noBias(arbitrary), { seed: SEED + SCENARIO_NAMES.indexOf(name), numRuns });
}

test.each(SCENARIO_NAMES)(
  'SIGKILL during %s keeps acknowledged steps, applies no partial step and breaks no chain',
  { timeout: 600_000 },
  async (name) => {
    const runScenario = await createScenarioRunner(name);
    const { events } = await runScenario();
    const writesDatabase = name !== 'PIN change';
    const event = writesDatabase ? 't' : 's';
    const eventCount = events.filter((candidate) => candidate === event).length;
    const [index] = sampleValues(fc.nat(eventCount - 1), name, 1);

    expect(await runScenario({ killPoint: { event, index } })).toMatchObject({
      isInterrupted: true,
      hasJournal: writesDatabase,
    });
  },
);

// Unlike a kill between two calls, these can hit a COMMIT or a VACUUM while it writes.
test.runIf(TIMED_KILL_COUNT > 0).each(SCENARIO_NAMES)(
  'SIGKILL at random times during %s leaves a consistent state',
  { timeout: 600_000 },
  async (name) => {
    const runScenario = await createScenarioRunner(name);
    let { durationMs } = await runScenario();
    let interruptedCount = 0;
    // The surplus replaces kills that arrive after the last step. Such a run measures the duration again.
    for (const delayPermille of sampleValues(fc.nat(999), name, 4 * TIMED_KILL_COUNT)) {
      const run = await runScenario({ delayMs: (durationMs * delayPermille) / 1000 });
      if (!run.isInterrupted) durationMs = run.durationMs;
      else if (++interruptedCount === TIMED_KILL_COUNT) break;
    }
    expect(interruptedCount).toBe(TIMED_KILL_COUNT);
  },
);
