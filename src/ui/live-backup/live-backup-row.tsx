import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { findLiveBackupFault, type LiveBackupProgress } from '../../domain/live-backup/backup-status';
import { isLiveBackupRunning } from '../../domain/live-backup/live-backup';
import { liveBackupMessages } from '../../i18n/live-backup-messages';
import { useClockValue, useLanguage } from '../application';
import { Badge, IconButton, ListRow, Text, useConfirm } from '../components';
import { formatConfirmation } from './format-confirmation';

interface LiveBackupRowProps {
  stationName: string;
  /** Undefined for a station that has not been chosen. */
  liveBackup: LiveBackupProgress | undefined;
  onStart: () => void;
  onEnd: () => void;
}

export function LiveBackupRow({ stationName, liveBackup, onStart, onEnd }: LiveBackupRowProps): ReactNode {
  const language = useLanguage();
  const messages = liveBackupMessages[language];
  const requestConfirmation = useConfirm();
  const fault = useClockValue((now) => (liveBackup ? findLiveBackupFault(liveBackup, now) : null));
  const isChecked = !!liveBackup && isLiveBackupRunning(liveBackup);

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: messages.endTitle,
      message: messages.endMessage(stationName),
      confirmLabel: messages.end,
      isDestructive: true,
    });
    if (isConfirmed) onEnd();
  }

  return (
    <ListRow
      title={stationName}
      subtitle={
        liveBackup?.status === 'ended'
          ? messages.ended
          : liveBackup && formatConfirmation(liveBackup, language)
      }
      isChecked={isChecked}
      onPress={isChecked ? () => void confirmEnd() : onStart}
      action={fault === 'deleted' && <IconButton icon={X} label={messages.dismiss} onPress={onEnd} />}
    >
      {fault && <Badge tone="warning" label={messages.faults[fault]} />}
      {fault === 'lagging' && liveBackup && (
        <Text variant="detail">{messages.missingEntries(liveBackup.missingEntryCount)}</Text>
      )}
    </ListRow>
  );
}
