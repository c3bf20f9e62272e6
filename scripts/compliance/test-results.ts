import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { TestResult } from '../../src/domain/compliance/compliance-report';
import { toTimestamp } from '../../src/domain/time/timestamp';
import { computeSourceHash } from '../source-hash';

export const VITEST_REPORT_PATH = '.cache/vitest-results.json';
export const PLAYWRIGHT_REPORT_PATH = '.cache/playwright-results.json';
const TEST_RUN_PATH = 'test-results/test-run.json';
const SOURCE_PATHS = [
  'app.json',
  'assets',
  'dev',
  'index.ts',
  'metro.config.js',
  'package-lock.json',
  'plugins',
  'scripts',
  'src',
  'test',
];

export interface TestRun {
  sourceHash: string;
  testedAt: string;
  results: TestResult[];
}

interface VitestReport {
  testResults: { name: string; assertionResults: { fullName: string; status: string }[] }[];
}

export function computeProjectHash(projectDirectory: string): string {
  return computeSourceHash(projectDirectory, SOURCE_PATHS);
}

function readJsonFile<Value>(projectDirectory: string, relativePath: string): Value | null {
  const filePath = path.join(projectDirectory, relativePath);
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : null;
}

function listVitestResults(projectDirectory: string): TestResult[] {
  const report = readJsonFile<VitestReport>(projectDirectory, VITEST_REPORT_PATH);
  return (report?.testResults ?? []).flatMap(({ name, assertionResults }) =>
    assertionResults.map(({ fullName, status }) => ({
      file: path.basename(name),
      title: fullName,
      status: status === 'passed' || status === 'failed' ? status : 'skipped',
    })),
  );
}

const STATUS_BY_PLAYWRIGHT_OUTCOME = {
  expected: 'passed',
  unexpected: 'failed',
  flaky: 'failed',
  skipped: 'skipped',
} as const;

function listPlaywrightResults(suites: readonly JSONReportSuite[] = []): TestResult[] {
  return suites.flatMap((suite) => [
    ...suite.specs.flatMap(({ file, title, tests }) =>
      tests.map(({ status }) => ({
        file: path.basename(file),
        title,
        status: STATUS_BY_PLAYWRIGHT_OUTCOME[status],
      })),
    ),
    ...listPlaywrightResults(suite.suites),
  ]);
}

/** Merges the runners' JSON reports. `sourceHash` is that of the source on which they ran. */
export function saveTestRun(projectDirectory: string, sourceHash: string): TestRun {
  const playwrightReport = readJsonFile<JSONReport>(projectDirectory, PLAYWRIGHT_REPORT_PATH);
  const results = [
    ...listVitestResults(projectDirectory),
    ...listPlaywrightResults(playwrightReport?.suites),
  ];
  const testRun = { sourceHash, testedAt: toTimestamp(new Date()), results };
  const filePath = path.join(projectDirectory, TEST_RUN_PATH);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(testRun, null, 2));
  return testRun;
}

export function loadTestRun(projectDirectory: string): TestRun | null {
  return readJsonFile(projectDirectory, TEST_RUN_PATH);
}
