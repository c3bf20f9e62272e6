import { getDistanceMeters, type Coordinates } from '../location/coordinates';
import type { WeatherHour } from './weather-hour';

/** Indexed by month (0 to 11), then by hour in UTC. */
type MonthHourTable = number[][];

export interface ClimateRegion {
  country: 'DE' | 'US';
  station: Coordinates & { name: string; elevation_m: number };
  temp_c: MonthHourTable;
  wind_ms: MonthHourTable;
  cloud_cover_pct: MonthHourTable;
  precip_prob: MonthHourTable | null;
}

interface Climatology {
  /** Covers Germany. A character is a 1-based index of `regions` in hexadecimal, or "." outside the country. */
  grid: { lat_min: number; lon_min: number; step: number; rows: string[] };
  regions: ClimateRegion[];
}

const MAX_STATION_DISTANCE_METERS = 150_000;

/** An inline require defers loading the table until its first use. */
function loadClimatology(): Climatology {
  return require('../../../assets/data/climatology.json');
}

/** German regions are elongated or disjoint, so only the US uses the nearest station. */
export function findClimateRegion(position: Coordinates): ClimateRegion | null {
  const { grid, regions } = loadClimatology();
  const row = grid.rows[Math.floor((position.lat - grid.lat_min) / grid.step)];
  const cell = row?.[Math.floor((position.lon - grid.lon_min) / grid.step)] ?? '.';
  if (cell !== '.') return regions[parseInt(cell, 16) - 1] ?? null;
  const [nearest] = regions
    .filter(({ country }) => country === 'US')
    .map((region) => ({ region, distance: getDistanceMeters(region.station, position) }))
    .sort((first, second) => first.distance - second.distance);
  return nearest && nearest.distance <= MAX_STATION_DISTANCE_METERS ? nearest.region : null;
}

export function getTypicalHour(region: ClimateRegion, time: string): WeatherHour {
  const date = new Date(time);
  const readCell = (table: MonthHourTable): number => table[date.getUTCMonth()]?.[date.getUTCHours()] ?? NaN;
  return {
    time,
    temp_c: readCell(region.temp_c),
    wind_ms: readCell(region.wind_ms),
    precip_prob: region.precip_prob && readCell(region.precip_prob),
    code: Math.round((readCell(region.cloud_cover_pct) / 100) * 8),
    is_typical: true,
  };
}
