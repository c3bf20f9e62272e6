import type { ReactNode } from 'react';
import { lastBackupTimeValue } from '../../core/backup/write-backup';
import { formatDuration } from '../../domain/time/format-time';
import { DAY_MS, getDurationMs } from '../../domain/time/timestamp';
import { backupMessages } from '../../i18n/backup-messages';
import { useCoreQuery, useMessages, useNow } from '../application';
import { Text } from '../components';

/** The age of the last backup: a sentence for a row, or with `isFigure` only the age, for a captioned tile. */
export function BackupAge({ isFigure = false }: { isFigure?: boolean }): ReactNode {
  const messages = useMessages(backupMessages);
  const now = useNow();
  const { data: createdAt } = useCoreQuery(['last-backup-time'], ['device_values'], lastBackupTimeValue.read);

  function formatAge(ageMs: number): string {
    const duration = ageMs < 2 * DAY_MS ? formatDuration(ageMs) : messages.days(Math.floor(ageMs / DAY_MS));
    return isFigure ? messages.age(duration) : messages.ageSummary(duration);
  }

  if (createdAt === undefined) return null;
  return (
    <Text variant={isFigure ? 'title' : 'detail'} color={isFigure ? 'ink' : 'secondaryInk'}>
      {createdAt === null ? messages.noBackup : formatAge(getDurationMs(createdAt, now))}
    </Text>
  );
}
