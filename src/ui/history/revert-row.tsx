import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import type { CommandInput } from '../../core/commands/command-registry';
import { useApplication, useCommand } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { ListRow } from '../components';
import { useChangeToast } from '../units/use-change-toast';

interface RevertRowProps {
  title: string;
  subtitle?: string;
  input: CommandInput<'revertEntries'>;
  toastMessage: string;
  onDone?: () => void;
}

/** Executes `revertEntries` with `input` without a confirmation. The toast offers Undo. */
export function RevertRow({ input, toastMessage, onDone, ...rowProps }: RevertRowProps): ReactNode {
  const { repeatedTaps } = useApplication();
  const executeCommand = useCommandExecutor();
  const showChangeToast = useChangeToast();
  const revertCommand = useCommand(async () => {
    const receipt = await executeCommand('revertEntries', input);
    repeatedTaps.blockRepeatedTap();
    showChangeToast(toastMessage, receipt);
    onDone?.();
  });
  return <ListRow {...rowProps} icon={Undo2} trailing={null} onPress={revertCommand.run} />;
}
