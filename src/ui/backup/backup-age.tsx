import type { ReactNode } from 'react';
import type { Language } from '../../domain/language';
import { findBackupFault, getBackupAge, type BackupOverview } from '../../domain/live-backup/backup-status';
import { formatDuration } from '../../domain/time/format-time';
import { DAY_MS } from '../../domain/time/timestamp';
import { backupMessages } from '../../i18n/backup-messages';
import { liveBackupMessages } from '../../i18n/live-backup-messages';
import { useClockValue, useLanguage } from '../application';
import { Badge, Text } from '../components';
import { useBackupOverview } from '../live-backup/use-backup-overview';

function formatBackupAge(overview: BackupOverview, now: Date, language: Language): string {
  const messages = backupMessages[language];
  const age = getBackupAge(overview, now);
  if (age.kind === 'none') return messages.noBackup;
  const { ageMs } = age;
  const duration = ageMs < 2 * DAY_MS ? formatDuration(ageMs) : messages.days(Math.floor(ageMs / DAY_MS));
  if (age.kind === 'created') return messages.onlyCreated(duration);
  const stationName = age.liveBackup.station_name ?? messages.anyStation;
  return ageMs === 0 ? messages.upToDate(stationName) : messages.confirmedAge(duration, stationName);
}

/** The age of the most recent backup, whether a station has confirmed it, and a fault of the live backup. */
export function BackupAge({ isFileOnly = false }: { isFileOnly?: boolean }): ReactNode {
  const language = useLanguage();
  const fullOverview = useBackupOverview();
  const overview = fullOverview && isFileOnly ? { ...fullOverview, liveBackups: [] } : fullOverview;
  const text = useClockValue((now) => (overview ? formatBackupAge(overview, now, language) : null));
  const fault = useClockValue((now) => (overview ? findBackupFault(overview, now) : null));
  if (!text) return null;
  return (
    <>
      <Text variant={isFileOnly ? 'strong' : 'detail'} color={isFileOnly ? 'text' : 'secondaryText'}>
        {text}
      </Text>
      {fault && <Badge tone="warning" label={liveBackupMessages[language].faults[fault]} />}
    </>
  );
}
