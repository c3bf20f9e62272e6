import type { DeploymentFields } from '../entities/deployment';
import { toAppError } from '../errors/app-error';
import { createFieldError } from '../input/parse-input';
import { joinTextParts } from '../join-text-parts';
import type { Coordinates } from './coordinates';
import { formatGridReference } from './grid-reference';
import { parseCoordinates } from './parse-coordinates';

type DeploymentLocation = Pick<DeploymentFields, 'address' | 'location_lat' | 'location_lon'>;

/** The location part of the deployment form, as typed. */
export interface LocationValues {
  address: string;
  coordinates: string;
}

/** Six decimals resolve 0.1 m, so a typed MGRS reference is displayed with the same digits. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6)) + 0;
}

/** Example: `50.3356, 6.9475`. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${roundDegrees(lat)}, ${roundDegrees(lon)}`;
}

export function getCoordinates({ location_lat, location_lon }: DeploymentLocation): Coordinates | null {
  return location_lat === null || location_lon === null ? null : { lat: location_lat, lon: location_lon };
}

/** The address and the MGRS reference, as far as they are known. */
export function formatLocation(location: DeploymentLocation): string {
  const coordinates = getCoordinates(location);
  const position = coordinates && (formatGridReference(coordinates) ?? formatCoordinates(coordinates));
  return joinTextParts([location.address, position]);
}

export function createLocationValues(location?: DeploymentLocation): LocationValues {
  const coordinates = location && getCoordinates(location);
  return { address: location?.address ?? '', coordinates: coordinates ? formatCoordinates(coordinates) : '' };
}

/** Throws a field error for `coordinates`. */
export function resolveLocationValues({ address, coordinates }: LocationValues): DeploymentLocation {
  if (!coordinates.trim()) return { address, location_lat: null, location_lon: null };
  try {
    const { lat, lon } = parseCoordinates(coordinates);
    return { address, location_lat: roundDegrees(lat), location_lon: roundDegrees(lon) };
  } catch (error) {
    throw createFieldError('coordinates', toAppError(error).code);
  }
}

/** Null for a text that cannot be read, as while it is being typed. */
export function previewCoordinates(text: string): Coordinates | null {
  try {
    return parseCoordinates(text);
  } catch {
    return null;
  }
}
