import type { ChainBreak, ChainHead } from '../log/log-entry';
import type { Organization } from '../organizations/organization';
import type { Timestamp } from '../time/timestamp';

export const BACKUP_KINDS = ['backup', 'transfer'] as const;
export type BackupKind = (typeof BACKUP_KINDS)[number];

type ChangingOutcome = 'added' | 'repaired' | 'extended';
export type RestoreOutcome = ChangingOutcome | 'anonymised' | 'equal' | 'older' | 'diverged';

/**
 * What merging an entry does. `duplicate_check_in` adds no unit, because this device has it; `similar_check_in` adds one
 * that it may have. A `conflict` was merged before, without some of its changes.
 */
export type MergeAction =
  | 'text'
  | 'change'
  | 'check_in'
  | 'duplicate_check_in'
  | 'similar_check_in'
  | 'merged'
  | 'conflict'
  | 'altered';

/** An entry of a diverged file that the device's log lacks. */
export interface ExtraEntry {
  seq: number;
  occurred_at: Timestamp;
  subject: string;
  /** Shortened. */
  text: string;
  mergeAction: MergeAction;
}

export interface Divergence {
  firstDifferingSeq: number;
  extraEntries: ExtraEntry[];
}

/** What a restore would do with one deployment of the file. */
export interface DeploymentPlan {
  deploymentId: string;
  /** Null if neither copy has a readable name. */
  name: string | null;
  outcome: RestoreOutcome;
  fileHead: ChainHead;
  deviceHead: ChainHead;
  fileBreak: ChainBreak | null;
  deviceBreak: ChainBreak | null;
  /** The organizations as the file's units recorded them. */
  organizations: Organization[];
  /** Set for the outcome `diverged`. */
  divergence: Divergence | null;
}

export function changesDeployment(
  plan: DeploymentPlan,
): plan is DeploymentPlan & { outcome: ChangingOutcome } {
  return plan.outcome === 'added' || plan.outcome === 'repaired' || plan.outcome === 'extended';
}

export function isMergeable({ mergeAction }: Pick<ExtraEntry, 'mergeAction'>): boolean {
  return !['merged', 'conflict', 'altered'].includes(mergeAction);
}
