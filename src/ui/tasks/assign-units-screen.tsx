import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { TaskDetail } from '../../core/tasks/task-units';
import type { UnitAction } from '../../domain/tasks/task-form';
import { hasRequirement } from '../../domain/tasks/task-requests';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { taskMessages } from '../../i18n/task-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { goBack, useAppForm, useDeployment, useLanguage, useMessages } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { DraftNotice, QueryScreen, Screen, Text, Tile } from '../components';
import { UnitActionButtons } from '../dispatch/unit-action-buttons';
import { UnitPicker } from '../dispatch/unit-picker';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { CollapsibleTimeField } from '../time/collapsible-time-field';
import { useUnits } from '../units/unit-queries';
import { useChangeToast } from '../units/use-change-toast';
import { TaskBadges } from './task-badges';
import { useTaskDetail } from './use-task-detail';

/** The route parameter `unitIds` preselects units, separated by commas. */
function AssignmentForm({ detail }: { detail: TaskDetail }): ReactNode {
  const { task } = detail;
  const { unitIds = '' } = useLocalSearchParams<{ unitIds?: string }>();
  const executeCommand = useCommandExecutor();
  const language = useLanguage();
  const messages = taskMessages[language];
  const showChangeToast = useChangeToast();
  const form = useAppForm({
    defaultValues: { unit_ids: unitIds.split(',').filter(Boolean), occurred_at: null as TimestampInput },
    draftKey: { deploymentId: task.deployment_id, key: `task-assign:${task.id}${unitIds}` },
    async onSubmit({ unit_ids, occurred_at }, action?: UnitAction) {
      const input = { task_id: task.id, unit_ids, occurred_at: resolveTimestampInput(occurred_at) };
      if (action === 'reserve')
        showChangeToast(
          dispatchMessages[language].unitsReserved(unit_ids.length),
          await executeCommand('reserveUnits', input),
        );
      else
        showChangeToast(messages.unitsAssigned(unit_ids.length), await executeCommand('assignUnits', input));
    },
    onSuccess: goBack,
  });
  const { field } = useController({ control: form.control, name: 'unit_ids' });
  const { data: units = [] } = useUnits(field.value);
  const isBackdated = useWatch({ control: form.control, name: 'occurred_at', compute: Boolean });
  const isPlanned = !!task.due_at || hasRequirement(task);
  const header = (
    <>
      <DraftNotice form={form} />
      {isPlanned && (
        <Tile isCompact>
          <Text variant="strong">{formatTaskLabel(task, language)}</Text>
          <TaskBadges {...detail} />
        </Tile>
      )}
      <CollapsibleTimeField
        control={form.control}
        name="occurred_at"
        label={unitActionMessages[language].time}
      />
    </>
  );
  const footer = (
    <UnitActionButtons
      form={form}
      units={units}
      label={messages.assignUnits(field.value.length)}
      offersReservation={isPlanned}
      isBackdated={isBackdated}
      isDisabled={field.value.length === 0}
    />
  );
  return (
    <Screen title={messages.addUnits} isScrollable={false} footer={footer}>
      <UnitPicker
        selectedIds={field.value}
        onChange={field.onChange}
        categories={task.required_category ? [task.required_category] : []}
        isUnitDisabled={(unit) => unit.task_id === task.id}
        header={header}
      />
    </Screen>
  );
}

export function AssignUnitsScreen(): ReactNode {
  const title = useMessages(taskMessages).addUnits;
  const query = useTaskDetail(useLocalSearchParams<{ id: string }>().id);
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {(detail) => <AssignmentForm detail={detail} />}
    </QueryScreen>
  );
}
