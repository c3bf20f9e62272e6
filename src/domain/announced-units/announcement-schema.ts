import * as z from 'zod';
import {
  MAX_VEHICLE_COUNT,
  TOO_MANY_VEHICLES_ISSUE,
  toVehicles,
  vehicleSchema,
} from '../check-in/check-in-schema';
import { parseStrength } from '../check-in/parse-strength';
import { toAppError } from '../errors/app-error';
import {
  optionalLongTextSchema,
  optionalShortTextSchema,
  shortTextSchema,
  timestampSchema,
} from '../input/field-schemas';
import { createIssueOptions } from '../input/parse-input';
import { formatStrength } from '../units/strength';

const rankCountsSchema = z.object({ leaders: z.number(), subleaders: z.number(), crew: z.number() });

/** Text as typed, or the three counts. Blank means unknown. */
const optionalStrengthSchema = z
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

/** One announced unit, from the form or from a row of a list. Its output is valid input. */
export const announcementSchema = z
  .object({
    org: optionalShortTextSchema,
    callsign: optionalShortTextSchema,
    vehicles: z
      .array(vehicleSchema)
      .default([])
      .transform(toVehicles)
      .refine(({ length }) => length <= MAX_VEHICLE_COUNT, TOO_MANY_VEHICLES_ISSUE),
    strength: optionalStrengthSchema,
    home_station: optionalShortTextSchema,
    formation: optionalShortTextSchema,
    unit_type: optionalShortTextSchema,
    available_until: timestampSchema.nullable().default(null),
    request_number: optionalShortTextSchema,
    parking_area: optionalShortTextSchema,
    contact_name: optionalShortTextSchema,
    contact_phone: optionalShortTextSchema,
    notes: optionalLongTextSchema,
    expected_at: timestampSchema.nullable().default(null),
  })
  .refine(({ org, callsign, vehicles }) => org || callsign || vehicles.length > 0, {
    ...createIssueOptions('announced_unit_unnamed'),
    path: ['callsign'],
  });

export type AnnouncementInput = z.input<typeof announcementSchema>;
export type Announcement = z.output<typeof announcementSchema>;
