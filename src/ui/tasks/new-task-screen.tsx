import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { getTask } from '../../core/tasks/task-queries';
import type { ChangeReceipt } from '../../core/units/unit-entries';
import { getEntityId } from '../../domain/commands/command-request';
import type { Task } from '../../domain/entities/task';
import { createTaskFormValues, toTaskInput, type TaskFormValues } from '../../domain/tasks/task-form';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { taskMessages } from '../../i18n/task-messages';
import {
  goBack,
  useAppForm,
  useCoreContext,
  useDeployment,
  useLanguage,
  useRouteState,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Button, DraftNotice, Screen, SubmitButton } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { UnitChecklist } from '../units/unit-checklist';
import { useChangeToast } from '../units/use-change-toast';
import { SelectedUnitRows } from './selected-unit-rows';
import { OptionalTaskFields, RequiredTaskFields } from './task-fields';

/** The route parameter `unitIds` preselects units, separated by commas. */
export function NewTaskScreen(): ReactNode {
  const { unitIds = '' } = useLocalSearchParams<{ unitIds?: string }>();
  const context = useCoreContext();
  const executeCommand = useCommandExecutor();
  const { deployment, isReadOnly } = useDeployment();
  const deploymentId = deployment.id;
  const language = useLanguage();
  const messages = taskMessages[language];
  const showChangeToast = useChangeToast();
  const [isPickerOpen, setIsPickerOpen] = useRouteState('picker', false);
  const preselectedIds = unitIds.split(',').filter(Boolean);

  async function saveTask(values: TaskFormValues): Promise<Task & ChangeReceipt> {
    const receipt = await executeCommand('createTask', toTaskInput(values));
    return { ...(await getTask(context.database, deploymentId, getEntityId(receipt))), ...receipt };
  }

  const form = useAppForm({
    defaultValues: createTaskFormValues({ unit_ids: preselectedIds }),
    // Each preselection has its own draft, so that an older draft cannot replace the selected units.
    draftKey: { deploymentId, key: `task-new:${unitIds}` },
    onSubmit: saveTask,
    onSuccess(task) {
      showChangeToast(formatTaskLabel(task, language, 'task_created'), task);
      goBack();
    },
  });
  const { field } = useController({ control: form.control, name: 'unit_ids' });

  if (isReadOnly) return <ReadOnlyScreen title={messages.newTask} />;
  if (isPickerOpen) {
    const closePicker = (): void => setIsPickerOpen(false);
    const footer = (
      <Button
        variant="primary"

        label={messages.acceptUnits(field.value.length)}
        onPress={closePicker}
      />
    );
    return (
      // The key remounts the footer, whose double-tap guard keeps a second tap on Done from creating the task.
      <Screen
        key="picker"
        title={messages.chooseUnits}
        isScrollable={false}
        onBack={closePicker}
        footer={footer}
      >
        <UnitChecklist isAssignment selectedIds={field.value} onChange={field.onChange} />
      </Screen>
    );
  }
  return (
    <Screen title={messages.newTask} footer={<SubmitButton form={form} label={messages.createTask} />}>
      <DraftNotice form={form} />
      <RequiredTaskFields control={form.control} />
      <SelectedUnitRows
        unitIds={field.value}
        onChange={field.onChange}
        onOpenPicker={() => setIsPickerOpen(true)}
      />
      <OptionalTaskFields control={form.control} timeLabel={messages.issuedAt} />
    </Screen>
  );
}
