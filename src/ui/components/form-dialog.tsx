import type { ComponentProps, ReactNode } from 'react';
import { Dialog } from './dialog';
import { DraftNotice, SubmitButton } from './form-status';

interface FormDialogProps extends ComponentProps<typeof Dialog> {
  form: ComponentProps<typeof SubmitButton>['form'];
  submitLabel: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  onClose: () => void;
}

/** A form in a dialog. Its draft survives a lock; closing the dialog discards it, so no old time applies to a later change. */
export function FormDialog({
  form,
  submitLabel,
  isDestructive,
  isSubmitDisabled,
  onClose,
  actions,
  children,
  ...dialogProps
}: FormDialogProps): ReactNode {
  function discardAndClose(): void {
    form.discardDraft();
    onClose();
  }

  const buttons = (
    <>
      {actions}
      <SubmitButton
        form={form}
        label={submitLabel}
        isDisabled={isSubmitDisabled}
        variant={isDestructive ? 'destructive' : 'primary'}
      />
    </>
  );
  return (
    <Dialog {...dialogProps} onClose={discardAndClose} actions={buttons}>
      <DraftNotice form={form} />
      {children}
    </Dialog>
  );
}
