import { defineMessages } from './define-messages';

/** The unit list import recognizes the workbook by the names of its `stays` and `logbook` sheets. */
export const workbookMessages = defineMessages({
  en: {
    title: 'Workbook',
    sheets: { stays: 'Stays', hours: 'Hours', tasks: 'Tasks', logbook: 'Logbook', deployment: 'Deployment' },
    timeFormat: 'yyyy\\-mm\\-dd hh:mm',
    closedAt: 'Closed',
    periodFrom: 'Period from',
    periodUntil: 'Period until',
    note: 'Note',
    notes: [
      'Times are the local time at which they were recorded.',
      'Hours are counted in whole minutes, in any status, and allow for a change to or from summer time.',
      'A stay shows its last strength and vehicles; its hours include every earlier strength.',
      'A limited period cuts the hours, but not arrival and departure.',
    ],
  },
  'en-US': { timeFormat: 'mm\\/dd\\/yyyy hh:mm' },
  de: {
    title: 'Arbeitsmappe',
    sheets: {
      stays: 'Aufenthalte',
      hours: 'Stunden',
      tasks: 'Aufträge',
      logbook: 'Einsatztagebuch',
      deployment: 'Einsatz',
    },
    timeFormat: 'dd\\.mm\\.yyyy hh:mm',
    closedAt: 'Beendet',
    periodFrom: 'Zeitraum von',
    periodUntil: 'Zeitraum bis',
    note: 'Hinweis',
    notes: [
      'Zeiten sind die Ortszeit bei der Erfassung.',
      'Stunden zählen in ganzen Minuten, unabhängig vom Status, und berücksichtigen eine Zeitumstellung.',
      'Ein Aufenthalt zeigt seine letzte Stärke und seine letzten Fahrzeuge; seine Stunden enthalten jede frühere Stärke.',
      'Ein eingegrenzter Zeitraum kürzt die Stunden, nicht aber Ankunft und Abfahrt.',
    ],
  },
});
