import * as z from 'zod';
import { createDecimalSchema } from '../decimal';
import { createIntegerSchema, storedTimestampSchema, timestampSchema } from '../input/field-schemas';
import { createFieldError, parseInput } from '../input/parse-input';
import { HOUR_MS, MINUTE_MS, toTimestamp, type Timestamp } from '../time/timestamp';
import {
  CODE_BY_CONDITION,
  getSeverity,
  OUTLOOK_HOUR_COUNT,
  WEATHER_CONDITIONS,
  weatherHourSchema,
  type WeatherCondition,
  type WeatherHour,
} from './weather-hour';
import type { WeatherUnits } from './weather-units';

export const MAX_PERIOD_COUNT = 8;

/** As typed, in the user's units. A period starts where the previous one ends, and the first one now. */
export interface ForecastPeriodInput {
  /** Optional in the last period, where it defaults to the end of the outlook. */
  until?: Timestamp;
  condition: WeatherCondition | null;
  temperature: string;
  wind_speed: string;
  precip_prob: string;
}

/** A forecast that the user received and typed in, as stored. */
export const forecastSchema = z.object({
  entered_at: storedTimestampSchema,
  periods: z.array(
    weatherHourSchema.omit({ time: true, is_typical: true }).extend({ until: storedTimestampSchema }),
  ),
});

export type Forecast = z.output<typeof forecastSchema>;

function createOptionalSchema(schema: z.ZodType<number>): z.ZodType<number | null> {
  return z.preprocess((text) => String(text ?? '').trim() || null, schema.nullable());
}

export function createForecast(
  inputs: readonly ForecastPeriodInput[],
  units: WeatherUnits,
  now: Timestamp,
): Forecast {
  const periodSchema = z.object({
    until: timestampSchema.default(toTimestamp(Date.parse(now) + OUTLOOK_HOUR_COUNT * HOUR_MS)),
    condition: z.enum(WEATHER_CONDITIONS),
    temperature: createDecimalSchema(units.fromCelsius(-60), units.fromCelsius(60)),
    wind_speed: createOptionalSchema(createDecimalSchema(0, 400)),
    precip_prob: createOptionalSchema(createIntegerSchema(0, 100)),
  });
  const openEndedIndex = inputs.slice(0, -1).findIndex(({ until }) => !until);
  if (openEndedIndex >= 0) throw createFieldError(`periods.${openEndedIndex}.until`, 'value_required');
  const schema = z.object({ periods: z.array(periodSchema).min(1).max(MAX_PERIOD_COUNT) });
  const periods = parseInput(schema, { periods: inputs }).periods.map((period, index, allPeriods) => {
    if (Date.parse(period.until) <= Date.parse(allPeriods[index - 1]?.until ?? now)) {
      throw createFieldError(`periods.${index}.until`, 'period_ends_before_start');
    }
    return {
      until: period.until,
      code: CODE_BY_CONDITION[period.condition],
      temp_c: units.toCelsius(period.temperature),
      wind_ms: period.wind_speed === null ? null : period.wind_speed / units.speedFactor,
      precip_prob: period.precip_prob,
    };
  });
  return { entered_at: now, periods };
}

type ForecastPeriod = Forecast['periods'][number];

/** The form shows values with two decimals. */
const ROUNDING_TOLERANCE = 0.01;

function isSamePeriod(first: ForecastPeriod, second: ForecastPeriod): boolean {
  return (
    Math.abs(Date.parse(first.until) - Date.parse(second.until)) < MINUTE_MS &&
    (['code', 'temp_c', 'wind_ms', 'precip_prob'] as const).every(
      (key) => Math.abs((first[key] ?? -1) - (second[key] ?? -1)) < ROUNDING_TOLERANCE,
    )
  );
}

/** True if `next` only repeats the periods of `stored` that have not ended. */
export function isForecastUnchanged(stored: Forecast, next: Forecast): boolean {
  const periods = stored.periods.filter(({ until }) => Date.parse(until) > Date.parse(next.entered_at));
  return (
    periods.length === next.periods.length &&
    periods.every((period, index) => isSamePeriod(period, next.periods[index] as ForecastPeriod))
  );
}

function getMaximum(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length > 0 ? Math.max(...knownValues) : null;
}

/**
 * The forecast for the hour that starts at `time`. Of the periods that overlap the hour and have not ended at `now`,
 * it is the one with the worst condition, with the highest wind speed and precipitation probability of any.
 */
export function findForecastHour(forecast: Forecast | null, time: string, now: Date): WeatherHour | null {
  const startMs = Math.max(Date.parse(time), now.getTime());
  const endMs = Date.parse(time) + HOUR_MS;
  const periods = (forecast?.periods ?? []).filter(
    ({ until }, index, allPeriods) =>
      startMs < Date.parse(until) && Date.parse(allPeriods[index - 1]?.until ?? time) < endMs,
  );
  if (periods.length === 0) return null;
  const { code, temp_c } = periods.reduce((worst, period) =>
    getSeverity(period.code) > getSeverity(worst.code) ? period : worst,
  );
  return {
    time,
    code,
    temp_c,
    wind_ms: getMaximum(periods.map(({ wind_ms }) => wind_ms)),
    precip_prob: getMaximum(periods.map(({ precip_prob }) => precip_prob)),
    is_typical: false,
  };
}
