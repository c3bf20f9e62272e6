import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactNode } from 'react';
import type { RestoreState } from '../../core/backup/restore-controller';
import { backupMessages } from '../../i18n/backup-messages';
import { formatError } from '../../i18n/errors/format-error';
import { restoreMessages } from '../../i18n/restore-messages';
import { shellMessages } from '../../i18n/shell-messages';
import { useApplication, useCoreContext, useLanguage } from '../application';
import { Button, EmptyState, ListRow, Screen, Tile } from '../components';
import { PasswordField } from './password-field';
import { RestoreError } from './restore-error';

/** Asks for the file, then for its password. */
export function RestoreFileStep({ state: { file, error } }: { state: RestoreState }): ReactNode {
  const { restore } = useApplication();
  const context = useCoreContext();
  const language = useLanguage();
  const messages = restoreMessages[language];
  const [password, setPassword] = useState('');
  const passwordError = error?.code === 'password_incorrect' ? formatError(error, language) : undefined;
  const pickFile = (): void => void restore.pickFile();
  const submitPassword = (): void => void restore.submitPassword(context, password);
  const footer = (
    <>
      {!passwordError && <RestoreError error={error} />}
      <Button
        variant="primary"
        label={file ? messages.open : messages.chooseFile}
        onPress={file ? submitPassword : pickFile}
      />
    </>
  );
  return (
    <Screen title={shellMessages[language].links.restore} footer={footer}>
      {file ? (
        <>
          <ListRow icon={FileLock} title={file.name} subtitle={messages.chooseOtherFile} onPress={pickFile} />
          <Tile>
            <PasswordField
              label={backupMessages[language].password}
              value={password}
              onChange={setPassword}
              error={passwordError}
              onSubmitEditing={submitPassword}
              autoFocus
            />
          </Tile>
        </>
      ) : (
        <EmptyState icon={ArchiveRestore} title={messages.chooseTitle} message={messages.chooseHint} />
      )}
    </Screen>
  );
}
