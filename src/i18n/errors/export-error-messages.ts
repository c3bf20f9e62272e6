import type { EXPORT_ERROR_STATUSES } from '../../domain/errors/export-errors';
import type { ErrorCatalog } from './error-catalog';

export const exportErrorMessages: ErrorCatalog<keyof typeof EXPORT_ERROR_STATUSES> = {
  en: {
    print_failed: 'The PDF could not be created. Try again.',
  },
  de: {
    print_failed: 'Das PDF konnte nicht erstellt werden. Bitte erneut versuchen.',
  },
};
