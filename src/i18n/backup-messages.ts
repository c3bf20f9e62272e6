import { defineMessages } from './define-messages';

export const backupMessages = defineMessages({
  en: {
    fileTitles: { backup: 'Backup', transfer: 'Transfer' },
    lastBackup: 'Last backup',
    noBackup: 'No backup yet',
    age: (duration: string) => `${duration} ago`,
    ageSummary: (duration: string) => `Last backup created ${duration} ago`,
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
    showPassword: 'Show characters',
    hidePassword: 'Hide characters',
  },
  de: {
    fileTitles: { backup: 'Sicherung', transfer: 'Uebergabe' },
    lastBackup: 'Letzte Sicherung',
    noBackup: 'Noch keine Sicherung',
    age: (duration) => `vor ${duration}`,
    ageSummary: (duration) => `Letzte Sicherung vor ${duration} erstellt`,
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
    showPassword: 'Zeichen anzeigen',
    hidePassword: 'Zeichen verbergen',
  },
});
