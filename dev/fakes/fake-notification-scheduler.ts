import type { LocalNotification, NotificationScheduler } from '../../src/core/ports/notification-scheduler';

export interface FakeNotificationScheduler extends NotificationScheduler {
  readonly notificationsById: ReadonlyMap<string, LocalNotification>;
}

/** Records notifications and shows none. */
export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const notificationsById = new Map<string, LocalNotification>();
  return {
    notificationsById,
    getPermission: async () => ({ isGranted: true, isExact: true }),
    requestPermission: async () => undefined,
    requestExactAlarms: async () => undefined,
    scheduleNotification: async (notification) => void notificationsById.set(notification.id, notification),
    // A notification without `triggerAt` has been shown, so only a dismissal removes it.
    async cancelNotification(id) {
      if (notificationsById.get(id)?.triggerAt) notificationsById.delete(id);
    },
    async dismissNotification(id) {
      if (!notificationsById.get(id)?.triggerAt) notificationsById.delete(id);
    },
    listScheduledIds: async () => [...notificationsById.keys()],
  };
}
