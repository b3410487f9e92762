import type { FileTransfer } from '../src/platform/FileTransfer';

async function decodeUtf8(file: File): Promise<string> {
  return new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer());
}

/** Exports as a download and imports through a file input. */
export const browserFileTransfer: FileTransfer = {
  exportFile(fileName, contents) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => decodeUtf8(file) } : null);
      };
      input.click();
    });
  },
};
