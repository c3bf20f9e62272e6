export const LOCK_ERROR_STATUSES = {
  pin_incorrect: 401,
} as const;
