import { ANNOUNCEMENT_ERROR_STATUSES } from './announcement-errors';
import { BACKUP_ERROR_STATUSES } from './backup-errors';
import { CHECK_IN_ERROR_STATUSES } from './check-in-errors';
import { EXPORT_ERROR_STATUSES } from './export-errors';
import { GENERAL_ERROR_STATUSES } from './general-errors';
import { LAN_ERROR_STATUSES } from './lan-errors';
import { LOCATION_ERROR_STATUSES } from './location-errors';
import { LOCK_ERROR_STATUSES } from './lock-errors';
import { LOGBOOK_ERROR_STATUSES } from './logbook-errors';
import { TIME_ERROR_STATUSES } from './time-errors';
import { UNIT_ERROR_STATUSES } from './unit-errors';

/** Every error code, with the HTTP status that the LAN API answers it with. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  ...ANNOUNCEMENT_ERROR_STATUSES,
  ...BACKUP_ERROR_STATUSES,
  ...CHECK_IN_ERROR_STATUSES,
  ...EXPORT_ERROR_STATUSES,
  ...GENERAL_ERROR_STATUSES,
  ...LAN_ERROR_STATUSES,
  ...LOCATION_ERROR_STATUSES,
  ...LOCK_ERROR_STATUSES,
  ...LOGBOOK_ERROR_STATUSES,
  ...TIME_ERROR_STATUSES,
  ...UNIT_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;
