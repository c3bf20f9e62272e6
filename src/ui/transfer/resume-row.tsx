import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { transferMessages } from '../../i18n/transfer-messages';
import { openDashboard, useCommand, useDeployment, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { ListRow, useConfirm } from '../components';

export function ResumeRow(): ReactNode {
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
    <ListRow icon={Play} title={messages.resume} subtitle={messages.resumeHint} onPress={resumeCommand.run} />
  );
}
