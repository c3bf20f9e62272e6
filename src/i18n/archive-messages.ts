import { defineMessages, formatCount } from './define-messages';

export const archiveMessages = defineMessages({
  en: {
    title: 'Archive deployment',
    explanation:
      'Archiving seals the logbook for good. The deployment can still be viewed and exported, but nothing can be added or corrected.',
    endedAt: 'End of the deployment',
    presentUnits: (unitCount: number) => `Still present, will be checked out (${unitCount})`,
    openTasks: (taskCount: number) => `Open tasks, will be closed (${taskCount})`,
    taskOutcome: (unitCount: number): string =>
      unitCount > 0
        ? `${formatCount(unitCount, 'unit', 'units')} · counts as completed`
        : 'No unit · will be cancelled',
    nothingOpen: 'No unit is present and no task is open.',
    archive: 'Archive',
    confirmTitle: 'Archive and seal?',
    confirmEnd: (name: string, time: string) => `“${name}” ends at ${time}.`,
    confirmUnits: (unitCount: number) =>
      `The hours of ${formatCount(unitCount, 'unit', 'units')} still present count until then.`,
    acknowledgement: 'I understand that this cannot be undone.',
    confirm: 'Archive and seal',
    archiveTitle: 'Archive',
    sealed: 'Archived and sealed',
    start: 'Start',
    end: 'End',
    masterHash: 'Master hash',
    masterHashHint:
      'Keep it outside this device, for example on the signed logbook PDF. It proves later that nothing was changed.',
    shareHash: 'Share master hash',
    successorTitle: 'Successor deployment',
    successorExplanation: (name: string) =>
      `For a later addition, or after archiving by mistake. “${name}” stays sealed; the new deployment cites its master hash. The first successor also takes over unfilled requests, announced units and open entries.`,
    existingSuccessor: (name: string) => `“${name}” already continues this deployment.`,
    open: 'Open',
    name: 'Name',
    successorSuffix: ' (continued)',
    includeUnits: (unitCount: number) => `Carry over ${formatCount(unitCount, 'unit', 'units')}`,
    includeUnitsHint:
      'The units that archiving checked out are checked in again at the new start, without their tasks.',
    createSuccessor: 'Start successor deployment',
  },
  de: {
    title: 'Einsatz archivieren',
    explanation:
      'Das Archivieren versiegelt das Einsatztagebuch endgültig. Ansehen und Exportieren bleiben möglich, Ergänzen und Korrigieren nicht.',
    endedAt: 'Einsatzende',
    presentUnits: (unitCount) => `Noch anwesend, wird abgemeldet (${unitCount})`,
    openTasks: (taskCount) => `Offene Aufträge, werden beendet (${taskCount})`,
    taskOutcome: (unitCount) =>
      unitCount > 0
        ? `${formatCount(unitCount, 'Einheit', 'Einheiten')} · gilt als erledigt`
        : 'Ohne Einheit · wird abgebrochen',
    nothingOpen: 'Keine Einheit ist anwesend und kein Auftrag offen.',
    archive: 'Archivieren',
    confirmTitle: 'Archivieren und versiegeln?',
    confirmEnd: (name, time) => `„${name}“ endet am ${time}.`,
    confirmUnits: (unitCount) =>
      `Bis dahin zählen die Stunden von ${formatCount(unitCount, 'noch anwesenden Einheit', 'noch anwesenden Einheiten')}.`,
    acknowledgement: 'Mir ist klar, dass das endgültig ist.',
    confirm: 'Archivieren und versiegeln',
    archiveTitle: 'Archiv',
    sealed: 'Archiviert und versiegelt',
    start: 'Beginn',
    end: 'Ende',
    masterHash: 'Master-Hash',
    masterHashHint:
      'Außerhalb dieses Geräts aufbewahren, etwa auf dem unterschriebenen Einsatztagebuch. Er belegt später, dass nichts verändert wurde.',
    shareHash: 'Master-Hash teilen',
    successorTitle: 'Folgeeinsatz',
    successorExplanation: (name) =>
      `Für spätere Ergänzungen oder nach versehentlichem Archivieren. „${name}“ bleibt versiegelt; der neue Einsatz verweist auf dessen Master-Hash. Der erste Folgeeinsatz übernimmt außerdem offene Anforderungen, angekündigte Einheiten und offene Einträge.`,
    existingSuccessor: (name) => `„${name}“ setzt diesen Einsatz bereits fort.`,
    open: 'Öffnen',
    name: 'Name',
    successorSuffix: ' (Fortsetzung)',
    includeUnits: (unitCount) => `${formatCount(unitCount, 'Einheit', 'Einheiten')} übernehmen`,
    includeUnitsHint:
      'Die beim Archivieren abgemeldeten Einheiten werden zum neuen Beginn wieder angemeldet, ohne ihre Aufträge.',
    createSuccessor: 'Folgeeinsatz beginnen',
  },
});
