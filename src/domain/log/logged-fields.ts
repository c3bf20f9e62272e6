import canonicalize from 'canonicalize';
import { listUnitFields } from '../check-in/unit-field-definitions';

/** Their values are in `personal_data.changes`; the event holds the placeholder. */
export const PERSONAL_FIELDS: ReadonlySet<string> = new Set([
  ...listUnitFields('personal'),
  'reporting_contact',
]);

/**
 * The keys, at any depth of `field_values`, whose words anonymisation may redact. All others are ids, enums or
 * timestamps. This set is part of the log format: keys can be added and never removed.
 */
export const FREE_TEXT_FIELDS: ReadonlySet<string> = new Set([
  ...PERSONAL_FIELDS,
  ...listUnitFields('free_text'),
  'address',
  'description',
  'destination',
  'incident_number',
  'name',
  'org_abbreviation',
  'plate',
  'radio_channel',
  'requester',
  'status_reason',
  'title',
  'type',
]);

/** A missing field of a new entity replays as null, so its first change need not list null values. */
export function omitNullValues<Values extends object>(values: Values): Partial<Values> {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)) as Partial<Values>;
}

/** The entries of `next` that differ from `current`. */
export function pickChangedValues<Values extends object>(
  current: NoInfer<Values>,
  next: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(next).filter(
      ([key, value]) => canonicalize(value) !== canonicalize(current[key as keyof Values]),
    ),
  ) as Partial<Values>;
}
