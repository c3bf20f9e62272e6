export const LOCATION_ERROR_STATUSES = {
  location_permission_denied: 403,
  location_unavailable: 503,
  address_not_found: 404,
  coordinates_invalid: 400,
  coordinates_out_of_range: 400,
  grid_zone_missing: 400,
  grid_digits_unequal: 400,
  grid_square_invalid: 400,
} as const;
