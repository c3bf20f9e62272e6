import { joinTextParts } from '../domain/join-text-parts';
import type { Language } from '../domain/language';
import { getCondition, type WeatherHour } from '../domain/weather/weather-hour';
import { formatTemperature, formatWindSpeed, type WeatherUnits } from '../domain/weather/weather-units';
import { weatherMessages } from './weather-messages';

/** Example: `Rain · 8 °C · wind 20 km/h · precipitation 80 %`. */
export function formatWeather(
  { code, temp_c, wind_ms, precip_prob }: Omit<WeatherHour, 'time' | 'is_typical'>,
  units: WeatherUnits,
  language: Language,
): string {
  const messages = weatherMessages[language];
  return joinTextParts([
    messages.conditions[getCondition(code)],
    formatTemperature(temp_c, units),
    wind_ms !== null && messages.windValue(formatWindSpeed(wind_ms, units)),
    precip_prob !== null && messages.precipitationValue(precip_prob),
  ]);
}
