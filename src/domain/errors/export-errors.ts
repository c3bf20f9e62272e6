export const EXPORT_ERROR_STATUSES = {
  print_failed: 500,
} as const;
