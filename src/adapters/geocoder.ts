import { Location } from 'expo-location/next';
import type { Geocoder } from '../core/ports/geocoder';
import { resolveWithin } from './resolve-within';

/** On a network without internet access, the platform's lookup can stay pending for minutes. */
const LOOKUP_TIMEOUT_MS = 10_000;

export const geocoder: Geocoder = {
  async lookUpAddress({ lat, lon }) {
    const addresses = await resolveWithin(
      Location.reverseGeocode({ latitude: lat, longitude: lon }),
      LOOKUP_TIMEOUT_MS,
    );
    return addresses?.[0]?.formattedAddress?.replaceAll('\n', ', ') ?? null;
  },
};
