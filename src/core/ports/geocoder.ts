import type { Coordinates } from '../../domain/location/coordinates';

export interface Geocoder {
  /** Sends `coordinates` to the platform's network service. Null on no result, failure or timeout. */
  lookUpAddress(coordinates: Coordinates): Promise<string | null>;
}
