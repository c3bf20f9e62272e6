import type { ReactNode } from 'react';
import { createBackup } from '../../core/backup/create-backup';
import { listDeploymentOverviews } from '../../core/deployments/get-selection';
import { backupMessages } from '../../i18n/backup-messages';
import { shellMessages } from '../../i18n/shell-messages';
import { useCoreContext, useCoreQuery, useMessages } from '../application';
import { Banner, Text, Tile } from '../components';
import { BackupAge } from './backup-age';
import { EncryptedFileScreen } from './encrypted-file-screen';

export function BackupScreen(): ReactNode {
  const context = useCoreContext();
  const messages = useMessages(backupMessages);
  const { links } = useMessages(shellMessages);
  const { data: hasBreak } = useCoreQuery(['has-chain-break'], ['deployment_states'], async (reader) =>
    (await listDeploymentOverviews(reader)).some(({ chainBreak }) => chainBreak),
  );
  return (
    <EncryptedFileScreen
      title={links.backup}
      submitLabel={messages.create}
      createFile={(input, progress) => createBackup(context, input, progress)}
    >
      {hasBreak && <Banner tone="warning" message={messages.hasBreak} />}
      <Tile caption={messages.lastBackup} isCompact>
        <BackupAge isFigure />
        <Text variant="detail" color="secondaryInk">
          {messages.explanation}
        </Text>
      </Tile>
    </EncryptedFileScreen>
  );
}
