import type { ExportFile } from './file-store';

/** Both methods also resolve when the user cancels, so a caller cannot report a file as saved. */
export interface ShareSheet {
  shareFile(file: ExportFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
