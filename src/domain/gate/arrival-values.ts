import * as z from 'zod';
import { optionalStrengthSchema } from '../announced-units/announcement-schema';
import type { ArrivalValues } from '../announced-units/formation-arrival';
import { requiredShortTextSchema } from '../input/field-schemas';
import { parseInput } from '../input/parse-input';

/** By announced unit id. */
export type ArrivalValuesById = Record<string, ArrivalValues>;

const textsSchema = z.record(
  z.string(),
  z.object({ org: requiredShortTextSchema, strength: requiredShortTextSchema }),
);
const strengthsSchema = z.record(z.string(), z.object({ strength: optionalStrengthSchema }));

/** Throws `invalid_input` with the paths `<id>.org` and `<id>.strength`. */
export function parseArrivalValues(valuesById: ArrivalValuesById): ArrivalValuesById {
  parseInput(strengthsSchema, valuesById);
  return parseInput(textsSchema, valuesById);
}
