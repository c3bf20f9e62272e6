import type { Language } from '../../domain/language';
import type { LiveBackup } from '../../domain/live-backup/live-backup';
import { formatDateTime } from '../../domain/time/format-time';
import { liveBackupMessages } from '../../i18n/live-backup-messages';

/** Null before the station's first complete copy. */
export function formatConfirmation(
  { confirmed_seq, confirmed_at }: LiveBackup,
  language: Language,
): string | null {
  return (
    confirmed_at &&
    liveBackupMessages[language].confirmed(confirmed_seq, formatDateTime(confirmed_at, language))
  );
}
