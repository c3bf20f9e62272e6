import { BACKUP_MIME_TYPE } from '../../domain/backup/backup-file';
import type { ExportFile, FileStore } from '../ports/file-store';

// The receiver of a shared file may read it later, so the latest earlier files of each type stay.
const RETAINED_FILE_COUNT = 7;
const RETAINED_BACKUP_COUNT = 1;

/** Oldest first. Each start of the app empties the cache, so this lists all of its files. */
const filesByStore = new WeakMap<FileStore, ExportFile[]>();

function listOtherFiles(fileStore: FileStore, { uri }: ExportFile): ExportFile[] {
  return filesByStore.get(fileStore)?.filter((file) => file.uri !== uri) ?? [];
}

export function registerCachedFile(fileStore: FileStore, file: ExportFile): void {
  filesByStore.set(fileStore, [...listOtherFiles(fileStore, file), file]);
}

/** Frees disk space before a new file of `mimeType` is written. */
export async function pruneCachedFiles(fileStore: FileStore, mimeType: string): Promise<void> {
  const retainedCount = mimeType === BACKUP_MIME_TYPE ? RETAINED_BACKUP_COUNT : RETAINED_FILE_COUNT;
  const files = filesByStore.get(fileStore)?.filter((file) => file.mimeType === mimeType) ?? [];
  for (const file of files.slice(0, -retainedCount)) {
    filesByStore.set(fileStore, listOtherFiles(fileStore, file));
    await fileStore.deleteExportFile(file).catch(() => undefined);
  }
}
