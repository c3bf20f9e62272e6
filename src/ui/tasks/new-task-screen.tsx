import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { getTask } from '../../core/tasks/task-queries';
import { getUnits } from '../../core/units/get-unit';
import { getEntityId } from '../../domain/commands/command-request';
import {
  createTaskFormValues,
  toTaskInput,
  type TaskFormValues,
  type UnitAction,
} from '../../domain/tasks/task-form';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { suggestTaskTitle } from '../../i18n/format-request';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { taskMessages } from '../../i18n/task-messages';
import {
  goBack,
  useAppForm,
  useApplication,
  useCoreContext,
  useDeployment,
  useLanguage,
  useRouteState,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Button, DraftNotice, Screen } from '../components';
import { RequestBanner } from '../dispatch/request-banner';
import { UnitActionButtons } from '../dispatch/unit-action-buttons';
import { UnitPicker } from '../dispatch/unit-picker';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { useUnits } from '../units/unit-queries';
import { useChangeToast } from '../units/use-change-toast';
import { SelectedUnitRows } from './selected-unit-rows';
import { CollapsedTaskFields, LeadingTaskFields, type TaskFormVariant } from './task-fields';

function useTaskCreation(): (values: TaskFormValues, action?: UnitAction) => Promise<void> {
  const { database } = useCoreContext();
  const { id } = useDeployment().deployment;
  const language = useLanguage();
  const executeCommand = useCommandExecutor();
  const showChangeToast = useChangeToast();
  return async (values, action) => {
    const suggestedTitle = suggestTaskTitle(values, await getUnits(database, id, values.unit_ids), language);
    const receipt = await executeCommand('createTask', toTaskInput(values, suggestedTitle, action));
    const task = await getTask(database, id, getEntityId(receipt));
    showChangeToast(
      formatTaskLabel(task, language, action === 'reserve' ? 'task_units_reserved' : 'task_created'),
      receipt,
    );
  };
}

/** The route parameter `unitIds` preselects units, separated by commas, and `category` the kind that is needed. */
function TaskCreationScreen({ variant }: { variant: TaskFormVariant }): ReactNode {
  const { unitIds = '', category = '' } = useLocalSearchParams<{ unitIds?: string; category?: string }>();
  const { repeatedTaps, ports } = useApplication();
  const { deployment, isReadOnly } = useDeployment();
  const language = useLanguage();
  const messages = { ...taskMessages[language], ...dispatchMessages[language] };
  const title = { task: messages.newTask, dispatch: messages.sendUnits, request: messages.newRequest }[
    variant
  ];
  const startsWithPicker = variant === 'dispatch';
  const [isPickerOpen, setIsPickerOpen] = useRouteState('picker', startsWithPicker);
  const form = useAppForm<TaskFormValues, void, UnitAction>({
    defaultValues: {
      ...createTaskFormValues(
        { required_category: category || null, required_count: variant === 'request' ? 1 : null },
        ports.clock.getNow(),
        language,
      ),
      unit_ids: unitIds.split(',').filter(Boolean),
    },
    // Each preselection has its own draft, so that an older draft cannot replace the selected units.
    draftKey: { deploymentId: deployment.id, key: `${variant}-new:${unitIds}${category}` },
    onSubmit: useTaskCreation(),
    onSuccess: goBack,
  });
  const { control } = form;
  const { field } = useController({ control, name: 'unit_ids' });
  const requiredCategory = useWatch({ control, name: 'required_category' });
  const isBackdated = useWatch({ control, name: 'occurred_at', compute: Boolean });
  const hasDueTime = useWatch({ control, name: 'due_at', compute: Boolean });
  const unitsQuery = useUnits(field.value);
  const units = unitsQuery.data ?? [];
  const unitCount = field.value.length;

  function togglePicker(): void {
    repeatedTaps.blockRepeatedTap();
    setIsPickerOpen(!isPickerOpen);
  }

  function replaceForm(href: string): void {
    form.discardDraft();
    router.replace(href);
  }

  if (isReadOnly) return <ReadOnlyScreen title={title} />;
  if (isPickerOpen) {
    const label = startsWithPicker ? messages.proceed(unitCount) : messages.acceptUnits(unitCount);
    return (
      // A new `key` remounts the footer, whose double-tap guard keeps a second tap on Done from creating the task.
      <Screen
        key="picker"
        title={messages.chooseUnits}
        isScrollable={false}
        onBack={startsWithPicker ? undefined : togglePicker}
        footer={<Button variant="primary" label={label} onPress={togglePicker} />}
      >
        <UnitPicker
          selectedIds={field.value}
          onChange={field.onChange}
          categories={requiredCategory ? [requiredCategory] : []}
          header={
            startsWithPicker ? (
              <>
                <DraftNotice form={form} />
                <RequestBanner
                  isMatch={(request) => request.required_category === category}
                  title={messages.categoryRequest}
                  unitIds={field.value}
                  onOpen={replaceForm}
                />
              </>
            ) : undefined
          }
        />
      </Screen>
    );
  }
  const fieldProps = { control, variant, units, timeLabel: messages.issuedAt };
  const sendLabel = isBackdated ? messages.sendUnits : messages.sendNow;
  const label = variant === 'task' ? messages.createTask : unitCount > 0 ? sendLabel : messages.saveRequest;
  return (
    <Screen
      title={title}
      onBack={startsWithPicker ? togglePicker : undefined}
      footer={
        <UnitActionButtons
          form={form}
          units={units}
          label={label}
          offersReservation={hasDueTime}
          isBackdated={isBackdated}
        />
      }
    >
      <DraftNotice form={form} />
      <LeadingTaskFields {...fieldProps} />
      <SelectedUnitRows
        query={unitsQuery}
        unitIds={field.value}
        onChange={field.onChange}
        onOpenPicker={togglePicker}
      />
      <CollapsedTaskFields {...fieldProps} />
    </Screen>
  );
}

export function NewTaskScreen(): ReactNode {
  return <TaskCreationScreen variant="task" />;
}

export function DispatchScreen(): ReactNode {
  return <TaskCreationScreen variant="dispatch" />;
}

export function NewRequestScreen(): ReactNode {
  return <TaskCreationScreen variant="request" />;
}
