import type { FileTransfer, PickedFile } from '../../src/platform/FileTransfer';

export class FakeFileTransfer implements FileTransfer {
  readonly exportedFiles: { fileName: string; contents: string }[] = [];
  /** The result of `pickFile`; `null` stands for a cancelled picker. */
  pickedFile: PickedFile | null = null;
  isExportFailing = false;
  isPickFailing = false;

  exportFile(fileName: string, contents: string): Promise<void> {
    if (this.isExportFailing) {
      return Promise.reject(new Error('FakeFileTransfer: isExportFailing is set.'));
    }
    this.exportedFiles.push({ fileName, contents });
    return Promise.resolve();
  }

  pickFile(): Promise<PickedFile | null> {
    if (this.isPickFailing) {
      return Promise.reject(new Error('FakeFileTransfer: isPickFailing is set.'));
    }
    return Promise.resolve(this.pickedFile);
  }

  setPickedBytes(bytes: Uint8Array) {
    // Like the phone's decoder, it rejects invalid UTF-8 and keeps a byte order mark.
    const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
    this.pickedFile = { sizeBytes: bytes.length, readText: async () => decoder.decode(bytes) };
  }

  setPickedText(text: string) {
    const sizeBytes = new TextEncoder().encode(text).length;
    this.pickedFile = { sizeBytes, readText: () => Promise.resolve(text) };
  }
}
