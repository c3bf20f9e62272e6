import { defineMessages } from './define-messages';

/** What the two LAN pages share, and the dashboard page's additions to the app's dashboard text. */
export const lanPageMessages = defineMessages({
  en: {
    languageName: 'English',
    connecting: 'Connecting to the phone …',
    disconnected: 'No connection to the phone',
    disconnectedHint: 'It is locked or out of range. This page reconnects by itself.',
    dataAge: (time: string, age: string) => `These figures are from ${time}, ${age} old.`,
    openTasks: 'Open tasks',
    statusFilter: 'Show units by status',
    available: 'Available',
    overdue: 'Too long',
    restUntil: (time: string) => `until ${time}`,
    noMatchingUnits: 'No unit has this status.',
    pageRange: (first: number, last: number, total: number) => `${first}–${last} of ${total}`,
    previousPage: 'Previous page',
    nextPage: 'Next page',
    autoPaging: 'Turn pages',
  },
  de: {
    languageName: 'Deutsch',
    connecting: 'Verbindung zum Telefon wird aufgebaut …',
    disconnected: 'Keine Verbindung zum Telefon',
    disconnectedHint: 'Es ist gesperrt oder außer Reichweite. Diese Seite verbindet sich von selbst wieder.',
    dataAge: (time, age) => `Diese Zahlen sind von ${time}, also ${age} alt.`,
    openTasks: 'Offene Aufträge',
    statusFilter: 'Einheiten nach Status anzeigen',
    available: 'Verfügbar',
    overdue: 'Zu lange',
    restUntil: (time) => `bis ${time}`,
    noMatchingUnits: 'Keine Einheit hat diesen Status.',
    pageRange: (first, last, total) => `${first}–${last} von ${total}`,
    previousPage: 'Vorherige Seite',
    nextPage: 'Nächste Seite',
    autoPaging: 'Selbst blättern',
  },
});
