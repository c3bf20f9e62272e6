import type { LOCK_ERROR_STATUSES } from '../../domain/errors/lock-errors';
import type { ErrorCatalog } from './error-catalog';

export const lockErrorMessages: ErrorCatalog<keyof typeof LOCK_ERROR_STATUSES> = {
  en: {
    pin_incorrect: 'PIN incorrect',
  },
  de: {
    pin_incorrect: 'PIN falsch',
  },
};
