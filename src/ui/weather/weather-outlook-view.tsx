import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import type { WeatherOutlook } from '../../core/weather/load-weather-outlook';
import { formatDuration } from '../../domain/time/format-time';
import { getDurationMs, type Timestamp } from '../../domain/time/timestamp';
import { weatherMessages } from '../../i18n/weather-messages';
import { SPACING } from '../../theme/scales';
import { createThemedStyles, useClockValue, useDeployment, useMessages } from '../application';
import { Badge, Column, Text } from '../components';
import { HourTable } from './hour-table';
import { TypicalRanges } from './typical-ranges';

function CacheAge({ updatedAt }: { updatedAt: Timestamp }): ReactNode {
  const age = useClockValue((now) => formatDuration(getDurationMs(updatedAt, now)));
  return (
    <Text variant="detail" color="secondaryText">
      {useMessages(weatherMessages).cacheAge(age)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  typicalValues: { padding: SPACING.sm, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
}));

interface WeatherOutlookViewProps {
  outlook: WeatherOutlook;
  /** Shows the typical values as six-hour means, so that only a forecast has an hourly table. */
  isCompact?: boolean;
}

export function WeatherOutlookView({
  outlook: { forecast, typical },
  isCompact,
}: WeatherOutlookViewProps): ReactNode {
  const styles = useStyles();
  const messages = useMessages(weatherMessages);
  const hasCoordinates = useDeployment().deployment.location_lat !== null;
  return (
    <>
      {forecast && (
        <Column gap="xs">
          <Text variant="label">{messages.forecastHeading}</Text>
          <HourTable hours={forecast.hours} />
          <CacheAge updatedAt={forecast.updatedAt} />
        </Column>
      )}
      {typical && !forecast && <Text variant="heading">{messages.noForecast}</Text>}
      {typical && (
        <Column gap="xs" style={styles.typicalValues}>
          <Badge tone="selected" icon={Info} label={messages.typicalHeading} />
          <Text variant="detail">{messages.typicalExplanation}</Text>
          {isCompact ? <TypicalRanges hours={typical.hours} /> : <HourTable hours={typical.hours} />}
          <CacheAge updatedAt={typical.updatedAt} />
        </Column>
      )}
      {!forecast && !typical && (
        <Column gap="xs">
          <Text variant="heading">{messages.noData}</Text>
          <Text variant="detail" color="secondaryText">
            {hasCoordinates ? messages.outsideRegionsHint : messages.noCoordinatesHint}
          </Text>
        </Column>
      )}
    </>
  );
}
