import type { ErrorDescriptor } from '../../domain/errors/app-error';
import type { ErrorCode } from '../../domain/errors/error-codes';
import type { Language } from '../../domain/language';
import { selectMessages } from '../define-messages';
import { announcementErrorMessages } from './announcement-error-messages';
import { backupErrorMessages } from './backup-error-messages';
import { checkInErrorMessages } from './check-in-error-messages';
import type { ErrorMessage } from './error-catalog';
import { exportErrorMessages } from './export-error-messages';
import { generalErrorMessages } from './general-error-messages';
import { lanErrorMessages } from './lan-error-messages';
import { locationErrorMessages } from './location-error-messages';
import { lockErrorMessages } from './lock-error-messages';
import { logbookErrorMessages } from './logbook-error-messages';
import { timeErrorMessages } from './time-error-messages';
import { unitErrorMessages } from './unit-error-messages';

export function formatError({ code, parameters }: ErrorDescriptor, language: Language): string {
  const messages: Record<ErrorCode, ErrorMessage> = {
    ...selectMessages(announcementErrorMessages, language),
    ...selectMessages(backupErrorMessages, language),
    ...selectMessages(checkInErrorMessages, language),
    ...selectMessages(exportErrorMessages, language),
    ...selectMessages(generalErrorMessages, language),
    ...selectMessages(lanErrorMessages, language),
    ...selectMessages(locationErrorMessages, language),
    ...selectMessages(lockErrorMessages, language),
    ...selectMessages(logbookErrorMessages, language),
    ...selectMessages(timeErrorMessages, language),
    ...selectMessages(unitErrorMessages, language),
  };
  const message = messages[code];
  return typeof message === 'string' ? message : message(parameters, language);
}
