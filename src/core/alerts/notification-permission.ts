import type { CoreContext } from '../context';
import { defineDeviceValue } from '../device-values/device-values';
import { saveDeviceValue } from '../device-values/save-device-value';
import type { NotificationPermission } from '../ports/notification-scheduler';

export interface NotificationStatus extends NotificationPermission {
  /** True once the user has answered the app's offer, either way. */
  isOfferAnswered: boolean;
}

const isOfferAnsweredValue = defineDeviceValue<boolean>('is_notification_offer_answered');

export async function getNotificationStatus(context: CoreContext): Promise<NotificationStatus> {
  return {
    ...(await context.ports.notificationScheduler.getPermission()),
    isOfferAnswered: (await isOfferAnsweredValue.read(context.database)) ?? false,
  };
}

/** The change event also makes `startAlerts` read the permission again. */
export function setOfferAnswered(context: CoreContext, isAnswered: boolean): Promise<void> {
  return saveDeviceValue(context, isOfferAnsweredValue, isAnswered);
}

/** Requests the notification permission or, if it is granted, Android's exact alarms. */
export async function requestNotificationPermission(context: CoreContext): Promise<void> {
  const scheduler = context.ports.notificationScheduler;
  const { isGranted: wasGranted } = await scheduler.getPermission();
  await (wasGranted ? scheduler.requestExactAlarms() : scheduler.requestPermission());
  const { isGranted, isExact } = await scheduler.getPermission();
  const isExactAlarmRequestPending = !wasGranted && isGranted && !isExact;
  await setOfferAnswered(context, !isExactAlarmRequestPending);
}
