import { defineMessages } from './define-messages';

export const backupMessages = defineMessages({
  en: {
    fileTitles: { backup: 'Backup', transfer: 'Transfer' },
    lastBackup: 'Backup file',
    noBackup: 'No backup yet',
    onlyCreated: (duration: string) => `Created ${duration} ago, not confirmed`,
    upToDate: (stationName: string) => `Up to date, confirmed by ${stationName}`,
    confirmedAge: (duration: string, stationName: string) => `${duration} old, confirmed by ${stationName}`,
    anyStation: 'a station',
    days: (dayCount: number) => `${dayCount}\u00a0days`,
    explanation:
      'One encrypted file with all deployments, profiles and settings. Keep it on another device, so that work can go on there if this one fails.',
    create: 'Create backup',
    creating: 'Creating the file',
    created: 'File created. Check that it has arrived.',
    hasBreak:
      'A logbook fails the verification. The backup keeps all readable data and states the break. Do not delete earlier backups.',
    password: 'Password',
    passwordHint: (minLength: number) =>
      `At least ${minLength}\u00a0characters. Without it, the file cannot be opened.`,
    confirmation: 'Repeat password',
    setPassword: 'Set backup password',
    setPasswordHint:
      'The password applies to all later backups. Write it down somewhere other than on this phone.',
    savePassword: 'Save password',
    passwordSetAt: (time: string) => `Set on ${time}. Every restore needs it.`,
    checkPassword: 'Check password',
    check: 'Check',
    passwordCorrect: 'The password is correct.',
    changePassword: 'Change password',
    changePasswordHint: 'Existing files keep their password. Stations fetch a new copy.',
    showPassword: 'Show characters',
    hidePassword: 'Hide characters',
  },
  de: {
    fileTitles: { backup: 'Sicherung', transfer: 'Uebergabe' },
    lastBackup: 'Sicherungsdatei',
    noBackup: 'Noch keine Sicherung',
    onlyCreated: (duration) => `Vor ${duration} erstellt, nicht bestätigt`,
    upToDate: (stationName) => `Aktuell, bestätigt von ${stationName}`,
    confirmedAge: (duration, stationName) => `${duration} alt, bestätigt von ${stationName}`,
    anyStation: 'einer Station',
    days: (dayCount) => `${dayCount}\u00a0Tagen`,
    explanation:
      'Eine verschlüsselte Datei mit allen Einsätzen, Profilen und Einstellungen. Auf einem anderen Gerät ablegen, damit es dort weitergeht, wenn dieses ausfällt.',
    create: 'Sicherung erstellen',
    creating: 'Datei wird erstellt',
    created: 'Datei erstellt. Bitte prüfen, ob sie angekommen ist.',
    hasBreak:
      'Ein Tagebuch besteht die Prüfung nicht. Die Sicherung enthält alle lesbaren Daten und vermerkt den Bruch. Frühere Sicherungen nicht löschen.',
    password: 'Passwort',
    passwordHint: (minLength) =>
      `Mindestens ${minLength}\u00a0Zeichen. Ohne das Passwort lässt sich die Datei nicht öffnen.`,
    confirmation: 'Passwort wiederholen',
    setPassword: 'Passwort festlegen',
    setPasswordHint:
      'Das Passwort gilt für alle weiteren Sicherungen. Bitte außerhalb dieses Telefons notieren.',
    savePassword: 'Passwort speichern',
    passwordSetAt: (time) => `Festgelegt am ${time}. Jede Wiederherstellung braucht es.`,
    checkPassword: 'Passwort prüfen',
    check: 'Prüfen',
    passwordCorrect: 'Das Passwort stimmt.',
    changePassword: 'Passwort ändern',
    changePasswordHint: 'Vorhandene Dateien behalten ihr Passwort. Stationen holen eine neue Kopie.',
    showPassword: 'Zeichen anzeigen',
    hidePassword: 'Zeichen verbergen',
  },
});
