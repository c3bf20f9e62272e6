import type { ConflictReason } from '../domain/merge/merge-review';
import { defineMessages } from './define-messages';

export const transferLogMessages = defineMessages({
  en: {
    transferred: {
      subject: 'Transfer to another device',
      text: 'The logbook is continued on the receiving device.',
    },
    resumed: {
      subject: 'Resumed on the sending device',
      text: 'The deployment was not transferred back. Entries made on the other device may be missing here.',
    },
    takeoverSubjects: { transfer: 'Taken over from another device', backup: 'Continued from a backup' },
    fileState: (createdAt: string) => `File of ${createdAt}`,
    laterEntriesMissing: 'Entries made on the original device after that are missing here.',
    conflict: 'Not applied in full, because it conflicts with the data on this device.',
    conflictList: { subject: 'Check after carrying entries over', control_mark: 'Open' },
    conflictReasons: {
      value_differs: 'Changed differently on the two devices. This device’s version stays.',
      change_blocked: 'The file’s change contradicts an entry on this device and is left out.',
      target_missing: 'The file changes something that was undone here or is left out.',
      unit_voided: 'Voided on this device, but still in use in the file. It stays voided.',
      assignments_overlap: 'Sent to a different task on each device. The later task ends the earlier one.',
      unit_duplicated: 'Their plates or callsigns are equal or similar. Is one unit listed twice?',
      departure_unclear: 'One device has it back, the other checked it out later. Is it still here?',
      parts_unclear:
        'Split or joined on only one device. Are the strengths and checkouts of all parts right?',
    } satisfies Record<ConflictReason, string>,
    combined: 'Combined with the unit entered on this device',
    earlierStay: (unitLabel: string) => `Earlier stay: ${unitLabel}`,
    originalWriter: (writer: string) => `Written by ${writer}`,
    citation: (seq: number) => `Carried over from another device, there no. ${seq} with hash`,
  },
  de: {
    transferred: {
      subject: 'Übergabe an anderes Gerät',
      text: 'Das Einsatztagebuch wird auf dem empfangenden Gerät weitergeführt.',
    },
    resumed: {
      subject: 'Auf dem abgebenden Gerät fortgesetzt',
      text: 'Der Einsatz wurde nicht zurückübergeben. Einträge des anderen Geräts können hier fehlen.',
    },
    takeoverSubjects: { transfer: 'Von anderem Gerät übernommen', backup: 'Aus Sicherung fortgesetzt' },
    fileState: (createdAt) => `Datei vom ${createdAt}`,
    laterEntriesMissing: 'Spätere Einträge des ursprünglichen Geräts fehlen hier.',
    conflict: 'Nicht vollständig übernommen, weil es den Daten auf diesem Gerät widerspricht.',
    conflictList: { subject: 'Nach dem Nachtragen prüfen', control_mark: 'Offen' },
    conflictReasons: {
      value_differs: 'Auf beiden Geräten verschieden geändert. Der Stand dieses Geräts bleibt.',
      change_blocked: 'Die Änderung der Datei widerspricht einem Eintrag auf diesem Gerät und entfällt.',
      target_missing: 'Die Datei ändert etwas, das hier rückgängig gemacht wurde oder entfällt.',
      unit_voided: 'Auf diesem Gerät storniert, in der Datei weiter geführt. Sie bleibt storniert.',
      assignments_overlap: 'Hat auf jedem Gerät einen anderen Auftrag. Der spätere beendet den früheren.',
      unit_duplicated:
        'Kennzeichen oder Funkrufname sind gleich oder ähnlich. Ist eine Einheit doppelt erfasst?',
      departure_unclear:
        'Auf einem Gerät ist sie zurück, das andere hat sie später abgemeldet. Ist sie noch da?',
      parts_unclear:
        'Nur auf einem Gerät aufgeteilt oder zusammengeführt. Stimmen Stärke und Abmeldung aller Teile?',
    },
    combined: 'Mit der auf diesem Gerät erfassten Einheit zusammengeführt',
    earlierStay: (unitLabel) => `Früherer Aufenthalt: ${unitLabel}`,
    originalWriter: (writer) => `Verfasst von ${writer}`,
    citation: (seq) => `Von anderem Gerät nachgetragen, dort Nr. ${seq} mit Hash`,
  },
});
