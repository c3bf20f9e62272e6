import { useState, type ReactNode } from 'react';
import { hasErrorCode, type AppError } from '../../domain/errors/app-error';
import { useApplication } from '../application';
import { DuplicateDialog } from './duplicate-dialog';

interface DuplicateConfirmation {
  /** A rejection handler for a form's `onSubmit`: opens the dialog on `duplicate_unit`, and rethrows other errors. */
  catchDuplicate: (error: unknown, onConfirm: () => void, onSameUnit?: () => void) => false;
  /** Null while there is nothing to confirm. */
  duplicateDialog: ReactNode;
}

export function useDuplicateConfirmation(confirmLabel: string): DuplicateConfirmation {
  const { deviceControls } = useApplication().ports;
  const [request, setRequest] = useState<{
    error: AppError;
    onConfirm: () => void;
    onSameUnit?: () => void;
  } | null>(null);
  return {
    catchDuplicate(error, onConfirm, onSameUnit) {
      if (!hasErrorCode(error, 'duplicate_unit')) throw error;
      deviceControls.playHaptic('warning');
      setRequest({ error, onConfirm, onSameUnit });
      return false;
    },
    duplicateDialog: request && (
      <DuplicateDialog {...request} confirmLabel={confirmLabel} onClose={() => setRequest(null)} />
    ),
  };
}
