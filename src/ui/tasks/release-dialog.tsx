import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { formatMinutes } from '../../domain/time/format-time';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { taskMessages } from '../../i18n/task-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { useAppForm, useLanguage, useMessages, useSettings } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { FormDialog, FormSegmented, FormToggle, Text } from '../components';
import { usePendingTasks } from '../dispatch/use-pending-tasks';
import { getUnitTitle } from '../identity/get-unit-title';
import { FormTimestampField } from '../time/timestamp-field';
import { useChangeToast } from '../units/use-change-toast';

interface ReleaseFormValues {
  /** 0 for no rest period. */
  rest_period_min: number;
  occurred_at: TimestampInput;
  completesTask: boolean;
}

interface ReleaseDialogProps {
  task: Task;
  /** Without it, the dialog completes the task, which releases all of its units. */
  unit?: Unit;
  /** The unit is known to be back in the staging area. */
  isReturn?: boolean;
  onClose: () => void;
}

/** Offered beside the rest period from the settings. */
const STANDARD_REST_MINUTES = [30, 240, 480];

function RestPeriodField({ control }: { control: Control<ReleaseFormValues> }): ReactNode {
  const messages = useMessages(taskMessages);
  const minuteCounts = new Set([useSettings().rest_period_min, ...STANDARD_REST_MINUTES]);
  const options = [...minuteCounts]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatMinutes(value) }));
  const hasRest = useWatch({ control, name: 'rest_period_min' }) > 0;
  return (
    <FormSegmented
      control={control}
      name="rest_period_min"
      label={messages.restAfterwards}
      hint={hasRest ? messages.restHint : messages.noRestHint}
      options={[{ value: 0, label: messages.noRest }, ...options]}
    />
  );
}

export function ReleaseDialog({ task, unit, isReturn, onClose }: ReleaseDialogProps): ReactNode {
  const { id, deployment_id } = task;
  const executeCommand = useCommandExecutor();
  const language = useLanguage();
  const messages = taskMessages[language];
  const { returnOf, recordReturn, unitReturned } = dispatchMessages[language];
  const showChangeToast = useChangeToast();
  const pendingTasks = usePendingTasks();
  const isLastUnit =
    !!unit && task.unit_ids.join() === unit.id && pendingTasks?.every((item) => item.task.id !== id);

  async function saveRelease(values: ReleaseFormValues): Promise<void> {
    const input = {
      rest_period_min: values.rest_period_min || null,
      occurred_at: resolveTimestampInput(values.occurred_at),
      is_back: isReturn,
    };
    if (unit && !(isLastUnit && values.completesTask)) {
      const receipt = await executeCommand('releaseUnits', { ...input, unit_ids: [unit.id], task_id: id });
      showChangeToast(
        isReturn
          ? unitReturned(getUnitTitle(unit))
          : `${getUnitTitle(unit)}: ${unitLogMessages[language].releasedFrom(task.task_number)}`,
        receipt,
      );
    } else {
      const receipt = await executeCommand('completeTask', { ...input, task_id: id });
      showChangeToast(formatTaskLabel(task, language, 'task_completed'), receipt);
    }
  }

  const form = useAppForm<ReleaseFormValues>({
    defaultValues: { rest_period_min: 0, occurred_at: null, completesTask: false },
    draftKey: { deploymentId: deployment_id, key: `task-release:${id}:${unit?.id ?? 'all'}` },
    onSubmit: saveRelease,
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={unit ? (isReturn ? returnOf : messages.releaseUnit)(getUnitTitle(unit)) : messages.completeTask}
      form={form}
      submitLabel={unit ? (isReturn ? recordReturn : messages.release) : messages.completeTask}
      onClose={onClose}
    >
      <Text variant="strong">{formatTaskLabel(task, language)}</Text>
      {isLastUnit && (
        <FormToggle
          control={form.control}
          name="completesTask"
          label={messages.completeTask}
          description={messages.lastUnitHint}
        />
      )}
      {task.unit_ids.length > 0 && <RestPeriodField control={form.control} />}
      <FormTimestampField
        control={form.control}
        name="occurred_at"
        label={unitActionMessages[language].time}
      />
    </FormDialog>
  );
}
