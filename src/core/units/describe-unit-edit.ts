import { OPTIONAL_FIELDS } from '../../domain/check-in/form-values';
import type { UnitFields } from '../../domain/entities/unit';
import type { Language } from '../../domain/language';
import { formatValueChange } from '../../domain/log/log-text';
import { PERSONAL_FIELDS } from '../../domain/log/logged-fields';
import { formatDateTime } from '../../domain/time/format-time';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles } from '../../domain/units/unit-labels';
import { unitLogMessages } from '../../i18n/unit-log-messages';

const DESCRIBED_FIELDS = [
  'org_name',
  'callsign',
  'vehicles',
  'strength',
  ...OPTIONAL_FIELDS,
  'checked_in_at',
  'checked_out_at',
  'status_since',
  'strength_since',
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
    case 'checked_in_at':
    case 'checked_out_at':
    case 'status_since':
    case 'strength_since':
      return unit[field] && formatDateTime(unit[field], language);
    default:
      return unit[field] === null ? null : String(unit[field]);
  }
}

/** One old → new text for each field that differs. A personal field is named without its values. */
export function describeUnitEdit(unit: UnitFields, editedUnit: UnitFields, language: Language): string[] {
  const messages = unitLogMessages[language];
  return DESCRIBED_FIELDS.flatMap((field) => {
    const oldText = formatUnitField(unit, field, language);
    const newText = formatUnitField(editedUnit, field, language);
    if (oldText === newText) return [];
    const label = messages.fields[field];
    return PERSONAL_FIELDS.has(field)
      ? messages.fieldChanged(label)
      : formatValueChange(label, oldText, newText);
  });
}
