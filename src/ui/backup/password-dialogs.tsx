import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { setBackupPassword, verifyBackupPassword } from '../../core/backup/backup-password';
import { backupMessages } from '../../i18n/backup-messages';
import { useAppForm, useCoreContext, useMessages, useToast } from '../application';
import { FormDialog, Text } from '../components';
import { EMPTY_PASSWORD_INPUT, NewPasswordFields } from './new-password-fields';
import { PasswordField } from './password-field';

interface NewPasswordDialogProps {
  isChange: boolean;
  onSaved?: () => void;
  onClose: () => void;
}

export function NewPasswordDialog({ isChange, onSaved, onClose }: NewPasswordDialogProps): ReactNode {
  const context = useCoreContext();
  const messages = useMessages(backupMessages);
  const form = useAppForm({
    defaultValues: EMPTY_PASSWORD_INPUT,
    draftKey: null,
    onSubmit: (values) => setBackupPassword(context, values),
    onSuccess() {
      onSaved?.();
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={isChange ? messages.changePassword : messages.setPassword}
      submitLabel={messages.savePassword}
      onClose={onClose}
    >
      <Text variant="detail">{isChange ? messages.changePasswordHint : messages.setPasswordHint}</Text>
      <NewPasswordFields form={form} />
    </FormDialog>
  );
}

/** The password is typed only once, so it could otherwise be forgotten unnoticed until a restore. */
export function VerifyPasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const context = useCoreContext();
  const messages = useMessages(backupMessages);
  const showToast = useToast();
  const form = useAppForm({
    defaultValues: { password: '' },
    draftKey: null,
    onSubmit: ({ password }) => verifyBackupPassword(context, password),
    onSuccess() {
      onClose();
      showToast({ message: messages.passwordCorrect });
    },
  });
  return (
    <FormDialog form={form} title={messages.checkPassword} submitLabel={messages.check} onClose={onClose}>
      <Controller
        control={form.control}
        name="password"
        render={({ field, fieldState }) => (
          <PasswordField
            label={messages.password}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            onSubmitEditing={() => form.submit()}
          />
        )}
      />
    </FormDialog>
  );
}
