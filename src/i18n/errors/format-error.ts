import type { ErrorDescriptor } from '../../domain/errors/app-error';
import type { ErrorCode } from '../../domain/errors/error-codes';
import type { Language } from '../../domain/language';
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
    ...announcementErrorMessages[language],
    ...backupErrorMessages[language],
    ...checkInErrorMessages[language],
    ...exportErrorMessages[language],
    ...generalErrorMessages[language],
    ...lanErrorMessages[language],
    ...locationErrorMessages[language],
    ...lockErrorMessages[language],
    ...logbookErrorMessages[language],
    ...timeErrorMessages[language],
    ...unitErrorMessages[language],
  };
  const message = messages[code];
  return typeof message === 'string' ? message : message(parameters);
}
