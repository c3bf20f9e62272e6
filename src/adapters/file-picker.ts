import { Mutex } from 'async-mutex';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { FilePicker, PickedFile } from '../core/ports/file-picker';
import { deleteIfExists } from './file-store';

function toPickedFile({ uri, name }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return {
    name,
    // Not every document provider reports the asset's size.
    size: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release: async () => deleteIfExists(file),
  };
}

export function createFilePicker(): FilePicker {
  const mutex = new Mutex();
  return {
    async pickFile() {
      // Android throws on an overlapping call.
      if (mutex.isLocked()) return null;
      // The picker filters by MIME type, and `.brm` has none.
      const { assets } = await mutex.runExclusive(() =>
        getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }),
      );
      return assets?.[0] ? toPickedFile(assets[0]) : null;
    },
  };
}
