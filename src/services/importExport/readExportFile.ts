import { parseJson } from '../../domain/parseJson';
import { isJsonObject } from '../../domain/reminderSchema';
import type { PickedFile } from '../../platform/FileTransfer';
import type { Logger } from '../../platform/Logger';
import { EXPORT_FORMAT, EXPORT_VERSION } from './exportFormat';

export const MAX_IMPORT_MEGABYTES = 50;
const BYTES_PER_MEGABYTE = 1_000_000;

export type RejectionCause =
  'tooLarge' | 'invalidEncoding' | 'invalidJson' | 'wrongFormat' | 'wrongVersion';

/** Returns the file's records, not yet validated, or the reason that it is not an export. */
export async function readExportFile(
  file: PickedFile,
  logger: Logger,
): Promise<{ records: unknown[] } | { cause: RejectionCause }> {
  if (file.sizeBytes > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) return { cause: 'tooLarge' };
  // `readText` rejects bytes that are not UTF-8, such as those of a photo.
  const text = await file.readText().catch((error: unknown) => {
    logger.warn('Reading the picked file failed.', error);
    return null;
  });
  if (text === null) return { cause: 'invalidEncoding' };

  // `trim` also removes a byte order mark.
  const contents = parseJson(text.trim());
  if (contents === undefined) return { cause: 'invalidJson' };
  if (!isJsonObject(contents) || contents.format !== EXPORT_FORMAT) return { cause: 'wrongFormat' };
  if (contents.version !== EXPORT_VERSION) return { cause: 'wrongVersion' };
  return Array.isArray(contents.reminders)
    ? { records: contents.reminders }
    : { cause: 'wrongFormat' };
}
