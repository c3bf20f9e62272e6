import { useRef, useState, type ReactNode } from 'react';
import { AppError } from '../../domain/errors/app-error';
import type { FieldChoices } from '../../domain/identity/combine-records';
import { useApplication } from '../application';
import { IdentityDialog, type IdentityQuestion } from './identity-dialog';

/** Resolves to the choices for "Same unit" and to null for "Another unit". Closing the dialog rejects with `cancelled`. */
export type PromptForIdentity = (question: IdentityQuestion) => Promise<FieldChoices | null>;

/** `identityDialog` is null while no question is open. */
export function useIdentityDialog(): { promptForIdentity: PromptForIdentity; identityDialog: ReactNode } {
  const { deviceControls } = useApplication().ports;
  const [identityDialog, setIdentityDialog] = useState<ReactNode>(null);
  const questionCountRef = useRef(0);

  const promptForIdentity: PromptForIdentity = (question) =>
    new Promise<FieldChoices | null>((resolve, reject) => {
      deviceControls.playHaptic('warning');
      setIdentityDialog(
        <IdentityDialog
          key={questionCountRef.current++}
          {...question}
          onSameUnit={resolve}
          onAnotherUnit={() => resolve(null)}
          onClose={() =>
            reject(new AppError('cancelled', 'The identity dialog was closed without an answer'))
          }
        />,
      );
    }).finally(() => setIdentityDialog(null));

  return { promptForIdentity, identityDialog };
}
