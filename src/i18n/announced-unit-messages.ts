import { defineMessages, formatCount } from './define-messages';

export const announcedUnitMessages = defineMessages({
  en: {
    title: 'Announced units',
    expectedCount: (unitCount: number) => `${formatCount(unitCount, 'unit', 'units')} expected`,
    unknownStrengthCount: (unitCount: number) => `${unitCount} without a strength`,
    emptyTitle: 'No unit is expected',
    emptyHint: 'Import a list or announce a unit. When it arrives, one tap opens its prefilled check-in.',
    importList: 'Import list',
    announceUnit: 'Announce unit',
    expectedAt: 'Expected arrival',
    expectedTime: (time: string) => `expected ${time}`,
    announced: (unitCount: number) => `${formatCount(unitCount, 'unit', 'units')} announced`,
    knownStates: {
      expected: 'Announced',
      present: 'Checked in',
      departed: 'Checked out',
      cancelled: 'No longer expected',
    },
    newAnnouncement: 'New announcement',
    editTitle: 'Edit announcement',
    editUnit: (unitName: string) => `Edit ${unitName}`,
    updated: 'Announcement saved',
    cancelUnit: 'No longer expect',
    cancelled: (unitName: string) => `${unitName} is no longer expected`,
    cancelAll: 'Clear the list',
    cancelAllHint: (unitCount: number) =>
      `${formatCount(unitCount, 'unit', 'units')} will no longer be expected. The logbook records this.`,
  },
  de: {
    title: 'Angekündigte Einheiten',
    expectedCount: (unitCount) => `${formatCount(unitCount, 'Einheit', 'Einheiten')} erwartet`,
    unknownStrengthCount: (unitCount) => `${unitCount} ohne Stärkeangabe`,
    emptyTitle: 'Keine Einheit wird erwartet',
    emptyHint:
      'Liste importieren oder Einheit ankündigen. Bei der Ankunft öffnet ein Tipp die ausgefüllte Anmeldung.',
    importList: 'Liste importieren',
    announceUnit: 'Einheit ankündigen',
    expectedAt: 'Erwartete Ankunft',
    expectedTime: (time) => `erwartet ${time}`,
    announced: (unitCount) => `${formatCount(unitCount, 'Einheit', 'Einheiten')} angekündigt`,
    knownStates: {
      expected: 'Angekündigt',
      present: 'Angemeldet',
      departed: 'Abgemeldet',
      cancelled: 'Nicht mehr erwartet',
    },
    newAnnouncement: 'Neue Ankündigung',
    editTitle: 'Ankündigung ändern',
    editUnit: (unitName) => `${unitName} bearbeiten`,
    updated: 'Ankündigung gespeichert',
    cancelUnit: 'Nicht mehr erwarten',
    cancelled: (unitName) => `${unitName} wird nicht mehr erwartet`,
    cancelAll: 'Liste leeren',
    cancelAllHint: (unitCount) =>
      `${formatCount(unitCount, 'Einheit wird', 'Einheiten werden')} nicht mehr erwartet. Das Einsatztagebuch hält das fest.`,
  },
});
