import type { Organization } from '../organizations/organization';
import { applyDefaults, isSetByUser } from './form-updates';
import {
  createFormValues,
  OPTIONAL_FIELDS,
  type CheckInFormValues,
  type Convoy,
  type FormSource,
  type UnitFormFields,
} from './form-values';

const IDENTITY_FIELDS = ['org', 'callsign', 'home_station', 'formation'] as const;

/** Reverts the last suggestion in the fields that the user has not changed since. */
function removeSuggestedValues(values: CheckInFormValues): CheckInFormValues {
  const emptyValues = { ...createFormValues(), formation: values.inherited?.formation ?? '' };
  const fields = (Object.keys(values.suggested ?? {}) as (keyof UnitFormFields)[]).filter(
    (field) => JSON.stringify(values[field]) === JSON.stringify(values.suggested?.[field]),
  );
  return {
    ...values,
    ...Object.fromEntries(fields.map((field) => [field, emptyValues[field]])),
    defaults: { ...values.defaults, ...(fields.includes('home_station') && { home_station: '' }) },
  };
}

/**
 * Takes the unit's identity from `suggestion`, and keeps the strength and optional fields that the user typed. The
 * values of an earlier suggestion are reset.
 */
export function applySuggestion(
  currentValues: CheckInFormValues,
  suggestion: FormSource,
  organizations: readonly Organization[],
): CheckInFormValues {
  const values = removeSuggestedValues(currentValues);
  const sourceValues = createFormValues(suggestion);
  const fields: (keyof UnitFormFields)[] = [
    ...IDENTITY_FIELDS,
    ...[...OPTIONAL_FIELDS, 'available_until' as const].filter((field) => !values[field]),
  ];
  if (suggestion.vehicles?.length) fields.push('vehicles');
  if (!isSetByUser(values, 'strength')) fields.push('strength');
  const suggested: Partial<UnitFormFields> = Object.fromEntries(
    fields.filter((field) => sourceValues[field]).map((field) => [field, sourceValues[field]]),
  );
  const defaults = {
    org: suggested.org ? '' : values.defaults.org,
    strength: suggested.strength ? '' : values.defaults.strength,
    home_station: suggested.home_station ? undefined : values.defaults.home_station,
  };
  return applyDefaults({ ...values, ...suggested, suggested, defaults }, organizations);
}

/** The organization, home station and formation of `source`, with those of `convoyValues` where it states none. */
export function inheritConvoy(
  source: FormSource,
  convoyValues: CheckInFormValues,
  organizations: readonly Organization[],
): Convoy {
  const { org, home_station, formation } = applySuggestion(convoyValues, source, organizations);
  return { org, home_station, formation };
}

interface InheritedValue {
  field: 'home_station' | 'formation';
  text: string;
  isApplied: boolean;
}

/** The previous unit's values in the collapsed fields, for the form to show as switches. */
export function listInheritedValues(values: CheckInFormValues): InheritedValue[] {
  return (['home_station', 'formation'] as const).flatMap((field) => {
    const text = values.inherited?.[field];
    return text ? { field, text, isApplied: values[field] === text } : [];
  });
}
