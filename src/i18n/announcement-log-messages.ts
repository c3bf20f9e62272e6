import { defineMessages, formatCount } from './define-messages';

/** The subject for each event type. */
export const announcementLogMessages = defineMessages({
  en: {
    units_announced: (count: number) => `Announced: ${formatCount(count, 'unit', 'units')}`,
    announcements_updated: (count: number) => `Announcement changed: ${formatCount(count, 'unit', 'units')}`,
    announcements_fulfilled: (count: number) =>
      `Announced and already here: ${formatCount(count, 'unit', 'units')}`,
    announcements_cancelled: (count: number) => `No longer expected: ${formatCount(count, 'unit', 'units')}`,
    announcements_restored: (count: number) => `Expected again: ${formatCount(count, 'unit', 'units')}`,
  },
  de: {
    units_announced: (count) => `Angekündigt: ${formatCount(count, 'Einheit', 'Einheiten')}`,
    announcements_updated: (count) => `Ankündigung geändert: ${formatCount(count, 'Einheit', 'Einheiten')}`,
    announcements_fulfilled: (count) =>
      `Angekündigt und schon da: ${formatCount(count, 'Einheit', 'Einheiten')}`,
    announcements_cancelled: (count) => `Nicht mehr erwartet: ${formatCount(count, 'Einheit', 'Einheiten')}`,
    announcements_restored: (count) => `Wieder erwartet: ${formatCount(count, 'Einheit', 'Einheiten')}`,
  },
});
