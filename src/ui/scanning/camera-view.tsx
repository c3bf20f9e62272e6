import { useQuery } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { QrPreviewProps } from '../../core/ports/qr-scanner';
import { commonMessages } from '../../i18n/common-messages';
import { scanMessages } from '../../i18n/scan-messages';
import { createThemedStyles, useApplication, useIsScreenFocused, useMessages } from '../application';
import { Banner, Button, Column, EmptyState } from '../components';

const useStyles = createThemedStyles(({ name, colors }) => ({
  camera: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.bar,
  },
  // The image cannot be limited to the red channel, so the night theme dims it.
  image: { position: 'absolute', inset: 0, opacity: name === 'night' ? 0.3 : 1 },
  viewfinder: { width: 220, height: 220, borderWidth: 3, borderColor: colors.warning, pointerEvents: 'none' },
}));

export function CameraView({
  onScan,
  hasInstruction,
}: Pick<QrPreviewProps, 'onScan'> & { hasInstruction: boolean }): ReactNode {
  const styles = useStyles();
  const messages = useMessages(scanMessages);
  const { retry } = useMessages(commonMessages);
  const { qrScanner, deviceControls } = useApplication().ports;
  const isFocused = useIsScreenFocused();
  const permission = useQuery({
    queryKey: ['camera-permission'],
    queryFn: () => qrScanner.requestPermission(),
    gcTime: 0,
  });
  const [hasFailed, setHasFailed] = useState(false);

  function retryCamera(): void {
    setHasFailed(false);
    void permission.refetch();
  }

  if (hasFailed || (!permission.isPending && !permission.data)) {
    const buttons = (
      <Column>
        <Button label={messages.openSettings} onPress={() => deviceControls.openSystemSettings()} />
        <Button label={retry} onPress={retryCamera} />
      </Column>
    );
    return (
      <EmptyState
        icon={CameraOff}
        title={messages.cameraUnavailable}
        message={messages.cameraUnavailableHint}
        action={buttons}
      />
    );
  }
  return (
    <>
      <View style={styles.camera}>
        <View style={styles.image}>
          {permission.data && isFocused && (
            <qrScanner.Preview onScan={onScan} onError={() => setHasFailed(true)} />
          )}
        </View>
        <View style={styles.viewfinder} />
      </View>
      {hasInstruction && <Banner icon={QrCode} message={messages.instruction} />}
    </>
  );
}
