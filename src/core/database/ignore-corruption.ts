import { hasErrorCode } from '../../domain/errors/app-error';

/** A rejection handler that maps an unreadable page to undefined, so that an export or a backup can continue. */
export function ignoreCorruption(error: unknown): undefined {
  if (!hasErrorCode(error, 'database_corrupt')) throw error;
}
