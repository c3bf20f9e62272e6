import { router } from 'expo-router';
import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { backupMessages } from '../../i18n/backup-messages';
import { useMessages } from '../application';
import { ListRow } from '../components';
import { BackupAge } from './backup-age';

export function BackupOffer(): ReactNode {
  return (
    <ListRow
      icon={Save}
      title={useMessages(backupMessages).create}
      onPress={() => router.navigate('/backup')}
    >
      <BackupAge />
    </ListRow>
  );
}
