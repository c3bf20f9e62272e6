import type { ChangeReceipt } from '../../core/units/unit-entries';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { useMessages, useToast } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';

/** Returns a function that confirms a command with a toast, and offers Undo for its entries. */
export function useChangeToast(): (message: string, receipt: ChangeReceipt) => void {
  const executeCommand = useCommandExecutor();
  const messages = useMessages(unitActionMessages);
  const showToast = useToast();
  return (message, receipt) => {
    if (receipt.seqs.length === 0) showToast({ message: messages.nothingChanged });
    else showToast({ message, onUndo: () => executeCommand('revertEntries', receipt) });
  };
}
