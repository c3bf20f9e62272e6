import type { LOGBOOK_ERROR_STATUSES } from '../../domain/errors/logbook-errors';
import type { ErrorCatalog } from './error-catalog';

export const logbookErrorMessages: ErrorCatalog<keyof typeof LOGBOOK_ERROR_STATUSES> = {
  en: {
    correction_unchanged: 'Nothing is corrected yet. Enter what is right.',
    entry_already_corrected: ({ seq }) =>
      `No. ${seq} has corrected this entry in the meantime. Go back and correct it again to start from that version.`,
    writer_name_taken: 'A writer with this name exists. Add something that tells them apart.',
    report_section_outdated:
      'The figures have changed since this section was edited. Choose which version applies.',
  },
  de: {
    correction_unchanged: 'Noch ist nichts korrigiert. Bitte eintragen, was richtig ist.',
    entry_already_corrected: ({ seq }) =>
      `Nr. ${seq} hat diesen Eintrag inzwischen korrigiert. Bitte zurückgehen und diese Fassung korrigieren.`,
    writer_name_taken: 'Ein Profil mit diesem Namen gibt es schon. Bitte etwas zur Unterscheidung ergänzen.',
    report_section_outdated:
      'Die Zahlen haben sich seit der Bearbeitung geändert. Bitte wählen, welche Fassung gilt.',
  },
};
