import type { ChainBreak, ChainHead } from '../log/log-entry';
import type { Organization } from '../organizations/organization';

export const BACKUP_KINDS = ['backup', 'transfer'] as const;
export type BackupKind = (typeof BACKUP_KINDS)[number];

type ChangingOutcome = 'added' | 'repaired' | 'extended';
export type RestoreOutcome = ChangingOutcome | 'anonymised' | 'equal' | 'older' | 'diverged';

/** The planned outcome of a restore for one deployment of the file. */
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
  firstDifferingSeq: number | null;
}

export function changesDeployment(
  plan: DeploymentPlan,
): plan is DeploymentPlan & { outcome: ChangingOutcome } {
  return plan.outcome === 'added' || plan.outcome === 'repaired' || plan.outcome === 'extended';
}
