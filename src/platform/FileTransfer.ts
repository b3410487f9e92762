export interface PickedFile {
  /** Known before the contents are read, so that an oversized file is refused at once. */
  sizeBytes: number;
  /** Rejects when the file is not valid UTF-8. */
  readText(): Promise<string>;
}

export interface FileTransfer {
  /** Hands a file to the share sheet or a save dialog. Also resolves when the user cancels. */
  exportFile(fileName: string, contents: string): Promise<void>;
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
