import { defineMessages } from './define-messages';

export const situationReportMessages = defineMessages({
  en: {
    title: 'Situation report',
    due: 'Due',
    addressing: 'Recipient and precedence',
    precedence: 'Precedence',
    dueAt: (time: string, duration: string) => `Next situation report at ${time} (in ${duration})`,
    dueSince: (time: string, duration: string) => `Situation report due since ${time} (${duration})`,
    draftHint: 'Tap a section to edit it. The figures stay current until the report is filed.',
    resetConsequence: 'The current figures replace your text in this section.',
    resetSection: 'Reset section',
    currentFigures: 'The data now reads:',
    keepWording: 'Keep my wording',
    fileReport: 'File report',
    filed: 'Report filed',
  },
  de: {
    title: 'Lagemeldung',
    due: 'Fällig',
    addressing: 'Empfänger und Vorrangstufe',
    precedence: 'Vorrangstufe',
    dueAt: (time, duration) => `Nächste Lagemeldung um ${time} (in ${duration})`,
    dueSince: (time, duration) => `Lagemeldung fällig seit ${time} (${duration})`,
    draftHint: 'Zum Ändern einen Abschnitt antippen. Die Zahlen bleiben bis zur Abgabe aktuell.',
    resetConsequence: 'Die aktuellen Zahlen ersetzen den eigenen Text in diesem Abschnitt.',
    resetSection: 'Abschnitt zurücksetzen',
    currentFigures: 'Laut Daten gilt jetzt:',
    keepWording: 'Meinen Text behalten',
    fileReport: 'Lagemeldung abgeben',
    filed: 'Lagemeldung abgegeben',
  },
});
