import type { LocationSource } from '../../src/core/ports/location-source';
import { AppError } from '../../src/domain/errors/app-error';

function toLocationError(error: GeolocationPositionError): AppError {
  const code = error.code === error.PERMISSION_DENIED ? 'location_permission_denied' : 'location_unavailable';
  return new AppError(code, `getCurrentPosition failed: code=${error.code}`);
}

export const browserLocationSource: LocationSource = {
  getPosition: (timeoutMs) =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        (error) => reject(toLocationError(error)),
        { enableHighAccuracy: true, timeout: timeoutMs },
      );
    }),
};
