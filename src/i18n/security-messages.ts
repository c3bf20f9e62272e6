import { defineMessages } from './define-messages';

export const securityMessages = defineMessages({
  en: {
    changePin: 'Change PIN',
    enterCurrentPin: 'Enter the current PIN',
    pinChanged: 'PIN changed',
    biometrics: 'Unlock with biometrics',
    biometricsHint: 'Every fingerprint or face enrolled on this device can then unlock the app.',
    biometricsUnsupported: 'No fingerprint or face is enrolled on this device.',
    backgroundRule: 'The app also locks after 30 seconds in the background.',
    lockNow: 'Lock now',
    inactiveHint: 'Can be opened from the lock screen',
    erase: 'Erase',
    eraseTitle: (databaseName: string) => `Erase: ${databaseName}`,
    eraseMessage:
      'All deployments and logbooks in this database are deleted for good. The open database is not affected.',
    eraseAcknowledgement: 'Its data is no longer needed',
    erased: 'Database erased',
  },
  de: {
    changePin: 'PIN ändern',
    enterCurrentPin: 'Aktuelle PIN eingeben',
    pinChanged: 'PIN geändert',
    biometrics: 'Mit Biometrie entsperren',
    biometricsHint: 'Jeder Fingerabdruck und jedes Gesicht auf diesem Gerät kann die App dann entsperren.',
    biometricsUnsupported: 'Auf diesem Gerät ist weder Fingerabdruck noch Gesicht eingerichtet.',
    backgroundRule: 'Die App sperrt sich auch nach 30 Sekunden im Hintergrund.',
    lockNow: 'Jetzt sperren',
    inactiveHint: 'Lässt sich vom Sperrbildschirm aus öffnen',
    erase: 'Löschen',
    eraseTitle: (databaseName) => `${databaseName} löschen`,
    eraseMessage:
      'Alle Einsätze und Tagebücher dieser Datenbank werden endgültig gelöscht. Die geöffnete Datenbank bleibt erhalten.',
    eraseAcknowledgement: 'Ihre Daten werden nicht mehr gebraucht',
    erased: 'Datenbank gelöscht',
  },
});
