import { defineMessages } from './define-messages';

export const historyLogMessages = defineMessages({
  en: {
    reverted: (subject: string) => `Undone: ${subject}`,
    revertedEntry: (seq: number) => `Reverts entry no. ${seq}`,
    retracted: (seq: number) => `change of entry no. ${seq} undone`,
    redated: 'Times corrected after a wrong clock',
    entry: (seq: number) => `Entry no. ${seq}`,
    timeOf: (label: string, seq: number) => `${label} (entry no. ${seq})`,
    attributes: {
      arrival: 'Arrival',
      departure: 'Departure',
      status: 'Status',
      assignment: 'Start of task',
      release: 'Return',
      rest_period: 'Rest period',
      reservation: 'Reservation',
      relief: 'Relief',
      crew_change: 'Crew change',
      force: 'Strength change',
    },
  },
  de: {
    reverted: (subject) => `Rückgängig: ${subject}`,
    revertedEntry: (seq) => `Nimmt Eintrag Nr. ${seq} zurück`,
    retracted: (seq) => `Änderung aus Eintrag Nr. ${seq} zurückgenommen`,
    redated: 'Zeiten nach falsch gestellter Uhr korrigiert',
    entry: (seq) => `Eintrag Nr. ${seq}`,
    timeOf: (label, seq) => `${label} (Eintrag Nr. ${seq})`,
    attributes: {
      arrival: 'Ankunft',
      departure: 'Abfahrt',
      status: 'Status',
      assignment: 'Auftragsbeginn',
      release: 'Rückkehr',
      rest_period: 'Ruhezeit',
      reservation: 'Vormerkung',
      relief: 'Ablösung',
      crew_change: 'Besatzungswechsel',
      force: 'Stärkeänderung',
    },
  },
});
