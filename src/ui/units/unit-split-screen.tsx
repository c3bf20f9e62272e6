import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { getUnit } from '../../core/units/get-unit';
import { getEntityId } from '../../domain/commands/command-request';
import type { Unit } from '../../domain/entities/unit';
import { resolveTimestampInput } from '../../domain/time/timestamp-input';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { goBack, useAppForm, useCoreContext, useDeployment, useMessages } from '../application';
import { useDuplicateConfirmation } from '../check-in/use-duplicate-confirmation';
import { useCommandExecutor } from '../commands/use-command-executor';
import { DraftNotice, QueryScreen, Screen, SubmitButton } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { SplitFields, type SplitFormValues } from './split-fields';
import { useUnitDetail } from './unit-queries';
import { UnitRow } from './unit-row';
import { useChangeToast } from './use-change-toast';

function UnitSplitForm({ unit }: { unit: Unit }): ReactNode {
  const context = useCoreContext();
  const executeCommand = useCommandExecutor();
  const messages = useMessages(unitDetailMessages);
  const showChangeToast = useChangeToast();
  const { catchDuplicate, duplicateDialog } = useDuplicateConfirmation(messages.saveAnyway);

  async function saveSplit(values: SplitFormValues, confirm_duplicate?: boolean): Promise<void> {
    const input = { ...values, occurred_at: resolveTimestampInput(values.occurred_at), confirm_duplicate };
    const receipt = await executeCommand('splitUnit', { ...input, unit_id: unit.id });
    const newUnit = await getUnit(context.database, unit.deployment_id, getEntityId(receipt, 1));
    showChangeToast(messages.splitDone(getUnitTitle(newUnit)), receipt);
  }

  const form = useAppForm<SplitFormValues, void, boolean>({
    defaultValues: {
      callsign: '',
      vehicle_indexes: [],
      leaders: 0,
      subleaders: 0,
      crew: 0,
      occurred_at: null,
    },
    draftKey: { deploymentId: unit.deployment_id, key: `unit-split:${unit.id}` },
    mapErrorPath: (path) => (path === 'strength' ? 'crew' : path),
    onSubmit: (values, isDuplicateConfirmed) =>
      saveSplit(values, isDuplicateConfirmed).catch((error): false =>
        catchDuplicate(error, () => form.submit(true)),
      ),
    onSuccess: goBack,
  });
  // An error about the whole strength is shown at `crew`, but any rank can resolve it.
  const { control, clearErrors } = form;
  const [leaders, subleaders] = useWatch({ control, name: ['leaders', 'subleaders'] });
  useEffect(() => clearErrors('crew'), [clearErrors, leaders, subleaders]);
  return (
    <Screen title={messages.split} footer={<SubmitButton form={form} label={messages.split} />}>
      <DraftNotice form={form} />
      <UnitRow unit={unit} />
      <SplitFields control={control} unit={unit} />
      {duplicateDialog}
    </Screen>
  );
}

export function UnitSplitScreen(): ReactNode {
  const title = useMessages(unitDetailMessages).split;
  const query = useUnitDetail(useLocalSearchParams<{ id: string }>().id);
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {({ unit }) => <UnitSplitForm unit={unit} />}
    </QueryScreen>
  );
}
