import type { LocalizedText } from '../language';

export interface Requirement {
  /** A test is evidence for the requirement if its title contains `@req:` and this id. */
  id: string;
  /** The section of the specification. */
  source: 'features' | 'screens' | 'rules' | 'acceptance' | 'services';
  title: LocalizedText;
  /** It depends on a native module, which the tests replace with a stand-in. */
  needsDevice?: boolean;
  /** How and why the design departs from the specification. */
  deviation?: LocalizedText;
}

export interface TestResult {
  file: string;
  title: string;
  status: 'passed' | 'failed' | 'skipped';
}

export const REQUIREMENT_STATUSES = [
  'failed',
  'missing',
  'not_run',
  'not_verified_on_device',
  'passed',
] as const;
export type RequirementStatus = (typeof REQUIREMENT_STATUSES)[number];

export interface RequirementResult extends Requirement {
  status: RequirementStatus;
  evidence: TestResult[];
}

export interface ComplianceReport {
  version: string;
  /** Null outside a Git checkout. */
  commit: string | null;
  hasUncommittedChanges: boolean;
  sourceHash: string;
  /** Null if the tests have not run on this source. */
  testedAt: string | null;
  requirements: RequirementResult[];
  /** SHA-256 of the canonical JSON of all other fields. */
  masterHash: string;
}

export function countRequirements({ requirements }: ComplianceReport, status: RequirementStatus): number {
  return requirements.filter((requirement) => requirement.status === status).length;
}
