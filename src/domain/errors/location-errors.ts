export const LOCATION_ERROR_STATUSES = {
  location_permission_denied: 403,
  location_unavailable: 503,
} as const;
