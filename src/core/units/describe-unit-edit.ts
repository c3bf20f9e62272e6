import { OPTIONAL_FIELDS } from '../../domain/check-in/form-values';
import { RANKS } from '../../domain/check-in/parse-strength';
import type { UnitFields } from '../../domain/entities/unit';
import type { Language } from '../../domain/language';
import { toDisplayedText } from '../../domain/region/fuel-units';
import { formatDateTime } from '../../domain/time/format-time';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles } from '../../domain/units/unit-labels';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { describeFieldEdit, type FieldEdit } from '../history/field-edits';

const DESCRIBED_FIELDS = [
  'org_name',
  'callsign',
  'vehicles',
  'strength',
  ...OPTIONAL_FIELDS,
  'available_until',
  'checked_in_at',
  'checked_out_at',
] as const;

/** Null or empty if the unit has no value. */
function formatUnitField(
  unit: UnitFields,
  field: (typeof DESCRIBED_FIELDS)[number],
  language: Language,
): string | null {
  switch (field) {
    case 'strength':
      return formatStrength(unit);
    case 'vehicles':
      return unit.vehicles
        .map(
          (vehicle) =>
            formatVehicles([vehicle]) + (vehicle.is_trailer ? ` [${unitLogMessages[language].trailer}]` : ''),
        )
        .join(', ');
    case 'available_until':
    case 'checked_in_at':
    case 'checked_out_at':
      return unit[field] && formatDateTime(unit[field], language);
    default:
      return unit[field] === null ? null : toDisplayedText(field, unit[field], language);
  }
}

/** The fields that differ. */
export function listUnitEdits(unit: UnitFields, editedUnit: UnitFields, language: Language): FieldEdit[] {
  return DESCRIBED_FIELDS.filter((field) => field === 'strength' || unit[field] !== editedUnit[field])
    .map((field) => ({
      fields: field === 'strength' ? [field, ...RANKS] : [field],
      label: unitLogMessages[language].fields[field],
      oldText: formatUnitField(unit, field, language),
      newText: formatUnitField(editedUnit, field, language),
    }))
    .filter(({ oldText, newText }) => oldText !== newText);
}

/** One old → new text for each field that differs. */
export function describeUnitEdit(unit: UnitFields, editedUnit: UnitFields, language: Language): string[] {
  return listUnitEdits(unit, editedUnit, language).map((edit) => describeFieldEdit(edit, language));
}
