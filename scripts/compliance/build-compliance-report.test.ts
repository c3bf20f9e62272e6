import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../test/support/test-context';
import { buildComplianceReport } from './build-compliance-report';
import { computeProjectHash, PLAYWRIGHT_REPORT_PATH, saveTestRun } from './test-results';

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Runs the real Playwright runner on a small project. */
function runAcceptanceTests(projectDirectory, expectedTotal) {
  mkdirSync(path.join(projectDirectory, 'test'), { recursive: true });
  writeFileSync(
    path.join(projectDirectory, 'test/totals.spec.js'),
    `const { test, expect } = require(${JSON.stringify(resolveModule('@playwright/test'))});
     test('acceptance 2: totals', () => expect(9 + 4).toBe(${expectedTotal}));
     test('unlocks @req:biometrics @req:app-lock', () => expect(1).toBe(1));`,
  );
  spawnSync(
    process.execPath,
    [resolveModule('@playwright/test/cli'), 'test', '--reporter=json', '--workers=1'],
    {
      cwd: projectDirectory,
      env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: PLAYWRIGHT_REPORT_PATH },
    },
  );
  saveTestRun(projectDirectory, computeProjectHash(projectDirectory));
  return buildComplianceReport(projectDirectory);
}

const getStatuses = (report) => Object.fromEntries(report.requirements.map(({ id, status }) => [id, status]));

test('statuses follow the real test results and the source @req:compliance-report', () => {
  const projectDirectory = createTemporaryDirectory();
  expect(new Set(Object.values(getStatuses(buildComplianceReport(projectDirectory))))).toEqual(
    new Set(['not_run']),
  );

  const passingReport = runAcceptanceTests(projectDirectory, 13);
  expect(getStatuses(passingReport)).toMatchObject({
    'acceptance-1': 'missing',
    'acceptance-2': 'passed',
    'app-lock': 'passed',
    biometrics: 'not_verified_on_device',
  });

  const failingReport = runAcceptanceTests(projectDirectory, 14);
  expect(getStatuses(failingReport)).toEqual({ ...getStatuses(passingReport), 'acceptance-2': 'failed' });
  expect(failingReport.masterHash).not.toBe(passingReport.masterHash);

  writeFileSync(path.join(projectDirectory, 'index.ts'), '');
  expect(new Set(Object.values(getStatuses(buildComplianceReport(projectDirectory))))).toEqual(
    new Set(['not_run']),
  );
});
