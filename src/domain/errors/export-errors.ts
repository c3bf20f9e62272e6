export const EXPORT_ERROR_STATUSES = {
  print_failed: 500,
  time_range_reversed: 400,
  end_before_start: 400,
  start_before_predecessor_end: 400,
} as const;
