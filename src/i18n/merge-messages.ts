import { defineMessages, formatCount } from './define-messages';

export const mergeMessages = defineMessages({
  en: {
    review: 'Review extra entries',
    title: 'Carry entries over',
    questionTitle: 'Entered on both devices?',
    questionHint: 'The file has units like these. Compare them, so that none is lost or counted twice.',
    compare: (unitCount: number) => `Compare ${formatCount(unitCount, 'unit', 'units')}`,
    deviceUnit: (unitNumber: number) => `#${unitNumber}, this device`,
    device: 'This device',
    file: 'File',
    answers: { same: 'Combined into one unit', different: 'Two different units' },
    noConflicts: 'No conflicts',
    hint: 'The entries keep their original times. All numbers are those of this device.',
    conflictCount: (conflictCount: number) => formatCount(conflictCount, 'conflict', 'conflicts'),
    conflictHint: 'Nothing is written yet. Afterwards, the conflicts stay listed under “Open entries”.',
    sections: { pairs: 'Compared units', addedUnits: 'New units', entries: 'Entries' },
    departed: 'Already checked out',
    nothingNew: 'This logbook already has all the entries of the file.',
    readOnly:
      'This deployment is archived or read-only on this device, so these entries cannot be carried over. Their numbers are those of the file.',
    altered: (entryCount: number) =>
      `Left out after failing the verification: ${formatCount(entryCount, 'entry', 'entries')} of the file`,
    submit: (entryCount: number) => `Carry over ${formatCount(entryCount, 'entry', 'entries')}`,
    merged: (entryCount: number) => `${formatCount(entryCount, 'entry', 'entries')} carried over`,
    conflictsListed: 'Listed in the logbook under “Open entries”.',
    otherCopyTitle: 'Write only on this device from now on',
    otherCopyHint: (screen: string, action: string) =>
      `The other device’s copy stays as it is, and can still be written to. Open “${screen}” there and choose “${action}”.`,
  },
  de: {
    review: 'Zusätzliche Einträge prüfen',
    title: 'Einträge nachtragen',
    questionTitle: 'Auf beiden Geräten erfasst?',
    questionHint:
      'Die Datei enthält ähnliche Einheiten. Bitte vergleichen, damit keine fehlt oder doppelt zählt.',
    compare: (unitCount) => `${formatCount(unitCount, 'Einheit', 'Einheiten')} vergleichen`,
    deviceUnit: (unitNumber) => `#${unitNumber}, dieses Gerät`,
    device: 'Dieses Gerät',
    file: 'Datei',
    answers: { same: 'Wird zu einer Einheit', different: 'Zwei verschiedene Einheiten' },
    noConflicts: 'Keine Widersprüche',
    hint: 'Die Einträge behalten ihre ursprüngliche Zeit. Alle Nummern sind die dieses Geräts.',
    conflictCount: (conflictCount) => formatCount(conflictCount, 'Widerspruch', 'Widersprüche'),
    conflictHint: 'Noch ist nichts geschrieben. Danach stehen die Widersprüche unter „Offene Einträge“.',
    sections: { pairs: 'Verglichene Einheiten', addedUnits: 'Neue Einheiten', entries: 'Einträge' },
    departed: 'Schon abgemeldet',
    nothingNew: 'Dieses Tagebuch enthält schon alle Einträge der Datei.',
    readOnly:
      'Der Einsatz ist auf diesem Gerät archiviert oder schreibgeschützt, daher lassen sich diese Einträge nicht nachtragen. Ihre Nummern sind die der Datei.',
    altered: (entryCount) =>
      `Prüfung nicht bestanden, daher ausgelassen: ${formatCount(entryCount, 'Eintrag', 'Einträge')} der Datei`,
    submit: (entryCount) => `${formatCount(entryCount, 'Eintrag', 'Einträge')} nachtragen`,
    merged: (entryCount) => `${formatCount(entryCount, 'Eintrag', 'Einträge')} nachgetragen`,
    conflictsListed: 'Im Tagebuch unter „Offene Einträge“ vermerkt.',
    otherCopyTitle: 'Ab jetzt nur auf diesem Gerät schreiben',
    otherCopyHint: (screen, action) =>
      `Die Kopie des anderen Geräts bleibt unverändert und beschreibbar. Dort „${screen}“ öffnen und „${action}“ wählen.`,
  },
});
