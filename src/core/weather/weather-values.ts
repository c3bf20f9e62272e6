import type { Coordinates } from '../../domain/location/coordinates';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Forecast } from '../../domain/weather/forecast';
import type { WeatherHour } from '../../domain/weather/weather-hour';
import type { DatabaseTransaction } from '../database/schema';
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

/** Also clears the cache, which holds hours of the previous forecast. */
export async function writeForecast(
  transaction: DatabaseTransaction,
  deploymentId: string,
  forecast: Forecast | null,
): Promise<void> {
  await getForecastValue(deploymentId).write(transaction, forecast);
  await weatherCacheValue.write(transaction, null);
}
