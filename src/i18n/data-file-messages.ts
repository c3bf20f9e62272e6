import { defineMessages } from './define-messages';

/** The column titles of the CSV files and the workbook. */
export const dataFileMessages = defineMessages({
  en: {
    formation: 'Formation',
    vehicleCount: 'Vehicle count',
    trailerCount: 'Trailer count',
    highestTotal: 'Highest total',
    minutes: {
      durationMin: 'Minutes present',
      deployedMin: 'Minutes deployed',
      personMin: 'Person-minutes',
      vehicleMin: 'Vehicle-minutes',
      trailerMin: 'Trailer-minutes',
    },
    hours: {
      durationMin: 'Hours present',
      deployedMin: 'Hours deployed',
      personMin: 'Person-hours',
      vehicleMin: 'Vehicle-hours',
      trailerMin: 'Trailer-hours',
    },
    contactName: 'Contact',
    contactPhone: 'Phone',
    corrects: 'Corrects no.',
    correctedBy: 'Corrected by no.',
    verification: 'Verification',
    intactUpTo: (seq: number) => `Hash chain intact up to entry no. ${seq}`,
  },
  de: {
    formation: 'Verband',
    vehicleCount: 'Anzahl Fahrzeuge',
    trailerCount: 'Anzahl Anhänger',
    highestTotal: 'Höchste Gesamtstärke',
    minutes: {
      durationMin: 'Minuten anwesend',
      deployedMin: 'Minuten im Einsatz',
      personMin: 'Personenminuten',
      vehicleMin: 'Fahrzeugminuten',
      trailerMin: 'Anhängerminuten',
    },
    hours: {
      durationMin: 'Stunden anwesend',
      deployedMin: 'Stunden im Einsatz',
      personMin: 'Personenstunden',
      vehicleMin: 'Fahrzeugstunden',
      trailerMin: 'Anhängerstunden',
    },
    contactName: 'Ansprechperson',
    contactPhone: 'Telefon',
    corrects: 'Korrigiert Nr.',
    correctedBy: 'Korrigiert durch Nr.',
    verification: 'Prüfung',
    intactUpTo: (seq) => `Hashkette bis Eintrag Nr. ${seq} intakt`,
  },
});
