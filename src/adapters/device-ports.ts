import QuickCrypto from 'react-native-quick-crypto';
import type { Ports } from '../core/ports/ports';
import { appStateSource } from './app-state-source';
import { createCryptoProvider, type CryptoModule } from './crypto-provider';
import { deviceControls } from './device-controls';
import { createFilePicker } from './file-picker';
import { fileStore } from './file-store';
import { geocoder } from './geocoder';
import { localNetwork } from './local-network';
import { localeSource } from './locale-source';
import { locationSource } from './location-source';
import { createNotificationScheduler } from './notification-scheduler';
import { pdfPrinter } from './pdf-printer';
import { qrScanner } from './qr-scanner';
import { secureStore } from './secure-store';
import { createShareSheet } from './share-sheet';
import { sqlDriver } from './sql-driver';
import { tcpListener } from './tcp-listener';

export function createDevicePorts(): Ports & { qrScanner: typeof qrScanner } {
  return {
    appStateSource,
    clock: { getNow: () => new Date() },
    // The package declares its own `Buffer` type in place of Node's.
    cryptoProvider: createCryptoProvider(QuickCrypto as unknown as CryptoModule),
    deviceControls,
    filePicker: createFilePicker(),
    fileStore,
    geocoder,
    localeSource,
    localNetwork,
    locationSource,
    notificationScheduler: createNotificationScheduler(),
    pdfPrinter,
    qrScanner,
    secureStore,
    shareSheet: createShareSheet(),
    sqlDriver,
    tcpListener,
  };
}
