import { defineMessages } from './define-messages';

/** Android lists the channel in the app's notification settings. */
export const notificationChannelMessages = defineMessages({
  en: { name: 'Reminders and warnings' },
  de: { name: 'Erinnerungen und Warnungen' },
});
