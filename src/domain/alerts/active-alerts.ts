import { MINUTE_MS } from '../time/timestamp';
import type { AlertKind, Deadlines } from './deadlines';

export interface Alert {
  key: string;
  kind: AlertKind;
  deploymentId: string;
  deploymentName: string;
  /** The number of deadlines that have passed: overdue units, or 1 for a report. */
  dueCount: number;
}

interface DueAlert extends Alert {
  /** Identifies each deadline that has passed. */
  deadlineIds: string[];
}

/** By alert key: when the user postponed the alert, in epoch milliseconds, and the deadlines that it covered then. */
export type Snoozes = Readonly<Record<string, { snoozedMs: number; deadlineIds: string[] }>>;

const SNOOZE_DURATIONS_MS: Record<AlertKind, number> = {
  report: 5 * MINUTE_MS,
  deployment_time: 30 * MINUTE_MS,
};

/** Includes the postponed ones. */
export function listDueAlerts(allDeadlines: readonly Deadlines[], now: Date): DueAlert[] {
  return allDeadlines.flatMap(({ deploymentId, deploymentName, reportDueMs, unitDueMs, unitNumbers }) => {
    function findAlert(
      kind: AlertKind,
      dueTimes: readonly number[],
      numbers: readonly number[],
    ): DueAlert | [] {
      const deadlineIds = dueTimes
        .filter((dueMs) => dueMs <= now.getTime())
        .map((dueMs, index) => `${numbers[index]} ${dueMs}`);
      const dueCount = deadlineIds.length;
      return dueCount > 0
        ? { key: `${kind}:${deploymentId}`, kind, deploymentId, deploymentName, dueCount, deadlineIds }
        : [];
    }
    return [
      findAlert('report', [reportDueMs], [0]),
      findAlert('deployment_time', unitDueMs, unitNumbers),
    ].flat();
  });
}

/** A postponed alert returns after its snooze period, when another deadline has passed, or when the clock is set back. */
export function listActiveAlerts(allDeadlines: readonly Deadlines[], snoozes: Snoozes, now: Date): Alert[] {
  return listDueAlerts(allDeadlines, now).flatMap(({ deadlineIds, ...alert }) => {
    const snooze = snoozes[alert.key];
    const elapsedMs = now.getTime() - (snooze?.snoozedMs ?? -Infinity);
    if (elapsedMs < 0 || elapsedMs >= SNOOZE_DURATIONS_MS[alert.kind]) return alert;
    const snoozedIds = new Set(snooze?.deadlineIds);
    return deadlineIds.every((id) => snoozedIds.has(id)) ? [] : alert;
  });
}
