import { defineMessages, formatCount } from './define-messages';

export const anonymisationMessages = defineMessages({
  en: {
    title: 'Anonymise',
    searching: 'Looking for names',
    explanation:
      'Contacts, phone numbers, unit notes, writers, senders, recipients and flagged names are always removed. The ticked terms are also hidden in all free text.',
    addTerm: 'Further name or term',
    add: 'Add term',
    terms: 'Terms',
    occurrences: (entryCount: number) =>
      entryCount === 0 ? 'Not in free text' : `In ${formatCount(entryCount, 'entry', 'entries')}`,
    notProposed: 'Also names a unit or command post',
    noTermsTitle: 'No names found',
    noTerms: 'If the logbook still names someone, add the name above.',
    notArchivedTitle: 'Only an archive can be anonymised',
    openArchive: 'Archive deployment',
    submit: 'Anonymise deployment',
    confirmTitle: 'Anonymise for good?',
    confirmMessage: (deploymentName: string) =>
      `The personal data of “${deploymentName}” is deleted from this device. The hash chain and the master hash stay valid.`,
    acknowledgement: 'I understand that this cannot be undone.',
    running: 'Anonymising',
    doneTitle: 'Anonymised',
    done: (entryCount: number) =>
      `The personal fields are removed, and words are hidden in ${formatCount(entryCount, 'entry', 'entries')}.`,
    chainIntact: 'Verification passed. The master hash is unchanged.',
    chainBroken: (seq: number) => `The hash chain is broken at entry ${seq}`,
    profilesNote:
      'Writer profiles, other deployments, and copies of this deployment on other devices keep their own data.',
    earlierCopies: 'Files that may still hold the names',
    earlierCopiesHint: 'Delete these files wherever they were sent or saved.',
    noEarlierCopies: 'This device has made no backup or export of this deployment.',
    backupFile: 'Backup or transfer file',
    restoredFile: 'Restored file',
    finish: 'Done',
  },
  de: {
    title: 'Anonymisieren',
    searching: 'Namen werden gesucht',
    explanation:
      'Ansprechpersonen, Telefonnummern, Bemerkungen zu Einheiten, Verfasser, Absender, Empfänger und markierte Namen werden immer entfernt. Angehakte Begriffe werden zusätzlich in allen Freitexten verborgen.',
    addTerm: 'Weiterer Name oder Begriff',
    add: 'Begriff hinzufügen',
    terms: 'Begriffe',
    occurrences: (entryCount) =>
      entryCount === 0 ? 'Nicht in Freitexten' : `In ${formatCount(entryCount, 'Eintrag', 'Einträgen')}`,
    notProposed: 'Bezeichnet auch Einheit oder Stelle',
    noTermsTitle: 'Keine Namen gefunden',
    noTerms: 'Nennt das Tagebuch noch jemanden, den Namen oben hinzufügen.',
    notArchivedTitle: 'Nur ein Archiv lässt sich anonymisieren',
    openArchive: 'Einsatz archivieren',
    submit: 'Einsatz anonymisieren',
    confirmTitle: 'Endgültig anonymisieren?',
    confirmMessage: (deploymentName) =>
      `Die personenbezogenen Daten von „${deploymentName}“ werden von diesem Gerät gelöscht. Hashkette und Master-Hash bleiben gültig.`,
    acknowledgement: 'Mir ist klar, dass das endgültig ist.',
    running: 'Anonymisierung läuft',
    doneTitle: 'Anonymisiert',
    done: (entryCount) =>
      `Die personenbezogenen Felder sind entfernt, und in ${formatCount(entryCount, 'Eintrag', 'Einträgen')} sind Wörter verborgen.`,
    chainIntact: 'Prüfung bestanden. Der Master-Hash ist unverändert.',
    chainBroken: (seq) => `Die Hashkette ist bei Eintrag ${seq} unterbrochen`,
    profilesNote:
      'Profile, andere Einsätze und Kopien dieses Einsatzes auf anderen Geräten behalten ihre eigenen Daten.',
    earlierCopies: 'Dateien, die die Namen noch enthalten können',
    earlierCopiesHint: 'Diese Dateien überall löschen, wohin sie gesendet oder wo sie gespeichert wurden.',
    noEarlierCopies: 'Dieses Gerät hat von diesem Einsatz keine Sicherung und keinen Export erstellt.',
    backupFile: 'Sicherung oder Übergabedatei',
    restoredFile: 'Wiederhergestellte Datei',
    finish: 'Fertig',
  },
});
