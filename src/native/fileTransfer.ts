import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import * as fs from 'react-native-fs';
import Share from 'react-native-share';
import type { FileTransfer, PickedFile } from '../platform/FileTransfer';

/** Android's share provider exposes only the cache directory. */
const EXPORT_DIRECTORY = `${fs.CachesDirectoryPath}/export`;
const LOCAL_COPY_NAME = 'import.json';
const FILE_SCHEME = 'file://';

/** The file stays until the next export: the receiving app can read it after the sheet closes. */
async function exportFile(fileName: string, contents: string) {
  if (await fs.exists(EXPORT_DIRECTORY)) await fs.unlink(EXPORT_DIRECTORY);
  await fs.mkdir(EXPORT_DIRECTORY);
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await fs.writeFile(path, contents, 'utf8');
  await Share.open({ url: FILE_SCHEME + path, type: 'application/json', failOnCancel: false });
}

/** Calls `read` with the path of a temporary copy of the picked document at `uri`. */
async function readLocalCopy<Result>(uri: string, read: (path: string) => Promise<Result>) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);

  const path = decodeURIComponent(copy.localUri.slice(FILE_SCHEME.length));
  try {
    return await read(path);
  } finally {
    // `keepLocalCopy` creates a directory for each call.
    await fs.unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // No type filter: Android 8 and 9 can label a JSON file `application/octet-stream`.
    const [{ uri, size }] = await pick();
    return {
      // An Android document provider need not report a size.
      sizeBytes: size ?? (await readLocalCopy(uri, fs.stat)).size,
      readText: () => readLocalCopy(uri, (path) => fs.readFile(path, 'utf8')),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export const fileTransfer: FileTransfer = { exportFile, pickFile };
