import { defineMessages } from './define-messages';

export const alertMessages = defineMessages({
  en: {
    // Shown on the phone's lock screen, so they quote nothing that a user typed.
    notifications: {
      report: { title: 'Situation report due', body: 'Open the app to file it.' },
      deployment_time: {
        title: 'Relief overdue',
        body: 'At least one unit has reached the deployment-time warning.',
      },
    },
    snooze: 'Later',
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
    },
    snooze: 'Später',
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
