import type { LOGBOOK_ERROR_STATUSES } from '../../domain/errors/logbook-errors';
import type { ErrorCatalog } from './error-catalog';

export const logbookErrorMessages: ErrorCatalog<keyof typeof LOGBOOK_ERROR_STATUSES> = {
  en: {
    correction_unchanged: 'Nothing is corrected yet. Enter what is right.',
    report_section_outdated:
      'The figures have changed since this section was edited. Choose which version applies.',
  },
  de: {
    correction_unchanged: 'Noch ist nichts korrigiert. Bitte eintragen, was richtig ist.',
    report_section_outdated:
      'Die Zahlen haben sich seit der Bearbeitung geändert. Bitte wählen, welche Fassung gilt.',
  },
};
