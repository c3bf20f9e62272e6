import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import type { WeatherOutlook } from '../../core/weather/load-weather-outlook';
import { formatDuration } from '../../domain/time/format-time';
import { getDurationMs, type Timestamp } from '../../domain/time/timestamp';
import { weatherMessages } from '../../i18n/weather-messages';
import { useClockValue, useDeployment, useMessages } from '../application';
import { Badge, Column, Text } from '../components';
import { HourTable } from './hour-table';

function CacheAge({ updatedAt }: { updatedAt: Timestamp }): ReactNode {
  const age = useClockValue((now) => formatDuration(getDurationMs(updatedAt, now)));
  return (
    <Text variant="detail" color="secondaryInk">
      {useMessages(weatherMessages).cacheAge(age)}
    </Text>
  );
}

export function WeatherOutlookView({
  outlook: { forecast, typical },
}: {
  outlook: WeatherOutlook;
}): ReactNode {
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
      {typical && (
        <Column gap="xs">
          <Badge tone="selected" icon={Info} label={messages.typicalHeading} />
          <Text variant="detail">{messages.typicalExplanation}</Text>
          <HourTable hours={typical.hours} />
          <CacheAge updatedAt={typical.updatedAt} />
        </Column>
      )}
      {!forecast && !typical && (
        <Column gap="xs">
          <Text variant="heading">{messages.noData}</Text>
          <Text variant="detail" color="secondaryInk">
            {hasCoordinates ? messages.outsideRegionsHint : messages.noCoordinatesHint}
          </Text>
        </Column>
      )}
    </>
  );
}
