import { loadWeatherOutlook, type WeatherOutlook } from '../../core/weather/load-weather-outlook';
import { HOUR_MS } from '../../domain/time/timestamp';
import { getWeatherUnits, type WeatherUnits } from '../../domain/weather/weather-units';
import { useClockValue, useCoreQuery, useDeployment, useLanguage, type QueryResult } from '../application';

/** Reloads when a new hour starts. */
export function useWeatherOutlook(): QueryResult<WeatherOutlook> {
  const { deployment } = useDeployment();
  const hourIndex = useClockValue((now) => Math.floor(now.getTime() / HOUR_MS));
  return useCoreQuery(
    ['weather', deployment.id, deployment.location_lat, deployment.location_lon, hourIndex],
    ['device_values'],
    (_reader, context) => loadWeatherOutlook(context, deployment),
    { keepsPreviousData: true },
  );
}

export function useWeatherUnits(): WeatherUnits {
  return getWeatherUnits(useLanguage());
}
