import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { previewForceCorrection } from '../../core/units/update-unit';
import type { ForceValues, Unit } from '../../domain/entities/unit';
import type { UnitEditFormValues } from '../../domain/units/edit-form';
import { commonMessages } from '../../i18n/common-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { useCoreQuery, useLanguage, useMessages } from '../application';
import { Banner, Button, Dialog, FormSegmented } from '../components';
import { FormTimestampField } from '../time/timestamp-field';

interface EditModeDialogProps {
  unit: Unit;
  changedValues: Partial<ForceValues>;
  control: Control<UnitEditFormValues>;
  onSave: () => void;
  onClose: () => void;
}

/** The answer decides the person-hours in the force report, so it is asked on saving, where it cannot be overlooked. */
export function EditModeDialog({
  unit,
  changedValues,
  control,
  onSave,
  onClose,
}: EditModeDialogProps): ReactNode {
  const messages = useMessages(unitDetailMessages);
  const { save } = useMessages(commonMessages);
  const mode = useWatch({ control, name: 'mode' });
  const language = useLanguage();
  const { data: corrections } = useCoreQuery(
    ['period-corrections', unit.id, changedValues],
    ['units'],
    (reader) => previewForceCorrection(reader, unit, changedValues, language),
  );
  const options = (['correction', 'change'] as const).map((value) => ({
    value,
    label: messages.editModes[value],
  }));
  return (
    <Dialog
      title={messages.editMode}
      onClose={onClose}
      actions={<Button variant="primary" label={save} isDisabled={!mode} onPress={onSave} />}
    >
      <FormSegmented
        control={control}
        name="mode"
        isLabelHidden
        label={messages.editMode}
        hint={
          mode
            ? messages.editModeHints[mode]
            : options.map(({ value, label }) => `${label}: ${messages.editModeHints[value]}`).join('\n\n')
        }
        options={options}
      />
      {mode === 'correction' &&
        corrections?.map((text, index) => (
          <Banner key={index} title={messages.alsoCorrected} message={text} />
        ))}
      {mode === 'change' && (
        <FormTimestampField control={control} name="occurred_at" label={messages.changeTime} />
      )}
    </Dialog>
  );
}
