import type { Settings } from '../../domain/settings';
import { SETTINGS_KEY } from '../../storage/storageFormat';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../storeTypes';

export function updateSettings(patch: Partial<Settings>): AppThunk {
  return (dispatch, getState, { storageWriter }) => {
    dispatch(settingsChanged(patch));
    void storageWriter.write(new Map([[SETTINGS_KEY, JSON.stringify(getState().settings)]]));
  };
}
