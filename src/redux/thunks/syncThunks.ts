import type { AppThunk } from '../storeTypes';

export function syncNow(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { syncEngine }) => syncEngine.sync();
}

export function resumeSync(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { syncEngine }) => syncEngine.resume();
}
