import { useRef, type ComponentType, type ReactNode } from 'react';
import { Platform, StyleSheet, TurboModuleRegistry, type TurboModule } from 'react-native';
import { Camera, CameraType, type CameraApi, type CodeFormat } from 'react-native-camera-kit-no-google';
import type { QrPreviewProps, QrScanner } from '../core/ports/qr-scanner';
import { requestAndroidPermission } from './android-permission';

/** The default of 2 s would skip parts of a code that is shown as a sequence. */
const SCAN_INTERVAL_MS = 250;
const CODE_FORMATS: CodeFormat[] = ['qr'];

interface CameraKitModule extends TurboModule {
  requestDeviceCameraAuthorization(): Promise<boolean>;
}

function CameraPreview({ onScan, onError }: QrPreviewProps): ReactNode {
  // `Camera` assigns to its props, which a debug build freezes. With a `ref`, React passes it a copy.
  const cameraRef = useRef<CameraApi>(null);
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={CODE_FORMATS}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onError={() => onError()}
      onReadCode={({ nativeEvent }) => onScan(nativeEvent.codeStringValue)}
    />
  );
}

export const qrScanner: QrScanner<ComponentType<QrPreviewProps>> = {
  requestPermission() {
    if (Platform.OS === 'android') return requestAndroidPermission('android.permission.CAMERA');
    // The method of that name on `Camera` only reads the status, and the package's default export is undefined.
    return TurboModuleRegistry.getEnforcing<CameraKitModule>(
      'RNCameraKitModule',
    ).requestDeviceCameraAuthorization();
  },
  Preview: CameraPreview,
};
