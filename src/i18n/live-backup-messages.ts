import { defineMessages, formatCount } from './define-messages';

export const liveBackupMessages = defineMessages({
  en: {
    title: 'Live backup',
    explanation:
      'A gate or desk keeps an encrypted copy of this deployment, a few seconds behind. If this phone fails, save the file there and restore it on another one.',
    connectStation: 'Connect a gate or desk',
    unnamedStation: 'Unnamed station',
    confirmed: (seq: number, time: string) => `Confirmed up to entry ${seq} · ${time}`,
    faults: {
      starting: 'Copy not complete yet',
      lagging: 'Live backup interrupted',
      storage_failed: 'Station’s storage is full',
      deleted: 'Station deleted its copy',
    },
    missingEntries: (entryCount: number) =>
      `${formatCount(entryCount, 'entry is', 'entries are')} missing there. Open the station’s page, or choose another station. After a change of address, choose it again.`,
    ended: 'Deletes its copy at the next contact',
    dismiss: 'Dismiss the warning',
    endTitle: 'End the live backup?',
    endMessage: (stationName: string) => `${stationName} then deletes its copy.`,
    end: 'End and delete',
    stationCopies: 'Stations that hold a copy',
    stationCopiesHint:
      'These encrypted copies still contain the names. A station deletes its copy when it next connects under the same address. Otherwise press “Delete copy” on its page, or clear the browser’s site data.',
  },
  de: {
    title: 'Live-Sicherung',
    explanation:
      'Eine Station hält eine verschlüsselte Kopie dieses Einsatzes, auf wenige Sekunden aktuell. Fällt dieses Telefon aus, dort die Datei speichern und auf einem anderen wiederherstellen.',
    connectStation: 'Station verbinden',
    unnamedStation: 'Station ohne Namen',
    confirmed: (seq, time) => `Bestätigt bis Eintrag ${seq} · ${time}`,
    faults: {
      starting: 'Kopie noch unvollständig',
      lagging: 'Live-Sicherung unterbrochen',
      storage_failed: 'Speicher der Station voll',
      deleted: 'Station hat Kopie gelöscht',
    },
    missingEntries: (entryCount) =>
      `${formatCount(entryCount, 'Eintrag fehlt', 'Einträge fehlen')} dort. Die Seite der Station öffnen oder eine andere Station wählen. Nach einem Adresswechsel die Station neu wählen.`,
    ended: 'Löscht die Kopie beim nächsten Kontakt',
    dismiss: 'Warnung ausblenden',
    endTitle: 'Live-Sicherung beenden?',
    endMessage: (stationName) => `${stationName} löscht dann die Kopie.`,
    end: 'Beenden und löschen',
    stationCopies: 'Stationen mit einer Kopie',
    stationCopiesHint:
      'Diese verschlüsselten Kopien enthalten weiterhin die Namen. Eine Station löscht ihre Kopie, sobald sie sich wieder unter derselben Adresse verbindet. Andernfalls auf ihrer Seite „Kopie löschen“ wählen oder die Websitedaten des Browsers löschen.',
  },
});
