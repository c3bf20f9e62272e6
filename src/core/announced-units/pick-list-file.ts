import { enforceFileSizeLimit } from '../../domain/announced-units/import-limits';
import type { FilePicker } from '../ports/file-picker';

export interface ListFile {
  name: string;
  bytes: Uint8Array;
}

/** Null if the user cancels. An oversized file is refused before it is read. */
export async function pickListFile(filePicker: FilePicker): Promise<ListFile | null> {
  const file = await filePicker.pickFile();
  if (!file) return null;
  try {
    enforceFileSizeLimit(file.name, file.size);
    return { name: file.name, bytes: await file.readBytes(0, file.size) };
  } finally {
    await file.release();
  }
}
