import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../core/ports/file-store';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print and expo-document-picker leave their files in the latter two if the app is killed. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** `delete` throws for a missing entry, and the system can empty the cache at any time. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStore: FileStore = {
  async createExportFile(name, mimeType) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: (bytes) => handle.writeBytes(bytes),
      async close() {
        handle.close();
        return { uri: file.uri, name, mimeType };
      },
      async abort() {
        handle.close();
        deleteIfExists(file);
      },
    };
  },
  deleteExportFile: async ({ uri }) => deleteIfExists(new File(uri)),
  async deleteCachedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
