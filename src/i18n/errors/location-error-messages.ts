import type { LOCATION_ERROR_STATUSES } from '../../domain/errors/location-errors';
import type { ErrorCatalog } from './error-catalog';

export const locationErrorMessages: ErrorCatalog<keyof typeof LOCATION_ERROR_STATUSES> = {
  en: {
    location_permission_denied: 'Location access is off. Type the location.',
    location_unavailable: 'No position was found. Try again outdoors or type the location.',
  },
  de: {
    location_permission_denied: 'Der Standortzugriff ist aus. Bitte den Ort eintippen.',
    location_unavailable: 'Keine Position gefunden. Bitte im Freien erneut versuchen oder den Ort eintippen.',
  },
};
