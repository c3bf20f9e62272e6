import { openItemMessages } from '../../i18n/open-item-messages';
import { useApplication, useCommand, useMessages, useToast } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';

/** Marks an open entry as done, or reopens it, and offers Undo. */
export function useItemCommand(): (seq: number, nextState: 'open' | 'done') => void {
  const executeCommand = useCommandExecutor();
  const messages = useMessages(openItemMessages);
  const showToast = useToast();
  const { repeatedTaps } = useApplication();
  return useCommand(
    async (seq: number, nextState: 'open' | 'done') => {
      // The next entry's button, or the opposite one, moves under the finger.
      repeatedTaps.blockRepeatedTap();
      const isDone = nextState === 'done';
      const { seqs } = await executeCommand(isDone ? 'resolveEntry' : 'reopenEntry', { seq });
      if (seqs.length === 0) return;
      showToast({
        message: isDone ? messages.entry_resolved(seq) : messages.entry_reopened(seq),
        onUndo: () => executeCommand(isDone ? 'reopenEntry' : 'resolveEntry', { seq }),
      });
    },
    { isRunningDelayed: true },
  ).run;
}
