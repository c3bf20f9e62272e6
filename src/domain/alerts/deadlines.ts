/** In the order in which they are shown. */
export const ALERT_KINDS = ['departure', 'report', 'deployment_time', 'request_match', 'request'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** Reserved units are due to leave, a unit is available for a request, or a request is due. */
export const TASK_ALERT_KINDS = ['departure', 'request_match', 'request'] as const;
export type TaskAlertKind = (typeof TASK_ALERT_KINDS)[number];

export interface TaskDeadline {
  kind: TaskAlertKind;
  task: { id: string; title: string };
  dueMs: number;
  /** Unique within its kind. */
  id: string;
}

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
  taskDeadlines: TaskDeadline[];
}
