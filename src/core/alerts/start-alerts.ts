import { Mutex } from 'async-mutex';
import { planNotifications } from '../../domain/alerts/plan-notifications';
import { alertMessages } from '../../i18n/alert-messages';
import { getLanguage, type CoreContext } from '../context';
import type { LocalNotification, NotificationScheduler } from '../ports/notification-scheduler';
import { DEADLINE_TABLES } from './list-deadlines';
import { loadDeadlines } from './load-deadlines';

const ID_PREFIX = 'alert-';

/** An id covers everything that scheduling depends on, so an equal id needs no native call. */
async function buildNotifications(context: CoreContext): Promise<LocalNotification[]> {
  const { isGranted, isExact } = await context.ports.notificationScheduler.getPermission();
  if (!isGranted) return [];
  const language = getLanguage(context);
  const now = context.ports.clock.getNow();
  const deadlines = await loadDeadlines(context);
  return planNotifications(deadlines, now).map(({ kind, triggerMs }) => ({
    ...alertMessages[language].notifications[kind],
    id: ID_PREFIX + [kind, triggerMs, language, isExact ? 'exact' : 'inexact'].join('-'),
    triggerAt: new Date(triggerMs),
  }));
}

/** Cancels first, so that the number of pending notifications never exceeds the plan's. */
async function applyDifference(
  scheduler: NotificationScheduler,
  scheduledIds: readonly string[],
  notifications: readonly LocalNotification[],
): Promise<string[]> {
  const plannedIds = notifications.map(({ id }) => id);
  for (const id of scheduledIds) {
    if (id.startsWith(ID_PREFIX) && !plannedIds.includes(id)) await scheduler.cancelNotification(id);
  }
  for (const notification of notifications) {
    if (!scheduledIds.includes(notification.id)) await scheduler.scheduleNotification(notification);
  }
  return plannedIds;
}

/**
 * Keeps the system's local notifications synchronized with the deadlines. Returns the function that stops the service;
 * the notifications stay scheduled, so that they arrive while the app is locked.
 */
export function startAlerts(context: CoreContext): () => void {
  const { notificationScheduler, appStateSource } = context.ports;
  const mutex = new Mutex();
  let scheduledIds: string[] | null = null;
  let isUpdateQueued = false;

  async function updateSchedule(): Promise<void> {
    isUpdateQueued = false;
    try {
      const notifications = await buildNotifications(context);
      scheduledIds ??= await notificationScheduler.listScheduledIds();
      scheduledIds = await applyDifference(notificationScheduler, scheduledIds, notifications);
    } catch {
      // The in-app alert does not depend on notifications. The next update starts from the system's list.
      scheduledIds = null;
    }
  }

  function queueUpdate(): void {
    if (isUpdateQueued) return;
    isUpdateQueued = true;
    // As tracked work, an update finishes before a lock closes the database.
    void context.trackWork(() => mutex.runExclusive(updateSchedule));
  }

  const unsubscribeFromAppState = appStateSource.subscribe(queueUpdate);
  const unsubscribeFromChanges = context.changes.subscribe((tables) => {
    if (tables.some((table) => table === 'device_values' || DEADLINE_TABLES.includes(table))) queueUpdate();
  });
  queueUpdate();
  return () => {
    unsubscribeFromAppState();
    // A command that is still running when the app locks can move a deadline.
    void context.waitUntilIdle().then(unsubscribeFromChanges, unsubscribeFromChanges);
  };
}
