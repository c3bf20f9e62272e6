export const TIME_ERROR_STATUSES = {
  timestamp_invalid: 400,
} as const;
