import { defineMessages, formatCount } from './define-messages';

export const alertMessages = defineMessages({
  en: {
    // Shown on the phone's lock screen, so they quote nothing that a user typed.
    notifications: {
      report: { title: 'Situation report due', body: 'Open the app to file it.' },
      deployment_time: {
        title: 'Relief overdue',
        body: 'At least one unit has reached the deployment-time warning.',
      },
      departure: { title: 'Departure due', body: 'Reserved units are due to leave.' },
      request: { title: 'Request due', body: 'A request still lacks units.' },
    },
    taskAlerts: {
      departure: (taskCount: number) => (taskCount === 1 ? 'Departure due' : `${taskCount} departures due`),
      request: (requestCount: number) =>
        requestCount === 1 ? 'Request due' : `${requestCount} requests due`,
      request_match: (requestCount: number) =>
        requestCount === 1 ? 'Unit available for a request' : `Units available for ${requestCount} requests`,
    },
    listTitles: { departure: 'Due departures', request: 'Due requests', request_match: 'Requests' },
    dueReliefs: 'Due for relief',
    nothingDue: 'Nothing is due any more',
    snooze: 'Later',
    otherAlerts: (alertCount: number) => `+${formatCount(alertCount, 'more reminder', 'more reminders')}`,
    permissionTitle: 'Reminders while locked',
    permissionGranted: 'On. The phone also reports a due situation report or relief while the app is locked.',
    permissionMissing: 'Off. Allow notifications so that a due situation report or relief is not missed.',
    permissionRefused: 'Off. If no question appears, allow notifications in the phone’s settings.',
    permissionInexact: 'They can arrive late. Allow alarms and reminders for this app.',
    allow: 'Allow',
    declineOffer: 'Not now',
  },
  de: {
    notifications: {
      report: { title: 'Lagemeldung fällig', body: 'Zum Abgeben die App öffnen.' },
      deployment_time: {
        title: 'Ablösung überfällig',
        body: 'Mindestens eine Einheit hat die Einsatzzeit-Warnung erreicht.',
      },
      departure: { title: 'Abmarsch fällig', body: 'Vorgemerkte Einheiten sollen abrücken.' },
      request: { title: 'Anforderung fällig', body: 'Für eine Anforderung fehlen noch Einheiten.' },
    },
    taskAlerts: {
      departure: (taskCount) =>
        taskCount === 1 ? 'Abmarsch fällig' : `Abmarsch für ${taskCount} Aufträge fällig`,
      request: (requestCount) =>
        requestCount === 1 ? 'Anforderung fällig' : `${requestCount} Anforderungen fällig`,
      request_match: (requestCount) =>
        requestCount === 1
          ? 'Passende Einheit verfügbar'
          : `Einheiten für ${requestCount} Anforderungen verfügbar`,
    },
    listTitles: { departure: 'Abmarsch fällig', request: 'Anforderungen', request_match: 'Anforderungen' },
    dueReliefs: 'Ablösung fällig',
    nothingDue: 'Nichts mehr fällig',
    snooze: 'Später',
    otherAlerts: (alertCount) => `+${formatCount(alertCount, 'weitere Erinnerung', 'weitere Erinnerungen')}`,
    permissionTitle: 'Erinnerungen trotz Sperre',
    permissionGranted: 'An. Das Telefon meldet fällige Lagemeldungen und Ablösungen auch bei gesperrter App.',
    permissionMissing: 'Aus. Mitteilungen erlauben, um keine Lagemeldung oder Ablösung zu verpassen.',
    permissionRefused:
      'Aus. Falls keine Abfrage erscheint, Mitteilungen in den Einstellungen des Telefons erlauben.',
    permissionInexact: 'Sie können verspätet kommen. Bitte Wecker und Erinnerungen für diese App erlauben.',
    allow: 'Erlauben',
    declineOffer: 'Jetzt nicht',
  },
});
