import { undoChange } from '../../core/units/undo-change';
import type { ChangeReceipt } from '../../core/units/unit-entries';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { useCoreContext, useDeployment, useMessages, useToast } from '../application';

/** Returns a function that confirms a command with a toast, and offers Undo for its entries. */
export function useChangeToast(): (message: string, receipt: ChangeReceipt) => void {
  const context = useCoreContext();
  const { deployment } = useDeployment();
  const messages = useMessages(unitActionMessages);
  const showToast = useToast();
  return (message, receipt) => {
    if (receipt.seqs.length === 0) showToast({ message: messages.nothingChanged });
    else showToast({ message, onUndo: () => undoChange(context, deployment.id, receipt) });
  };
}
