import { findClimateRegion, getTypicalHour } from '../../domain/weather/climatology';
import { findForecastHour, type Forecast } from '../../domain/weather/forecast';
import { listOutlookTimes, type WeatherHour } from '../../domain/weather/weather-hour';
import type { Clock } from '../ports/clock';

export interface WeatherSource {
  /** 24 hourly records from the current hour on, without the hours for which there is no data. */
  getHourly(lat: number, lon: number): Promise<WeatherHour[]>;
}

/** The bundled typical values, overridden by `forecast` for the hours that it covers. Uses no network. */
export function createWeatherSource(clock: Clock, forecast: Forecast | null = null): WeatherSource {
  return {
    async getHourly(lat, lon) {
      const now = clock.getNow();
      const region = findClimateRegion({ lat, lon });
      return listOutlookTimes(now).flatMap(
        (time) => findForecastHour(forecast, time, now) ?? (region ? getTypicalHour(region, time) : []),
      );
    },
  };
}
