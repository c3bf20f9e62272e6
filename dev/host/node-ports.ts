import * as nodeCrypto from 'node:crypto';
import path from 'node:path';
import { createCryptoProvider } from '../../src/adapters/crypto-provider';
import type { Ports } from '../../src/core/ports/ports';
import { fakeDeviceControls } from '../fakes/fake-device-controls';
import { fakeGeocoder, fakeLocationSource } from '../fakes/fake-location';
import { createFakeNotificationScheduler } from '../fakes/fake-notification-scheduler';
import { createChromiumPdfPrinter } from './chromium-pdf-printer';
import { createFileSecureStore } from './file-secure-store';
import { createNodeFileStore } from './node-file-store';
import { createNodeTcpListener } from './node-tcp-listener';
import { createSqlCipherDriver } from './sqlcipher-driver';

/** The ports of an application without a UI, with all its files in `dataDirectory`. */
export function createNodePorts(dataDirectory: string, lanHost = '127.0.0.1'): Ports {
  return {
    appStateSource: { subscribe: () => () => undefined },
    clock: { getNow: () => new Date() },
    cryptoProvider: createCryptoProvider(nodeCrypto),
    deviceControls: fakeDeviceControls,
    filePicker: { pickFile: async () => null },
    fileStore: createNodeFileStore(path.join(dataDirectory, 'exports')),
    geocoder: fakeGeocoder,
    localeSource: { getLanguageTag: () => 'en', getRegionCode: () => null },
    localNetwork: { requestPermission: async () => true, getAddress: async () => lanHost },
    locationSource: fakeLocationSource,
    notificationScheduler: createFakeNotificationScheduler(),
    pdfPrinter: createChromiumPdfPrinter(),
    secureStore: createFileSecureStore(path.join(dataDirectory, 'secure-store')),
    shareSheet: { shareFile: async () => undefined, shareText: async () => undefined },
    sqlDriver: createSqlCipherDriver(dataDirectory),
    tcpListener: createNodeTcpListener(lanHost),
  };
}
