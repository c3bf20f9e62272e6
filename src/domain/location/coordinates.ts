/** WGS 84, in decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

const METERS_PER_DEGREE = 111_195;

/** Equirectangular approximation, for distances of up to a few hundred kilometers. */
export function getDistanceMeters(first: Coordinates, second: Coordinates): number {
  const lonScale = Math.cos(((first.lat + second.lat) / 2) * (Math.PI / 180));
  return METERS_PER_DEGREE * Math.hypot(first.lat - second.lat, (first.lon - second.lon) * lonScale);
}
