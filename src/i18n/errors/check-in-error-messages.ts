import type { CHECK_IN_ERROR_STATUSES } from '../../domain/errors/check-in-errors';
import type { ErrorCatalog } from './error-catalog';

export const checkInErrorMessages: ErrorCatalog<keyof typeof CHECK_IN_ERROR_STATUSES> = {
  en: {
    duplicate_unit: 'This unit is already checked in.',
    organization_ambiguous: ({ names }) =>
      `This abbreviation fits several organizations: ${names}. Choose one.`,
    strength_empty: 'The strength must be at least 1 person.',
    too_many_vehicles: ({ max }) => `A unit can have at most ${max} vehicles.`,
  },
  de: {
    duplicate_unit: 'Diese Einheit ist bereits angemeldet.',
    organization_ambiguous: ({ names }) =>
      `Diese Abkürzung passt zu mehreren Organisationen: ${names}. Bitte eine wählen.`,
    strength_empty: 'Die Stärke muss mindestens 1 Person betragen.',
    too_many_vehicles: ({ max }) => `Eine Einheit kann höchstens ${max} Fahrzeuge haben.`,
  },
};
