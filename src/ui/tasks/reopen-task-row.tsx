import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import type { Task } from '../../domain/entities/task';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { taskMessages } from '../../i18n/task-messages';
import { useApplication, useCommand, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { ListRow } from '../components';
import { useChangeToast } from '../units/use-change-toast';

interface ReopenTaskRowProps {
  task: Task;
  trailing?: ReactNode;
  onDone?: () => void;
}

export function ReopenTaskRow({ task, trailing, onDone }: ReopenTaskRowProps): ReactNode {
  const { repeatedTaps } = useApplication();
  const language = useLanguage();
  const executeCommand = useCommandExecutor();
  const showChangeToast = useChangeToast();
  const reopenCommand = useCommand(async () => {
    const receipt = await executeCommand('reopenTask', { task_id: task.id });
    repeatedTaps.blockRepeatedTap();
    showChangeToast(formatTaskLabel(task, language, 'task_reopened'), receipt);
    onDone?.();
  });
  return (
    <ListRow
      icon={RotateCcw}
      title={taskMessages[language].reopenTask}
      trailing={trailing}
      onPress={reopenCommand.run}
    />
  );
}
