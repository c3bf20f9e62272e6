export const CHECK_IN_ERROR_STATUSES = {
  duplicate_unit: 409,
  organization_ambiguous: 400,
  strength_empty: 400,
  too_many_vehicles: 400,
} as const;
