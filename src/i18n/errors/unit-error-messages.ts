import type { UNIT_ERROR_STATUSES } from '../../domain/errors/unit-errors';
import type { ErrorCatalog } from './error-catalog';

export const unitErrorMessages: ErrorCatalog<keyof typeof UNIT_ERROR_STATUSES> = {
  en: {
    unit_already_assigned: 'This unit is already on an open task.',
  },
  de: {
    unit_already_assigned: 'Diese Einheit hat bereits einen offenen Auftrag.',
  },
};
