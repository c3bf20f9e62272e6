import * as z from 'zod';
import { HOUR_MS } from '../time/timestamp';

export const OUTLOOK_HOUR_COUNT = 24;

/** In ascending severity. Codes 0 to 8 are the cloud cover in oktas. The others are WMO present-weather codes. */
export const CODE_BY_CONDITION = {
  clear: 0,
  partly_cloudy: 4,
  overcast: 8,
  fog: 45,
  rain: 61,
  snow: 71,
  heavy_rain: 65,
  thunderstorm: 95,
} as const;

export type WeatherCondition = keyof typeof CODE_BY_CONDITION;

export const WEATHER_CONDITIONS = Object.keys(CODE_BY_CONDITION) as WeatherCondition[];

export const weatherHourSchema = z.object({
  /** The start of the hour in UTC, as `2025-03-14T15:00Z`. */
  time: z.iso.datetime({ precision: -1 }),
  temp_c: z.number(),
  wind_ms: z.number().nonnegative().nullable(),
  precip_prob: z.int().min(0).max(100).nullable(),
  code: z.int().nonnegative(),
  /** True for a long-term mean, which says nothing about the coming hours. */
  is_typical: z.boolean(),
});

export type WeatherHour = z.output<typeof weatherHourSchema>;

export function getCondition(code: number): WeatherCondition {
  if (code <= 8) return code <= 2 ? 'clear' : code <= 6 ? 'partly_cloudy' : 'overcast';
  return WEATHER_CONDITIONS.find((condition) => CODE_BY_CONDITION[condition] === code) ?? 'overcast';
}

export function getSeverity(code: number): number {
  return WEATHER_CONDITIONS.indexOf(getCondition(code));
}

/** The `time` values of the current hour and the 23 that follow. */
export function listOutlookTimes(now: Date): string[] {
  return Array.from(
    { length: OUTLOOK_HOUR_COUNT },
    (_, index) => `${new Date(now.getTime() + index * HOUR_MS).toISOString().slice(0, 13)}:00Z`,
  );
}
