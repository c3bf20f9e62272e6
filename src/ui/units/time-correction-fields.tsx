import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import type { UnitDetail } from '../../core/units/get-unit-detail';
import { formatDateTime } from '../../domain/time/format-time';
import type { CorrectableTime, UnitEditFormValues } from '../../domain/units/edit-form';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { useLanguage } from '../application';
import { Collapsible } from '../components';
import { FormTimestampField } from '../time/timestamp-field';

function listCorrectableTimes({ unit, history }: UnitDetail): CorrectableTime[] {
  const names: CorrectableTime[] = [];
  if (!unit.split_from_unit_id) names.push('checked_in_at');
  if (history.strengthPeriods.length > 1) names.push('strength_since');
  if (unit.checked_out_at) names.push('checked_out_at');
  return names;
}

export function TimeCorrectionFields({
  control,
  detail,
}: {
  control: Control<UnitEditFormValues>;
  detail: UnitDetail;
}): ReactNode {
  const language = useLanguage();
  const { errors } = useFormState({ control });
  const values = useWatch({ control });
  const fields = listCorrectableTimes(detail).map((name) => ({
    name,
    label: unitLogMessages[language].fields[name],
    placeholder: formatDateTime(detail.unit[name] ?? '', language),
  }));
  if (fields.length === 0) return null;
  return (
    <Collapsible
      title={unitDetailMessages[language].correctTimes}
      summary={fields
        .map(({ name, label, placeholder }) => `${label} ${values[name]?.text ?? placeholder}`)
        .join(' · ')}
      hasError={fields.some(({ name }) => errors[name])}
    >
      {fields.map((field) => (
        <FormTimestampField key={field.name} {...field} control={control} offsetMinutes={[]} />
      ))}
    </Collapsible>
  );
}
