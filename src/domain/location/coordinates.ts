/** WGS 84, in decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}
