import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { transferMessages } from '../../i18n/transfer-messages';
import { openDashboard, useCommand, useMessages } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { ListRow, useConfirm } from '../components';

/** For a device whose deployment was continued from a backup elsewhere. */
export function ReadOnlyRow({ deploymentId }: { deploymentId: string }): ReactNode {
  const executeCommand = useCommandExecutor();
  const {
    makeReadOnly: title,
    makeReadOnlyHint,
    makeReadOnlyMessage: message,
  } = useMessages(transferMessages);
  const requestConfirmation = useConfirm();
  const readOnlyCommand = useCommand(async () => {
    if (!(await requestConfirmation({ title, message, confirmLabel: title }))) return;
    await executeCommand('markTransferred', { deployment_id: deploymentId, needs_file: false });
    openDashboard();
  });
  return <ListRow icon={Lock} title={title} subtitle={makeReadOnlyHint} onPress={readOnlyCommand.run} />;
}
