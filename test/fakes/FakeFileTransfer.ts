import type { FileTransfer, PickedFile } from '../../src/platform/FileTransfer';

export class FakeFileTransfer implements FileTransfer {
  readonly exportedFiles: { fileName: string; contents: string }[] = [];
  /** The result of `pickFile`; `null` stands for a cancelled picker. */
  pickedFile: PickedFile | null = null;
  isExportFailing = false;

  exportFile(fileName: string, contents: string): Promise<void> {
    if (this.isExportFailing) {
      return Promise.reject(new Error('FakeFileTransfer: isExportFailing is set.'));
    }
    this.exportedFiles.push({ fileName, contents });
    return Promise.resolve();
  }

  pickFile(): Promise<PickedFile | null> {
    return Promise.resolve(this.pickedFile);
  }

  setPickedText(text: string) {
    const sizeBytes = new TextEncoder().encode(text).length;
    this.pickedFile = { sizeBytes, readText: () => Promise.resolve(text) };
  }
}
