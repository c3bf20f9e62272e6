import * as z from 'zod';
import type { Strength, Vehicle } from '../entities/unit';
import { optionalShortTextSchema, shortTextSchema, timestampSchema } from '../input/field-schemas';
import { createFieldError, createIssueOptions } from '../input/parse-input';
import { isAbsentValue } from '../input/placeholders';
import { getStrengthTotal } from '../units/strength';
import { isAmbiguousVehicleText } from '../vehicles/parse-vehicle-types';
import { splitVehicleRow } from '../vehicles/split-vehicle-row';
import { findVehiclePresets, isTrailerType } from '../vehicles/vehicle-presets';
import { OPTIONAL_FIELDS } from './form-values';
import { RANKS } from './parse-strength';
import { pickFieldSchemas, UNIT_FIELD_DEFINITIONS } from './unit-field-definitions';

export const MAX_VEHICLE_COUNT = 50;
const MAX_DISTINCT_UNIT_COUNT = 100;
export const TOO_MANY_VEHICLES_ISSUE = createIssueOptions('too_many_vehicles', { max: MAX_VEHICLE_COUNT });

export const vehicleSchema = z.object({
  type: shortTextSchema
    .refine((text) => !isAmbiguousVehicleText(text), createIssueOptions('vehicle_type_ambiguous'))
    .nullish(),
  plate: shortTextSchema.nullish(),
  /** Defaults to whether the preset that `type` names has no engine. */
  is_trailer: z.boolean().optional(),
});

const SCALAR_FIELDS = ['callsign', ...RANKS, ...OPTIONAL_FIELDS, 'available_until'] as const;

/** The fields that describe a unit, for a check-in and for an edit. The first vehicle is flat, as in the LAN API. */
export const unitDetailsSchema = z
  .object({
    org: UNIT_FIELD_DEFINITIONS.org_name.schema,
    vehicle: vehicleSchema.shape.type,
    plate: vehicleSchema.shape.plate,
    is_trailer: vehicleSchema.shape.is_trailer,
    // The length is checked first, so that the items of an oversized list are not parsed.
    additional_vehicles: z
      .custom<z.input<typeof vehicleSchema>[]>(
        (value) => !Array.isArray(value) || value.length < MAX_VEHICLE_COUNT,
        TOO_MANY_VEHICLES_ISSUE,
      )
      .pipe(z.array(vehicleSchema))
      .default([]),
    ...pickFieldSchemas(SCALAR_FIELDS),
  })
  .refine((strength: Strength) => getStrengthTotal(strength) >= 1, {
    ...createIssueOptions('strength_empty'),
    path: ['strength'],
  })
  .refine(
    ({ vehicle, plate, additional_vehicles }) =>
      toVehicles([{ type: vehicle, plate }, ...additional_vehicles]).length <= MAX_VEHICLE_COUNT,
    { ...TOO_MANY_VEHICLES_ISSUE, path: ['additional_vehicles'] },
  );

export const checkInSchema = unitDetailsSchema.safeExtend({
  /** The arrival; defaults to now. */
  occurred_at: timestampSchema.nullish(),
  confirm_duplicate: z.boolean().default(false),
  station_name: optionalShortTextSchema,
});

/** `checkInSchema` with the check-in's source, which is not user input. */
export const checkInCommandSchema = checkInSchema.safeExtend({
  /** A repeated key writes nothing. */
  idempotency_key: optionalShortTextSchema,
  /** The stay that this one continues. Without it, a departed unit is found by plate or callsign. */
  previous_unit_id: optionalShortTextSchema,
  /** Marked as arrived in the same entry. Without it, an announced unit is found by plate or callsign. */
  announced_unit_id: optionalShortTextSchema,
  /** The form showed all fields of that announced unit, so the empty ones are not filled from it. */
  is_prefilled: z.boolean().default(false),
  /** The known units about which the user answered "Another unit". They are neither linked nor reported as duplicates. */
  distinct_unit_ids: z.array(shortTextSchema).max(MAX_DISTINCT_UNIT_COUNT).default([]),
});

export type UnitDetails = z.output<typeof unitDetailsSchema>;
export type UnitDetailsInput = z.input<typeof unitDetailsSchema>;
export type CheckIn = z.output<typeof checkInCommandSchema>;
export type CheckInInput = z.input<typeof checkInSchema>;

/** Splits a row such as "2x RTW". Omits blank rows, rows such as "-" or "none", and the preset for a crew on foot. */
export function toVehicles(rows: readonly z.output<typeof vehicleSchema>[]): Vehicle[] {
  return rows
    .flatMap((row) => splitVehicleRow({ ...row, type: row.type ?? '', plate: row.plate ?? '' }))
    .flatMap(({ type, plate, is_trailer }) => {
      const hasType = !isAbsentValue(type) && findVehiclePresets(type)[0]?.vehicle_kind !== 'none';
      if (!hasType && isAbsentValue(plate)) return [];
      return { type, plate, is_trailer: is_trailer ?? isTrailerType(type) };
    });
}

export function listVehicles({ vehicle, plate, is_trailer, additional_vehicles }: UnitDetails): Vehicle[] {
  return toVehicles([{ type: vehicle, plate, is_trailer }, ...additional_vehicles]);
}

/** No part of the schema, which also parses recorded units whose strength has since been reduced. */
export function assertDietCounts(details: UnitDetails): void {
  const total = getStrengthTotal(details);
  if ((details.vegetarian_count ?? 0) + (details.vegan_count ?? 0) <= total) return;
  throw createFieldError(
    details.vegetarian_count ? 'vegetarian_count' : 'vegan_count',
    'diet_exceeds_strength',
    { total },
  );
}
