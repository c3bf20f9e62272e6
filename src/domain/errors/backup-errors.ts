export const BACKUP_ERROR_STATUSES = {
  password_incorrect: 401,
} as const;
