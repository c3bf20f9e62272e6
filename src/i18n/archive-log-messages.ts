import { defineMessages, formatCount } from './define-messages';

export const archiveLogMessages = defineMessages({
  en: {
    archived: 'Deployment archived and sealed',
    onArchiving: 'on archiving',
    end: (time: string) => `End: ${time}`,
    checkedOutUnits: (unitCount: number) => `${formatCount(unitCount, 'unit', 'units')} checked out`,
    closedTasks: (taskCount: number) => `${formatCount(taskCount, 'task', 'tasks')} closed`,
    successor: 'Continuation of an archived deployment',
    predecessorHash: (hash: string) => `Master hash of the archived deployment: ${hash}`,
    continuedEntry: (seq: number, time: string, hash: string) =>
      `From the archived deployment, no. ${seq} of ${time}: ${hash}`,
    continuedUnits: (unitCount: number) =>
      `Check-in: ${formatCount(unitCount, 'unit', 'units')} carried over`,
  },
  de: {
    archived: 'Einsatz archiviert und versiegelt',
    onArchiving: 'beim Archivieren',
    end: (time) => `Ende: ${time}`,
    checkedOutUnits: (unitCount) => `${formatCount(unitCount, 'Einheit', 'Einheiten')} abgemeldet`,
    closedTasks: (taskCount) => `${formatCount(taskCount, 'Auftrag', 'Aufträge')} beendet`,
    successor: 'Fortsetzung eines archivierten Einsatzes',
    predecessorHash: (hash) => `Master-Hash des archivierten Einsatzes: ${hash}`,
    continuedEntry: (seq, time, hash) => `Aus dem archivierten Einsatz, Nr. ${seq} vom ${time}: ${hash}`,
    continuedUnits: (unitCount) => `Anmeldung: ${formatCount(unitCount, 'Einheit', 'Einheiten')} übernommen`,
  },
});
