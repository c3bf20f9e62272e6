import type { ComparedField } from '../domain/identity/compare-records';
import type { UnitRecord } from '../domain/identity/unit-identity';
import type { Language } from '../domain/language';
import { formatValueChange } from '../domain/log/log-text';
import { formatRecordField, getRecordFieldLabel } from './format-record-field';

export function describeFieldChange(
  oldRecord: UnitRecord,
  newRecord: UnitRecord,
  field: ComparedField,
  language: Language,
): Record<'label' | 'oldText' | 'newText', string> {
  const formatValue = (record: UnitRecord): string =>
    formatRecordField(record, field, language).replaceAll('\n', ', ');
  return {
    label: getRecordFieldLabel(field, language),
    oldText: formatValue(oldRecord),
    newText: formatValue(newRecord),
  };
}

/** Example: `Strength: 0/1/8/9 → 0/1/5/6`. */
export function formatFieldChange(...change: Parameters<typeof describeFieldChange>): string {
  const { label, oldText, newText } = describeFieldChange(...change);
  return formatValueChange(label, oldText, newText);
}
