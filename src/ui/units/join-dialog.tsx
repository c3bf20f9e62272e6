import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Unit } from '../../domain/entities/unit';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { formatStrength, sumStrengths } from '../../domain/units/strength';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { useAppForm, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Column, FormDialog, Text } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { FormTimestampField } from '../time/timestamp-field';
import { UnitCheckboxes } from './unit-checkboxes';
import { buildDialogDraftKey } from './unit-dialog-props';
import { useChangeToast } from './use-change-toast';

interface JoinDialogProps {
  unit: Unit;
  joinableUnits: readonly Unit[];
  onClose: () => void;
}

export function JoinDialog({ unit, joinableUnits, onClose }: JoinDialogProps): ReactNode {
  const language = useLanguage();
  const messages = unitDetailMessages[language];
  const executeCommand = useCommandExecutor();
  const showChangeToast = useChangeToast();
  const form = useAppForm({
    defaultValues: {
      unit_ids: joinableUnits.length === 1 ? joinableUnits.map(({ id }) => id) : [],
      occurred_at: null as TimestampInput,
    },
    draftKey: buildDialogDraftKey(unit.deployment_id, 'unit-join', [unit]),
    onSubmit: ({ unit_ids, occurred_at }) =>
      executeCommand('joinUnits', {
        unit_ids: [unit.id, ...unit_ids],
        occurred_at: resolveTimestampInput(occurred_at),
      }),
    onSuccess(receipt) {
      showChangeToast(unitLogMessages[language].subjects.units_joined, receipt);
      onClose();
    },
  });
  const { field } = useController({ control: form.control, name: 'unit_ids' });
  const parts = [unit, ...joinableUnits.filter(({ id }) => field.value.includes(id))];
  const remainingUnit = parts.reduce((first, second) =>
    first.unit_number < second.unit_number ? first : second,
  );
  return (
    <FormDialog
      title={messages.join}
      form={form}
      submitLabel={messages.confirmJoin}
      isSubmitDisabled={parts.length < 2}
      onClose={onClose}
    >
      <Column gap={0}>
        <Text variant="strong">{messages.joinWith(getUnitTitle(unit))}</Text>
        <UnitCheckboxes units={joinableUnits} value={field.value} onChange={field.onChange} />
      </Column>
      {parts.length > 1 && (
        <Text>{messages.joinResult(getUnitTitle(remainingUnit), formatStrength(sumStrengths(parts)))}</Text>
      )}
      <FormTimestampField
        control={form.control}
        name="occurred_at"
        label={unitActionMessages[language].time}
      />
    </FormDialog>
  );
}
