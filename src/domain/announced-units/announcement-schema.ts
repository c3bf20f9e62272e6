import * as z from 'zod';
import {
  MAX_VEHICLE_COUNT,
  TOO_MANY_VEHICLES_ISSUE,
  toVehicles,
  vehicleSchema,
} from '../check-in/check-in-schema';
import { parseStrength } from '../check-in/parse-strength';
import { pickFieldSchemas } from '../check-in/unit-field-definitions';
import { toAppError } from '../errors/app-error';
import {
  createDeferredSchema,
  optionalShortTextSchema,
  shortTextSchema,
  timestampSchema,
} from '../input/field-schemas';
import { createIssueOptions } from '../input/parse-input';
import { formatStrength } from '../units/strength';

const rankCountsSchema = z.object({ leaders: z.number(), subleaders: z.number(), crew: z.number() });

/** Text as typed, or the three counts. Blank means unknown. */
export const optionalStrengthSchema = z
  .union([shortTextSchema, rankCountsSchema.transform(formatStrength)])
  .nullish()
  .transform((text, context) => {
    try {
      return text ? parseStrength(text) : null;
    } catch (error) {
      const { code, parameters } = toAppError(error);
      context.addIssue({ code: 'custom', ...createIssueOptions(code, parameters) });
      return z.NEVER;
    }
  });

export const DIET_FIELDS = ['vegetarian_count', 'vegan_count'] as const;

/** The fields that an announcement stores as a unit does. */
export const DETAIL_FIELDS = [
  'callsign',
  'home_station',
  'formation',
  'unit_type',
  'available_until',
  'request_number',
  'parking_area',
  'contact_name',
  'contact_phone',
  'notes',
  ...DIET_FIELDS,
] as const;

/** One announced unit, from the form or from a row of a list. Its output is valid input. */
export const announcementSchema = z
  .object({
    org: optionalShortTextSchema,
    vehicles: z
      .array(vehicleSchema)
      .default([])
      .transform(toVehicles)
      .refine(({ length }) => length <= MAX_VEHICLE_COUNT, TOO_MANY_VEHICLES_ISSUE),
    strength: optionalStrengthSchema,
    ...pickFieldSchemas(DETAIL_FIELDS),
    expected_at: timestampSchema.nullable().default(null),
  })
  .refine(({ org, callsign, vehicles }) => org || callsign || vehicles.length > 0, {
    ...createIssueOptions('announced_unit_unnamed'),
    path: ['callsign'],
  });

export type AnnouncementInput = z.input<typeof announcementSchema>;
export type Announcement = z.output<typeof announcementSchema>;

/** `patch` holds only the fields to change. It is validated together with the stored ones. */
export const announcementUpdateSchema = z.object({
  announced_unit_id: z.string(),
  patch: createDeferredSchema<Partial<AnnouncementInput>>(),
});

export const importSchema = z.object({
  units: z.array(createDeferredSchema<AnnouncementInput>()),
  updates: z.array(announcementUpdateSchema).default([]),
  restored_ids: z.array(z.string()).default([]),
  cancelled_ids: z.array(z.string()).default([]),
  /** The `list_id` of the list's earlier version. Defaults to a new id. */
  list_id: z.uuid().nullable().default(null),
});

export type AnnouncementUpdate = z.output<typeof announcementUpdateSchema>;
export type ImportInput = z.input<typeof importSchema>;
