import { formatDateTime } from '../../domain/time/format-time';
import { createForecast, type Forecast, type ForecastPeriodInput } from '../../domain/weather/forecast';
import { getWeatherUnits } from '../../domain/weather/weather-units';
import { formatWeather } from '../../i18n/format-weather';
import { weatherMessages } from '../../i18n/weather-messages';
import type { CoreContext } from '../context';
import { runCommand, type CommandScope } from '../database/run-command';
import { writeForecast } from './weather-values';

async function replaceForecast(scope: CommandScope, forecast: Forecast | null): Promise<void> {
  await writeForecast(scope.transaction, scope.deploymentId, forecast);
  scope.markChanged('device_values');
}

/** Replaces the deployment's forecast and logs it, since later decisions rest on it. */
export function saveForecast(
  context: CoreContext,
  deploymentId: string,
  periods: readonly ForecastPeriodInput[],
): Promise<void> {
  const units = getWeatherUnits(context.ports.localeSource.getRegionCode());
  return runCommand(context, deploymentId, async (scope) => {
    const { language } = scope;
    const messages = weatherMessages[language];
    const forecast = createForecast(periods, units, scope.now);
    const lines = forecast.periods.map(
      (period) =>
        `${messages.until} ${formatDateTime(period.until, language)}: ${formatWeather(period, units, language)}`,
    );
    await scope.appendLogEntry({ subject: messages.forecastSaved, text: lines.join('\n') });
    await replaceForecast(scope, forecast);
  });
}

export function removeForecast(context: CoreContext, deploymentId: string): Promise<void> {
  return runCommand(context, deploymentId, async (scope) => {
    await scope.appendLogEntry({ subject: weatherMessages[scope.language].forecastRemoved, text: '' });
    await replaceForecast(scope, null);
  });
}
