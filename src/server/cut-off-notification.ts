import type { Ports } from '../core/ports/ports';
import { resolveLanguage } from '../domain/language';
import { shareMessages } from '../i18n/share-messages';

const NOTIFICATION_ID = 'terminal-cut-off';

// A notification that fails must not keep the server from stopping or starting; the header shows the same state.

export async function showCutOffNotification({ notificationScheduler, localeSource }: Ports): Promise<void> {
  const text = shareMessages[resolveLanguage(localeSource.getLanguageTag())].cutOffNotification;
  await notificationScheduler
    .scheduleNotification({ id: NOTIFICATION_ID, ...text, triggerAt: null })
    .catch(() => undefined);
}

export async function cancelCutOffNotification({ notificationScheduler }: Ports): Promise<void> {
  await notificationScheduler.dismissNotification(NOTIFICATION_ID).catch(() => undefined);
}
