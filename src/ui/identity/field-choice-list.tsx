import type { ReactNode } from 'react';
import { canCombineValues, chooseAllFields, type FieldChoices } from '../../domain/identity/combine-records';
import type { ComparedField } from '../../domain/identity/compare-records';
import { formatRecordField, getRecordFieldLabel } from '../../i18n/format-record-field';
import { identityMessages } from '../../i18n/identity-messages';
import { useLanguage } from '../application';
import { Chip, Column, Columns, Field, layoutStyles, Text } from '../components';
import { RECORD_SIDES, type RecordPair } from './record-pair';

interface FieldChoiceListProps extends RecordPair {
  fields: readonly ComparedField[];
  choices: FieldChoices;
  onChange: (choices: FieldChoices) => void;
}

/** For each differing field, both values as chips. */
export function FieldChoiceList({ fields, choices, onChange, ...pair }: FieldChoiceListProps): ReactNode {
  const language = useLanguage();
  const messages = identityMessages[language];
  return (
    <>
      <Columns>
        {RECORD_SIDES.map((side) =>
          fields.length > 1 ? (
            <Chip
              key={side}
              label={messages.chooseAll(pair[side].label)}
              onPress={() => onChange(chooseAllFields(side))}
              style={layoutStyles.fill}
            />
          ) : (
            <Text key={side} variant="label">
              {pair[side].label}
            </Text>
          ),
        )}
      </Columns>
      {fields.map((field) => (
        <Field key={field} label={getRecordFieldLabel(field, language)}>
          <Column gap="xs" role="radiogroup" aria-label={getRecordFieldLabel(field, language)}>
            <Columns>
              {RECORD_SIDES.map((side) => {
                const text = formatRecordField(pair[side].record, field, language);
                return (
                  <Chip
                    key={side}
                    role="radio"
                    label={text}
                    accessibilityLabel={`${text}, ${pair[side].label}`}
                    isSelected={choices[field] === side}
                    onPress={() => onChange({ ...choices, [field]: side })}
                    style={layoutStyles.fill}
                  />
                );
              })}
            </Columns>
            {canCombineValues(pair.known.record, pair.candidate.record, field) && (
              <Chip
                role="radio"
                label={messages.keepBoth}
                isSelected={choices[field] === 'both'}
                onPress={() => onChange({ ...choices, [field]: 'both' })}
              />
            )}
          </Column>
        </Field>
      ))}
    </>
  );
}
