import { MINUTE_MS } from '../time/timestamp';
import { ALERT_KINDS, type AlertKind, type Deadlines, type TaskDeadline } from './deadlines';

export interface Alert {
  key: string;
  kind: AlertKind;
  deploymentId: string;
  deploymentName: string;
  /** The number of units or tasks that are due, or 1 for a report. */
  dueCount: number;
  tasks: TaskDeadline['task'][];
}

interface DueAlert extends Alert {
  /** Identifies each deadline that has passed. */
  deadlineIds: string[];
}

/** By alert key: when the user snoozed the alert, in epoch milliseconds, and the deadlines that it covered then. */
export type Snoozes = Readonly<Record<string, { snoozedMs: number; deadlineIds: string[] }>>;

const SNOOZE_DURATIONS_MS: Record<AlertKind, number> = {
  report: 5 * MINUTE_MS,
  deployment_time: 30 * MINUTE_MS,
  departure: 5 * MINUTE_MS,
  request: 30 * MINUTE_MS,
  request_match: Infinity,
};

function listDeadlinesOfKind(
  { reportDueMs, unitDueMs, unitNumbers, taskDeadlines }: Deadlines,
  kind: AlertKind,
): { id: string; dueMs: number; task?: TaskDeadline['task'] }[] {
  if (kind === 'report') return [{ id: `0 ${reportDueMs}`, dueMs: reportDueMs }];
  if (kind === 'deployment_time')
    return unitDueMs.map((dueMs, index) => ({ id: `${unitNumbers[index]} ${dueMs}`, dueMs }));
  return taskDeadlines.filter((deadline) => deadline.kind === kind);
}

/** The alerts that are due at `now`, including snoozed ones. */
export function listDueAlerts(allDeadlines: readonly Deadlines[], now: Date): DueAlert[] {
  return allDeadlines.flatMap((deadlines) =>
    ALERT_KINDS.flatMap((kind) => {
      const { deploymentId, deploymentName } = deadlines;
      const dueDeadlines = listDeadlinesOfKind(deadlines, kind).filter(({ dueMs }) => dueMs <= now.getTime());
      if (dueDeadlines.length === 0) return [];
      const tasks = [
        ...new Map(dueDeadlines.flatMap(({ task }) => (task ? [[task.id, task]] : []))).values(),
      ];
      return {
        key: `${kind}:${deploymentId}`,
        kind,
        deploymentId,
        deploymentName,
        dueCount: tasks.length || dueDeadlines.length,
        tasks,
        deadlineIds: dueDeadlines.map(({ id }) => id),
      };
    }),
  );
}

/**
 * A snoozed alert is active again after its snooze period, when another deadline has passed, or when the clock is set
 * back.
 */
export function listActiveAlerts(allDeadlines: readonly Deadlines[], snoozes: Snoozes, now: Date): Alert[] {
  return listDueAlerts(allDeadlines, now).flatMap(({ deadlineIds, ...alert }) => {
    const snooze = snoozes[alert.key];
    const elapsedMs = now.getTime() - (snooze?.snoozedMs ?? -Infinity);
    if (elapsedMs < 0 || elapsedMs >= SNOOZE_DURATIONS_MS[alert.kind]) return alert;
    const snoozedIds = new Set(snooze?.deadlineIds);
    return deadlineIds.every((id) => snoozedIds.has(id)) ? [] : alert;
  });
}
