import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { taskMessages } from '../../i18n/task-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { goBack, useAppForm, useDeployment, useMessages } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { DraftNotice, Screen, SubmitButton } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { CollapsibleTimeField } from '../time/collapsible-time-field';
import { UnitChecklist } from '../units/unit-checklist';
import { useChangeToast } from '../units/use-change-toast';

export function AssignUnitsScreen(): ReactNode {
  const taskId = useLocalSearchParams<{ id: string }>().id;
  const executeCommand = useCommandExecutor();
  const { deployment, isReadOnly } = useDeployment();
  const deploymentId = deployment.id;
  const messages = useMessages(taskMessages);
  const { time } = useMessages(unitActionMessages);
  const showChangeToast = useChangeToast();
  const form = useAppForm({
    defaultValues: { unit_ids: [] as string[], occurred_at: null as TimestampInput },
    draftKey: { deploymentId, key: `task-assign:${taskId}` },
    async onSubmit({ unit_ids, occurred_at }) {
      const input = { unit_ids, occurred_at: resolveTimestampInput(occurred_at) };
      showChangeToast(
        messages.unitsAssigned(unit_ids.length),
        await executeCommand('assignUnits', { ...input, task_id: taskId }),
      );
    },
    onSuccess: goBack,
  });
  const { field } = useController({ control: form.control, name: 'unit_ids' });
  const header = (
    <>
      <DraftNotice form={form} />
      <CollapsibleTimeField control={form.control} name="occurred_at" label={time} />
    </>
  );
  if (isReadOnly) return <ReadOnlyScreen title={messages.addUnits} />;
  return (
    <Screen
      title={messages.addUnits}
      isScrollable={false}
      footer={
        <SubmitButton
          form={form}

          label={messages.assignUnits(field.value.length)}
          isDisabled={field.value.length === 0}
        />
      }
    >
      <UnitChecklist isAssignment selectedIds={field.value} onChange={field.onChange} header={header} />
    </Screen>
  );
}
