import type { UiPorts } from '../../src/ui/application/application-context';
import { fakeDeviceControls } from '../fakes/fake-device-controls';
import { fakeGeocoder } from '../fakes/fake-location';
import { createFakeNotificationScheduler } from '../fakes/fake-notification-scheduler';
import { nobleCryptoProvider } from '../fakes/noble-crypto-provider';
import type { HostMethods } from '../rpc/rpc-protocol';
import { createBlobFileStore, downloadShareSheet, inputFilePicker } from './browser-files';
import { browserLocationSource } from './browser-location-source';
import { connectToHost } from './connect-to-host';
import { createPageVisibilitySource } from './page-visibility-source';
import { createRelayedSecureStore } from './relayed-secure-store';
import { createRelayedSqlDriver } from './relayed-sql-driver';
import { createRelayedTcpListener } from './relayed-tcp-listener';
import { webcamQrScanner } from './webcam-qr-scanner';

/** Browser APIs and fakes, and the host's ports for what a browser cannot do. */
export function createBrowserPorts(): UiPorts {
  const host: HostMethods = connectToHost(() => tcpListener);
  const tcpListener = createRelayedTcpListener(host);
  return {
    appStateSource: createPageVisibilitySource(tcpListener.isListening),
    clock: { getNow: () => new Date() },
    cryptoProvider: { ...nobleCryptoProvider, deriveScryptKey: host.deriveScryptKey },
    deviceControls: fakeDeviceControls,
    filePicker: inputFilePicker,
    fileStore: createBlobFileStore(),
    geocoder: fakeGeocoder,
    localeSource: {
      getLanguageTag: () => navigator.language,
      getRegionCode: () => /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null,
    },
    localNetwork: { requestPermission: async () => true, getAddress: host.getLanAddress },
    locationSource: browserLocationSource,
    notificationScheduler: createFakeNotificationScheduler(),
    pdfPrinter: { printHtml: host.printHtml },
    qrScanner: webcamQrScanner,
    secureStore: createRelayedSecureStore(host),
    shareSheet: downloadShareSheet,
    sqlDriver: createRelayedSqlDriver(host),
    tcpListener,
  };
}
