import type { TIME_ERROR_STATUSES } from '../../domain/errors/time-errors';
import type { ErrorCatalog } from './error-catalog';

export const timeErrorMessages: ErrorCatalog<keyof typeof TIME_ERROR_STATUSES> = {
  en: {
    timestamp_invalid: 'Enter a time such as 1530 or 14.3. 15:30.',
  },
  de: {
    timestamp_invalid: 'Bitte eine Zeit wie 1530 oder 14.3. 15:30 eingeben.',
  },
};
