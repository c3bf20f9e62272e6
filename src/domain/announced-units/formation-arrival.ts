import * as z from 'zod';
import { applyDefaults } from '../check-in/form-updates';
import { createFormValues, type FormSource } from '../check-in/form-values';
import { optionalShortTextSchema, requiredShortTextSchema, timestampSchema } from '../input/field-schemas';
import { parseInput } from '../input/parse-input';
import { matchOrganization } from '../organizations/match-organization';
import type { Organization } from '../organizations/organization';
import { optionalStrengthSchema } from './announcement-schema';

export const MAX_ARRIVAL_UNIT_COUNT = 200;

const overrideSchema = z.object({ org: optionalShortTextSchema, strength: optionalStrengthSchema });

export const formationArrivalSchema = z.object({
  announced_unit_ids: z.array(z.string()).min(1).max(MAX_ARRIVAL_UNIT_COUNT),
  /** By announced unit id: the values that were not announced, or that differ on arrival. */
  overrides: z.record(z.string(), overrideSchema).default({}),
  /** The arrival; defaults to now. */
  occurred_at: timestampSchema.nullish(),
  station_name: optionalShortTextSchema,
});

/** The fields that a check-in requires and an announcement may lack, as form text. Empty if unknown. */
export interface ArrivalValues {
  org: string;
  strength: string;
}

function isAmbiguousOrganization(text: string, organizations: readonly Organization[]): boolean {
  try {
    matchOrganization(text, organizations);
    return false;
  } catch {
    return true;
  }
}

/**
 * The announced values, or else those that the check-in form would suggest. A suggested strength counts only once the
 * user has confirmed it and it is passed in `overrides`.
 */
export function suggestArrivalValues(
  unit: FormSource,
  organizations: readonly Organization[],
): ArrivalValues {
  const { org, strength } = applyDefaults(createFormValues(unit), organizations);
  return { org: isAmbiguousOrganization(org, organizations) ? '' : org, strength };
}

const nonBlankValuesSchema = z
  .object({ org: requiredShortTextSchema, strength: requiredShortTextSchema })
  .partial();

/** Throws `invalid_input` for each member of `values` that a check-in would refuse. */
export function validateArrivalValues(
  values: Partial<ArrivalValues>,
  organizations: readonly Organization[],
): void {
  const { org } = parseInput(overrideSchema, parseInput(nonBlankValuesSchema, values));
  if (org) matchOrganization(org, organizations);
}
