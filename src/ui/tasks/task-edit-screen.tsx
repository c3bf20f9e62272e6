import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Task } from '../../domain/entities/task';
import { createTaskFormValues, toTaskInput } from '../../domain/tasks/task-form';
import { commonMessages } from '../../i18n/common-messages';
import { taskMessages } from '../../i18n/task-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { goBack, useAppForm, useDeployment, useMessages } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { DraftNotice, QueryScreen, Screen, SubmitButton } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { OptionalTaskFields, RequiredTaskFields } from './task-fields';
import { useTaskDetail } from './use-task-detail';

function TaskEditForm({ title, task }: { title: string; task: Task }): ReactNode {
  const executeCommand = useCommandExecutor();
  const { save } = useMessages(commonMessages);
  const { changeTime } = useMessages(unitDetailMessages);
  const form = useAppForm({
    defaultValues: createTaskFormValues(task),
    draftKey: { deploymentId: task.deployment_id, key: `task-edit:${task.id}` },
    onSubmit: (values) => executeCommand('updateTask', { ...toTaskInput(values), task_id: task.id }),
    onSuccess: goBack,
  });
  return (
    <Screen title={title} footer={<SubmitButton form={form} label={save} />}>
      <DraftNotice form={form} />
      <RequiredTaskFields control={form.control} />
      <OptionalTaskFields control={form.control} timeLabel={changeTime} isInitiallyOpen />
    </Screen>
  );
}

export function TaskEditScreen(): ReactNode {
  const title = useMessages(taskMessages).editTask;
  const query = useTaskDetail(useLocalSearchParams<{ id: string }>().id);
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {({ task }) => <TaskEditForm title={title} task={task} />}
    </QueryScreen>
  );
}
