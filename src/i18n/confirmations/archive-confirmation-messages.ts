import type { ARCHIVE_CONFIRMATIONS } from '../../domain/archive/archive-confirmations';
import { formatDateTime } from '../../domain/time/format-time';
import type { ConfirmationCatalog } from './confirmation-catalog';

export const archiveConfirmationMessages: ConfirmationCatalog<keyof typeof ARCHIVE_CONFIRMATIONS> = {
  en: {
    successor_gap: ({ ended_at }, language) => ({
      title: 'Were the units here all the time?',
      message: `The previous deployment ended at ${formatDateTime(String(ended_at), language)}. The units’ hours count from the start that you choose.`,
      answerLabels: { start_at_end: 'Yes, start at its end', start_now: 'No, start now' },
    }),
    arrival_before_start: ({ unit_number, time }, language) => ({
      title: 'Arrival long before the deployment began',
      message: `The hours of unit #${unit_number} count from ${formatDateTime(String(time), language)}. If the clock was wrong, correct that arrival first.`,
      answerLabels: { confirmed: 'It is right: archive' },
    }),
  },
  de: {
    successor_gap: ({ ended_at }, language) => ({
      title: 'Waren die Einheiten durchgehend hier?',
      message: `Der vorige Einsatz endete am ${formatDateTime(String(ended_at), language)}. Die Stunden der Einheiten zählen ab dem gewählten Beginn.`,
      answerLabels: { start_at_end: 'Ja, ab dessen Ende', start_now: 'Nein, ab jetzt' },
    }),
    arrival_before_start: ({ unit_number, time }, language) => ({
      title: 'Ankunft lange vor Einsatzbeginn',
      message: `Die Stunden von Einheit #${unit_number} zählen ab ${formatDateTime(String(time), language)}. Ging die Uhr falsch, bitte zuerst diese Ankunft korrigieren.`,
      answerLabels: { confirmed: 'Stimmt so: archivieren' },
    }),
  },
};
