import type { ReactNode } from 'react';
import { splitIntoChunks } from '../../domain/collections';
import { formatTime } from '../../domain/time/format-time';
import { toTimestamp } from '../../domain/time/timestamp';
import type { WeatherHour } from '../../domain/weather/weather-hour';
import { formatTemperature, formatWindSpeed } from '../../domain/weather/weather-units';
import { weatherMessages } from '../../i18n/weather-messages';
import { useMessages } from '../application';
import { Row, Text } from '../components';
import { useWeatherUnits } from './use-weather';

const RANGE_HOUR_COUNT = 6;

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Six-hour means with no symbol and no chance of rain, which readers would take for a statement about today. */
export function TypicalRanges({ hours }: { hours: readonly WeatherHour[] }): ReactNode {
  const messages = useMessages(weatherMessages);
  const units = useWeatherUnits();
  return (
    <Row gap="md" align="flex-start" isWrapping>
      {splitIntoChunks(hours, RANGE_HOUR_COUNT).map((range) => {
        const { time } = range[0] as WeatherHour;
        const lines = [
          messages.fromTime(formatTime(toTimestamp(new Date(time)))),
          `ø ${formatTemperature(getMean(range.map(({ temp_c }) => temp_c)), units)}`,
          `ø ${formatWindSpeed(getMean(range.map(({ wind_ms }) => wind_ms ?? 0)), units)}`,
        ];
        return (
          <Text key={time} variant="tag" color="secondaryText" testID="typical-range">
            {lines.join('\n')}
          </Text>
        );
      })}
    </Row>
  );
}
