import type { ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { useAppForm, useMessages } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Banner, FormDialog, FormTextField, Text } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { buildDialogDraftKey } from './unit-dialog-props';
import { useChangeToast } from './use-change-toast';

export function VoidDialog({ unit, onClose }: { unit: Unit; onClose: () => void }): ReactNode {
  const executeCommand = useCommandExecutor();
  const messages = useMessages(unitActionMessages);
  const { subjects } = useMessages(unitLogMessages);
  const showChangeToast = useChangeToast();
  const form = useAppForm({
    defaultValues: { reason: '' },
    draftKey: buildDialogDraftKey(unit.deployment_id, 'unit-void', [unit]),
    onSubmit: (values) => executeCommand('voidUnit', { ...values, unit_id: unit.id }),
    onSuccess(receipt) {
      showChangeToast(`${subjects.unit_voided}: ${getUnitTitle(unit)}`, receipt);
      onClose();
    },
  });
  return (
    <FormDialog
      title={getUnitTitle(unit)}
      form={form}
      submitLabel={messages.void}
      isDestructive
      onClose={onClose}
    >
      <Text>{messages.voidWarning}</Text>
      {unit.split_from_unit_id !== null && <Banner tone="warning" message={messages.voidSplitWarning} />}
      <FormTextField control={form.control} name="reason" label={messages.reason} />
    </FormDialog>
  );
}
