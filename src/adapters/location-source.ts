import { Location, LocationProfile } from 'expo-location/next';
import type { LocationSource } from '../core/ports/location-source';
import { AppError } from '../domain/errors/app-error';
import { resolveWithin } from './resolve-within';

const MAX_FIX_AGE_MS = 60_000;
/** With the permission limited to an approximate location, a fix is kilometers off. */
const MAX_FIX_RADIUS_METERS = 500;
/** How long the module may take to report its own timeout. */
const NATIVE_TIMEOUT_MARGIN_MS = 5000;

export const locationSource: LocationSource = {
  async getPosition(timeoutMs) {
    const { granted } = await Location.requestForegroundPermissions();
    if (!granted)
      throw new AppError('location_permission_denied', 'The foreground location permission is denied');
    const minTimestamp = Date.now() - MAX_FIX_AGE_MS;
    // iOS rejects while location services are off. A timeout returns the cached position, of any age.
    const position = await resolveWithin(
      Location.getPosition({
        timeout: timeoutMs / 1000,
        profile: LocationProfile.OTHER_NAVIGATION,
      }),
      timeoutMs + NATIVE_TIMEOUT_MARGIN_MS,
    );
    if (
      !position ||
      position.timestamp < minTimestamp ||
      (position.horizontalAccuracy ?? 0) > MAX_FIX_RADIUS_METERS
    ) {
      throw new AppError('location_unavailable', `No fresh and accurate fix: timeoutMs=${timeoutMs}`);
    }
    return { lat: position.coordinates.latitude, lon: position.coordinates.longitude };
  },
};
