import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../domain/time/format-time';
import type { Timestamp } from '../../domain/time/timestamp';
import { shellMessages } from '../../i18n/shell-messages';
import { transferMessages } from '../../i18n/transfer-messages';
import { useLanguage } from '../application';
import { Banner, ListRow, Screen } from '../components';
import { ResumeRow } from './resume-row';

interface TransferredViewProps {
  transferredAt: Timestamp;
  onCreateAgain: () => void;
}

export function TransferredView({ transferredAt, onCreateAgain }: TransferredViewProps): ReactNode {
  const language = useLanguage();
  const messages = transferMessages[language];
  return (
    <Screen title={shellMessages[language].links.transfer}>
      <Banner
        tone="warning"
        icon={Send}
        title={messages.transferredAt(formatDateTime(transferredAt, language))}
        message={messages.readOnlyHint}
      />
      <ListRow
        icon={ArchiveRestore}
        title={messages.receive}
        subtitle={messages.receiveHint}
        onPress={() => router.navigate('/restore')}
      />
      <ListRow
        icon={RotateCw}
        title={messages.createAgain}
        subtitle={messages.createAgainHint}
        onPress={onCreateAgain}
      />
      <ResumeRow />
      <Banner message={messages.anonymisationHint} />
    </Screen>
  );
}
