import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import type { ReactNode } from 'react';
import { pickEditedValues } from '../../domain/drafts/edit-draft';
import type { Task } from '../../domain/entities/task';
import type { Timestamp } from '../../domain/time/timestamp';
import {
  createTimestampInput,
  resolveTimestampInput,
  type TimestampInput,
} from '../../domain/time/timestamp-input';
import { commonMessages } from '../../i18n/common-messages';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { taskMessages } from '../../i18n/task-messages';
import { useAppForm, useApplication, useLanguage, useMessages, useRouteState } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { FormDialog, ListRow, Text } from '../components';
import { FormTimestampField } from '../time/timestamp-field';
import { useChangeToast } from '../units/use-change-toast';

function TaskTimesDialog({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { clock } = useApplication().ports;
  const executeCommand = useCommandExecutor();
  const language = useLanguage();
  const messages = taskMessages[language];
  const showChangeToast = useChangeToast();
  const toInput = (time: Timestamp | null): TimestampInput =>
    time ? createTimestampInput(time, clock.getNow(), language) : null;
  const defaultValues = { created_at: toInput(task.created_at), done_at: toInput(task.done_at) };
  const form = useAppForm({
    defaultValues,
    draftKey: { deploymentId: task.deployment_id, key: `task-times:${task.id}` },
    isEdit: true,
    async onSubmit(values) {
      const { created_at, done_at }: Partial<typeof values> = pickEditedValues(values, defaultValues);
      const receipt = await executeCommand('correctTaskTimes', {
        task_id: task.id,
        created_at: resolveTimestampInput(created_at, 'created_at'),
        done_at: resolveTimestampInput(done_at, 'done_at'),
      });
      showChangeToast(formatTaskLabel(task, language, 'task_times_corrected'), receipt);
    },
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={messages.correctTimes}
      form={form}
      submitLabel={commonMessages[language].save}
      onClose={onClose}
    >
      <Text variant="detail">{messages.correctTimesHint}</Text>
      {(['created_at', 'done_at'] as const).map(
        (name) =>
          task[name] !== null && (
            <FormTimestampField
              key={name}
              control={form.control}
              name={name}
              label={taskLogMessages[language].fields[name]}
              placeholder={defaultValues[name]?.text}
              offsetBase={task[name]}
              offsetMinutes={[-60, -30, -15, -5]}
            />
          ),
      )}
    </FormDialog>
  );
}

export function TaskTimesRow({ task }: { task: Task }): ReactNode {
  const messages = useMessages(taskMessages);
  const [isDialogOpen, setIsDialogOpen] = useRouteState(`times:${task.id}`, false);
  return (
    <>
      <ListRow
        icon={ClockArrowDown}
        title={task.done_at ? messages.correctTimes : messages.correctIssueTime}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <TaskTimesDialog task={task} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
