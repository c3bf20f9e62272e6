import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openItemMessages } from '../../i18n/open-item-messages';
import { SPACING } from '../../theme/scales';
import { useApplication, useCommand, useMessages, useToast } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Chip } from '../components';

const styles = StyleSheet.create({ container: { padding: SPACING.sm } });

/** Marks an open entry as done, or reopens it, and offers Undo. For the `action` of a `ListRow`. */
export function ItemStateButton({ seq, isOpen }: { seq: number; isOpen: boolean }): ReactNode {
  const executeCommand = useCommandExecutor();
  const messages = useMessages(openItemMessages);
  const showToast = useToast();
  const { repeatedTaps } = useApplication();

  async function toggleState(): Promise<void> {
    // The next entry's button, or the opposite one, moves to the touch point.
    repeatedTaps.blockRepeatedTap();
    const { seqs } = await executeCommand(isOpen ? 'resolveEntry' : 'reopenEntry', { seq });
    if (seqs.length === 0) return;
    showToast({
      message: isOpen ? messages.entry_resolved(seq) : messages.entry_reopened(seq),
      onUndo: () => executeCommand(isOpen ? 'reopenEntry' : 'resolveEntry', { seq }),
    });
  }

  const toggleCommand = useCommand(toggleState, { isRunningDelayed: true });
  return (
    <View style={styles.container}>
      <Chip
        label={isOpen ? messages.states.done : messages.reopen}
        accessibilityLabel={isOpen ? messages.resolveNumberedEntry(seq) : undefined}
        onPress={toggleCommand.run}
      />
    </View>
  );
}
