import type { ComponentProps, ReactNode } from 'react';
import {
  OPTIONAL_COUNT_FIELDS,
  OPTIONAL_TEXT_FIELDS,
  type OptionalField,
} from '../../domain/check-in/form-values';
import { splitIntoChunks } from '../../domain/collections';
import { joinTextParts } from '../../domain/join-text-parts';
import { toDisplayedText, toMetricText } from '../../domain/region/fuel-units';
import { createTimestampInput } from '../../domain/time/timestamp-input';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { useApplication, useDeployment, useLanguage, useMessages } from '../application';
import { Chip, ChipStrip, Collapsible, Column, Columns, TextField } from '../components';
import { TimestampField } from '../time/timestamp-field';
import type { UnitEditor } from './use-unit-editor';

const RECENT_VALUE_COUNT = 5;
const AVAILABILITY_OFFSET_MINUTES = [8, 12, 24, 48].map((hourCount) => hourCount * 60);
const FIELDS_WITH_RECENT_VALUES: readonly OptionalField[] = [
  'home_station',
  'formation',
  'parking_area',
  'unit_type',
  'request_number',
];
const INPUT_PROPS_BY_FIELD: Partial<Record<OptionalField, Partial<ComponentProps<typeof TextField>>>> = {
  contact_name: { autoCapitalize: 'words' },
  contact_phone: { inputMode: 'tel' },
  notes: { multiline: true },
  ...Object.fromEntries(OPTIONAL_COUNT_FIELDS.map((field) => [field, { inputMode: 'numeric' }])),
};

/** A field of the enclosing form, such as the arrival time, shown first in the section. */
export interface ExtraField {
  element: ReactNode;
  summary: string | undefined;
  hasError: boolean;
}

interface OptionalFieldsProps {
  editor: UnitEditor;
  fields: readonly OptionalField[];
  extraField?: ExtraField;
}

function OptionalInput({ editor, field }: { editor: UnitEditor; field: OptionalField }): ReactNode {
  const label = useMessages(checkInFormMessages).fields[field];
  const { deployment } = useDeployment();
  const language = useLanguage();
  const value = toDisplayedText(field, editor.values[field], language);
  const setValue = (text: string): void =>
    editor.updateValues(() => ({ [field]: toMetricText(field, text, language) }));
  const sourceUnits = !value && FIELDS_WITH_RECENT_VALUES.includes(field) ? editor.recentUnits : [];
  const recentValues = new Set(
    sourceUnits
      .filter((unit) => unit.deployment_id === deployment.id && unit[field])
      .map((unit) => String(unit[field])),
  );
  return (
    <Column gap="xs">
      <TextField
        {...INPUT_PROPS_BY_FIELD[field]}
        label={label}
        value={value}
        onChange={setValue}
        error={editor.getError(field)}
      />
      {recentValues.size > 0 && (
        <ChipStrip>
          {[...recentValues].slice(0, RECENT_VALUE_COUNT).map((text) => (
            <Chip key={text} label={text} onPress={() => setValue(text)} />
          ))}
        </ChipStrip>
      )}
    </Column>
  );
}

/** Collapsed, with a summary of the values that a convoy, a scan or a suggestion filled in. */
export function OptionalFields({ editor, fields, extraField }: OptionalFieldsProps): ReactNode {
  const messages = useMessages(checkInFormMessages);
  const language = useLanguage();
  const { clock } = useApplication().ports;
  const { values, getError } = editor;
  const availableUntil =
    typeof values.available_until === 'string'
      ? createTimestampInput(values.available_until, clock.getNow(), language, 'future')
      : values.available_until;
  const textFields = OPTIONAL_TEXT_FIELDS.filter((field) => fields.includes(field));
  const countFields = OPTIONAL_COUNT_FIELDS.filter((field) => fields.includes(field));
  const summaryParts = [
    extraField?.summary,
    ...textFields.map((field) => values[field]),
    availableUntil && `${messages.fields.available_until} ${availableUntil.text}`,
    ...countFields.map(
      (field) =>
        values[field] && `${messages.fields[field]} ${toDisplayedText(field, values[field], language)}`,
    ),
  ];
  const renderInput = (field: OptionalField): ReactNode => (
    <OptionalInput key={field} editor={editor} field={field} />
  );
  return (
    <Collapsible
      title={messages.moreDetails}
      summary={joinTextParts(summaryParts)}
      hasError={extraField?.hasError || [...fields, 'available_until'].some(getError)}
    >
      {extraField?.element}
      {textFields.map(renderInput)}
      <TimestampField
        label={messages.fields.available_until}
        direction="future"
        offsetMinutes={AVAILABILITY_OFFSET_MINUTES}
        value={availableUntil}
        onChange={(available_until) => editor.updateValues(() => ({ available_until }))}
        error={getError('available_until')}
      />
      {splitIntoChunks(countFields, 2).map((pair) => (
        <Columns key={pair[0]}>{pair.map(renderInput)}</Columns>
      ))}
    </Collapsible>
  );
}
