import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  findCommonTime,
  listCommonFields,
  listDayChoices,
  type EntryFact,
  type FactFormValues,
} from '../../domain/history/fact-form';
import { formatDateTime } from '../../domain/time/format-time';
import { formatDayAndTime } from '../../i18n/format-relative-time';
import { historyMessages } from '../../i18n/history-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { useLanguage } from '../application';
import { StrengthField } from '../check-in/strength-field';
import { useUnitEditor } from '../check-in/use-unit-editor';
import { VehicleFields } from '../check-in/vehicle-fields';
import { Segmented, Tile, useFieldBinding } from '../components';
import { FormTimestampField } from '../time/timestamp-field';
import { StatusFields } from '../units/status-fields';

interface FactFieldsProps {
  form: UseFormReturn<FactFormValues>;
  items: readonly EntryFact[];
}

const OFFSET_MINUTES = [-60, -15, 15, 60];

function RecordedTimeField({ form: { control, setValue }, items }: FactFieldsProps): ReactNode {
  const language = useLanguage();
  const messages = historyMessages[language];
  const input = useWatch({ control, name: 'valid_from' });
  const recordedTime = findCommonTime(items);
  const dayChoices = listDayChoices(input, recordedTime);
  return (
    <Tile>
      <FormTimestampField
        control={control}
        name="valid_from"
        label={unitActionMessages[language].time}
        placeholder={recordedTime ? formatDateTime(recordedTime, language) : messages.differingTimes}
        offsetBase={recordedTime ?? undefined}
        offsetMinutes={recordedTime && dayChoices.length === 0 ? OFFSET_MINUTES : []}
      />
      {input && dayChoices.length > 0 && (
        <Segmented
          label={messages.dayQuestion}
          options={dayChoices.map((value) => ({
            value,
            label: formatDayAndTime(value, new Date(input.typedAt), language),
          }))}
          value={null}
          onChange={(time) => setValue('valid_from', { ...input, text: formatDateTime(time, language) })}
        />
      )}
    </Tile>
  );
}

function FactVehicleFields({ form }: Pick<FactFieldsProps, 'form'>): ReactNode {
  return <VehicleFields editor={useUnitEditor(form)} />;
}

export function FactFields({ form, items }: FactFieldsProps): ReactNode {
  const fields = listCommonFields(items);
  const strengthBinding = useFieldBinding<FactFormValues, string>(form.control, 'strength', '');
  return (
    <>
      <RecordedTimeField form={form} items={items} />
      {fields.includes('strength') && (
        <Tile>
          <StrengthField {...strengthBinding} />
        </Tile>
      )}
      {fields.includes('vehicles') && (
        <Tile>
          <FactVehicleFields form={form} />
        </Tile>
      )}
      {fields.includes('status') && (
        <Tile>
          <StatusFields control={form.control} />
        </Tile>
      )}
    </>
  );
}
