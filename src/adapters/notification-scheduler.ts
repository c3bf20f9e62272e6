import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationScheduler } from '../core/ports/notification-scheduler';
import { resolveLanguage } from '../domain/language';
import { notificationChannelMessages } from '../i18n/notification-channel-messages';
import { localeSource } from './locale-source';

const CHANNEL_ID = 'alerts';
/** iOS truncates the date to seconds and throws if it has passed; Android then drops the notification. */
const MIN_LEAD_TIME_MS = 2000;

/** Android 13 shows the permission prompt only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: notificationChannelMessages[resolveLanguage(localeSource.getLanguageTag())].name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

function toTrigger(triggerAt: Date | null): Notifications.NotificationTriggerInput {
  if (triggerAt === null || triggerAt.getTime() < Date.now() + MIN_LEAD_TIME_MS)
    return { channelId: CHANNEL_ID };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: triggerAt,
    channelId: CHANNEL_ID,
    // Some vendors' battery policies defer every other kind of alarm by minutes.
    delivery: 'alarmClock',
  };
}

export function createNotificationScheduler(): NotificationScheduler {
  // By default a notification is discarded in the foreground, where the app can be showing its lock screen.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => ({
      isGranted: (await Notifications.getPermissionsAsync()).granted,
      isExact: (await Notifications.getExactAlarmPermissionsAsync()).granted,
    }),
    async requestPermission() {
      await ensureChannel();
      // After a denial the system shows no further prompt.
      const { canAskAgain } = await Notifications.getPermissionsAsync();
      await (canAskAgain ? Notifications.requestPermissionsAsync() : Linking.openSettings());
    },
    requestExactAlarms: async () => void (await Notifications.requestExactAlarmPermissionsAsync()),
    async scheduleNotification({ id, title, body, triggerAt }) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: toTrigger(triggerAt),
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    dismissNotification: Notifications.dismissNotificationAsync,
    listScheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  };
}
