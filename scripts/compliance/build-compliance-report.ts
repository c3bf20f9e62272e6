import canonicalize from 'canonicalize';
import { spawnSync } from 'node:child_process';
import { hash } from 'node:crypto';
import packageManifest from '../../package.json';
import type {
  ComplianceReport,
  Requirement,
  RequirementStatus,
  TestResult,
} from '../../src/domain/compliance/compliance-report';
import { normalizeSingleLine } from '../../src/domain/input/text';
import { REQUIREMENTS } from './requirements';
import { computeProjectHash, loadTestRun } from './test-results';

const TAG_PATTERN = / ?@req:([\w-]+)/g;

export function listRequirementIds({ title }: TestResult): string[] {
  const taggedIds = [...title.matchAll(TAG_PATTERN)].map(([, id = '']) => id);
  const acceptanceNumber = /\bacceptance (\d+):/.exec(title)?.[1];
  return acceptanceNumber ? [`acceptance-${acceptanceNumber}`, ...taggedIds] : taggedIds;
}

function getStatus(requirement: Requirement, evidence: readonly TestResult[]): RequirementStatus {
  if (evidence.length === 0) return 'missing';
  if (evidence.some(({ status }) => status === 'failed')) return 'failed';
  if (evidence.some(({ status }) => status === 'skipped')) return 'not_run';
  return requirement.needsDevice ? 'not_verified_on_device' : 'passed';
}

function runGit(projectDirectory: string, ...gitArguments: string[]): string {
  return spawnSync('git', gitArguments, { cwd: projectDirectory, encoding: 'utf8' }).stdout?.trim() ?? '';
}

/** Test results count only if they were saved for exactly this source. */
export function buildComplianceReport(projectDirectory: string): ComplianceReport {
  const sourceHash = computeProjectHash(projectDirectory);
  const savedRun = loadTestRun(projectDirectory);
  const testRun = savedRun?.sourceHash === sourceHash ? savedRun : null;
  const report = {
    version: packageManifest.version,
    commit: process.env.EAS_BUILD_GIT_COMMIT_HASH || runGit(projectDirectory, 'rev-parse', 'HEAD') || null,
    hasUncommittedChanges: runGit(projectDirectory, 'status', '--porcelain') !== '',
    sourceHash,
    testedAt: testRun?.testedAt ?? null,
    requirements: REQUIREMENTS.map((requirement) => {
      const evidence = (testRun?.results ?? [])
        .filter((result) => listRequirementIds(result).includes(requirement.id))
        .map((result) => ({ ...result, title: normalizeSingleLine(result.title.replace(TAG_PATTERN, '')) }));
      return { ...requirement, evidence, status: testRun ? getStatus(requirement, evidence) : 'not_run' };
    }),
  };
  return { ...report, masterHash: hash('sha256', canonicalize(report) as string) };
}
