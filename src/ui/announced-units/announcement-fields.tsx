import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { AnnouncementFormValues } from '../../domain/announced-units/announcement-form';
import { DIET_FIELDS } from '../../domain/announced-units/announcement-schema';
import { OPTIONAL_TEXT_FIELDS } from '../../domain/check-in/form-values';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { useMessages, type AppForm } from '../application';
import { UnitDetailsFields } from '../check-in/unit-details-fields';
import { DraftNotice } from '../components';
import { FormTimestampField } from '../time/timestamp-field';

const ANNOUNCEMENT_FIELDS = [...OPTIONAL_TEXT_FIELDS, ...DIET_FIELDS];

export function AnnouncementFields({ form }: { form: AppForm<AnnouncementFormValues> }): ReactNode {
  const messages = useMessages(announcedUnitMessages);
  const { control } = form;
  const arrivalText = useWatch({ control, name: 'expected_at' })?.text;
  const arrivalField = {
    element: (
      <FormTimestampField control={control} name="expected_at" label={messages.expectedAt} direction="due" />
    ),
    summary: arrivalText && messages.expectedTime(arrivalText),
    hasError: Boolean(useFormState({ control }).errors.expected_at),
  };
  return (
    <>
      <DraftNotice form={form} />
      <UnitDetailsFields form={form} optionalFields={ANNOUNCEMENT_FIELDS} extraField={arrivalField} />
    </>
  );
}
