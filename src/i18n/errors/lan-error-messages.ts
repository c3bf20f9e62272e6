import type { LAN_ERROR_STATUSES } from '../../domain/errors/lan-errors';
import type { ErrorCatalog } from './error-catalog';

export const lanErrorMessages: ErrorCatalog<keyof typeof LAN_ERROR_STATUSES> = {
  en: {
    port_unavailable: 'This port is in use. Choose another one.',
  },
  de: {
    port_unavailable: 'Dieser Port ist belegt. Bitte einen anderen wählen.',
  },
};
