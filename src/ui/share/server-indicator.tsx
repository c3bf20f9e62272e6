import { router } from 'expo-router';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { shareMessages } from '../../i18n/share-messages';
import { useMessages } from '../application';
import { HeaderIndicator } from '../components';
import { useHasDisconnectedStation, useShareState } from './use-share-state';

function openShareScreen(): void {
  router.navigate('/share');
}

/** The server's header indicator. Renders nothing while the server is off and no station is disconnected. */
export function ServerIndicator(): ReactNode {
  const messages = useMessages(shareMessages);
  const { session } = useShareState();
  const hasDisconnectedStation = useHasDisconnectedStation();
  if (hasDisconnectedStation || session?.error) {
    return (
      <HeaderIndicator
        icon={WifiOff}
        tone={session?.error ? 'alarm' : 'warning'}
        text={hasDisconnectedStation ? messages.station : messages.off}
        label={hasDisconnectedStation ? messages.disconnectionNotification.title : messages.interrupted}
        onPress={openShareScreen}
      />
    );
  }
  if (!session) return null;
  return (
    <HeaderIndicator
      icon={Wifi}
      text={`LAN ${session.clientCount}`}
      label={`${messages.running}, ${messages.clientCount(session.clientCount)}`}
      onPress={openShareScreen}
    />
  );
}
