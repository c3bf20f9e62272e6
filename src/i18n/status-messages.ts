import type { UnitStatus } from '../domain/entities/unit';
import type { UnitState } from '../domain/units/unit-state';
import { defineMessages } from './define-messages';

/** The statuses that a user sets and the log records. */
export const statusMessages = defineMessages<Record<UnitStatus, string>>({
  en: {
    resting: 'Resting',
    deployed: 'Deployed',
    not_operational: 'Not operational',
    checked_out: 'Checked out',
  },
  de: {
    resting: 'In Ruhe',
    deployed: 'Im Einsatz',
    not_operational: 'Nicht einsatzbereit',
    checked_out: 'Abgemeldet',
  },
});

/** The one name of each result of `getUnitState`, for badges, filters and counts. */
export const unitStateMessages = defineMessages<Record<UnitState, string>>({
  en: { ...statusMessages.en, available: 'Available', reserved: 'Reserved', rest_period: 'Rest period' },
  de: { ...statusMessages.de, available: 'Verfügbar', reserved: 'Vorgemerkt', rest_period: 'Ruhezeit' },
});

export const resourceMessages = defineMessages({
  en: { person: 'Person', persons: 'Persons' },
  de: { person: 'Person', persons: 'Personen' },
});
