import { formatDecimal } from '../decimal';
import type { Language } from '../language';
import { createTimestampInput, resolveTimestampInput, type TimestampInput } from '../time/timestamp-input';
import type { Forecast, ForecastPeriodInput } from './forecast';
import { getCondition } from './weather-hour';
import type { WeatherUnits } from './weather-units';

type PeriodValues = Omit<ForecastPeriodInput, 'until'> & { until: TimestampInput };

export interface ForecastFormValues {
  periods: PeriodValues[];
}

export const EMPTY_PERIOD: PeriodValues = {
  until: null,
  condition: null,
  temperature: '',
  wind_speed: '',
  precip_prob: '',
};

/** The periods of `forecast` that have not ended, or one empty period. */
export function createForecastFormValues(
  forecast: Forecast | null,
  now: Date,
  units: WeatherUnits,
  language: Language,
): ForecastFormValues {
  const periods = (forecast?.periods ?? [])
    .filter(({ until }) => Date.parse(until) > now.getTime())
    .map(({ until, code, temp_c, wind_ms, precip_prob }) => ({
      until: createTimestampInput(until, now, language, 'future'),
      condition: getCondition(code),
      temperature: formatDecimal(units.fromCelsius(temp_c), language),
      wind_speed: wind_ms === null ? '' : formatDecimal(wind_ms * units.speedFactor, language),
      precip_prob: String(precip_prob ?? ''),
    }));
  return { periods: periods.length > 0 ? periods : [EMPTY_PERIOD] };
}

export function toPeriodInputs({ periods }: ForecastFormValues): ForecastPeriodInput[] {
  return periods.map((period, index) => ({
    ...period,
    until: resolveTimestampInput(period.until, `periods.${index}.until`),
  }));
}
