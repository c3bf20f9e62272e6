import { defineMessages } from './define-messages';

/** The messages of all LAN pages. */
export const lanPageMessages = defineMessages({
  en: {
    languageName: 'English',
    exercise: 'Exercise',
    archived: 'This deployment has ended and takes no entries.',
    transferred: 'This deployment was transferred to another phone. Scan the QR code there.',
    connecting: 'Connecting to the phone …',
    disconnected: 'No connection to the phone',
    disconnectedHint: 'The phone is locked or out of range. This page reconnects by itself.',
  },
  de: {
    languageName: 'Deutsch',
    exercise: 'Übung',
    archived: 'Dieser Einsatz ist beendet und nimmt keine Eingaben an.',
    transferred: 'Dieser Einsatz wurde an ein anderes Telefon übergeben. Bitte dort den QR-Code scannen.',
    connecting: 'Verbindung zum Telefon wird aufgebaut …',
    disconnected: 'Keine Verbindung zum Telefon',
    disconnectedHint:
      'Das Telefon ist gesperrt oder außer Reichweite. Diese Seite verbindet sich von selbst wieder.',
  },
});
