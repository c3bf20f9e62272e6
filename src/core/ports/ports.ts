import type { AppStateSource } from './app-state-source';
import type { Clock } from './clock';
import type { CryptoProvider } from './crypto-provider';
import type { DeviceControls } from './device-controls';
import type { FilePicker } from './file-picker';
import type { FileStore } from './file-store';
import type { Geocoder } from './geocoder';
import type { LocalNetwork } from './local-network';
import type { LocaleSource } from './locale-source';
import type { LocationSource } from './location-source';
import type { NotificationScheduler } from './notification-scheduler';
import type { PdfPrinter } from './pdf-printer';
import type { SecureStore } from './secure-store';
import type { ShareSheet } from './share-sheet';
import type { SqlDriver } from './sql-driver';
import type { TcpListener } from './tcp-listener';

/** The platform services that an entry point passes in. The UI additionally receives a `QrScanner`. */
export interface Ports {
  appStateSource: AppStateSource;
  clock: Clock;
  cryptoProvider: CryptoProvider;
  deviceControls: DeviceControls;
  filePicker: FilePicker;
  fileStore: FileStore;
  geocoder: Geocoder;
  localeSource: LocaleSource;
  localNetwork: LocalNetwork;
  locationSource: LocationSource;
  notificationScheduler: NotificationScheduler;
  pdfPrinter: PdfPrinter;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  sqlDriver: SqlDriver;
  tcpListener: TcpListener;
}
