import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { AppError } from '../../domain/errors/app-error';
import type { Coordinates } from '../../domain/location/coordinates';
import { formatGridReference } from '../../domain/location/grid-reference';
import {
  formatCoordinates,
  previewCoordinates,
  type LocationValues,
} from '../../domain/location/location-values';
import { locationMessages } from '../../i18n/location-messages';
import { useApplication, useCommand, useMessages } from '../application';
import { Button, ErrorBanner, FormTextField } from '../components';

/** Android's location provider accepts no longer timeout. */
const GPS_TIMEOUT_MS = 30_000;

function formatPosition(position: Coordinates): string {
  const gridReference = formatGridReference(position);
  return (gridReference ? `MGRS ${gridReference}\n` : '') + formatCoordinates(position);
}

/** For a form whose values include `LocationValues`. Read them with `resolveLocationValues`. */
export function LocationFields<Values extends LocationValues>({
  form,
}: {
  form: UseFormReturn<Values>;
}): ReactNode {
  // The library's types are invariant in the values, although these fields use only their own two names.
  const { control, getValues, setValue } = form as unknown as UseFormReturn<LocationValues>;
  const { locationSource, geocoder } = useApplication().ports;
  const messages = useMessages(locationMessages);
  const position = previewCoordinates(useWatch({ control, name: 'coordinates' }));

  /** A slow result must not overwrite what the user has typed in the meantime. */
  async function fillField(name: keyof LocationValues, loadText: () => Promise<string>): Promise<void> {
    const previousText = getValues(name);
    const text = await loadText();
    if (getValues(name) === previousText) setValue(name, text, { shouldDirty: true });
  }

  async function loadPositionText(): Promise<string> {
    return formatCoordinates(await locationSource.getPosition(GPS_TIMEOUT_MS));
  }

  async function loadAddress(): Promise<string> {
    const address = position && (await geocoder.lookUpAddress(position));
    if (!address) throw new AppError('address_not_found', 'lookUpAddress returned no address');
    return address;
  }

  const gpsRequest = useCommand(() => fillField('coordinates', loadPositionText), { isErrorInline: true });
  const addressLookup = useCommand(() => fillField('address', loadAddress), { isErrorInline: true });

  return (
    <>
      <FormTextField control={control} name="address" label={messages.address} />
      <FormTextField
        control={control}
        name="coordinates"
        label={messages.coordinates}
        placeholder={messages.coordinatesExample}
        hint={gpsRequest.isRunning ? messages.locating : position && formatPosition(position)}
        autoCapitalize="characters"
        trailing={
          <Button
            label="GPS"
            accessibilityLabel={messages.locate}
            icon={LocateFixed}
            isBusy={gpsRequest.isRunning}
            onPress={gpsRequest.run}
          />
        }
      />
      <ErrorBanner error={gpsRequest.error} />
      {position && (
        <Button
          label={messages.lookUpAddress}
          icon={Globe}
          isBusy={addressLookup.isRunning}
          onPress={addressLookup.run}
        />
      )}
      <ErrorBanner error={addressLookup.error} />
    </>
  );
}
