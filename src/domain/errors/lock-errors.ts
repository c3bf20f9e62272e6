export const LOCK_ERROR_STATUSES = {
  pin_incorrect: 401,
  pin_malformed: 400,
  pin_delayed: 429,
  biometrics_invalidated: 401,
} as const;
