import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import type { Unit } from '../../domain/entities/unit';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { listVehicleCategories } from '../../domain/vehicles/vehicle-presets';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { goBack, useAppForm, useDeployment, useLanguage, useMessages } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Collapsible, DraftNotice, QueryScreen, Screen, SubmitButton } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { FormTimestampField } from '../time/timestamp-field';
import { useUnits } from '../units/unit-queries';
import { useChangeToast } from '../units/use-change-toast';
import { UnitPicker } from './unit-picker';

function ReliefForm({ unit }: { unit: Unit }): ReactNode {
  const executeCommand = useCommandExecutor();
  const language = useLanguage();
  const messages = dispatchMessages[language];
  const showChangeToast = useChangeToast();
  const form = useAppForm({
    defaultValues: {
      relief_unit_ids: [] as string[],
      planned_end_at: null as TimestampInput,
      occurred_at: null as TimestampInput,
    },
    draftKey: { deploymentId: unit.deployment_id, key: `unit-relief:${unit.id}` },
    async onSubmit({ relief_unit_ids, planned_end_at, occurred_at }) {
      const receipt = await executeCommand('relieveUnit', {
        unit_id: unit.id,
        relief_unit_ids,
        planned_end_at: resolveTimestampInput(planned_end_at, 'planned_end_at'),
        occurred_at: resolveTimestampInput(occurred_at),
      });
      showChangeToast(messages.reliefSent(getUnitTitle(unit)), receipt);
    },
    onSuccess: goBack,
  });
  const { control } = form;
  const { field } = useController({ control, name: 'relief_unit_ids' });
  const { errors } = useFormState({ control });
  const timeLabel = unitActionMessages[language].time;
  const endLabel = taskLogMessages[language].fields.planned_end_at;
  const header = (
    <>
      <DraftNotice form={form} />
      <Collapsible
        title={messages.reliefFor(getUnitTitle(unit))}
        summary={unit.task_id ? `${endLabel}, ${timeLabel}` : timeLabel}
        hasError={!!(errors.planned_end_at ?? errors.occurred_at)}
      >
        {!!unit.task_id && (
          <FormTimestampField control={control} name="planned_end_at" label={endLabel} direction="future" />
        )}
        <FormTimestampField control={control} name="occurred_at" label={timeLabel} />
      </Collapsible>
    </>
  );
  return (
    <Screen
      title={messages.relieve}
      isScrollable={false}
      footer={<SubmitButton form={form} label={messages.sendRelief} isDisabled={field.value.length === 0} />}
    >
      <UnitPicker
        selectedIds={field.value}
        onChange={field.onChange}
        categories={listVehicleCategories(unit.vehicles)}
        isUnitDisabled={({ id, task_id }) => id === unit.id || task_id !== null}
        header={header}
      />
    </Screen>
  );
}

export function ReliefScreen(): ReactNode {
  const title = useMessages(dispatchMessages).relieve;
  const query = useUnits([useLocalSearchParams<{ id: string }>().id]);
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {([unit]) => unit && <ReliefForm unit={unit} />}
    </QueryScreen>
  );
}
