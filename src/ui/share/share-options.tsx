import { useState, type ReactNode } from 'react';
import { getShareSettings } from '../../core/share/share-settings';
import { shareMessages } from '../../i18n/share-messages';
import { useApplication, useCommand, useCoreQuery, useMessages, useSettings } from '../application';
import { QueryView, Tile, Toggle, ValueDialog } from '../components';

/** Both options also apply at once to a running server. */
export function ShareOptions(): ReactNode {
  const messages = useMessages(shareMessages);
  const { share } = useApplication();
  const { idle_min } = useSettings();
  const query = useCoreQuery(['share-settings'], ['device_values'], getShareSettings);
  const [isPinDialogOpen, setIsPinDialogOpen] = useState(false);
  const removePinCommand = useCommand(() => share.setStationPin(null));
  const kioskCommand = useCommand(share.setKioskEnabled);
  return (
    <QueryView query={query}>
      {({ stationPinHash, isKioskEnabled }) => (
        <Tile>
          <Toggle
            label={messages.stationPin}
            description={messages.stationPinDescription}
            value={stationPinHash !== null}
            onChange={(isEnabled) => (isEnabled ? setIsPinDialogOpen(true) : removePinCommand.run())}
          />
          <Toggle
            label={messages.kiosk}
            description={messages.kioskDescription(idle_min)}
            value={isKioskEnabled}
            onChange={kioskCommand.run}
          />
          {isPinDialogOpen && (
            <ValueDialog
              label={messages.stationPin}
              hint={messages.stationPinHint}
              inputMode="numeric"
              onSave={share.setStationPin}
              onClose={() => setIsPinDialogOpen(false)}
            />
          )}
        </Tile>
      )}
    </QueryView>
  );
}
