import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../domain/time/format-time';
import type { Timestamp } from '../../domain/time/timestamp';
import { shellMessages } from '../../i18n/shell-messages';
import { transferMessages } from '../../i18n/transfer-messages';
import { openDashboard, useCommand, useDeployment, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Banner, ListRow, Screen, useConfirm } from '../components';

interface TransferredViewProps {
  transferredAt: Timestamp;
  onCreateAgain: () => void;
}

export function TransferredView({ transferredAt, onCreateAgain }: TransferredViewProps): ReactNode {
  const executeCommand = useCommandExecutor();
  const { deployment } = useDeployment();
  const language = useLanguage();
  const messages = transferMessages[language];
  const requestConfirmation = useConfirm();
  const resumeCommand = useCommand(async () => {
    const isConfirmed = await requestConfirmation({
      title: messages.resume,
      message: messages.resumeMessage,
      acknowledgement: messages.resumeAcknowledgement,
      confirmLabel: messages.resumeConfirm,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await executeCommand('resumeDeployment', { deployment_id: deployment.id });
    openDashboard();
  });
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
      <ListRow
        icon={Play}
        title={messages.resume}
        subtitle={messages.resumeHint}
        onPress={resumeCommand.run}
      />
      <Banner message={messages.anonymisationHint} />
    </Screen>
  );
}
