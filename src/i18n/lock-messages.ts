import { defineMessages } from './define-messages';

export const lockMessages = defineMessages({
  en: {
    pin: 'PIN',
    deleteDigit: 'Delete last digit',
    locked: 'Locked',
    upgrading: 'Updating the data',
    upgradingHint: 'This happens once after an app update. If it is interrupted, nothing is lost.',
    enterPin: 'Enter PIN',
    unlock: 'Unlock',
    useBiometrics: 'Biometrics',
    biometricPrompt: 'Unlock the staging area',
    forgotPin: 'Forgot PIN?',
    intro: {
      title: 'First start',
      tagline: 'Know who is here, who is out and who can go next.',
      forces: { title: 'Check in units', subtitle: 'Strength, vehicles and tasks at a glance' },
      logbook: { title: 'Keep the logbook', subtitle: 'Tamper-evident, with reports ready to sign' },
      offline: {
        title: 'Works without a network',
        subtitle: 'No account. All data stays encrypted on this device.',
      },
      setUp: 'Set up',
      restore: 'Restore a backup',
    },
    newPin: {
      title: 'New PIN',
      choose: 'Choose a PIN',
      hint: (minLength: number) => `At least ${minLength}\u00a0digits. Without it, the data cannot be read.`,
      repeat: 'Repeat the PIN',
      repeatHint: 'Everyone who uses this device needs it.',
      mismatch: 'The two PINs differed. Please start again.',
    },
    recovery: {
      forgottenPin:
        'The PIN cannot be reset, because it encrypts the data. Ask the previous shift for it, or carry on in a new database.',
      unavailableTitle: 'Database unavailable',
      causes: {
        database_unavailable:
          'The database cannot be opened. Its file is damaged, or its key is no longer on this device.',
        storage_failed:
          'The data could not be updated for this version of the app. Free some storage and try again.',
        database_too_new: 'This database comes from a newer version of the app. Update the app to open it.',
        database_corrupt: 'A part of the database file cannot be read. Restore a backup into a new database.',
      },
      nothingDeleted:
        'Nothing is deleted: the current database stays on this device and can be opened again from the lock screen.',
      useReadableData: 'Continue with the readable data',
      useReadableDataHint: 'Create a backup at once to save what is left',
      restore: 'Restore a backup',
      restoreHint: 'Into a new database with a new PIN',
      startEmpty: 'Start a new database',
      startEmptyHint: 'Empty, with a new PIN',
      otherDatabases: 'Other databases on this device',
      otherDatabase: 'Other database',
      databaseName: (createdAt: string) => `Database of ${createdAt}`,
      openHint: 'Open with its PIN',
    },
  },
  de: {
    pin: 'PIN',
    deleteDigit: 'Letzte Ziffer löschen',
    locked: 'Gesperrt',
    upgrading: 'Datenumstellung',
    upgradingHint:
      'Das geschieht einmal nach einem Update der App. Bei einer Unterbrechung geht nichts verloren.',
    enterPin: 'PIN eingeben',
    unlock: 'Entsperren',
    useBiometrics: 'Biometrie',
    biometricPrompt: 'Bereitstellungsraum entsperren',
    forgotPin: 'PIN vergessen?',
    intro: {
      title: 'Erster Start',
      tagline: 'Wissen, wer da ist, wer im Einsatz ist und wer als Nächstes kann.',
      forces: { title: 'Einheiten anmelden', subtitle: 'Stärke, Fahrzeuge und Aufträge im Blick' },
      logbook: { title: 'Einsatztagebuch führen', subtitle: 'Prüfbar, mit unterschriftsreifen Berichten' },
      offline: {
        title: 'Funktioniert ohne Netz',
        subtitle: 'Kein Konto. Alle Daten bleiben verschlüsselt auf diesem Gerät.',
      },
      setUp: 'Einrichten',
      restore: 'Sicherung wiederherstellen',
    },
    newPin: {
      title: 'Neue PIN',
      choose: 'PIN festlegen',
      hint: (minLength) => `Mindestens ${minLength}\u00a0Ziffern. Ohne sie sind die Daten nicht lesbar.`,
      repeat: 'PIN wiederholen',
      repeatHint: 'Alle, die dieses Gerät nutzen, brauchen sie.',
      mismatch: 'Die beiden PINs waren verschieden. Bitte neu beginnen.',
    },
    recovery: {
      forgottenPin:
        'Die PIN lässt sich nicht zurücksetzen, weil sie die Daten verschlüsselt. Bitte die vorige Schicht danach fragen oder in einer neuen Datenbank weiterarbeiten.',
      unavailableTitle: 'Datenbank nicht verfügbar',
      causes: {
        database_unavailable:
          'Die Datenbank lässt sich nicht öffnen. Ihre Datei ist beschädigt, oder ihr Schlüssel ist nicht mehr auf diesem Gerät.',
        storage_failed:
          'Die Daten ließen sich nicht auf diese Version der App umstellen. Bitte Speicherplatz freigeben und erneut versuchen.',
        database_too_new:
          'Diese Datenbank stammt aus einer neueren Version der App. Zum Öffnen bitte die App aktualisieren.',
        database_corrupt:
          'Ein Teil der Datenbankdatei ist nicht lesbar. Bitte eine Sicherung in einer neuen Datenbank wiederherstellen.',
      },
      nothingDeleted:
        'Nichts wird gelöscht: Die bisherige Datenbank bleibt auf dem Gerät und lässt sich vom Sperrbildschirm aus wieder öffnen.',
      useReadableData: 'Mit den lesbaren Daten weiterarbeiten',
      useReadableDataHint: 'Sofort eine Sicherung erstellen, um den Rest zu retten',
      restore: 'Sicherung wiederherstellen',
      restoreHint: 'In eine neue Datenbank mit neuer PIN',
      startEmpty: 'Neue Datenbank anlegen',
      startEmptyHint: 'Leer, mit neuer PIN',
      otherDatabases: 'Weitere Datenbanken auf diesem Gerät',
      otherDatabase: 'Andere Datenbank',
      databaseName: (createdAt) => `Datenbank vom ${createdAt}`,
      openHint: 'Mit ihrer PIN öffnen',
    },
  },
});
