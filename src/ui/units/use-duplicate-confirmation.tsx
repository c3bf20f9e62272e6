import { useState, type ReactNode } from 'react';
import { hasErrorCode, type AppError } from '../../domain/errors/app-error';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { useMessages } from '../application';
import { DuplicateDialog } from '../check-in/duplicate-dialog';

interface DuplicateConfirmation {
  /** A rejection handler for a form's `onSubmit`: opens the dialog on `duplicate_unit`, and rethrows other errors. */
  catchDuplicate: (error: unknown) => false;
  /** Null while there is nothing to confirm. */
  renderDuplicateDialog: (onConfirm: () => void) => ReactNode;
}

export function useDuplicateConfirmation(): DuplicateConfirmation {
  const messages = useMessages(unitDetailMessages);
  const [duplicateError, setDuplicateError] = useState<AppError | null>(null);
  return {
    catchDuplicate(error) {
      if (!hasErrorCode(error, 'duplicate_unit')) throw error;
      setDuplicateError(error);
      return false;
    },
    renderDuplicateDialog: (onConfirm) =>
      duplicateError && (
        <DuplicateDialog
          error={duplicateError}
          confirmLabel={messages.saveAnyway}
          onConfirm={onConfirm}
          onClose={() => setDuplicateError(null)}
        />
      ),
  };
}
