export interface ExportFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<ExportFile>;
  /** Closes and deletes the incomplete file. */
  abort(): Promise<void>;
}

/** The cache directory that holds files for the share sheet. */
export interface FileStore {
  createExportFile(name: string, mimeType: string): Promise<FileWriter>;
  /** Ignores a file that no longer exists. */
  deleteExportFile(file: ExportFile): Promise<void>;
  /** Deletes all exports, and any cached copy that printing or picking created. */
  deleteCachedFiles(): Promise<void>;
}
