export const BACKUP_ERROR_STATUSES = {
  password_too_short: 400,
  password_mismatch: 400,
  password_incorrect: 401,
  backup_password_required: 409,
  backup_unrecognized: 400,
  backup_damaged: 400,
  backup_too_new: 400,
  backup_parameters_unsupported: 400,
  backup_unreadable: 400,
  restore_preview_outdated: 409,
} as const;
