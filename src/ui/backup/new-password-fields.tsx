import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH, type NewPasswordInput } from '../../domain/backup/password-schema';
import { backupMessages } from '../../i18n/backup-messages';
import { useMessages, type AppForm } from '../application';
import { PasswordField } from './password-field';

export const EMPTY_PASSWORD_INPUT: NewPasswordInput = { password: '', confirmation: '' };

export function NewPasswordFields({ form }: { form: AppForm<NewPasswordInput> }): ReactNode {
  const messages = useMessages(backupMessages);
  return (['password', 'confirmation'] as const).map((name) => (
    <Controller
      key={name}
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <PasswordField
          label={messages[name]}
          hint={name === 'password' ? messages.passwordHint(MIN_PASSWORD_LENGTH) : undefined}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
          onSubmitEditing={name === 'confirmation' ? () => form.submit() : undefined}
        />
      )}
    />
  ));
}
