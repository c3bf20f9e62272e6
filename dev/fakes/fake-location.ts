import type { Geocoder } from '../../src/core/ports/geocoder';
import type { LocationSource } from '../../src/core/ports/location-source';

export const fakeLocationSource: LocationSource = {
  getPosition: async () => ({ lat: 50.3356, lon: 6.9475 }),
};

/** Returns a fixed address within about 2 km of the fake position, and null elsewhere. */
export const fakeGeocoder: Geocoder = {
  lookUpAddress: async ({ lat, lon }) =>
    Math.hypot(lat - 50.3356, lon - 6.9475) < 0.02 ? 'Nürburgring, 53520 Nürburg' : null,
};
