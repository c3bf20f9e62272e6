export const TIME_ERROR_STATUSES = {
  timestamp_invalid: 400,
  time_of_day_missing: 400,
  time_of_day_invalid: 400,
  time_is_duration: 400,
  date_invalid: 400,
  date_order_ambiguous: 400,
  day_ambiguous: 400,
  time_too_early: 400,
  time_repeated: 400,
  time_skipped: 400,
  period_ends_before_start: 400,
} as const;
