import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { SPACING } from '../../theme/scales';
import { useMessages } from '../application';
import { ActionButton, Button, Row } from '../components';

// With this padding, the German labels fit a 360 dp screen at the largest font scale.
const styles = StyleSheet.create({
  announced: { paddingHorizontal: SPACING.xs },
  checkIn: { flex: 1, paddingHorizontal: SPACING.gap },
});

export const CheckInActions = memo(function CheckInActions(): ReactNode {
  const messages = useMessages(unitListMessages);
  const { checkIn } = useMessages(checkInFormMessages);
  return (
    <Row gap="xs" align="stretch">
      <ActionButton
        icon={CalendarClock}
        label={messages.announced}
        style={styles.announced}
        onPress={() => router.navigate('/announced')}
      />
      <ActionButton icon={ScanQrCode} label={messages.scan} onPress={() => router.navigate('/scan')} />
      <Button
        variant="primary"
        isLarge
        label={checkIn}
        style={styles.checkIn}
        onPress={() => router.navigate('/check-in')}
      />
    </Row>
  );
});
