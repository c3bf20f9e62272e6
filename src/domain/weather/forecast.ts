import * as z from 'zod';
import { createDecimalSchema } from '../decimal';
import { createIntegerSchema, storedTimestampSchema, timestampSchema } from '../input/field-schemas';
import { createFieldError, parseInput } from '../input/parse-input';
import { HOUR_MS, toTimestamp, type Timestamp } from '../time/timestamp';
import {
  CODE_BY_CONDITION,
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

/** The forecast for the hour that starts at `time`; for the current hour, the period that is in force `now`. */
export function findForecastHour(forecast: Forecast | null, time: string, now: Date): WeatherHour | null {
  const instantMs = Math.max(Date.parse(time), now.getTime());
  const period = forecast?.periods.find(({ until }) => instantMs < Date.parse(until));
  if (!period) return null;
  const { until, ...values } = period;
  return { ...values, time, is_typical: false };
}
