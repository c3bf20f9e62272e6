import { defineMessages } from './define-messages';

export const settingsMessages = defineMessages({
  en: {
    title: 'Settings',
    sections: {
      timers: 'Timers',
      security: 'Lock and backup',
      network: 'Local network',
      documents: 'Privacy and audit',
    },
    labels: {
      report_interval_min: 'Situation report interval',
      deploy_warn_min: 'Deployment-time warning',
      rest_period_min: 'Rest period',
      idle_min: 'Lock when idle',
      server_port: 'Server port',
    },
    hints: {
      report_interval_min: 'The time from one situation report to the next.',
      deploy_warn_min: 'A unit is marked once it has been deployed this long.',
      rest_period_min: 'The rest that is offered when a task is completed.',
      idle_min: 'The app locks after this time without a touch.',
      server_port: 'Applies from the next start of the server.',
    },
    region: 'Region',
    regionNames: { germany: 'Germany', united_states: 'United States', international: 'Other country' },
    regionHints: {
      germany: 'German organizations and vehicles, metric units',
      united_states: 'US agencies and resources, ICS forms, month/day/year, °F, gallons, pounds',
      international: 'General organizations and vehicles, metric units',
    },
    minutes: 'Minutes',
    port: 'Port',
  },
  de: {
    title: 'Einstellungen',
    sections: {
      timers: 'Zeiten',
      security: 'Sperre und Sicherung',
      network: 'Lokales Netz',
      documents: 'Datenschutz und Prüfung',
    },
    labels: {
      report_interval_min: 'Intervall der Lagemeldung',
      deploy_warn_min: 'Einsatzzeit-Warnung',
      rest_period_min: 'Ruhezeit',
      idle_min: 'Sperre bei Inaktivität',
      server_port: 'Server-Port',
    },
    hints: {
      report_interval_min: 'Die Zeit von einer Lagemeldung bis zur nächsten.',
      deploy_warn_min: 'Eine Einheit wird markiert, sobald sie so lange im Einsatz ist.',
      rest_period_min: 'Die Ruhezeit, die beim Abschluss eines Auftrags angeboten wird.',
      idle_min: 'Nach dieser Zeit ohne Berührung sperrt sich die App.',
      server_port: 'Gilt ab dem nächsten Start des Servers.',
    },
    region: 'Region',
    regionNames: { germany: 'Deutschland', united_states: 'USA', international: 'Anderes Land' },
    regionHints: {
      germany: 'Deutsche Organisationen und Fahrzeuge, metrische Einheiten',
      united_states: 'US-Behörden und -Fahrzeuge, ICS-Formulare, Monat/Tag/Jahr, °F, Gallonen, Pfund',
      international: 'Allgemeine Organisationen, metrische Einheiten',
    },
    minutes: 'Minuten',
    port: 'Port',
  },
});
