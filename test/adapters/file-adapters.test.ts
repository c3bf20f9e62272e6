import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { setImmediate as waitForEvents } from 'node:timers/promises';
import { Platform, Share } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { createFilePicker } from '../../src/adapters/file-picker';
import { fileStore } from '../../src/adapters/file-store';
import { pdfPrinter } from '../../src/adapters/pdf-printer';
import { createShareSheet } from '../../src/adapters/share-sheet';
import { createTemporaryDirectory } from '../support/test-context';
import { File, mountSandbox, writeCacheFile } from './fakes/expo-file-system';

vi.mock('expo-file-system', () => import('./fakes/expo-file-system'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-print', () => ({ printToFileAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('react-native', () => ({ Platform: {}, Share: { share: vi.fn() } }));

const decodeText = (bytes) => new TextDecoder().decode(bytes);

/** Android's picker and share sheet throw while an earlier call is pending. */
function rejectOverlappingCalls(result) {
  let isPending = false;
  return async () => {
    if (isPending) throw new Error('Another request is in progress');
    isPending = true;
    await waitForEvents();
    isPending = false;
    return result;
  };
}

async function writeExport(name, ...chunks) {
  const writer = await fileStore.createExportFile(name, 'text/csv');
  for (const chunk of chunks) await writer.write(new TextEncoder().encode(chunk));
  return writer.close();
}

beforeEach(() => mountSandbox(createTemporaryDirectory()));

test('an export replaces a longer file of the same name, and an aborted one leaves no file', async () => {
  await writeExport('Übung 1.csv', 'a longer text');
  const { uri, ...file } = await writeExport('Übung 1.csv', 'ab', 'c');
  expect(file).toEqual({ name: 'Übung 1.csv', mimeType: 'text/csv' });
  expect(decodeText(await new File(uri).bytes())).toBe('abc');
  await (await fileStore.createExportFile('Übung 1.csv', 'text/csv')).abort();
  expect(new File(uri).exists).toBe(false);
});

test('deletes one export, also if the system has already removed it', async () => {
  const files = [await writeExport('Übung 1.csv', 'x'), await writeExport('Übung 2.csv', 'x')];
  await fileStore.deleteExportFile(files[0]);
  await fileStore.deleteExportFile(files[0]);
  expect(files.map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
});

test('deletes exports and the temporary files of the printer and the picker, and no other file', async () => {
  await fileStore.deleteCachedFiles();
  const uris = ['Print/a.pdf', 'DocumentPicker/b.xlsx', 'font.ttf'].map((name) => writeCacheFile(name, 'x'));
  uris.push((await writeExport('units.csv', 'x')).uri);
  await fileStore.deleteCachedFiles();
  expect(uris.map((uri) => new File(uri).exists)).toEqual([false, false, true, false]);
});

test.each([
  ['ios', '<head></head>'],
  ['android', '<head><style>@page { size: 595pt 842pt; margin: 1pt 2pt 3pt 4pt; }</style></head>'],
])(
  'prints on %s with the given page, applies its margins once, and deletes the file',
  async (platform, html) => {
    Platform.OS = platform;
    const uri = writeCacheFile('Print/random.pdf', '%PDF');
    printToFileAsync.mockResolvedValue({ uri });
    const layout = { width: 595, height: 842, margins: { top: 1, right: 2, bottom: 3, left: 4 } };
    expect(decodeText(await pdfPrinter.printHtml('<head></head>', layout))).toBe('%PDF');
    expect(printToFileAsync).toHaveBeenCalledWith({ html, ...layout, textZoom: 100 });
    expect(new File(uri).exists).toBe(false);
  },
);

test('picks once on a double tap, reads ranges concurrently, and deletes the copy', async () => {
  const uri = writeCacheFile('DocumentPicker/random.brm', '0123456789');
  getDocumentAsync.mockImplementation(rejectOverlappingCalls({ assets: [{ uri, name: 'backup.brm' }] }));
  const picker = createFilePicker();
  const [file, secondFile] = await Promise.all([picker.pickFile(), picker.pickFile()]);
  expect(secondFile).toBeNull();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect(file).toMatchObject({ name: 'backup.brm', size: 10 });
  const ranges = await Promise.all([file.readBytes(2, 3), file.readBytes(8, 5)]);
  expect(ranges.map(decodeText)).toEqual(['234', '89']);
  await file.release();
  await file.release();
  expect(new File(uri).exists).toBe(false);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createFilePicker().pickFile()).toBeNull();
});

test('Android shares files one after the other, with their MIME type @req:share-sheet', async () => {
  Platform.OS = 'android';
  shareAsync.mockImplementation(rejectOverlappingCalls());
  const shareSheet = createShareSheet();
  const files = [await writeExport('a.csv'), await writeExport('b.csv')];
  await Promise.all([...files.map(shareSheet.shareFile), shareSheet.shareText('Report 1')]);
  expect(shareAsync.mock.calls).toMatchObject(files.map(({ uri }) => [uri, { mimeType: 'text/csv' }]));
  expect(Share.share).toHaveBeenCalledWith({ message: 'Report 1' });
});

test('iOS shares the file itself, after the progress dialog has closed', async () => {
  Platform.OS = 'ios';
  const file = await writeExport('backup.brm');
  const eventNames = [];
  shareAsync.mockImplementation(async () => eventNames.push('sheet opened'));
  setTimeout(() => eventNames.push('dialog closed'), 50);
  await createShareSheet().shareFile(file);
  expect(eventNames).toEqual(['dialog closed', 'sheet opened']);
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri);
});
