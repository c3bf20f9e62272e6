import { defineMessages } from './define-messages';

export const timeMessages = defineMessages({
  en: {
    now: 'Now',
    example: 'For example 1530',
    quickTimes: 'Quick choice',
    timeChoices: 'Which time is meant?',
    notYetReached: 'It is not that late yet. Which time is meant?',
    alreadyPassed: 'That has already passed. Which time is meant?',
    dayCount: (dayCount: number) => `${dayCount} days`,
    beforeStart: (time: string, gap: string, startTime: string) =>
      `${time} is ${gap} before the start of the deployment (${startTime}).`,
    ago: (duration: string) => `${duration} ago`,
    fromNow: (duration: string) => `in ${duration}`,
    adjacentDays: ['Yesterday', 'Today', 'Tomorrow'],
    weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  },
  de: {
    now: 'Jetzt',
    example: 'Zum Beispiel 1530',
    quickTimes: 'Schnellwahl',
    timeChoices: 'Welche Zeit ist gemeint?',
    notYetReached: 'So spät ist es noch nicht. Welche Zeit ist gemeint?',
    alreadyPassed: 'Das ist schon vorbei. Welche Zeit ist gemeint?',
    dayCount: (dayCount) => `${dayCount} Tage`,
    beforeStart: (time, gap, startTime) => `${time} liegt ${gap} vor dem Einsatzbeginn (${startTime}).`,
    ago: (duration) => `vor ${duration}`,
    fromNow: (duration) => `in ${duration}`,
    adjacentDays: ['Gestern', 'Heute', 'Morgen'],
    weekdays: ['Sonntag', 'Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag'],
  },
});
