import type { Coordinates } from '../../domain/location/coordinates';

export interface LocationSource {
  /** Rejects with `location_permission_denied`, or `location_unavailable` without a new fix within `timeoutMs`. */
  getPosition(timeoutMs: number): Promise<Coordinates>;
}
