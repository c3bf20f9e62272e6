import type { FilePicker, PickedFile } from '../../src/core/ports/file-picker';
import type { FileStore } from '../../src/core/ports/file-store';
import type { ShareSheet } from '../../src/core/ports/share-sheet';

/** Keeps export files as blobs; their `uri` is an object URL. */
export function createBlobFileStore(): FileStore {
  const objectUrls: string[] = [];
  return {
    async createExportFile(name, mimeType) {
      const parts: Blob[] = [];
      return {
        write: async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
        async close() {
          const uri = URL.createObjectURL(new Blob(parts, { type: mimeType }));
          objectUrls.push(uri);
          return { uri, name, mimeType };
        },
        abort: async () => void parts.splice(0),
      };
    },
    deleteExportFile: async ({ uri }) => URL.revokeObjectURL(uri),
    async deleteCachedFiles() {
      for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
    },
  };
}

async function downloadFile(url: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export const downloadShareSheet: ShareSheet = {
  shareFile: ({ uri, name }) => downloadFile(uri, name),
  shareText: (text) =>
    downloadFile(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'shared-text.txt'),
};

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: async () => undefined,
  };
}

export const inputFilePicker: FilePicker = {
  async pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    document.body.append(input);
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    return file ? toPickedFile(file) : null;
  },
};
