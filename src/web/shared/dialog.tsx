/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';

interface DialogProps {
  title: string;
  confirmLabel: string;
  closeLabel: string;
  /** For a dialog whose usual outcome is to confirm. */
  isConfirmPrimary?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children: ComponentChildren;
}

/** Open while mounted. The close button is last and focused, so a repeated tap or key press never confirms. */
export function Dialog({
  title,
  confirmLabel,
  closeLabel,
  isConfirmPrimary,
  onConfirm,
  onClose,
  children,
}: DialogProps): ComponentChildren {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    dialogRef.current?.showModal();
    dialogRef.current?.scrollTo(0, 0);
  }, []);
  return (
    <dialog ref={dialogRef} aria-label={title} onClose={onClose}>
      <h2 className="bar">{title}</h2>
      <div className="tile fields">
        {children}
        <button className={isConfirmPrimary ? 'primary large' : ''} onClick={onConfirm}>
          {confirmLabel}
        </button>
        <button
          className={isConfirmPrimary ? '' : 'primary large'}
          autoFocus={!isConfirmPrimary}
          onClick={onClose}
        >
          {closeLabel}
        </button>
      </div>
    </dialog>
  );
}
