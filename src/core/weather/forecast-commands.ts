import * as z from 'zod';
import { createDeferredSchema } from '../../domain/input/field-schemas';
import { formatDateTime } from '../../domain/time/format-time';
import {
  createForecast,
  isForecastUnchanged,
  type Forecast,
  type ForecastPeriodInput,
} from '../../domain/weather/forecast';
import { getWeatherUnits } from '../../domain/weather/weather-units';
import { formatWeather } from '../../i18n/format-weather';
import { weatherMessages } from '../../i18n/weather-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { getForecastValue, writeForecast } from './weather-values';

async function replaceForecast(scope: CommandScope, forecast: Forecast | null): Promise<void> {
  await writeForecast(scope.transaction, scope.deploymentId, forecast);
  scope.markChanged('device_values');
}

/** Replaces the deployment's forecast and logs it, since later decisions depend on it. An unchanged one keeps its age. */
export const saveForecast = defineCommand({
  inputSchema: z.object({ periods: z.array(createDeferredSchema<ForecastPeriodInput>()) }),
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { periods }) {
    const { language } = scope;
    const units = getWeatherUnits(scope.language);
    const messages = weatherMessages[language];
    const forecast = createForecast(periods, units, scope.now);
    const storedForecast = await getForecastValue(scope.deploymentId).read(scope.transaction);
    if (storedForecast && isForecastUnchanged(storedForecast, forecast)) return;
    const lines = forecast.periods.map(
      (period) =>
        `${messages.until} ${formatDateTime(period.until, language)}: ${formatWeather(period, units, language)}`,
    );
    await scope.appendLogEntry({
      subject: messages.forecastSaved,
      text: lines.join('\n'),
      event: { type: 'forecast_saved', changes: [] },
    });
    await replaceForecast(scope, forecast);
  },
});

export const removeForecast = defineCommand({
  inputSchema: z.object({}),
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope) {
    await scope.appendLogEntry({
      subject: weatherMessages[scope.language].forecastRemoved,
      text: '',
      event: { type: 'forecast_removed', changes: [] },
    });
    await replaceForecast(scope, null);
  },
});
