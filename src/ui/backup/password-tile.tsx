import { useState, type ReactNode } from 'react';
import { formatDateTime } from '../../domain/time/format-time';
import type { Timestamp } from '../../domain/time/timestamp';
import { backupMessages } from '../../i18n/backup-messages';
import { useLanguage } from '../application';
import { Button, Columns, Text, Tile } from '../components';
import { NewPasswordDialog, VerifyPasswordDialog } from './password-dialogs';

export function PasswordTile({ setAt }: { setAt: Timestamp }): ReactNode {
  const language = useLanguage();
  const messages = backupMessages[language];
  const [dialog, setDialog] = useState<'verify' | 'change' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <Tile caption={messages.password}>
      <Text variant="detail">{messages.passwordSetAt(formatDateTime(setAt, language))}</Text>
      <Columns>
        <Button label={messages.checkPassword} onPress={() => setDialog('verify')} />
        <Button label={messages.changePassword} onPress={() => setDialog('change')} />
      </Columns>
      {dialog === 'verify' && <VerifyPasswordDialog onClose={closeDialog} />}
      {dialog === 'change' && <NewPasswordDialog isChange onClose={closeDialog} />}
    </Tile>
  );
}
