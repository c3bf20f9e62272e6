import { HOUR_MS, MINUTE_MS } from '../time/timestamp';
import type { AlertKind, Deadlines } from './deadlines';

type NotificationKind = Exclude<AlertKind, 'request_match'>;

interface PlannedNotification {
  kind: NotificationKind;
  triggerMs: number;
}

/** iOS keeps 64 pending notifications per app. The remaining 4 are reserved for the app's other notifications. */
const MAX_NOTIFICATION_COUNT = 60;
/** The limit for `departure` and for `request`. The repeating kinds share the remaining capacity. */
const MAX_TASK_COUNT_PER_KIND = 15;
const REPORT_REMINDER_DELAYS_MS = [5 * MINUTE_MS, 15 * MINUTE_MS];
const DEPLOYMENT_TIME_REPEAT_MS = HOUR_MS;

/** The upcoming times of the series that starts at `firstMs`. */
function listRepetitions(firstMs: number, periodMs: number, nowMs: number): number[] {
  const elapsedPeriodCount = Math.max(0, Math.floor((nowMs - firstMs) / periodMs) + 1);
  return Array.from(
    { length: MAX_NOTIFICATION_COUNT / 2 },
    (_, index) => firstMs + (elapsedPeriodCount + index) * periodMs,
  );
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
  function planNotificationsOfKind(
    kind: NotificationKind,
    maxCount: number,
    listTimes: typeof listReportTimes,
  ): PlannedNotification[] {
    return [...new Set(allDeadlines.flatMap((deadlines) => listTimes(deadlines, nowMs)))]
      .filter((triggerMs) => triggerMs > nowMs)
      .sort((first, second) => first - second)
      .slice(0, maxCount)
      .map((triggerMs) => ({ kind, triggerMs }));
  }
  const taskNotifications = (['departure', 'request'] as const).flatMap((kind) =>
    planNotificationsOfKind(kind, MAX_TASK_COUNT_PER_KIND, ({ taskDeadlines }) =>
      taskDeadlines.filter((deadline) => deadline.kind === kind).map(({ dueMs }) => dueMs),
    ),
  );
  const repeatCount = Math.floor((MAX_NOTIFICATION_COUNT - taskNotifications.length) / 2);
  return [
    ...taskNotifications,
    ...planNotificationsOfKind('report', repeatCount, listReportTimes),
    ...planNotificationsOfKind('deployment_time', repeatCount, listDeploymentTimeWarnings),
  ];
}
