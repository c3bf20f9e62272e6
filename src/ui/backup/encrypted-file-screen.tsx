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
  useCommand,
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
  const form = useAppForm({
    defaultValues: { password: '', confirmation: '' },
    draftKey: null,
    async onSubmit(values): Promise<void> {
      if (shareCommand.isRunning) return;
      const input = parseInput(newPasswordSchema, values);
      if (!confirmSubmission || (await confirmSubmission())) createFileOperation.run(input);
    },
  });
  // Runs after the progress dialog has closed: iOS does not dismiss a modal that presents a share sheet.
  const shareCommand = useCommand(async (file: ExportFile) => {
    await ports.shareSheet.shareFile(file);
    form.reset();
    showToast({ message: messages.created });
    onShared?.();
  });
  const createFileOperation = useLongOperation(
    // A failure waits for the unlock too, because its toast would expire behind the lock screen.
    (progress, input: NewPasswordInput) =>
      createFile(input, progress).finally(() => waitUntilUnlocked(lock, fileName)),
    { onSuccess: shareCommand.run },
  );

  return (
    <Screen title={title} onBack={onBack} footer={<SubmitButton form={form} label={submitLabel} />}>
      <ErrorBanner error={createFileOperation.error ?? shareCommand.error} />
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
