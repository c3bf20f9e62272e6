import { hasFieldValue, type ComparedField } from '../domain/identity/compare-records';
import type { UnitRecord } from '../domain/identity/unit-identity';
import type { Language } from '../domain/language';
import { toDisplayedText } from '../domain/region/fuel-units';
import { formatDateTime } from '../domain/time/format-time';
import { formatStrength } from '../domain/units/strength';
import { formatVehicles } from '../domain/units/unit-labels';
import { checkInFormMessages } from './check-in-form-messages';

export function getRecordFieldLabel(field: ComparedField, language: Language): string {
  return checkInFormMessages[language].fields[field === 'contact' ? 'contact_name' : field];
}

/** One line for each vehicle or part of the contact. A dash if `record` does not state the field. */
export function formatRecordField(record: UnitRecord, field: ComparedField, language: Language): string {
  if (!hasFieldValue(record, field)) return '–';
  switch (field) {
    case 'vehicles':
      return record.vehicles.map((vehicle) => formatVehicles([vehicle])).join('\n');
    case 'strength':
      return formatStrength({
        leaders: record.leaders ?? 0,
        subleaders: record.subleaders ?? 0,
        crew: record.crew ?? 0,
      });
    case 'contact':
      return [record.contact_name, record.contact_phone].filter(Boolean).join('\n');
    case 'expected_at':
    case 'available_until':
      return formatDateTime(String(record[field]), language);
    default:
      return toDisplayedText(field, String(record[field]), language);
  }
}
