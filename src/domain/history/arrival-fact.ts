import type { UnitFields } from '../entities/unit';
import type { FactValues, LoggedFact } from './unit-fact';

export const FORCE_FIELDS = ['leaders', 'subleaders', 'crew', 'vehicles'] as const;

/** The fields that a split-off unit inherits from its parent. */
export const STATUS_FIELDS = [
  'status',
  'prev_status',
  'status_since',
  'status_reason',
  'deployed_since',
  'rest_until',
  'task_id',
  'reserved_task_id',
  'relieved_at',
] as const;

/** The `fields` that `values` defines. */
export function pickFields<Values extends object, Field extends keyof Values>(
  values: Values,
  fields: readonly Field[],
): Pick<Values, Field> {
  const pickedValues = {} as Pick<Values, Field>;
  for (const field of fields) if (values[field] !== undefined) pickedValues[field] = values[field];
  return pickedValues;
}

export function hasForceValues(values: object): boolean {
  return FORCE_FIELDS.some((field) => field in values);
}

/** The change that creates a unit states its arrival through its `field_values`, unless its `facts` have one. */
export function hasImplicitArrival({
  field_values,
  facts,
}: {
  field_values: object;
  facts?: LoggedFact[];
}): boolean {
  return 'unit_number' in field_values && !facts?.some(({ attribute }) => attribute === 'arrival');
}

export function toArrivalFact(values: Partial<UnitFields>): LoggedFact {
  const { checked_in_at, split_from_unit_id } = values;
  const field_values = pickFields(values, [...FORCE_FIELDS, ...STATUS_FIELDS]) as FactValues;
  if (split_from_unit_id)
    Object.assign(field_values, { transfer: 'split', other_unit_id: split_from_unit_id });
  else if (values.status_since === checked_in_at) delete field_values.status_since;
  return { attribute: 'arrival', valid_from: checked_in_at, field_values };
}
