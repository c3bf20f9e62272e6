export const UNIT_ERROR_STATUSES = {
  unit_already_assigned: 409,
} as const;
