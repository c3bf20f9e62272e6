import Laptop from 'lucide-react-native/icons/laptop';
import type { ReactNode } from 'react';
import type { LiveBackup } from '../../domain/live-backup/live-backup';
import { liveBackupMessages } from '../../i18n/live-backup-messages';
import { useLanguage } from '../application';
import { Banner, ListRow } from '../components';
import { formatConfirmation } from './format-confirmation';

/** The stations whose live backup predates the anonymisation. */
export function StationCopyList({ liveBackups }: { liveBackups: readonly LiveBackup[] }): ReactNode {
  const language = useLanguage();
  const messages = liveBackupMessages[language];
  if (liveBackups.length === 0) return null;
  return (
    <>
      <Banner tone="warning" title={messages.stationCopies} message={messages.stationCopiesHint} />
      {liveBackups.map((liveBackup) => (
        <ListRow
          key={liveBackup.station_id}
          icon={Laptop}
          title={liveBackup.station_name ?? messages.unnamedStation}
          subtitle={formatConfirmation(liveBackup, language)}
        />
      ))}
    </>
  );
}
