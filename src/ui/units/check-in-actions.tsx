import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LogIn from 'lucide-react-native/icons/log-in';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { memo, type ReactNode } from 'react';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useMessages } from '../application';
import { ActionKey, Button, layoutStyles, Row } from '../components';

export const CheckInActions = memo(function CheckInActions(): ReactNode {
  const messages = useMessages(unitListMessages);
  const { checkIn } = useMessages(checkInFormMessages);
  return (
    <Row gap="xs" align="stretch">
      <ActionKey
        icon={CalendarClock}
        label={messages.announced}
        onPress={() => router.navigate('/announced')}
      />
      <ActionKey icon={ScanQrCode} label={messages.scan} onPress={() => router.navigate('/scan')} />
      <Button
        variant="primary"
        isLarge
        icon={LogIn}
        label={checkIn}
        style={layoutStyles.fill}
        onPress={() => router.navigate('/check-in')}
      />
    </Row>
  );
});
