import type { Deployment } from '../../domain/entities/deployment';
import type { Coordinates } from '../../domain/location/coordinates';
import { getCoordinates } from '../../domain/location/location-values';
import { getDurationMs, HOUR_MS, type Timestamp } from '../../domain/time/timestamp';
import { findForecastHour } from '../../domain/weather/forecast';
import { listOutlookTimes, weatherHourSchema, type WeatherHour } from '../../domain/weather/weather-hour';
import { getNow, type CoreContext } from '../context';
import { createWeatherSource, type WeatherSource } from './weather-source';
import { getForecastValue, weatherCacheValue, type WeatherCache } from './weather-values';

export interface WeatherSeries {
  hours: WeatherHour[];
  /** The cache age counts from here: when the forecast was entered, or the source was last read. */
  updatedAt: Timestamp;
}

/** The two series are separate, so that no screen can show typical values as a forecast. */
export interface WeatherOutlook {
  forecast: WeatherSeries | null;
  /** The hours that the forecast does not cover. */
  typical: WeatherSeries | null;
}

function getHourIndex(timestamp: Timestamp): number {
  return Math.floor(Date.parse(timestamp) / HOUR_MS);
}

/** Reads `source` once per clock hour. If that fails, an older result for the same position stays in use. */
async function refreshCache(
  context: CoreContext,
  deploymentId: string,
  { lat, lon }: Coordinates,
  source: WeatherSource,
): Promise<WeatherCache> {
  const now = getNow(context);
  const storedCache = await weatherCacheValue.read(context.database);
  const isUsable =
    storedCache?.deployment_id === deploymentId && storedCache.lat === lat && storedCache.lon === lon;
  if (isUsable && getHourIndex(storedCache.fetched_at) === getHourIndex(now)) return storedCache;
  try {
    const hours = weatherHourSchema.array().parse(await source.getHourly(lat, lon));
    const cache = { deployment_id: deploymentId, lat, lon, fetched_at: now, hours };
    // No change is emitted, because it would invalidate the query that is running.
    await context.runTransaction([], (transaction) => weatherCacheValue.write(transaction, cache));
    return cache;
  } catch (error) {
    if (isUsable) return storedCache;
    throw error;
  }
}

function toSeries(hours: WeatherHour[], updatedAt?: Timestamp): WeatherSeries | null {
  return hours.length > 0 && updatedAt ? { hours, updatedAt } : null;
}

export function loadWeatherOutlook(
  context: CoreContext,
  deployment: Deployment,
  createSource: typeof createWeatherSource = createWeatherSource,
): Promise<WeatherOutlook> {
  const { clock } = context.ports;
  // The mutex prevents `saveForecast` from running between the read of the forecast and the write of the cache.
  return context.commandMutex.runExclusive(async () => {
    const now = clock.getNow();
    const forecast = await getForecastValue(deployment.id).read(context.database);
    const coordinates = getCoordinates(deployment);
    const cache =
      coordinates && (await refreshCache(context, deployment.id, coordinates, createSource(clock, forecast)));
    const hours = cache
      ? cache.hours.filter(({ time }) => getDurationMs(time, now) < HOUR_MS)
      : listOutlookTimes(now).flatMap((time) => findForecastHour(forecast, time, now) ?? []);
    return {
      forecast: toSeries(
        hours.filter((hour) => !hour.is_typical),
        forecast?.entered_at ?? cache?.fetched_at,
      ),
      typical: toSeries(
        hours.filter((hour) => hour.is_typical),
        cache?.fetched_at,
      ),
    };
  });
}
