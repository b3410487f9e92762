import { parseSettings } from '../../storage/storedSettings';
import {
  FORMAT_VERSION_KEY,
  SETTINGS_KEY,
  STORAGE_FORMAT_VERSION,
} from '../../storage/storageFormat';
import { selectIsLoaded } from '../selectors/statusSelectors';
import { remindersReplaced } from '../slices/remindersSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { storageLoadFailed, storageLoadStarted, storageLoaded } from '../slices/storageSlice';
import type { AppThunk } from '../storeTypes';

function loadStorage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform, repository, storageWriter }) => {
    dispatch(storageLoadStarted());
    let storedValues: ReadonlyMap<string, string>;
    try {
      storedValues = await platform.storage.getAll();
    } catch (error) {
      platform.logger.warn('Reading storage failed.', error);
      dispatch(storageLoadFailed('readFailed'));
      return;
    }
    if (Number(storedValues.get(FORMAT_VERSION_KEY)) > STORAGE_FORMAT_VERSION) {
      dispatch(storageLoadFailed('newerFormat'));
      return;
    }

    const unreadableKeys = repository.load(storedValues);
    if (unreadableKeys.length > 0) {
      platform.logger.warn('Skipped storage keys with unreadable values.', unreadableKeys);
    }
    const settings = parseSettings(storedValues.get(SETTINGS_KEY), getState().settings);
    if (!storedValues.has(FORMAT_VERSION_KEY)) {
      void storageWriter.write(
        new Map([
          [FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION)],
          [SETTINGS_KEY, JSON.stringify(settings)],
        ]),
      );
    }

    const reminders = Array.from(repository.getReminders().values(), ({ reminder }) => reminder);
    dispatch(settingsChanged(settings));
    dispatch(remindersReplaced({ removed: [], added: reminders }));
    dispatch(storageLoaded({ unreadableCount: unreadableKeys.length }));
  };
}

/** Resolves to true once storage is loaded. It joins a load in progress and repeats a failed one. */
export function ensureStorageLoaded(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storageLoad }) => {
    if (selectIsLoaded(getState())) return true;
    storageLoad.promise ??= dispatch(loadStorage()).finally(() => (storageLoad.promise = null));
    await storageLoad.promise;
    return selectIsLoaded(getState());
  };
}

export function retryFailedWrite(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { storageWriter }) => storageWriter.flush();
}
