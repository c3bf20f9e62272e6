export type AlertKind = 'report' | 'deployment_time';

/** When the alerts of one deployment fall due, in epoch milliseconds. */
export interface Deadlines {
  deploymentId: string;
  deploymentName: string;
  reportDueMs: number;
  reportIntervalMs: number;
  /** For each deployed unit, the time at which it reaches the deployment-time warning. Ascending. */
  unitDueMs: number[];
}
