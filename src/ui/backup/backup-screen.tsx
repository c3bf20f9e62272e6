import type { ReactNode } from 'react';
import { getPasswordSetTime } from '../../core/backup/backup-password';
import { createBackup } from '../../core/backup/create-backup';
import { listDeploymentOverviews } from '../../core/deployments/get-selection';
import { backupMessages } from '../../i18n/backup-messages';
import { shellMessages } from '../../i18n/shell-messages';
import { useCoreContext, useCoreQuery, useMessages } from '../application';
import { Banner, Screen, Text, Tile } from '../components';
import { LiveBackupSection } from '../live-backup/live-backup-section';
import { BackupAge } from './backup-age';
import { EncryptedFileScreen } from './encrypted-file-screen';
import { PasswordTile } from './password-tile';

export function BackupScreen(): ReactNode {
  const context = useCoreContext();
  const messages = useMessages(backupMessages);
  const { links } = useMessages(shellMessages);
  const { data: hasBreak } = useCoreQuery(['has-chain-break'], ['deployment_states'], async (reader) =>
    (await listDeploymentOverviews(reader)).some(({ chainBreak }) => chainBreak),
  );
  const { data: passwordSetAt, error } = useCoreQuery(
    ['password-set-time'],
    ['device_values'],
    getPasswordSetTime,
  );
  if (passwordSetAt === undefined && !error) return <Screen title={links.backup}>{null}</Screen>;
  return (
    <EncryptedFileScreen
      title={links.backup}
      submitLabel={messages.create}
      hasPassword={!!passwordSetAt}
      createFile={(input, progress) => createBackup(context, passwordSetAt ? null : input, progress)}
      trailingContent={
        <>
          <LiveBackupSection hasPassword={!!passwordSetAt} />
          {!!passwordSetAt && <PasswordTile setAt={passwordSetAt} />}
        </>
      }
    >
      {hasBreak && <Banner tone="warning" message={messages.hasBreak} />}
      <Tile caption={messages.lastBackup} isCompact>
        <BackupAge isFileOnly />
        <Text variant="detail" color="secondaryText">
          {passwordSetAt ? messages.explanation : `${messages.explanation} ${messages.setPasswordHint}`}
        </Text>
      </Tile>
    </EncryptedFileScreen>
  );
}
