import type { ComparedField } from '../domain/identity/compare-records';
import type { UnitRecord } from '../domain/identity/unit-identity';
import type { Language } from '../domain/language';
import { formatRecordField, getRecordFieldLabel } from './format-record-field';

/** Example: `Strength: 0/1/8/9 → 0/1/5/6`. */
export function formatFieldChange(
  oldRecord: UnitRecord,
  newRecord: UnitRecord,
  field: ComparedField,
  language: Language,
): string {
  const values = [oldRecord, newRecord].map((record) =>
    formatRecordField(record, field, language).replaceAll('\n', ', '),
  );
  return `${getRecordFieldLabel(field, language)}: ${values.join(' → ')}`;
}
