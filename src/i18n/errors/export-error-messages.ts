import type { EXPORT_ERROR_STATUSES } from '../../domain/errors/export-errors';
import { formatDateTime } from '../../domain/time/format-time';
import type { ErrorCatalog } from './error-catalog';

export const exportErrorMessages: ErrorCatalog<keyof typeof EXPORT_ERROR_STATUSES> = {
  en: {
    print_failed: 'The PDF could not be created. Try again.',
    time_range_reversed: 'The period must end after it starts.',
    end_before_start: ({ time }, language) =>
      `The deployment started later, at ${formatDateTime(String(time), language)}.`,
    start_before_predecessor_end: ({ time }, language) =>
      `The archived deployment ended later, at ${formatDateTime(String(time), language)}.`,
  },
  de: {
    print_failed: 'Das PDF konnte nicht erstellt werden. Bitte erneut versuchen.',
    time_range_reversed: 'Das Ende des Zeitraums muss nach seinem Beginn liegen.',
    end_before_start: ({ time }, language) =>
      `Der Einsatz begann erst am ${formatDateTime(String(time), language)}.`,
    start_before_predecessor_end: ({ time }, language) =>
      `Der archivierte Einsatz endete erst am ${formatDateTime(String(time), language)}.`,
  },
};
