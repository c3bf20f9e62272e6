import { defineMessages } from './define-messages';

export const liveBackupPageMessages = defineMessages({
  en: {
    title: 'Backup copy',
    fileTitle: 'Live backup',
    upToDate: (seq: number) => `Up to date, up to entry ${seq}`,
    savedState: (time: string, seq: number) => `As of ${time}, up to entry ${seq}`,
    loading: (percent: number) => `Copying: ${percent}\u00a0%`,
    incomplete: 'Incomplete. This copy cannot be saved.',
    restoreHint:
      'If the phone has failed: save the file, and open it on another phone under “Restore or receive”. The leader knows the password.',
    save: 'Save backup',
    delete: 'Delete copy',
    deleteQuestion: 'Delete the backup copy?',
    deleteMessage:
      'If the phone fails, the work cannot be restored from this device. A running live backup ends.',
    keep: 'Keep copy',
    storageFailed: 'The live backup cannot be stored',
    storageFailedHint:
      'The browser’s storage is full or blocked. Free some space, or ask the leader to choose another station.',
    accessFailed: 'The browser’s storage cannot be read or changed. Try again.',
  },
  de: {
    title: 'Sicherungskopie',
    fileTitle: 'Live-Sicherung',
    upToDate: (seq) => `Aktuell, bis Eintrag ${seq}`,
    savedState: (time, seq) => `Stand ${time}, bis Eintrag ${seq}`,
    loading: (percent) => `Wird kopiert: ${percent}\u00a0%`,
    incomplete: 'Unvollständig. Diese Kopie lässt sich nicht speichern.',
    restoreHint:
      'Wenn das Telefon ausgefallen ist: Datei speichern und auf einem anderen Telefon unter „Wiederherstellen oder empfangen“ öffnen. Das Passwort kennt die Leitung.',
    save: 'Sicherung speichern',
    delete: 'Kopie löschen',
    deleteQuestion: 'Sicherungskopie löschen?',
    deleteMessage:
      'Fällt das Telefon aus, lässt sich die Arbeit nicht von diesem Gerät wiederherstellen. Eine laufende Live-Sicherung endet.',
    keep: 'Kopie behalten',
    storageFailed: 'Die Live-Sicherung lässt sich nicht speichern',
    storageFailedHint:
      'Der Speicher des Browsers ist voll oder gesperrt. Bitte Platz schaffen oder die Leitung eine andere Station wählen lassen.',
    accessFailed: 'Der Speicher des Browsers lässt sich nicht lesen oder ändern. Bitte erneut versuchen.',
  },
});
