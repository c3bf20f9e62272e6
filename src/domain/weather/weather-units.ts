import { formatQuantity } from '../format-quantity';
import { isUsVariant, type Language } from '../language';

/** The units that weather is typed and shown in. It is stored in degrees Celsius and meters per second. */
export interface WeatherUnits {
  temperatureUnit: string;
  speedUnit: string;
  fromCelsius: (celsius: number) => number;
  toCelsius: (temperature: number) => number;
  /** The speed that equals 1 m/s. */
  speedFactor: number;
}

const METRIC_UNITS: WeatherUnits = {
  temperatureUnit: '°C',
  speedUnit: 'km/h',
  fromCelsius: (celsius) => celsius,
  toCelsius: (celsius) => celsius,
  speedFactor: 3.6,
};

const US_UNITS: WeatherUnits = {
  temperatureUnit: '°F',
  speedUnit: 'mph',
  fromCelsius: (celsius) => celsius * 1.8 + 32,
  toCelsius: (fahrenheit) => (fahrenheit - 32) / 1.8,
  speedFactor: 3600 / 1609.344,
};

export function getWeatherUnits(language: Language): WeatherUnits {
  return isUsVariant(language) ? US_UNITS : METRIC_UNITS;
}

export function formatTemperature(celsius: number, units: WeatherUnits): string {
  return formatQuantity(Math.round(units.fromCelsius(celsius)), units.temperatureUnit);
}

export function formatWindSpeed(metersPerSecond: number, units: WeatherUnits): string {
  return formatQuantity(Math.round(metersPerSecond * units.speedFactor), units.speedUnit);
}
