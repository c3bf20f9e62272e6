import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getUnit } from '../../core/units/get-unit';
import type { ChangeReceipt } from '../../core/units/unit-entries';
import { toFormPath } from '../../domain/check-in/form-input';
import type { Unit } from '../../domain/entities/unit';
import { toAppError } from '../../domain/errors/app-error';
import {
  createEditFormValues,
  hasForceChange,
  pickChangedForceValues,
  toUnitEditInput,
  type UnitEditFormValues,
} from '../../domain/units/edit-form';
import { commonMessages } from '../../i18n/common-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { goBack, useAppForm, useCoreContext, useDeployment, useMessages } from '../application';
import type { EditOptions } from '../application/use-app-form';
import { UnitDetailsFields } from '../check-in/unit-details-fields';
import { useDuplicateConfirmation } from '../check-in/use-duplicate-confirmation';
import { useCommandExecutor } from '../commands/use-command-executor';
import { DraftNotice, QueryScreen, Screen, SubmitButton } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { EditModeDialog } from './edit-mode-dialog';
import { useUnitDetail } from './unit-queries';
import { useChangeToast } from './use-change-toast';

/** The last question that the user has answered. The mode is asked before a duplicate. */
type Confirmation = 'mode' | 'duplicate';

function UnitEditForm({ title, unit }: { title: string; unit: Unit }): ReactNode {
  const context = useCoreContext();
  const executeCommand = useCommandExecutor();
  const { save, saved } = useMessages(commonMessages);
  const showChangeToast = useChangeToast();
  const { catchDuplicate, duplicateDialog } = useDuplicateConfirmation(
    useMessages(unitDetailMessages).saveAnyway,
  );
  const [isModeDialogOpen, setIsModeDialogOpen] = useState(false);

  async function saveUnit(
    values: UnitEditFormValues,
    confirmation: Confirmation | undefined,
    editOptions: EditOptions,
  ): Promise<(Unit & ChangeReceipt) | false> {
    if (!confirmation && hasForceChange(unit, values)) {
      // Throws for an invalid field, which the dialog would cover.
      toUnitEditInput(unit, { ...values, occurred_at: null });
      // An answer in the draft was given for other values.
      form.setValue('mode', null);
      setIsModeDialogOpen(true);
      return false;
    }
    setIsModeDialogOpen(false);
    try {
      const input = { ...toUnitEditInput(unit, values), confirm_duplicate: confirmation === 'duplicate' };
      const receipt = await executeCommand('updateUnit', { ...input, unit_id: unit.id }, editOptions);
      return { ...(await getUnit(context.database, unit.deployment_id, unit.id)), ...receipt };
    } catch (error) {
      setIsModeDialogOpen(toAppError(error).fields?.occurred_at !== undefined);
      return catchDuplicate(error, () => form.submit('duplicate'));
    }
  }

  const form = useAppForm({
    defaultValues: createEditFormValues(unit),
    draftKey: { deploymentId: unit.deployment_id, key: `unit-edit:${unit.id}` },
    isEdit: true,
    mapErrorPath: toFormPath,
    onSubmit: saveUnit,
    onSuccess(editedUnit: Unit & ChangeReceipt) {
      showChangeToast(`${saved}: ${getUnitTitle(editedUnit)}`, editedUnit);
      goBack();
    },
  });
  return (
    <Screen title={title} footer={<SubmitButton form={form} label={save} />}>
      <DraftNotice form={form} />
      <UnitDetailsFields form={form} />
      {isModeDialogOpen && (
        <EditModeDialog
          unit={unit}
          changedValues={pickChangedForceValues(unit, form.getValues())}
          control={form.control}
          onSave={() => form.submit('mode')}
          onClose={() => setIsModeDialogOpen(false)}
        />
      )}
      {duplicateDialog}
    </Screen>
  );
}

export function UnitEditScreen(): ReactNode {
  const title = useMessages(unitDetailMessages).edit;
  const query = useUnitDetail(useLocalSearchParams<{ id: string }>().id);
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {({ unit }) => <UnitEditForm title={title} unit={unit} />}
    </QueryScreen>
  );
}
