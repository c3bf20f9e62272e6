import { router } from 'expo-router';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { weatherMessages } from '../../i18n/weather-messages';
import { useDeployment, useMessages } from '../application';
import { Button, QueryView, Tile } from '../components';
import { useWeatherOutlook } from './use-weather';
import { WeatherOutlookView } from './weather-outlook-view';

function WeatherTile(): ReactNode {
  const messages = useMessages(weatherMessages);
  const query = useWeatherOutlook();
  return (
    <Tile caption={messages.title} icon={CloudSun} testID="weather-strip">
      <QueryView query={query}>{(outlook) => <WeatherOutlookView outlook={outlook} isCompact />}</QueryView>
      <Button
        label={query.data?.forecast ? messages.editForecast : messages.enterForecast}
        icon={Pencil}
        onPress={() => router.navigate('/weather')}
      />
    </Tile>
  );
}

/** The dashboard's outlook for the next 24 hours. Renders nothing for a read-only deployment. */
export function WeatherStrip(): ReactNode {
  return useDeployment().isReadOnly ? null : <WeatherTile />;
}
