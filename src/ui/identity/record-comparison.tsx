import EqualNot from 'lucide-react-native/icons/equal-not';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COMPARED_FIELDS, compareRecords, hasFieldValue } from '../../domain/identity/compare-records';
import { formatRecordField, getRecordFieldLabel } from '../../i18n/format-record-field';
import { identityMessages } from '../../i18n/identity-messages';
import { SPACING } from '../../theme/scales';
import { useLanguage } from '../application';
import { Column, Columns, Icon, Row, Surface, Text } from '../components';
import { RECORD_SIDES, type RecordPair } from './record-pair';

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.gap } });

/** Two records side by side, with a row for each field that one of them states. */
export function RecordComparison(pair: RecordPair): ReactNode {
  const language = useLanguage();
  const { differingFields } = compareRecords(pair.known.record, pair.candidate.record);
  const fields = COMPARED_FIELDS.filter((field) =>
    RECORD_SIDES.some((side) => hasFieldValue(pair[side].record, field)),
  );
  return (
    <Column gap="gap" testID="record-comparison">
      <Columns style={styles.row}>
        {RECORD_SIDES.map((side) => (
          <Text key={side} variant="label">
            {pair[side].label}
          </Text>
        ))}
      </Columns>
      {fields.map((field) => {
        const isDiffering = differingFields.includes(field);
        const label = getRecordFieldLabel(field, language);
        return (
          <Surface key={field} kind={isDiffering ? 'warning' : 'neutral'} isLarge style={styles.row}>
            <Row gap="xs">
              {isDiffering && <Icon icon={EqualNot} size={16} />}
              <Text variant="tag" color="secondaryText">
                {isDiffering ? `${label} (${identityMessages[language].differs})` : label}
              </Text>
            </Row>
            <Columns>
              {RECORD_SIDES.map((side) => (
                <Text key={side} variant={isDiffering ? 'strong' : undefined}>
                  {formatRecordField(pair[side].record, field, language)}
                </Text>
              ))}
            </Columns>
          </Surface>
        );
      })}
    </Column>
  );
}
