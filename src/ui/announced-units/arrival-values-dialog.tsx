import type { ReactNode } from 'react';
import { validateArrivalValues, type ArrivalValues } from '../../domain/announced-units/formation-arrival';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { commonMessages } from '../../i18n/common-messages';
import { useAppForm, useMessages } from '../application';
import { StrengthField } from '../check-in/strength-field';
import { Chip, ChipStrip, Column, FormDialog, Text, TextField, useFieldBinding } from '../components';
import { useOrganizations } from '../organizations/use-organizations';

interface ArrivalValuesDialogProps {
  title: string;
  hint?: string;
  /** The dialog has a field for each member. */
  initialValues: Partial<ArrivalValues>;
  onSave: (values: Partial<ArrivalValues>) => void;
  onClose: () => void;
}

export function ArrivalValuesDialog({
  title,
  hint,
  initialValues,
  onSave,
  onClose,
}: ArrivalValuesDialogProps): ReactNode {
  const { fields } = useMessages(checkInFormMessages);
  const { done } = useMessages(commonMessages);
  const organizations = useOrganizations();
  const form = useAppForm({
    defaultValues: initialValues,
    draftKey: null,
    async onSubmit(values) {
      validateArrivalValues(values, organizations);
      onSave(values);
    },
    onSuccess: onClose,
  });
  const orgBinding = useFieldBinding<Partial<ArrivalValues>, string>(form.control, 'org', '');
  const strengthBinding = useFieldBinding<Partial<ArrivalValues>, string>(form.control, 'strength', '');
  return (
    <FormDialog form={form} title={title} submitLabel={done} onClose={onClose}>
      {!!hint && <Text color="secondaryText">{hint}</Text>}
      {'strength' in initialValues && <StrengthField {...strengthBinding} />}
      {'org' in initialValues && (
        <Column gap="xs">
          <TextField label={fields.org} {...orgBinding} />
          <ChipStrip>
            {organizations.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={name === orgBinding.value}
                onPress={() => orgBinding.onChange(name)}
              />
            ))}
          </ChipStrip>
        </Column>
      )}
    </FormDialog>
  );
}
