import type { UnitStatus } from '../domain/entities/unit';
import { defineMessages } from './define-messages';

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
