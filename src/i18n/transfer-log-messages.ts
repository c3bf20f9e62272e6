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
    originalWriter: (writer: string) => `Written by ${writer}`,
    // A merge recognizes earlier copies by this wording in each language, so it must not change.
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
    originalWriter: (writer) => `Verfasst von ${writer}`,
    citation: (seq) => `Von anderem Gerät nachgetragen, dort Nr. ${seq} mit Hash`,
  },
});
