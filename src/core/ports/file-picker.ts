export interface PickedFile {
  readonly name: string;
  readonly size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the cached copy. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
