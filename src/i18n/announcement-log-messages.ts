import { defineMessages, formatCount } from './define-messages';

/** The subject for each event type. */
export const announcementLogMessages = defineMessages({
  en: {
    units_announced: (unitCount: number) => `Announced: ${formatCount(unitCount, 'unit', 'units')}`,
    announcements_updated: (unitCount: number) =>
      `Announcement changed: ${formatCount(unitCount, 'unit', 'units')}`,
    announcements_fulfilled: (unitCount: number) =>
      `Announced and already here: ${formatCount(unitCount, 'unit', 'units')}`,
    announcements_cancelled: (unitCount: number) =>
      `No longer expected: ${formatCount(unitCount, 'unit', 'units')}`,
    announcements_restored: (unitCount: number) =>
      `Expected again: ${formatCount(unitCount, 'unit', 'units')}`,
  },
  de: {
    units_announced: (unitCount) => `Angekündigt: ${formatCount(unitCount, 'Einheit', 'Einheiten')}`,
    announcements_updated: (unitCount) =>
      `Ankündigung geändert: ${formatCount(unitCount, 'Einheit', 'Einheiten')}`,
    announcements_fulfilled: (unitCount) =>
      `Angekündigt und schon da: ${formatCount(unitCount, 'Einheit', 'Einheiten')}`,
    announcements_cancelled: (unitCount) =>
      `Nicht mehr erwartet: ${formatCount(unitCount, 'Einheit', 'Einheiten')}`,
    announcements_restored: (unitCount) =>
      `Wieder erwartet: ${formatCount(unitCount, 'Einheit', 'Einheiten')}`,
  },
});
