import { build } from 'esbuild';
import fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { copyDataDirectory, prepareScenario, readStateAfterRestart } from './device-state';
import { SCENARIOS } from './scenarios';

const SCENARIO_NAMES = Object.keys(SCENARIOS);
const IS_FULL_RUN = process.env.SIGKILL_COUNT !== undefined;
const KILL_COUNT_PER_SCENARIO = IS_FULL_RUN
  ? Math.ceil(Number(process.env.SIGKILL_COUNT) / SCENARIO_NAMES.length)
  : 1;
/** With more than 100 units, each batch checkout writes several entries. */
const UNIT_COUNT = IS_FULL_RUN ? 120 : 4;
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
  let acknowledgedCount = -1;
  let startMs;
  let durationMs;
  let timer;
  child.stdout.on('data', (bytes) => {
    startMs ??= performance.now();
    durationMs = performance.now() - startMs;
    acknowledgedCount += bytes.length;
    if (acknowledgedCount === stepCount) child.kill('SIGKILL');
    else if (delayMs !== undefined) timer ??= setTimeout(() => child.kill('SIGKILL'), delayMs);
  });
  const [, signal] = await once(child, 'close');
  clearTimeout(timer);
  expect(signal).toBe('SIGKILL');
  return { acknowledgedCount, durationMs };
}

test.each(SCENARIO_NAMES)(
  'SIGKILL during %s loses nothing acknowledged, applies nothing by half and raises no alarm',
  { timeout: 600_000 },
  async (name) => {
    const { seedDirectory, seedData, expectedStates } = await prepareScenario(SCENARIOS[name], UNIT_COUNT);
    // The surplus replaces kills that arrive after the last step. Such a run, like the first, measures the duration.
    const delayPermilles = fc.sample(fc.noBias(fc.nat(999)), {
      seed: SEED + SCENARIO_NAMES.indexOf(name),
      numRuns: 4 * KILL_COUNT_PER_SCENARIO,
    });
    const counts = { interruptedCount: 0, hotJournalCount: 0 };
    let durationMs;

    for (const delayPermille of delayPermilles) {
      const dataDirectory = copyDataDirectory(seedDirectory);
      const run = await runAndKill(
        { name, dataDirectory, seedData },
        durationMs && (durationMs * delayPermille) / 1000,
      );
      const allowedStates = expectedStates.slice(run.acknowledgedCount, run.acknowledgedCount + 2);
      expect(allowedStates).toContainEqual(await readStateAfterRestart(dataDirectory));
      if (readdirSync(dataDirectory).some((fileName) => fileName.endsWith('-journal')))
        counts.hotJournalCount++;
      if (allowedStates.length === 1) durationMs = run.durationMs;
      else if (++counts.interruptedCount === KILL_COUNT_PER_SCENARIO) break;
    }
    if (!IS_FULL_RUN) return;
    console.info(name, counts);
    expect(counts.interruptedCount).toBe(KILL_COUNT_PER_SCENARIO);
  },
);
