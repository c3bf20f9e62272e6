import { formatShortHash } from '../domain/log/short-hash';
import { defineMessages } from './define-messages';

/** The terms that the screens and the exports use for a log entry. */
export const entryMessages = defineMessages({
  en: {
    kinds: {
      auto: 'Automatic',
      manual: 'Manual',
      correction: 'Correction',
      handover: 'Handover',
      report: 'Situation report',
    },
    fields: {
      subject: 'Subject',
      text: 'Text',
      sender: 'Sender',
      recipient: 'Recipient',
      medium: 'Means of transmission',
      control_mark: 'Control mark',
      flagged_names: 'Flagged names',
      occurred_at: 'Time of event',
      ts: 'Recorded',
      writer: 'Writer',
      kind: 'Kind',
      hash: 'Hash',
    },
    entryNumber: (seq: number) => `No. ${seq}`,
    numberedWriter: (writerNumber: number) => `Writer ${writerNumber}`,
    backdated: (recordedAt: string) => `Backdated, recorded ${recordedAt}`,
    corrects: (seq: number) => `Corrects no. ${seq}`,
    correctedBy: (seq: number) => `Corrected by no. ${seq}`,
    chainHead: (seq: number, hash: string) => `Logbook up to no. ${seq}, hash ${formatShortHash(hash)}`,
  },
  de: {
    kinds: {
      auto: 'Automatisch',
      manual: 'Manuell',
      correction: 'Korrektur',
      handover: 'Schichtübergabe',
      report: 'Lagemeldung',
    },
    fields: {
      subject: 'Betreff',
      text: 'Text',
      sender: 'Absender',
      recipient: 'Empfänger',
      medium: 'Übermittlungsweg',
      control_mark: 'Kontrollvermerk',
      flagged_names: 'Markierte Namen',
      occurred_at: 'Zeit des Ereignisses',
      ts: 'Erfasst',
      writer: 'Verfasser',
      kind: 'Art',
      hash: 'Hash',
    },
    entryNumber: (seq) => `Nr. ${seq}`,
    numberedWriter: (writerNumber) => `Verfasser ${writerNumber}`,
    backdated: (recordedAt) => `Nachtrag, erfasst ${recordedAt}`,
    corrects: (seq) => `Korrigiert Nr. ${seq}`,
    correctedBy: (seq) => `Korrigiert durch Nr. ${seq}`,
    chainHead: (seq, hash) => `Einsatztagebuch bis Nr. ${seq}, Hash ${formatShortHash(hash)}`,
  },
});
