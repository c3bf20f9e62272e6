import { buildFileStem } from '../exports/file-name';
import type { Timestamp } from '../time/timestamp';

/** Starts and ends each `.brm` file. */
export const MAGIC_BYTES = Uint8Array.of(0x89, 0x42, 0x52, 0x4d, 0x0d, 0x0a, 0x1a, 0x0a);
export const BACKUP_MIME_TYPE = 'application/octet-stream';

/** The file name is not encrypted, so it omits the deployment's name. */
export function buildBackupFileName(createdAt: Timestamp, title: string): string {
  return `${buildFileStem(null, createdAt, title)}.brm`;
}
