import type { ReactNode } from 'react';
import { waitUntilUnlocked } from '../../core/lock/wait-until-unlocked';
import type { ExportFile } from '../../core/ports/file-store';
import { newPasswordSchema, type NewPasswordInput } from '../../domain/backup/password-schema';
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
import { EMPTY_PASSWORD_INPUT, NewPasswordFields } from './new-password-fields';

interface EncryptedFileScreenProps {
  title: string;
  submitLabel: string;
  /** Omits the password fields. */
  hasPassword?: boolean;
  /** Runs after the passwords were validated. */
  confirmSubmission?: () => Promise<boolean>;
  createFile: (input: NewPasswordInput, progress: ProgressOptions) => Promise<ExportFile>;
  onShared?: () => void;
  onBack?: () => void;
  /** Shown above the password fields. */
  children: ReactNode;
  /** Rendered below the password fields. */
  trailingContent?: ReactNode;
  /** Replaces the error's banner unless it is null, and its toast unless it is undefined. */
  failureNotice?: ReactNode;
}

/** Asks for a new password, creates a `.brm` file and shares it. If the app locks meanwhile, sharing follows the unlock. */
export function EncryptedFileScreen({
  title,
  submitLabel,
  hasPassword = false,
  confirmSubmission,
  createFile,
  onShared,
  onBack,
  children,
  trailingContent,
  failureNotice,
}: EncryptedFileScreenProps): ReactNode {
  const { lock, ports } = useApplication();
  const { fileName } = useCoreContext();
  const messages = useMessages(backupMessages);
  const showToast = useToast();
  const form = useAppForm({
    defaultValues: EMPTY_PASSWORD_INPUT,
    draftKey: null,
    async onSubmit(values): Promise<void> {
      if (shareCommand.isRunning) return;
      const input = hasPassword ? values : parseInput(newPasswordSchema, values);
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
    { onSuccess: shareCommand.run, isErrorInline: failureNotice !== undefined },
  );

  return (
    <Screen title={title} onBack={onBack} footer={<SubmitButton form={form} label={submitLabel} />}>
      {(!createFileOperation.isRunning && failureNotice) || (
        <ErrorBanner error={createFileOperation.error ?? shareCommand.error} />
      )}
      {children}
      {!hasPassword && (
        <Tile>
          <NewPasswordFields form={form} />
        </Tile>
      )}
      {trailingContent}
      <ProgressDialog operation={createFileOperation} title={messages.creating} />
    </Screen>
  );
}
