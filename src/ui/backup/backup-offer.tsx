import { router } from 'expo-router';
import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { backupMessages } from '../../i18n/backup-messages';
import { shellMessages } from '../../i18n/shell-messages';
import { useMessages } from '../application';
import { ListRow } from '../components';
import { BackupAge } from './backup-age';

function BackupRow({ title }: { title: string }): ReactNode {
  return (
    <ListRow icon={Save} title={title} onPress={() => router.navigate('/backup')}>
      <BackupAge />
    </ListRow>
  );
}

export function BackupOffer(): ReactNode {
  return <BackupRow title={useMessages(backupMessages).create} />;
}

export function BackupStatusRow(): ReactNode {
  return <BackupRow title={useMessages(shellMessages).links.backup} />;
}
