import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { TaskDetail } from '../../core/tasks/task-units';
import { createTaskFormValues, toTaskPatch, type TaskFormValues } from '../../domain/tasks/task-form';
import { commonMessages } from '../../i18n/common-messages';
import { suggestTaskTitle } from '../../i18n/format-request';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { taskMessages } from '../../i18n/task-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { goBack, useAppForm, useApplication, useDeployment, useLanguage, useMessages } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { DraftNotice, QueryScreen, Screen, SubmitButton } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { useChangeToast } from '../units/use-change-toast';
import { CollapsedTaskFields, LeadingTaskFields } from './task-fields';
import { TaskTimesRow } from './task-times-row';
import { useTaskDetail } from './use-task-detail';

function TaskEditForm({ title, detail }: { title: string; detail: TaskDetail }): ReactNode {
  const { task } = detail;
  const executeCommand = useCommandExecutor();
  const language = useLanguage();
  const showChangeToast = useChangeToast();
  const units = [...detail.units, ...detail.reservedUnits];
  const storedValues = createTaskFormValues(task, useApplication().ports.clock.getNow(), language);
  // A suggested title names the count and the destination, so it keeps following them.
  const isTitleSuggested = task.title === suggestTaskTitle(storedValues, units, language);
  const form = useAppForm<TaskFormValues>({
    defaultValues: { ...storedValues, title: isTitleSuggested ? null : task.title },
    draftKey: { deploymentId: task.deployment_id, key: `task-edit:${task.id}` },
    isEdit: true,
    async onSubmit(values, _options, editOptions) {
      const patch = toTaskPatch(
        values,
        storedValues,
        suggestTaskTitle(values, units, language) || task.title,
      );
      const receipt = await executeCommand('updateTask', { ...patch, task_id: task.id }, editOptions);
      showChangeToast(
        formatTaskLabel({ ...task, title: patch.title ?? task.title }, language, 'task_updated'),
        receipt,
      );
    },
    onSuccess: goBack,
  });
  const fieldProps = {
    control: form.control,
    variant: 'task',
    units,
    timeLabel: unitDetailMessages[language].changeTime,
  } as const;
  return (
    <Screen title={title} footer={<SubmitButton form={form} label={commonMessages[language].save} />}>
      <DraftNotice form={form} />
      <LeadingTaskFields {...fieldProps} />
      <CollapsedTaskFields {...fieldProps} isInitiallyOpen />
      <TaskTimesRow task={task} />
    </Screen>
  );
}

export function TaskEditScreen(): ReactNode {
  const title = useMessages(taskMessages).editTask;
  const query = useTaskDetail(useLocalSearchParams<{ id: string }>().id);
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {(detail) => <TaskEditForm title={title} detail={detail} />}
    </QueryScreen>
  );
}
