import * as z from 'zod';
import { MAX_VEHICLE_COUNT, unitDetailsSchema } from '../check-in/check-in-schema';
import { PRESENT_STATUSES, type UnitFields } from '../entities/unit';
import {
  createIntegerSchema,
  optionalShortTextSchema,
  shortTextSchema,
  timestampSchema,
} from '../input/field-schemas';
import { createIssueOptions } from '../input/parse-input';
import { getStrengthTotal } from './strength';

export const MAX_SELECTED_UNIT_COUNT = 10_000;

export const unitIdsSchema = z
  .array(z.string())
  .overwrite((unitIds) => [...new Set(unitIds)])
  .max(MAX_SELECTED_UNIT_COUNT);

/** `occurred_at` defaults to now. */
export const eventTimeSchema = z.object({ occurred_at: timestampSchema.nullish() });

export const unitSelectionSchema = eventTimeSchema.extend({ unit_ids: unitIdsSchema.min(1) });

export const statusChangeSchema = unitSelectionSchema.extend({
  status: z.enum(PRESENT_STATUSES),
  /** Applies to `not_operational` only. */
  status_reason: optionalShortTextSchema,
});

/** A `rest_until` of null ends the rest period. */
export const restPeriodSchema = unitSelectionSchema.extend({ rest_until: timestampSchema.nullable() });

export const voidSchema = eventTimeSchema.extend({ reason: optionalShortTextSchema });

const { leaders, subleaders, crew } = unitDetailsSchema.shape;

export const strengthSchema = z
  .object({ leaders, subleaders, crew })
  .refine((strength) => getStrengthTotal(strength) >= 1, createIssueOptions('strength_empty'));

/** An omitted value stays as it is. */
export const crewChangeSchema = eventTimeSchema.extend({
  unit_id: z.string(),
  strength: strengthSchema.nullish(),
  contact_name: shortTextSchema.nullish(),
  contact_phone: shortTextSchema.nullish(),
});

export const joinSchema = eventTimeSchema.extend({ unit_ids: unitIdsSchema.min(2) });

/** The strength and the vehicles are those that move to the new unit. */
export const splitSchema = eventTimeSchema.extend({
  callsign: optionalShortTextSchema,
  vehicle_indexes: z.array(createIntegerSchema(0, MAX_VEHICLE_COUNT - 1)).default([]),
  leaders,
  subleaders,
  crew,
  confirm_duplicate: z.boolean().default(false),
});

/** The fields of an edit besides those of `unitDetailsSchema`. */
export const unitEditSchema = eventTimeSchema.extend({
  /**
   * A `correction` replaces the current strength and vehicles retroactively; a `change` applies from `occurred_at`.
   * `occurred_at` implies `change`. Without both, a changed force count requires the confirmation `edit_mode`.
   */
  mode: z.enum(['correction', 'change']).optional(),
  checked_in_at: timestampSchema.nullish(),
  checked_out_at: timestampSchema.nullish(),
  confirm_duplicate: z.boolean().default(false),
});

export type VoidInput = z.input<typeof voidSchema>;
export type SplitInput = z.input<typeof splitSchema>;
export type Split = z.output<typeof splitSchema>;
export type UnitEdit = z.output<typeof unitEditSchema>;
export type UnitEditInput = z.input<typeof unitEditSchema> & Partial<z.input<typeof unitDetailsSchema>>;

/** The input of `unitDetailsSchema` that describes `unit` as it is. */
export function toUnitDetailsInput(unit: UnitFields): z.input<typeof unitDetailsSchema> {
  const [firstVehicle, ...additional_vehicles] = unit.vehicles;
  return {
    ...unit,
    org: unit.org_name,
    vehicle: firstVehicle?.type,
    plate: firstVehicle?.plate,
    is_trailer: firstVehicle?.is_trailer,
    additional_vehicles,
  };
}
