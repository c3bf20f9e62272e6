import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import type { PickedFile } from '../../src/core/ports/file-picker';
import type { FileStore } from '../../src/core/ports/file-store';

/** Export files in `directory`; their `uri` is the file path. */
export function createNodeFileStore(directory: string): FileStore {
  return {
    async createExportFile(name, mimeType) {
      await mkdir(directory, { recursive: true });
      const filePath = path.join(directory, path.basename(name));
      const handle = await open(filePath, 'w');
      return {
        write: (bytes) => handle.writeFile(bytes),
        async close() {
          await handle.close();
          return { uri: filePath, name, mimeType };
        },
        async abort() {
          await handle.close();
          await rm(filePath, { force: true });
        },
      };
    },
    deleteExportFile: ({ uri }) => rm(uri, { force: true }),
    deleteCachedFiles: () => rm(directory, { recursive: true, force: true }),
  };
}

export async function openPickedFile(filePath: string): Promise<PickedFile> {
  const handle = await open(filePath, 'r');
  return {
    name: path.basename(filePath),
    size: (await handle.stat()).size,
    async readBytes(offset, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
    release: () => handle.close(),
  };
}
