import { defineMessages } from './define-messages';

/** The wall board's additions to the app's dashboard text. */
export const boardMessages = defineMessages({
  en: {
    title: 'Wall board',
    dataAge: (time: string, age: string) => `These figures are from ${time}, ${age} old.`,
    requests: 'Open requests',
    overdue: 'Overdue',
    noDestination: 'No destination',
    until: (time: string) => `until ${time}`,
    moreUnits: (unitCount: number) => `and ${unitCount} more`,
    page: (pageNumber: number, pageCount: number) => `Page ${pageNumber} of ${pageCount}`,
    previousPage: 'Previous page',
    nextPage: 'Next page',
    autoPaging: 'Turn pages automatically',
  },
  de: {
    title: 'Lagetafel',
    dataAge: (time, age) => `Diese Zahlen sind von ${time}, also ${age} alt.`,
    requests: 'Offene Anforderungen',
    overdue: 'Überfällig',
    noDestination: 'Ohne Einsatzort',
    until: (time) => `bis ${time}`,
    moreUnits: (unitCount) => `und ${unitCount} weitere`,
    page: (pageNumber, pageCount) => `Seite ${pageNumber} von ${pageCount}`,
    previousPage: 'Vorherige Seite',
    nextPage: 'Nächste Seite',
    autoPaging: 'Automatisch blättern',
  },
});
