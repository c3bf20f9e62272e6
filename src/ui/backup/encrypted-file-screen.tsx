import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { waitUntilUnlocked } from '../../core/lock/wait-until-unlocked';
import type { ExportFile } from '../../core/ports/file-store';
import {
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  type NewPasswordInput,
} from '../../domain/backup/password-schema';
import { parseInput } from '../../domain/input/parse-input';
import type { ProgressOptions } from '../../domain/progress';
import { backupMessages } from '../../i18n/backup-messages';
import {
  useAppForm,
  useApplication,
  useCoreContext,
  useLongOperation,
  useMessages,
  useToast,
} from '../application';
import { ErrorBanner, ProgressDialog, Screen, SubmitButton, Tile } from '../components';
import { PasswordField } from './password-field';

interface EncryptedFileScreenProps {
  title: string;
  submitLabel: string;
  /** Runs after the passwords were validated. */
  confirmSubmission?: () => Promise<boolean>;
  createFile: (input: NewPasswordInput, progress: ProgressOptions) => Promise<ExportFile>;
  onShared?: () => void;
  onBack?: () => void;
  /** Shown above the password fields. */
  children: ReactNode;
}

/** Asks for a new password, creates a `.brm` file and shares it. If the app locks meanwhile, sharing follows the unlock. */
export function EncryptedFileScreen({
  title,
  submitLabel,
  confirmSubmission,
  createFile,
  onShared,
  onBack,
  children,
}: EncryptedFileScreenProps): ReactNode {
  const { lock, ports } = useApplication();
  const { fileName } = useCoreContext();
  const messages = useMessages(backupMessages);
  const showToast = useToast();
  const createFileOperation = useLongOperation(
    async (progress, input: NewPasswordInput, clearForm: () => void) => {
      // A failure waits for the unlock too, because nobody would see its toast.
      const file = await createFile(input, progress).finally(() => waitUntilUnlocked(lock, fileName));
      await ports.shareSheet.shareFile(file);
      clearForm();
      showToast({ message: messages.created });
      onShared?.();
    },
  );
  const form = useAppForm({
    defaultValues: { password: '', confirmation: '' },
    draftKey: null,
    async onSubmit(values) {
      const input = parseInput(newPasswordSchema, values);
      if (!confirmSubmission || (await confirmSubmission()))
        createFileOperation.run(input, () => form.reset());
    },
  });

  return (
    <Screen title={title} onBack={onBack} footer={<SubmitButton form={form} label={submitLabel} />}>
      <ErrorBanner error={createFileOperation.error} />
      {children}
      <Tile>
        {(['password', 'confirmation'] as const).map((name) => (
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
        ))}
      </Tile>
      <ProgressDialog operation={createFileOperation} title={messages.creating} />
    </Screen>
  );
}
