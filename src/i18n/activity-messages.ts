import type { ActivityType } from '../domain/activity/activity-record';
import { defineMessages, formatCount } from './define-messages';

export const activityMessages = defineMessages({
  en: {
    title: 'Activity log',
    integrity: 'Logbook integrity',
    records: 'Activity on this device',
    verifyNow: 'Verify now',
    verifying: 'Verifying the logbooks',
    intact: 'Intact',
    notVerified: 'Not verified yet',
    brokenAt: (seq: number) => `Broken at entry ${seq}`,
    verifiedAt: (time: string) => `Verified ${time}`,
    allIntact: 'All logbooks are intact.',
    someBroken: (deploymentCount: number) =>
      `${formatCount(deploymentCount, 'logbook fails', 'logbooks fail')} the verification.`,
    breakAdvice: 'Work can go on, and every export states the break. An intact backup repairs the logbook.',
    restore: 'Restore',
    noRecords: 'No activity yet',
    noRecordsHint:
      'Backups, restores, exports, server starts, anonymisations and detected tampering appear here.',
    missingDeployment: 'Deployment is missing from the database',
    entry: (seq: string) => `Entry ${seq}`,
    port: (port: string) => `Port ${port}`,
    redactedEntries: (entryCount: number) => `${formatCount(entryCount, 'entry', 'entries')} redacted`,
    liveBackupStarted: 'Live backup started',
    checkpointUnreadable:
      'The phone’s note of where one logbook ends was unreadable, so removed final entries could not be detected. All other checks ran.',
    transferCreated: 'Transfer file created',
    transferReceived: 'Transfer received',
    types: {
      tamper_detected: 'Tampering detected',
      checkpoint_unreadable: 'One check could not run',
      anonymised: 'Anonymised',
      backup: 'Backup created',
      restore: 'Backup restored',
      export: 'Export created',
      server_start: 'Server started',
    } satisfies Record<ActivityType, string>,
  },
  de: {
    title: 'Aktivitätsprotokoll',
    integrity: 'Integrität der Tagebücher',
    records: 'Aktivität auf diesem Gerät',
    verifyNow: 'Jetzt prüfen',
    verifying: 'Tagebücher werden geprüft',
    intact: 'Intakt',
    notVerified: 'Noch nicht geprüft',
    brokenAt: (seq) => `Bruch bei Eintrag ${seq}`,
    verifiedAt: (time) => `Geprüft ${time}`,
    allIntact: 'Alle Tagebücher sind intakt.',
    someBroken: (deploymentCount) =>
      `${formatCount(deploymentCount, 'Tagebuch besteht', 'Tagebücher bestehen')} die Prüfung nicht.`,
    breakAdvice:
      'Die Arbeit kann weitergehen, jeder Export weist den Bruch aus. Eine intakte Sicherung repariert das Tagebuch.',
    restore: 'Wiederherstellen',
    noRecords: 'Noch keine Aktivität',
    noRecordsHint:
      'Hier erscheinen Sicherungen, Wiederherstellungen, Exporte, Serverstarts, Anonymisierungen und erkannte Manipulationen.',
    missingDeployment: 'Einsatz fehlt in der Datenbank',
    entry: (seq) => `Eintrag ${seq}`,
    port: (port) => `Port ${port}`,
    redactedEntries: (entryCount) => `${formatCount(entryCount, 'Eintrag', 'Einträge')} geschwärzt`,
    liveBackupStarted: 'Live-Sicherung gestartet',
    checkpointUnreadable:
      'Der Vermerk des Telefons über das Ende eines Tagebuchs war nicht lesbar. Entfernte letzte Einträge waren daher nicht erkennbar. Alle anderen Prüfungen liefen.',
    transferCreated: 'Übergabedatei erstellt',
    transferReceived: 'Geräteübergabe empfangen',
    types: {
      tamper_detected: 'Manipulation erkannt',
      checkpoint_unreadable: 'Eine Prüfung war nicht möglich',
      anonymised: 'Anonymisiert',
      backup: 'Sicherung erstellt',
      restore: 'Sicherung wiederhergestellt',
      export: 'Export erstellt',
      server_start: 'Server gestartet',
    },
  },
});
