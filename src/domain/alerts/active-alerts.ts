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

/** By alert key: when the user postponed the alert, in epoch milliseconds. */
export type SnoozeTimes = Readonly<Record<string, number>>;

const REPORT_SNOOZE_MS = 5 * MINUTE_MS;
const DEPLOYMENT_TIME_SNOOZE_MS = 30 * MINUTE_MS;

/** A postponed alert returns after its snooze period, when another deadline passes, or when the clock is set back. */
export function listActiveAlerts(
  allDeadlines: readonly Deadlines[],
  snoozeTimes: SnoozeTimes,
  now: Date,
): Alert[] {
  const nowMs = now.getTime();
  return allDeadlines.flatMap(({ deploymentId, deploymentName, reportDueMs, unitDueMs }) => {
    function findAlert(kind: AlertKind, dueTimes: readonly number[], snoozeMs: number): Alert | null {
      const key = `${kind}:${deploymentId}`;
      const dueCount = dueTimes.findLastIndex((dueMs) => dueMs <= nowMs) + 1;
      const lastDueMs = dueTimes[dueCount - 1];
      if (lastDueMs === undefined) return null;
      const snoozedMs = snoozeTimes[key] ?? -Infinity;
      const isSnoozed = lastDueMs <= snoozedMs && snoozedMs <= nowMs && nowMs < snoozedMs + snoozeMs;
      return isSnoozed ? null : { key, kind, deploymentId, deploymentName, dueCount };
    }
    return [
      findAlert('report', [reportDueMs], REPORT_SNOOZE_MS),
      findAlert('deployment_time', unitDueMs, DEPLOYMENT_TIME_SNOOZE_MS),
    ].filter((alert) => alert !== null);
  });
}
