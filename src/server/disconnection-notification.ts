import type { Ports } from '../core/ports/ports';
import { resolveLanguage } from '../domain/language';
import { shareMessages } from '../i18n/share-messages';

const NOTIFICATION_ID = 'stations-disconnected';

// A notification that fails must not keep the server from stopping or starting; the header shows the same state.

export async function showDisconnectionNotification({
  notificationScheduler,
  localeSource,
}: Ports): Promise<void> {
  const text = shareMessages[resolveLanguage(localeSource.getLanguageTag())].disconnectionNotification;
  await notificationScheduler
    .scheduleNotification({ id: NOTIFICATION_ID, ...text, triggerAt: null })
    .catch(() => undefined);
}

export async function cancelDisconnectionNotification({ notificationScheduler }: Ports): Promise<void> {
  await notificationScheduler.dismissNotification(NOTIFICATION_ID).catch(() => undefined);
}
