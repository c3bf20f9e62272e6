import type { BACKUP_ERROR_STATUSES } from '../../domain/errors/backup-errors';
import type { ErrorCatalog } from './error-catalog';

export const backupErrorMessages: ErrorCatalog<keyof typeof BACKUP_ERROR_STATUSES> = {
  en: {
    password_incorrect: 'Password incorrect',
  },
  de: {
    password_incorrect: 'Passwort falsch',
  },
};
