import Database from 'lucide-react-native/icons/database';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { lockMessages } from '../../i18n/lock-messages';
import { securityMessages } from '../../i18n/security-messages';
import { useApplication, useCommand, useMessages, useToast } from '../application';
import { IconButton, ListRow, SectionHeader, useConfirm } from '../components';
import { useInactiveDatabases } from './use-lock-queries';

/** Lists the inactive databases for erasure. */
export function InactiveDatabaseRows(): ReactNode {
  const { lock } = useApplication();
  const messages = useMessages(securityMessages);
  const { otherDatabases } = useMessages(lockMessages).recovery;
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { data: databases = [], refetch } = useInactiveDatabases();
  const eraseCommand = useCommand(async (fileName: string, title: string) => {
    const isConfirmed = await requestConfirmation({
      title: messages.eraseTitle(title),
      message: messages.eraseMessage,
      acknowledgement: messages.eraseAcknowledgement,
      confirmLabel: messages.erase,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await lock.eraseDatabase(fileName).finally(refetch);
    showToast({ message: messages.erased });
  });

  return (
    <>
      {databases.length > 0 && <SectionHeader title={otherDatabases} />}
      {databases.map(({ fileName, title }) => (
        <ListRow
          key={fileName}
          icon={Database}
          title={title}
          subtitle={messages.inactiveHint}
          action={
            <IconButton
              icon={Trash2}
              label={messages.eraseTitle(title)}
              onPress={() => eraseCommand.run(fileName, title)}
            />
          }
        />
      ))}
    </>
  );
}
