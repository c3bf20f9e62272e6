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
  },
  de: {
    successor_gap: ({ ended_at }, language) => ({
      title: 'Waren die Einheiten durchgehend hier?',
      message: `Der vorige Einsatz endete am ${formatDateTime(String(ended_at), language)}. Die Stunden der Einheiten zählen ab dem gewählten Beginn.`,
      answerLabels: { start_at_end: 'Ja, ab dessen Ende', start_now: 'Nein, ab jetzt' },
    }),
  },
};
