import { Semaphore } from 'async-mutex';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { buildComplianceReport, listRequirementIds } from './compliance/build-compliance-report';
import {
  computeProjectHash,
  PLAYWRIGHT_REPORT_PATH,
  saveTestRun,
  VITEST_REPORT_PATH,
  type TestRun,
} from './compliance/test-results';

const STATIC_CHECKS = [
  'eslint . --max-warnings 0',
  'tsc',
  'prettier --check .',
  'depcruise index.ts src dev scripts',
  'knip',
];
const TEST_RUNNERS = [
  `vitest run --reporter default --reporter json --outputFile.json ${VITEST_REPORT_PATH}`,
  'playwright test',
];

/** Returns `command` as a failure if it exits with a status other than 0. */
async function runCheck(command: string): Promise<string[]> {
  const startTime = performance.now();
  const [exitCode] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit');
  console.log(
    `${exitCode === 0 ? 'ok' : 'FAILED'} in ${Math.round((performance.now() - startTime) / 1000)} s: ${command}`,
  );
  return exitCode === 0 ? [] : [command];
}

function listTagFailures({ results }: TestRun): string[] {
  const { requirements } = buildComplianceReport('.');
  const unknownIds = results
    .flatMap(listRequirementIds)
    .filter((taggedId) => !requirements.some(({ id }) => id === taggedId));
  return [
    ...unknownIds.map((id) => `a test is tagged with the unknown requirement "${id}"`),
    ...requirements
      .filter(({ status }) => status === 'missing')
      .map(({ id }) => `the requirement "${id}" has no test`),
  ];
}

/** Runs every check even after a failure, so that the saved results are complete. */
async function runChecks(): Promise<void> {
  const sourceHash = computeProjectHash('.');
  for (const reportPath of [VITEST_REPORT_PATH, PLAYWRIGHT_REPORT_PATH]) rmSync(reportPath, { force: true });
  const failures = await runCheck('npm run --silent generate');
  const semaphore = new Semaphore(availableParallelism());
  failures.push(
    ...(
      await Promise.all(STATIC_CHECKS.map((command) => semaphore.runExclusive(() => runCheck(command))))
    ).flat(),
  );
  for (const command of TEST_RUNNERS) failures.push(...(await runCheck(command)));

  const testRun = saveTestRun('.', sourceHash);
  failures.push(...listTagFailures(testRun));
  for (const failure of failures) console.error(`FAILED: ${failure}`);
  const statusCounts = ['passed', 'failed', 'skipped'].map(
    (status) => `${testRun.results.filter((result) => result.status === status).length} ${status}`,
  );
  console.log(statusCounts.join(', '));
  process.exitCode = failures.length === 0 ? 0 : 1;
}

void runChecks();
