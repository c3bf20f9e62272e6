import { defineMessages } from './define-messages';

export const handoverMessages = defineMessages({
  en: {
    title: 'Handover briefing',
    onDuty: 'Now on duty',
    openTasks: (taskCount: number) => `Open tasks: ${taskCount}`,
    reservations: (taskCount: number) => `Reservations: ${taskCount}`,
    announcedUnits: (unitCount: number) => `Announced units: ${unitCount}`,
    moreItems: (itemCount: number) => `and ${itemCount} more`,
    noteLabel: 'Note for the next shift (optional)',
    noteCaption: 'Note from the last shift',
    noOverdueUnits: 'No unit is overdue for relief.',
    logState: 'State of the logbook',
    logStateHint: 'Note the hash outside this device. It proves later that nothing up to here was changed.',
    openDashboard: 'Open dashboard',
    logSubject: 'Shift handover',
    logText: (previousWriter: string, nextWriter: string) => `From ${previousWriter} to ${nextWriter}`,
  },
  de: {
    title: 'Lageeinweisung',
    onDuty: 'Jetzt im Dienst',
    openTasks: (taskCount) => `Offene Aufträge: ${taskCount}`,
    reservations: (taskCount) => `Vormerkungen: ${taskCount}`,
    announcedUnits: (unitCount) => `Angekündigte Einheiten: ${unitCount}`,
    moreItems: (itemCount) => `und ${itemCount} weitere`,
    noteLabel: 'Notiz für die nächste Schicht (optional)',
    noteCaption: 'Notiz der letzten Schicht',
    noOverdueUnits: 'Keine Ablösung ist überfällig.',
    logState: 'Stand des Einsatztagebuchs',
    logStateHint:
      'Den Hash außerhalb des Geräts notieren. Er belegt später, dass bis hierher nichts geändert wurde.',
    openDashboard: 'Zur Übersicht',
    logSubject: 'Schichtübergabe',
    logText: (previousWriter, nextWriter) => `Von ${previousWriter} an ${nextWriter}`,
  },
});
