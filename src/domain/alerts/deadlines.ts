export type AlertKind = 'report' | 'deployment_time';

/** When the alerts of one deployment fall due, in epoch milliseconds. */
export interface Deadlines {
  deploymentId: string;
  deploymentName: string;
  reportDueMs: number;
  reportIntervalMs: number;
  /** For each deployed unit without a relief, its task's planned end, or else its deployment-time warning. Ascending. */
  unitDueMs: number[];
  /** In the order of `unitDueMs`. */
  unitNumbers: number[];
}
