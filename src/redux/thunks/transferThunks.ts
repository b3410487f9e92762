import { importRecords } from '../../services/importExport/importRecords';
import { readExportFile } from '../../services/importExport/readExportFile';
import { serializeExport } from '../../services/importExport/serializeExport';
import { transferChanged } from '../slices/transferSlice';
import type { Transfer } from '../slices/transferSlice';
import type { AppThunk } from '../storeTypes';
import { refreshClock } from './clockThunks';

const SYNC_BEFORE_IMPORT_TIMEOUT_MS = 10_000;

export function exportReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform: { fileTransfer, logger }, reminderAccess }) => {
    const { now, nowMs } = dispatch(refreshClock());
    reminderAccess.flushStoreUpdate();
    const { open, completed } = getState().reminders;
    try {
      const contents = serializeExport([...open, ...completed], nowMs);
      await fileTransfer.exportFile(`jotbell-${now.date}.json`, contents);
    } catch (error) {
      logger.warn('Exporting failed.', error);
      dispatch(transferChanged({ status: 'exportFailed' }));
    }
  };
}

/** Resolves to the outcome to show, or to `null` when the user cancels the picker. */
function importPickedFile(): AppThunk<Promise<Transfer | null>> {
  return async (dispatch, _getState, { platform, reminderAccess, syncEngine }) => {
    const { fileTransfer, timeProvider, logger } = platform;
    const file = await fileTransfer.pickFile();
    if (!file) return null;

    const onProgress = (progress: number) =>
      dispatch(transferChanged({ status: 'importing', progress }));
    onProgress(0);
    const result = await readExportFile(file, logger);
    if ('cause' in result) return { status: 'rejected', cause: result.cause };

    // The merge must see the tombstones of other devices, or they would delete what it adds.
    await syncEngine.syncWithin(SYNC_BEFORE_IMPORT_TIMEOUT_MS);
    const summary = await importRecords(result.records, {
      reminderAccess,
      timeProvider,
      onProgress,
    });
    return { status: 'imported', summary };
  };
}

export function importReminders(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    try {
      dispatch(transferChanged(await dispatch(importPickedFile())));
    } catch (error) {
      platform.logger.warn('Importing failed.', error);
      dispatch(transferChanged({ status: 'rejected', cause: 'unreadable' }));
    }
  };
}
