/** The OS shows it on the lock screen, so it must hold no personal data. */
export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Null shows it at once. */
  triggerAt: Date | null;
}

export interface NotificationPermission {
  isGranted: boolean;
  /** False where Android may delay alarms because the exact-alarm permission is missing. */
  isExact: boolean;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Opens the system settings on Android; a no-op elsewhere. */
  requestExactAlarms(): Promise<void>;
  /** Replaces a scheduled notification with the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes a notification that is still scheduled. */
  cancelNotification(id: string): Promise<void>;
  /** Removes a notification that has been shown. */
  dismissNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
}
