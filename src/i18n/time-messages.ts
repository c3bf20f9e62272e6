import { defineMessages } from './define-messages';

export const timeMessages = defineMessages({
  en: {
    now: 'Now',
    example: 'For example 1530',
    quickTimes: 'Quick choice',
    ago: (duration: string) => `${duration} ago`,
    fromNow: (duration: string) => `in ${duration}`,
    adjacentDays: ['Yesterday', 'Today', 'Tomorrow'],
    weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  },
  de: {
    now: 'Jetzt',
    example: 'Zum Beispiel 1530',
    quickTimes: 'Schnellwahl',
    ago: (duration) => `vor ${duration}`,
    fromNow: (duration) => `in ${duration}`,
    adjacentDays: ['Gestern', 'Heute', 'Morgen'],
    weekdays: ['Sonntag', 'Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag'],
  },
});
