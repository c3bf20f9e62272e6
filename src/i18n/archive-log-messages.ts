import { defineMessages, formatCount } from './define-messages';

export const archiveLogMessages = defineMessages({
  en: {
    archived: 'Deployment archived and sealed',
    onArchiving: 'on archiving',
    end: (time: string) => `End: ${time}`,
    checkedOutUnits: (count: number) => `${formatCount(count, 'unit', 'units')} checked out`,
    closedTasks: (count: number) => `${formatCount(count, 'task', 'tasks')} closed`,
    successor: 'Continuation of an archived deployment',
    predecessorHash: (hash: string) => `Master hash of the archived deployment: ${hash}`,
    continuedUnits: (count: number) => `Check-in: ${formatCount(count, 'unit', 'units')} carried over`,
  },
  de: {
    archived: 'Einsatz archiviert und versiegelt',
    onArchiving: 'beim Archivieren',
    end: (time) => `Ende: ${time}`,
    checkedOutUnits: (count) => `${formatCount(count, 'Einheit', 'Einheiten')} abgemeldet`,
    closedTasks: (count) => `${formatCount(count, 'Auftrag', 'Aufträge')} beendet`,
    successor: 'Fortsetzung eines archivierten Einsatzes',
    predecessorHash: (hash) => `Master-Hash des archivierten Einsatzes: ${hash}`,
    continuedUnits: (count) => `Anmeldung: ${formatCount(count, 'Einheit', 'Einheiten')} übernommen`,
  },
});
