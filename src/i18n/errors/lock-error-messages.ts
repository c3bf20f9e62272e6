import type { LOCK_ERROR_STATUSES } from '../../domain/errors/lock-errors';
import type { ErrorCatalog } from './error-catalog';

export const lockErrorMessages: ErrorCatalog<keyof typeof LOCK_ERROR_STATUSES> = {
  en: {
    pin_incorrect: 'PIN incorrect',
    pin_malformed: ({ min, max }) => `A PIN has ${min} to ${max}\u00a0digits.`,
    pin_delayed: ({ seconds }) => `Too many attempts. Try again in ${seconds}\u00a0s.`,
    biometrics_invalidated: 'The device’s biometrics have changed. Use the PIN.',
  },
  de: {
    pin_incorrect: 'PIN falsch',
    pin_malformed: ({ min, max }) => `Eine PIN hat ${min} bis ${max}\u00a0Ziffern.`,
    pin_delayed: ({ seconds }) => `Zu viele Versuche. Weiter in ${seconds}\u00a0s.`,
    biometrics_invalidated: 'Die Biometrie des Geräts wurde geändert. Bitte die PIN verwenden.',
  },
};
