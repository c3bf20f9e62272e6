import { AppError } from '../../domain/errors/app-error';
import type { ExportFile, FileStore } from '../ports/file-store';
import { pruneCachedFiles, registerCachedFile } from './export-cache';

/** Strings are written as UTF-8. */
export type FileChunks = Iterable<Uint8Array | string> | AsyncIterable<Uint8Array | string>;

interface FileRequest {
  name: string;
  mimeType: string;
  chunks: FileChunks;
  /** Runs after the last chunk. If it throws, the file is deleted. */
  beforeClose: () => Promise<void>;
}

function throwStorageError(cause: unknown): never {
  throw new AppError('storage_failed', 'Cannot write the export file', { cause });
}

export async function writeExportFile(fileStore: FileStore, request: FileRequest): Promise<ExportFile> {
  const encoder = new TextEncoder();
  await pruneCachedFiles(fileStore, request.mimeType);
  const writer = await fileStore.createExportFile(request.name, request.mimeType).catch(throwStorageError);
  try {
    for await (const chunk of request.chunks) {
      await writer.write(typeof chunk === 'string' ? encoder.encode(chunk) : chunk).catch(throwStorageError);
    }
    await request.beforeClose();
    const file = await writer.close().catch(throwStorageError);
    registerCachedFile(fileStore, file);
    return file;
  } catch (error) {
    await writer.abort().catch(() => undefined);
    throw error;
  }
}
