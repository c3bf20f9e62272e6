import { HOUR_MS, MINUTE_MS } from '../time/timestamp';
import type { AlertKind, Deadlines } from './deadlines';

interface PlannedNotification {
  kind: AlertKind;
  triggerMs: number;
}

/** iOS keeps 64 pending notifications per app. Two kinds of 30 leave room for the app's other notifications. */
const MAX_COUNT_PER_KIND = 30;
const REPORT_REMINDER_DELAYS_MS = [5 * MINUTE_MS, 15 * MINUTE_MS];
const DEPLOYMENT_TIME_REPEAT_MS = HOUR_MS;

/** The upcoming times of the series that starts at `firstMs`. */
function listRepetitions(firstMs: number, periodMs: number, nowMs: number): number[] {
  const passedCount = Math.max(0, Math.floor((nowMs - firstMs) / periodMs) + 1);
  return Array.from({ length: MAX_COUNT_PER_KIND }, (_, index) => firstMs + (passedCount + index) * periodMs);
}

function listReportTimes({ reportDueMs, reportIntervalMs }: Deadlines, nowMs: number): number[] {
  const reminderTimes = REPORT_REMINDER_DELAYS_MS.filter((delayMs) => delayMs < reportIntervalMs).map(
    (delayMs) => reportDueMs + delayMs,
  );
  return [...reminderTimes, ...listRepetitions(reportDueMs, reportIntervalMs, nowMs)];
}

/** Units that reach the limit in the same minute share a notification. */
function listDeploymentTimeWarnings({ unitDueMs }: Deadlines, nowMs: number): number[] {
  const lastTimeByMinute = new Map(unitDueMs.map((dueMs) => [Math.floor(dueMs / MINUTE_MS), dueMs]));
  const [firstMs, ...laterTimes] = lastTimeByMinute.values();
  if (firstMs === undefined) return [];
  return [...laterTimes, ...listRepetitions(firstMs, DEPLOYMENT_TIME_REPEAT_MS, nowMs)];
}

/** A locked app cannot read its deadlines, so the repetitions are planned in advance. */
export function planNotifications(allDeadlines: readonly Deadlines[], now: Date): PlannedNotification[] {
  const nowMs = now.getTime();
  const planKind = (kind: AlertKind, listTimes: typeof listReportTimes): PlannedNotification[] =>
    [...new Set(allDeadlines.flatMap((deadlines) => listTimes(deadlines, nowMs)))]
      .filter((triggerMs) => triggerMs > nowMs)
      .sort((first, second) => first - second)
      .slice(0, MAX_COUNT_PER_KIND)
      .map((triggerMs) => ({ kind, triggerMs }));
  return [...planKind('report', listReportTimes), ...planKind('deployment_time', listDeploymentTimeWarnings)];
}
