import type { ReactNode } from 'react';
import type { Task } from '../../domain/entities/task';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { taskMessages } from '../../i18n/task-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { useAppForm, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { FormDialog, FormTextField, Text } from '../components';
import { FormTimestampField } from '../time/timestamp-field';
import { useChangeToast } from '../units/use-change-toast';

export function CancelTaskDialog({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const executeCommand = useCommandExecutor();
  const language = useLanguage();
  const messages = taskMessages[language];
  const labels = unitActionMessages[language];
  const showChangeToast = useChangeToast();
  const form = useAppForm({
    defaultValues: { reason: '', occurred_at: null as TimestampInput },
    draftKey: { deploymentId: task.deployment_id, key: `task-cancel:${task.id}` },
    onSubmit: ({ reason, occurred_at }) =>
      executeCommand('cancelTask', {
        reason,
        occurred_at: resolveTimestampInput(occurred_at),
        task_id: task.id,
      }),
    onSuccess(receipt) {
      showChangeToast(formatTaskLabel(task, language, 'task_cancelled'), receipt);
      onClose();
    },
  });
  return (
    <FormDialog
      title={messages.cancelTask}
      form={form}
      submitLabel={messages.cancelTask}
      isDestructive
      onClose={onClose}
    >
      <Text variant="strong">{formatTaskLabel(task, language)}</Text>
      <Text variant="detail">{messages.cancelHint}</Text>
      <FormTextField control={form.control} name="reason" label={labels.reason} />
      <FormTimestampField control={form.control} name="occurred_at" label={labels.time} />
    </FormDialog>
  );
}
