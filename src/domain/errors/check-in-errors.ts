export const CHECK_IN_ERROR_STATUSES = {
  duplicate_unit: 409,
  organization_ambiguous: 400,
  strength_ambiguous: 400,
  strength_empty: 400,
  strength_format: 400,
  strength_is_date: 400,
  strength_out_of_range: 400,
  strength_total_mismatch: 400,
  strength_total_only: 400,
  too_many_vehicles: 400,
} as const;
