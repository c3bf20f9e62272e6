import type { Coordinates } from '../../domain/location/coordinates';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Forecast } from '../../domain/weather/forecast';
import type { WeatherHour } from '../../domain/weather/weather-hour';
import { defineDeviceValue, type DeviceValue } from '../device-values/device-values';

export interface WeatherCache extends Coordinates {
  deployment_id: string;
  fetched_at: Timestamp;
  hours: WeatherHour[];
}

/** The last result of the `WeatherSource`. */
export const weatherCacheValue = defineDeviceValue<WeatherCache>('weather_cache');

export function getForecastValue(deploymentId: string): DeviceValue<Forecast> {
  return defineDeviceValue(`weather_forecast:${deploymentId}`);
}
