import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatTime } from '../../domain/time/format-time';
import { toTimestamp } from '../../domain/time/timestamp';
import { getCondition, type WeatherHour } from '../../domain/weather/weather-hour';
import { formatWeather } from '../../i18n/format-weather';
import { weatherMessages } from '../../i18n/weather-messages';
import { SPACING } from '../../theme/scales';
import { useLanguage, useMessages } from '../application';
import { Icon, Row, Text } from '../components';
import { CONDITION_ICONS } from './condition-icons';
import { useWeatherUnits } from './use-weather';

const styles = StyleSheet.create({
  column: { minWidth: 52, alignItems: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.xs },
  // One text of three lines per column keeps the dashboard's view count low. The legend has the same metrics.
  values: { textAlign: 'center', lineHeight: 24 },
  scrollHint: { alignSelf: 'center' },
  legend: { flexShrink: 0, lineHeight: 24 },
});

function HourColumn({ hour }: { hour: WeatherHour }): ReactNode {
  const language = useLanguage();
  const units = useWeatherUnits();
  const time = formatTime(toTimestamp(new Date(hour.time)));
  const description = formatWeather(hour, units, language);
  const values = [
    units.fromCelsius(hour.temp_c),
    hour.wind_ms && hour.wind_ms * units.speedFactor,
    hour.precip_prob,
  ];
  const prefix = hour.is_typical ? 'ø ' : '';
  return (
    <View
      accessible
      role="img"
      aria-label={
        hour.is_typical ? weatherMessages[language].typicalHour(time, description) : `${time}: ${description}`
      }
      style={styles.column}
    >
      <Text variant="tag" color="secondaryText">
        {time}
      </Text>
      {!hour.is_typical && <Icon icon={CONDITION_ICONS[getCondition(hour.code)]} />}
      <Text variant="label" color={hour.is_typical ? 'secondaryText' : 'text'} style={styles.values}>
        {values.map((value) => (value === null ? '–' : prefix + Math.round(value))).join('\n')}
      </Text>
    </View>
  );
}

/** An hour with `is_typical` has the prefix ø and no condition icon, to distinguish it from a forecast. */
export const HourTable = memo(function HourTable({ hours }: { hours: readonly WeatherHour[] }): ReactNode {
  const messages = useMessages(weatherMessages);
  const { temperatureUnit, speedUnit } = useWeatherUnits();
  return (
    <Row gap="gap" align="flex-end">
      <Text aria-hidden variant="tag" color="secondaryText" style={styles.legend}>
        {[temperatureUnit, speedUnit, messages.precipitationShort].join('\n')}
      </Text>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
        {hours.map((hour) => (
          <HourColumn key={hour.time} hour={hour} />
        ))}
      </ScrollView>
      <View style={styles.scrollHint}>
        <Icon icon={ChevronRight} size={16} color="secondaryText" />
      </View>
    </Row>
  );
});
