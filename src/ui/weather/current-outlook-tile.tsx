import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { getCoordinates } from '../../domain/location/location-values';
import { findClimateRegion } from '../../domain/weather/climatology';
import { weatherMessages } from '../../i18n/weather-messages';
import { goBack, useCommand, useDeployment, useMessages, useToast } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Button, QueryView, Text, Tile, useConfirm } from '../components';
import { useWeatherOutlook } from './use-weather';
import { WeatherOutlookView } from './weather-outlook-view';

/** The current `WeatherOutlook`, with the source of the typical values. */
export function CurrentOutlookTile(): ReactNode {
  const executeCommand = useCommandExecutor();
  const { deployment } = useDeployment();
  const messages = useMessages(weatherMessages);
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const query = useWeatherOutlook();
  const coordinates = getCoordinates(deployment);
  const region = coordinates && query.data?.typical && findClimateRegion(coordinates);
  const removeCommand = useCommand(async () => {
    const { removeForecast: title, removeConsequence: message } = messages;
    if (!(await requestConfirmation({ title, message, confirmLabel: title }))) return;
    await executeCommand('removeForecast', {});
    showToast({ message: messages.forecastRemoved });
    goBack();
  });
  return (
    <Tile>
      <QueryView query={query}>{(outlook) => <WeatherOutlookView outlook={outlook} />}</QueryView>
      {region && (
        <Text variant="detail" color="secondaryText">
          {messages.station(region.station.name, region.station.elevation_m)}{' '}
          {messages.credits[region.country]}
        </Text>
      )}
      {!coordinates && (
        <Button
          icon={MapPin}
          label={messages.addCoordinates}
          onPress={() => router.navigate('/deployment/edit')}
        />
      )}
      {query.data?.forecast && <Button label={messages.removeForecast} onPress={removeCommand.run} />}
    </Tile>
  );
}
